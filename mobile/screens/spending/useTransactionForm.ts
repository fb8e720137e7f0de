import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../src/common/calendarDay';
import type { RecordOf } from '../../../src/records/record';
import { MAX_AMOUNT_MINOR } from '../../../src/records/transaction';
import { getCurrencyExponent } from '../../../src/spending/currency';
import { formatAmount, formatAmountInput } from '../../../src/spending/formatAmount';
import type { AmountErrorStatus } from '../../../src/spending/parseAmount';
import { getDefaultAccountId } from '../../../src/spending/transactionDefaults';
import {
  createTransactionFormSchema,
  toTransactionFormValues,
  type TransactionFormValues,
} from '../../../src/spending/transactionForm';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useLocale } from '../../hooks/useLocale';
import { useSummaries } from '../../hooks/useSummaries';
import { useToday } from '../../hooks/useToday';
import { useSession } from '../../state/services';
import { useDefaultCurrency } from './useDefaultCurrency';
import { useLabels } from './useLabels';
import { useSelectedDay } from './useSelectedDay';

const EXAMPLE_AMOUNT_MINOR = 123_450;

export interface TransactionFormOptions {
  /** The transaction being edited, or undefined for a new one. */
  transaction?: RecordOf<'transaction'>;
  /** The date of a new transaction. It defaults to today. */
  date?: CalendarDay;
}

export function useTransactionForm({ transaction, date }: TransactionFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const { records } = useSession();
  const { labels } = useLabels();
  const transactions = useSummaries('transaction');
  const defaultCurrency = useDefaultCurrency();
  const [, selectDay] = useSelectedDay();

  function describeAmountError(status: AmountErrorStatus, currency: string): string {
    const hasNoDecimals = status === 'tooManyDecimals' && getCurrencyExponent(currency) === 0;
    return t(`amount.errors.${hasNoDecimals ? 'noDecimals' : status}`, {
      currency,
      example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, currency, locale),
      maximum: formatAmount(MAX_AMOUNT_MINOR, currency, locale),
    });
  }

  const [initialValues] = useState<TransactionFormValues>(() =>
    transaction
      ? toTransactionFormValues(transaction, locale)
      : {
          direction: 'expense',
          amountText: '',
          currency: defaultCurrency,
          categoryId: '',
          accountId: getDefaultAccountId(labels, transactions),
          date: date ?? today,
          note: '',
        },
  );

  return useDraftForm({
    formName: 'transaction',
    recordId: transaction?.id,
    initialValues,
    schema: createTransactionFormSchema(labels, locale, {
      describeAmountError,
      missingCategory: t('transaction.missingCategory'),
      missingAccount: t('transaction.missingAccount'),
    }),
    saveValues: async (recordId, content, draftKey) => {
      const result = await records.saveRecord(recordId, content, draftKey);
      if (result.status === 'saved') selectDay(content.date);
      return result;
    },
    onClose: navigation.goBack,
  });
}
