import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  arePasswordsEqual,
  findPasswordProblem,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../../src/session/passwordRules';
import type { NewPasswordForm } from '../../hooks/useNewPasswordForm';
import { StrengthMeter } from '../secret/StrengthMeter';
import { FormTextField } from './FormTextField';

interface NewPasswordFieldsProps {
  label: string;
  passwordForm: NewPasswordForm;
}

/** A new password, typed twice, with its strength. */
export function NewPasswordFields({
  label,
  passwordForm: { form, submitForm },
}: NewPasswordFieldsProps) {
  const { t } = useTranslation();
  const password = useWatch({ control: form.control, name: 'password' });

  function validatePassword(text: string) {
    const problem = findPasswordProblem(text);
    return (
      problem === null ||
      t(`password.${problem}`, { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH })
    );
  }

  return (
    <>
      <FormTextField
        form={form}
        name="password"
        nextName="confirmation"
        label={label}
        isSecret
        rules={{ validate: validatePassword }}
        footer={<StrengthMeter password={password} />}
      />
      <FormTextField
        form={form}
        name="confirmation"
        label={t('password.confirmLabel')}
        isSecret
        rules={{
          validate: (text, values) =>
            arePasswordsEqual(values.password, text) || t('password.mismatch'),
        }}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </>
  );
}
