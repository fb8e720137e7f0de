import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { cardColors, radii, sizes, spacing } from '../../../theme/tokens';
import { GradientFill } from './CardArtwork';

interface CardColorPickerProps {
  colorIndex: number;
  onChange: (colorIndex: number) => void;
}

export function CardColorPicker({ colorIndex, onChange }: CardColorPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('card.color')} style={styles.group}>
      {cardColors.gradients.map((gradient, index) => {
        const isSelected = index === colorIndex;
        return (
          <Touchable
            key={gradient.name}
            role="radio"
            aria-label={t(`card.colors.${gradient.name}`)}
            aria-checked={isSelected}
            onPress={() => onChange(index)}
            style={[
              layout.center,
              styles.target,
              isSelected && { borderWidth: 2, borderColor: palette.primary },
            ]}
          >
            <View style={[layout.center, styles.swatch]}>
              <GradientFill colors={gradient} />
              {isSelected && <Icon icon={Check} color="thumb" size={18} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  swatch: { width: 34, height: 34, borderRadius: radii.pill, overflow: 'hidden' },
});
