import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type CalendarDay, getMonthOfDay } from '../../../src/common/calendarDay';
import { joinPhrases } from '../../../src/common/phrases';
import type { MonthLedger } from '../../../src/spending/totals';
import { AppText } from '../../components/AppText';
import { type CalendarCell, MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Panel } from '../../components/Panel';
import { useToday } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { CurrencySwitch, useDisplayedCurrency } from './CurrencySwitch';
import { SpendingDayCell } from './SpendingDayCell';
import { useAmountFormatter } from './useAmountFormatter';
import { useSelectedDay } from './useSelectedDay';

export function SpendingCalendar({ ledger }: { ledger: MonthLedger }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDay, selectDay] = useSelectedDay();
  const { formatNetTotals } = useAmountFormatter();
  const currencies = ledger.totals.map(({ currency }) => currency);
  const currency = useDisplayedCurrency(currencies);

  function getCell(day: CalendarDay): CalendarCell {
    const totals = ledger.totalsByDay.get(day) ?? [];
    const isToday = day === today;
    const isSelected = day === selectedDay;
    return {
      content: (
        <SpendingDayCell
          day={day}
          totals={totals}
          currency={currency}
          isToday={isToday}
          isSelected={isSelected}
        />
      ),
      description: joinPhrases([
        isToday && t('common.today'),
        isSelected && t('spending.selectedDay'),
        totals.length > 0 && t('spending.dayNet', { amount: formatNetTotals(totals) }),
      ]),
    };
  }

  return (
    <Panel style={styles.panel}>
      <MonthCalendar
        month={getMonthOfDay(selectedDay)}
        getCell={getCell}
        onChangeMonth={(month) => selectDay(month === getMonthOfDay(today) ? today : `${month}-01`)}
        onPressDay={selectDay}
      />
      {currencies.length > 1 && (
        <View style={[layout.wrap, styles.footer]}>
          <CurrencySwitch currencies={currencies} />
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('spending.otherCurrencyHint')}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
  footer: { columnGap: spacing.md, paddingHorizontal: spacing.sm },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
