import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay } from '../../../src/common/calendarDay';
import { sliceByDateRange } from '../../../src/records/summaryList';
import { sumByCurrency, type TransactionSummary } from '../../../src/spending/totals';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PanelSegment, RowPanel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDetailNavigation, useIsRecordOpen } from '../../hooks/useDetailNavigation';
import { useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { useAmountFormatter } from './useAmountFormatter';
import { useCreateTransaction } from './useCreateTransaction';
import { useTransactionDescriber } from './useTransactionDescriber';

/** The rows scroll with the calendar and are not virtualised, so they are rendered in pages. */
const PAGE_SIZE = 30;

interface TransactionRowProps {
  transaction: TransactionSummary;
  isFirst: boolean;
  isLast: boolean;
}

function TransactionRow({ transaction, ...segmentProps }: TransactionRowProps) {
  const { openDetail } = useDetailNavigation();
  const describeTransaction = useTransactionDescriber();
  const { title, subtitle, amountText, amountColor, icon, color } =
    describeTransaction(transaction);
  return (
    <PanelSegment {...segmentProps} isSelected={useIsRecordOpen(transaction.id)}>
      <ListRow
        title={title}
        subtitle={subtitle}
        maxLineCount={2}
        leading={<IconTile icon={icon} color={color} />}
        annotation={
          <AppText variant="title" color={amountColor}>
            {amountText}
          </AppText>
        }
        onPress={() => openDetail('TransactionForm', { recordId: transaction.id })}
      />
    </PanelSegment>
  );
}

export function DayTransactions({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const today = useToday();
  const formatDay = useDateFormatter();
  const { formatNetTotals } = useAmountFormatter();
  const createTransaction = useCreateTransaction();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_SIZE);
  const transactions = sliceByDateRange(useSummaries('transaction'), day, day);
  const rows = transactions.slice(0, maxRowCount);

  return (
    <>
      <SectionHeader
        title={day === today ? t('common.today') : formatDay(day, 'weekdayDayMonth')}
        detail={formatNetTotals(sumByCurrency(transactions))}
      />
      {rows.length === 0 ? (
        <RowPanel>
          <ListRow
            title={t('spending.emptyDay')}
            subtitle={t('spending.addToDay')}
            leading={<IconTile icon={Plus} />}
            onPress={createTransaction}
          />
        </RowPanel>
      ) : (
        <View>
          {rows.map((transaction, index) => (
            <TransactionRow
              key={transaction.id}
              transaction={transaction}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            />
          ))}
        </View>
      )}
      {rows.length < transactions.length && (
        <Button
          variant="text"
          label={t('spending.showMore')}
          onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
