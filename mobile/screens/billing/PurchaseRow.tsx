import BadgeCheck from 'lucide-react-native/icons/badge-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow, ListRow } from '../../components/ListRow';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { usePrompts } from '../../state/prompts';

export function PurchaseRow() {
  const { t } = useTranslation();
  const { promptPurchase } = usePrompts();
  const { purchased } = useDeviceSettings();

  if (purchased)
    return (
      <ListRow
        title={t('purchase.purchased')}
        subtitle={t('paywall.unlimited')}
        leading={<IconTile icon={BadgeCheck} color="success" />}
      />
    );
  return (
    <LinkRow
      title={t('purchase.title')}
      value={t('purchase.free')}
      leading={<IconTile icon={InfinityIcon} />}
      onPress={() => void promptPurchase()}
    />
  );
}
