import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restorePurchase, startPurchase } from '../../../src/billing/purchase';
import type { Billing, BillingResult } from '../../../src/ports/billing';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSession } from '../../state/services';

const RESULT_STYLES = {
  pending: { color: 'warning', icon: Clock },
  notPurchased: { color: 'warning' },
  cancelled: { color: 'textSecondary', icon: Info },
  failed: { color: 'danger' },
} as const;

function ResultNotice({ result }: { result: keyof typeof RESULT_STYLES }) {
  const message = useTranslation().t(`purchase.results.${result}`);
  useAnnouncement(message);
  return <Notice message={message} {...RESULT_STYLES[result]} />;
}

/** `price` is undefined while it loads, and null when the store is unreachable. */
function useStorePrice(billing: Billing) {
  const [price, setPrice] = useState<string | null>();
  useEffect(() => {
    if (price === undefined) void billing.getPrice().then(setPrice);
  }, [billing, price]);
  return { price, reloadPrice: () => setPrice(undefined) };
}

/** The paywall's Buy and Restore buttons, below the result of the last attempt. */
export function StoreActions({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { device } = useSession();
  const { price, reloadPrice } = useStorePrice(billing);
  const [result, setResult] = useState<BillingResult>();

  async function runFlow(flow: typeof startPurchase) {
    setResult(undefined);
    setResult(await flow(device, billing));
  }
  const [requestPurchase, isPurchasing] = useSessionAction(() => runFlow(startPurchase));
  const [requestRestore, isRestoring] = useSessionAction(() => runFlow(restorePurchase));

  return (
    <>
      {result && result !== 'purchased' && <ResultNotice result={result} />}
      {price === null && !result && <ErrorNotice message={t('purchase.unreachable')} />}
      {price === null ? (
        <Button label={t('common.tryAgain')} onPress={reloadPrice} />
      ) : (
        <Button
          label={price ? t('paywall.buy', { price }) : t('paywall.loadingPrice')}
          isLoading={!price || isPurchasing}
          isDisabled={!price || isRestoring}
          onPress={requestPurchase}
        />
      )}
      <Button
        variant="text"
        label={t('purchase.restore')}
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={requestRestore}
      />
    </>
  );
}
