import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SummaryOf } from '../../../../src/records/record';
import { getCardExpiryStatus } from '../../../../src/vault/expiry';
import { Touchable } from '../../../components/Touchable';
import { useDetailNavigation } from '../../../hooks/useDetailNavigation';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import { BankCard } from './BankCard';

export function CardRow({ card, isSelected }: { card: SummaryOf<'card'>; isSelected: boolean }) {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const status = getCardExpiryStatus(card.expiryMonth, useToday());
  // A screen reader would otherwise speak each bullet of the masked number.
  const labelParts = [
    card.bankName,
    t('card.ending', { lastDigits: card.lastDigits }),
    status !== 'valid' && t(`vault.${status}`),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openDetail('CardDetail', { recordId: card.id })}
      style={styles.row}
    >
      <BankCard {...card} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.md } });
