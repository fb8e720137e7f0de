import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import type { ImportParams } from './ImportGate';

export function RestoreRow(params: ImportParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={t('restore.title')}
      subtitle={t('restore.summary')}
      leading={<IconTile icon={ArchiveRestore} />}
      onPress={() => navigation.navigate('RestoreBackup', params)}
    />
  );
}
