import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAmountInput } from '../../../src/spending/formatAmount';
import { parseAmount } from '../../../src/spending/parseAmount';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { useLocale } from '../../hooks/useLocale';
import { useSessionAction } from '../../hooks/useSessionAction';
import { spacing, typography } from '../../theme/tokens';
import { useAmountFormatter } from './useAmountFormatter';
import { useCurrencyPrompt } from './useCurrencyPrompt';
import type { useTransactionForm } from './useTransactionForm';

interface AmountFieldProps {
  form: ReturnType<typeof useTransactionForm>['form'];
  autoFocus: boolean;
}

/** The amount and its currency. It shows how the text was parsed before anything is saved. */
export function AmountField({ form, autoFocus }: AmountFieldProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const promptCurrency = useCurrencyPrompt();
  const { formatUnsigned } = useAmountFormatter();
  const [amountText, currency, direction] = useWatch({
    control: form.control,
    name: ['amountText', 'currency', 'direction'],
  });
  const { isSubmitted, errors } = useFormState({ control: form.control });
  const amount = parseAmount(amountText, currency, locale);

  const [changeCurrency] = useSessionAction(async () => {
    const selectedCode = await promptCurrency(currency);
    if (!selectedCode) return;
    form.setValue('currency', selectedCode);
    if (isSubmitted) await form.trigger('amountText');
  });

  return (
    <FormTextField
      form={form}
      name="amountText"
      label={t('amount.label')}
      placeholder={formatAmountInput(0, currency, locale)}
      variant="figure"
      keyboardType="decimal-pad"
      isVerbatim
      autoFocus={autoFocus}
      maxFontSizeMultiplier={1.3}
      style={styles.input}
      trailing={
        <View style={styles.currency}>
          <Chip
            label={currency}
            accessibilityLabel={t('currency.change', { currency })}
            icon={ChevronDown}
            isSelected
            onPress={changeCurrency}
          />
        </View>
      }
      footer={
        !errors.amountText && (
          <AppText variant="detail" color="textSecondary" style={styles.preview}>
            {amount.status === 'valid' &&
              t(`amount.preview.${direction}`, {
                amount: formatUnsigned(amount.amountMinor, currency),
              })}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68, fontSize: typography.heading.fontSize },
  currency: { paddingEnd: spacing.sm },
  // The line keeps its height while empty, so that typing does not move the categories.
  preview: { minHeight: typography.detail.lineHeight, paddingHorizontal: spacing.xs },
});
