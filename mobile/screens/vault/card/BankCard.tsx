import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../../../src/common/calendarDay';
import { getCardExpiryStatus } from '../../../../src/vault/expiry';
import { formatExpiryMonth } from '../../../../src/vault/expiryText';
import { maskCardNumber } from '../../../../src/vault/masking';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { MonospaceText } from '../../../components/secret/MonospaceText';
import { useToday } from '../../../hooks/useToday';
import { layout, useIsLargeText } from '../../../theme/layout';
import { usePalette } from '../../../theme/theme';
import { applyOpacity, cardColors, radii, spacing } from '../../../theme/tokens';
import { ExpiryBadge } from '../ExpiryBadge';
import { CARD_ASPECT_RATIO, CardBackground, CardChip } from './CardArtwork';

interface BankCardProps {
  bankName: string;
  holder: string;
  lastDigits: string;
  /** Null while a form has no valid expiry. */
  expiryMonth: CalendarMonth | null;
  colorIndex: number;
  isSelected?: boolean;
}

export function BankCard({
  bankName,
  holder,
  lastDigits,
  expiryMonth,
  colorIndex,
  isSelected,
}: BankCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const isLargeText = useIsLargeText();
  return (
    <DirectionView direction="ltr" style={styles.card}>
      <CardBackground colorIndex={colorIndex} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.edge,
          isSelected && { borderWidth: 3, borderColor: palette.text },
        ]}
      />
      <View style={styles.minHeightSpacer} />
      <View style={styles.content}>
        <View style={[isLargeText ? styles.stackedHeader : layout.row, styles.header]}>
          <AppText variant="title" numberOfLines={2} style={[styles.text, layout.shrink]}>
            {bankName}
          </AppText>
          {expiryMonth && <ExpiryBadge isOnCard status={getCardExpiryStatus(expiryMonth, today)} />}
        </View>
        <CardChip />
        <MonospaceText style={[styles.text, styles.number]}>
          {maskCardNumber(lastDigits)}
        </MonospaceText>
        <View style={layout.row}>
          <AppText
            variant="label"
            numberOfLines={isLargeText ? 2 : 1}
            maxFontSizeMultiplier={1.7}
            style={[styles.text, styles.holder]}
          >
            {holder}
          </AppText>
          <MonospaceText style={[styles.text, styles.expiry]}>
            {expiryMonth ? formatExpiryMonth(expiryMonth) : t('card.expiryPlaceholder')}
          </MonospaceText>
        </View>
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    flexDirection: 'row',
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  edge: { borderWidth: 1, borderRadius: radii.panel, borderColor: applyOpacity(cardColors.text) },
  // Percentage padding follows the width. Unlike `aspectRatio`, it lets large text grow the card.
  minHeightSpacer: { paddingTop: `${100 / CARD_ASPECT_RATIO}%` },
  content: { flex: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 20 },
  header: { justifyContent: 'space-between', minHeight: 24 },
  stackedHeader: { alignItems: 'flex-start' },
  text: { color: cardColors.text },
  number: { fontSize: 21, lineHeight: 28 },
  holder: { flex: 1, letterSpacing: 0.8, textTransform: 'uppercase' },
  expiry: { fontSize: 15, lineHeight: 20 },
});
