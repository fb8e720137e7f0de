import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FREE_ITEM_LIMIT } from '../../../src/billing/freeLimit';
import { AppText } from '../../components/AppText';
import { SegmentedBar } from '../../components/SegmentedBar';
import { Touchable } from '../../components/Touchable';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { usePrompts } from '../../state/prompts';
import { layout, useIsLargeText } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { useRemainingFreeItemCount } from './useRemainingFreeItemCount';

/** Says how many free items are left, and opens the paywall. */
export function FreeItemsNotice() {
  const { t } = useTranslation();
  const { promptPurchase } = usePrompts();
  const { purchased } = useDeviceSettings();
  const remainingCount = useRemainingFreeItemCount();
  const isLargeText = useIsLargeText();

  if (purchased || remainingCount === null) return null;
  return (
    <Touchable onPress={() => void promptPurchase()} style={[layout.wrap, styles.notice]}>
      <View style={[layout.row, styles.meter]}>
        <SegmentedBar segmentCount={FREE_ITEM_LIMIT} filledCount={remainingCount} />
      </View>
      <AppText variant="detail" color="textSecondary" style={layout.fill}>
        {remainingCount > 0
          ? t('paywall.remaining', { count: remainingCount })
          : t('paywall.noneRemaining')}
      </AppText>
      <AppText
        variant="label"
        color="primary"
        style={isLargeText ? styles.stackedAction : styles.action}
      >
        {t('paywall.getUnlimited')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target while the row takes the room of one line.
  notice: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  meter: { width: 38 },
  action: { maxWidth: '40%' },
  stackedAction: { width: '100%' },
});
