import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../mobile/components/Icon';
import { Touchable } from '../../mobile/components/Touchable';
import { useAndroidBackButton } from '../../mobile/hooks/useAndroidBackButton';
import { layout } from '../../mobile/theme/layout';
import { sizes } from '../../mobile/theme/tokens';
import { useLabels } from '../labels';

const BUTTON_SIZE = 28;

/** A back button beside `children`, in the narrow top of a round screen. */
export function BackHeader({ onBack, children }: PropsWithChildren<{ onBack: () => void }>) {
  const labels = useLabels();
  useAndroidBackButton(onBack);
  return (
    <View style={[layout.center, styles.header]}>
      <Touchable
        aria-label={labels.back}
        hitSlop={(sizes.touchTarget - BUTTON_SIZE) / 2}
        onPress={onBack}
        style={[layout.center, styles.button]}
      >
        <Icon icon={ChevronLeft} size={20} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '80%',
    paddingEnd: BUTTON_SIZE / 2,
  },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
