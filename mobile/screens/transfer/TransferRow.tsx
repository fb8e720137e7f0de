import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useAdapters } from '../../state/services';

export function TransferRow() {
  const { t } = useTranslation();
  const { transport } = useAdapters();
  const { openDetail } = useDetailNavigation();
  if (!transport) return null;
  return (
    <LinkRow
      title={t('transfer.title')}
      leading={<IconTile icon={ArrowLeftRight} color="success" />}
      onPress={() => openDetail('Transfer')}
    />
  );
}
