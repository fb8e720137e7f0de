import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../mobile/components/AppText';
import { Icon } from '../../mobile/components/Icon';
import { Touchable } from '../../mobile/components/Touchable';
import { layout } from '../../mobile/theme/layout';
import { type ColorName, palettes, radii, sizes } from '../../mobile/theme/tokens';

interface WatchButtonProps {
  icon: LucideIcon;
  color: ColorName;
  label: string;
  onPress: () => void;
}

export function WatchButton({ icon, color, label, onPress }: WatchButtonProps) {
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.button]}>
      <Icon icon={icon} color={color} size={20} />
      <AppText variant="title" maxFontSizeMultiplier={1.3} style={layout.fill}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: palettes.dark.border,
    backgroundColor: palettes.dark.surface,
  },
});
