import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useAdapters } from '../../state/services';

export function WidgetRow() {
  const { t } = useTranslation();
  const { widgets } = useAdapters();
  const { openDetail } = useDetailNavigation();
  const { widgetShortcuts } = useDeviceSettings();
  if (!widgets) return null;
  return (
    <LinkRow
      title={t('widget.title')}
      value={t('widget.shortcutCount', { count: widgetShortcuts.length })}
      leading={<IconTile icon={LayoutGrid} color="purple" />}
      onPress={() => openDetail('Widget')}
    />
  );
}
