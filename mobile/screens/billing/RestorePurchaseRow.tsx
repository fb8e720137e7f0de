import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { restorePurchase } from '../../../src/billing/purchase';
import type { Billing } from '../../../src/ports/billing';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useAdapters, useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';
import { usePalette } from '../../theme/theme';
import { useRestorePurchaseFromBackup } from '../desktop/useRestorePurchaseFromBackup';

export function RestorePurchaseRow() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { billing } = useAdapters();
  const { device } = useSession();
  const { purchased } = useDeviceSettings();
  const { showToast } = useToasts();
  const restoreFromBackup = useRestorePurchaseFromBackup();

  async function restoreFromStore(store: Billing) {
    const result = await restorePurchase(device, store);
    if (result !== 'purchased' && result !== 'cancelled')
      showToast({ message: t(`purchase.results.${result}`), tone: 'error' });
  }
  const [requestRestore, isRestoring] = useSessionAction(() =>
    billing ? restoreFromStore(billing) : restoreFromBackup(),
  );

  if (purchased) return null;
  return (
    <ListRow
      title={t('purchase.restore')}
      leading={<IconTile icon={RotateCcw} />}
      trailing={
        isRestoring && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
        )
      }
      onPress={requestRestore}
    />
  );
}
