import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../state/prompts';

/** Each check asks for the password or biometrics if `isLocked`, and resolves to true if allowed. */
export function useNoteLockPrompts(isLocked: boolean) {
  const { t } = useTranslation();
  const { promptPassword } = usePrompts();
  const verifyOwner = async (title: string) =>
    !isLocked || promptPassword({ title, allowsBiometrics: true });
  return {
    authorizeDeletion: () => verifyOwner(t('noteLock.deleteTitle')),
    authorizeLockRemoval: () => verifyOwner(t('noteLock.remove')),
  };
}
