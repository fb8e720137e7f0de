import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/sheet/Sheet';
import { usePrompts } from '../../state/prompts';
import { useToasts } from '../../state/toasts';
import { BackupPurchaseForm } from './BackupPurchaseForm';

/** Restore purchase, for a device with no store. Resolves to true once the purchase is recorded. */
export function useRestorePurchaseFromBackup(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { showSheet } = usePrompts();
  const { showToast } = useToasts();

  return async () => {
    const isRestored = await showSheet<boolean>((resolve) => (
      <Sheet title={t('backupPurchase.title')} onClose={() => resolve(false)}>
        <BackupPurchaseForm onRestored={() => resolve(true)} />
      </Sheet>
    ));
    if (isRestored) showToast({ message: t('backupPurchase.restored'), tone: 'success' });
    return isRestored;
  };
}
