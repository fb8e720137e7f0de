import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import appConfig from '../../../app.json';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';

export function AboutRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  return (
    <LinkRow
      title={t('about.title')}
      value={appConfig.expo.version}
      leading={<IconTile icon={Info} />}
      onPress={() => openDetail('About')}
    />
  );
}
