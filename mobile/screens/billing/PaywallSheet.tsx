import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/sheet/Sheet';

export function PaywallSheet({ onResolve }: { onResolve: (isPurchased: boolean) => void }) {
  const { t } = useTranslation();
  return <Sheet title={t('paywall.title')} onClose={() => onResolve(false)} />;
}
