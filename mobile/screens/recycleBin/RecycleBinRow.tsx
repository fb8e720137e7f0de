import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { useLoadStatus, useSummaries } from '../../hooks/useSummaries';

export function RecycleBinRow() {
  const { t } = useTranslation();
  const formatNumber = useNumberFormatter();
  const { openDetail } = useDetailNavigation();
  const itemCount = useSummaries('deleted').length;
  const isLoaded = useLoadStatus() === 'loaded';
  return (
    <LinkRow
      title={t('recycleBin.title')}
      value={isLoaded && itemCount > 0 ? formatNumber(itemCount) : undefined}
      leading={<IconTile icon={Trash} color="success" />}
      onPress={() => openDetail('RecycleBin')}
    />
  );
}
