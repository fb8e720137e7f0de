import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';

export type NewPasswordForm = ReturnType<typeof useNewPasswordForm>;

/**
 * The state behind `NewPasswordFields`. It is never drafted. `savePassword` resolves to a message
 * that refuses the password, or to nothing.
 */
export function useNewPasswordForm(savePassword: (password: string) => Promise<string | void>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { password: '', confirmation: '' } });
  const showError = (message: string) => form.setError('password', { message });

  const [submitForm, isPending] = useAsyncAction(
    () =>
      form.handleSubmit(async ({ password }) => {
        const refusalMessage = await savePassword(password);
        if (refusalMessage) showError(refusalMessage);
      })(),
    () => showError(t('errors.actionFailed')),
  );

  return { form, submitForm, isPending };
}
