import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSpaceMetadata } from '../../hooks/useSpaceMetadata';

export function DecoyRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const { decoy } = useSpaceMetadata();
  return (
    <LinkRow
      title={t('decoy.title')}
      value={t(decoy ? 'decoy.set' : 'decoy.notSet')}
      leading={<IconTile icon={VenetianMask} />}
      onPress={() => openDetail('Decoy')}
    />
  );
}
