import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useRestorePurchaseFromBackup } from '../desktop/useRestorePurchaseFromBackup';

/** The paywall's actions on a device without `Billing`. */
export function NoStoreActions() {
  const { t } = useTranslation();
  const restoreFromBackup = useRestorePurchaseFromBackup();
  return (
    <>
      <Notice icon={Smartphone} color="textSecondary" message={t('paywall.noStore')} />
      <Button label={t('purchase.restore')} onPress={() => void restoreFromBackup()} />
    </>
  );
}
