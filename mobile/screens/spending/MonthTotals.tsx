import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurrencyTotal } from '../../../src/spending/totals';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { useIsSmallPhone } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useAmountFormatter } from './useAmountFormatter';
import { useDefaultCurrency } from './useDefaultCurrency';

/** Three amounts of this length fit side by side on a phone in the large type. */
const MAX_LARGE_TEXT_LENGTH = 8;

/** Income, expenses and net, with one line per currency. */
export function MonthTotals({ totals }: { totals: CurrencyTotal[] }) {
  const { t } = useTranslation();
  const { formatSigned, formatUnsigned } = useAmountFormatter();
  const zeroTotal = {
    currency: useDefaultCurrency(),
    incomeMinor: 0,
    expenseMinor: 0,
    netMinor: 0,
  };
  const rows = totals.length > 0 ? totals : [zeroTotal];
  const columns = [
    {
      name: 'income',
      color: 'success',
      amounts: rows.map((row) => formatUnsigned(row.incomeMinor, row.currency)),
    },
    {
      name: 'spent',
      color: 'text',
      amounts: rows.map((row) => formatUnsigned(row.expenseMinor, row.currency)),
    },
    {
      name: 'net',
      color: 'text',
      amounts: rows.map((row) => formatSigned(row.netMinor, row.currency)),
    },
  ] as const;
  const hasLongText = columns.some(({ amounts }) =>
    amounts.some((text) => text.length > MAX_LARGE_TEXT_LENGTH),
  );
  const longTextVariant = useIsSmallPhone() ? 'labelStrong' : 'title';

  return (
    <Panel style={styles.panel}>
      {columns.map(({ name, color, amounts }) => (
        <View key={name} accessible style={styles.column}>
          <AppText variant="caption" color="textSecondary">
            {t(`spending.${name}`)}
          </AppText>
          {amounts.map((text, rowIndex) => (
            <AppText
              key={rowIndex}
              variant={hasLongText ? longTextVariant : 'figure'}
              color={color}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.md },
  column: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
