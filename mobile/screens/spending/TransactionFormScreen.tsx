import type { StaticScreenProps } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarDay } from '../../../src/common/calendarDay';
import type { Direction } from '../../../src/records/transaction';
import type { LabelGroup } from '../../../src/spending/labels';
import { DateField } from '../../components/calendar/DateField';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { RecordLoader } from '../../components/RecordLoader';
import { FormScreen } from '../../components/scaffold/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecycleBinActions } from '../../hooks/useRecycleBinActions';
import { AmountField } from './AmountField';
import { LabelPicker } from './LabelPicker';
import { ScreenLoadGate } from './ScreenLoadGate';
import { type TransactionFormOptions, useTransactionForm } from './useTransactionForm';

const DIRECTIONS: Direction[] = ['expense', 'income'];

function TransactionForm({ transaction, date }: TransactionFormOptions) {
  const { t } = useTranslation();
  const { deleteRecord } = useRecycleBinActions();
  const draftForm = useTransactionForm({ transaction, date });
  const { form } = draftForm;
  const direction = useWatch({ control: form.control, name: 'direction' });

  function renderLabelPicker(name: 'categoryId' | 'accountId', group: LabelGroup) {
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <LabelPicker
            group={group}
            selectedId={field.value}
            errorMessage={fieldState.error?.message}
            onSelect={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <FormScreen
      title={t(`transaction.${transaction ? 'edit' : 'new'}.${direction}`)}
      draftForm={draftForm}
      actions={
        transaction && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={() => deleteRecord(transaction.id, draftForm.closeForm)}
          />
        )
      }
    >
      <SegmentedControl
        segments={DIRECTIONS.map((value) => ({
          value,
          label: t(`transaction.direction.${value}`),
        }))}
        selectedValue={direction}
        color={direction === 'income' ? 'success' : 'primary'}
        onChange={(value) => form.setValue('direction', value)}
      />
      <AmountField form={form} autoFocus={!transaction} />
      {renderLabelPicker('categoryId', direction)}
      {renderLabelPicker('accountId', 'account')}
      <Controller
        control={form.control}
        name="date"
        render={({ field }) => (
          <DateField label={t('transaction.date')} value={field.value} onSelect={field.onChange} />
        )}
      />
      <FormTextField form={form} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

export function TransactionFormScreen({
  route,
}: StaticScreenProps<{ recordId?: string; date?: CalendarDay } | undefined>) {
  const { recordId, date } = route.params ?? {};
  return (
    <ScreenLoadGate>
      {recordId ? (
        <RecordLoader type="transaction" recordId={recordId}>
          {(transaction) => <TransactionForm transaction={transaction} />}
        </RecordLoader>
      ) : (
        <TransactionForm date={date} />
      )}
    </ScreenLoadGate>
  );
}
