import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useAdapters } from '../../state/services';

export function DesktopGuideRow() {
  const { t } = useTranslation();
  const { storagePersistence } = useAdapters();
  const { openDetail } = useDetailNavigation();
  if (!storagePersistence) return null;
  return (
    <LinkRow
      leading={<IconTile icon={Monitor} />}
      title={t('desktopGuide.title')}
      onPress={() => openDetail('DesktopGuide')}
    />
  );
}
