import { useTranslation } from 'react-i18next';

import { useToasts } from '../state/toasts';
import { useAsyncAction } from './useAsyncAction';

/** `useAsyncAction` inside an open session: a rejection is reported by a toast. */
export function useSessionAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const { showToast } = useToasts();
  return useAsyncAction(action, () =>
    showToast({ message: t('errors.actionFailed'), tone: 'error' }),
  );
}
