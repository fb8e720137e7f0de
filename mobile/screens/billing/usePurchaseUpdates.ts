import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resumePurchase } from '../../../src/billing/purchase';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useAdapters, useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

/** Resumes an unfinished purchase at unlock and on a store update, and announces any purchase. */
export function usePurchaseUpdates(): void {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { device } = useSession();
  const { showToast } = useToasts();
  const { purchased } = useDeviceSettings();
  const [wasPurchasedAtUnlock] = useState(purchased);

  useEffect(() => {
    if (!billing) return undefined;
    // A failed write leaves the purchase unfinished, so the next unlock retries it.
    const checkStore = () => void Promise.allSettled([resumePurchase(device, billing)]);
    checkStore();
    return billing.subscribe(checkStore);
  }, [billing, device]);

  const announcePurchase = useEffectEvent(() => showToast({ message: t('purchase.completed') }));
  useEffect(() => {
    if (purchased && !wasPurchasedAtUnlock) announcePurchase();
  }, [purchased, wasPurchasedAtUnlock]);
}
