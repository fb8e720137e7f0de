import type { StaticScreenProps } from '@react-navigation/native';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordContent, RecordOf } from '../../../../src/records/record';
import { failsLuhnCheck, normalizeCardNumber } from '../../../../src/vault/cardNumber';
import {
  formatExpiryMonth,
  insertExpirySlash,
  parseExpiryText,
} from '../../../../src/vault/expiryText';
import { cardFormSchema } from '../../../../src/vault/formSchemas';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { RecordLoader } from '../../../components/RecordLoader';
import { FormScreen } from '../../../components/scaffold/FormScreen';
import { useVaultForm } from '../useVaultForm';
import { BankCard } from './BankCard';
import { CardColorPicker } from './CardColorPicker';
import { useReminderRequest } from './useCardReminders';

const EMPTY_CARD: RecordContent<'card'> = {
  type: 'card',
  bankName: '',
  holder: '',
  number: '',
  expiryMonth: '',
  colorIndex: 0,
  note: '',
};

interface WatcherProps {
  control: Control<RecordContent<'card'>>;
}

function CardPreview({ control }: WatcherProps) {
  const [bankName, holder, number, expiryText, colorIndex] = useWatch({
    control,
    name: ['bankName', 'holder', 'number', 'expiryMonth', 'colorIndex'],
  });
  return (
    <BankCard
      bankName={bankName}
      holder={holder}
      lastDigits={normalizeCardNumber(number).slice(-4)}
      expiryMonth={parseExpiryText(expiryText)}
      colorIndex={colorIndex}
    />
  );
}

function ChecksumWarning({ control }: WatcherProps) {
  const { t } = useTranslation();
  const number = normalizeCardNumber(useWatch({ control, name: 'number' }));
  return failsLuhnCheck(number) && <Notice message={t('card.numberWarning')} />;
}

function CardForm({ card }: { card?: RecordOf<'card'> }) {
  const { t } = useTranslation();
  const requestReminder = useReminderRequest();
  const { draftForm, title } = useVaultForm({
    recordId: card?.id,
    initialValues: card
      ? { ...card, expiryMonth: formatExpiryMonth(card.expiryMonth) }
      : EMPTY_CARD,
    schema: cardFormSchema,
    describeIssue({ path }) {
      if (path?.[0] === 'number') return t('card.invalidNumber');
      return path?.[0] === 'expiryMonth' ? t('card.invalidExpiry') : undefined;
    },
    onSaved: card ? undefined : ({ expiryMonth }) => requestReminder(expiryMonth),
  });
  const { form } = draftForm;

  return (
    <FormScreen title={title} draftForm={draftForm}>
      <CardPreview control={form.control} />
      <Controller
        control={form.control}
        name="colorIndex"
        render={({ field }) => (
          <CardColorPicker colorIndex={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        form={form}
        name="number"
        nextName="expiryMonth"
        label={t('card.number')}
        isSecret
        keyboardType="number-pad"
        footer={<ChecksumWarning control={form.control} />}
      />
      <FormTextField
        form={form}
        name="expiryMonth"
        nextName="holder"
        label={t('card.expiry')}
        placeholder={t('card.expiryPlaceholder')}
        isVerbatim
        keyboardType="number-pad"
        formatText={insertExpirySlash}
      />
      <FormTextField
        form={form}
        name="holder"
        nextName="bankName"
        label={t('card.holder')}
        isVerbatim
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="bankName"
        nextName="note"
        label={t('card.bankName')}
        autoCapitalize="words"
      />
      <FormTextField form={form} name="note" label={t('common.note')} isVerbatim multiline />
    </FormScreen>
  );
}

export function CardFormScreen({ route }: StaticScreenProps<{ recordId: string } | undefined>) {
  if (!route.params) return <CardForm />;
  return (
    <RecordLoader type="card" recordId={route.params.recordId}>
      {(card) => <CardForm card={card} />}
    </RecordLoader>
  );
}
