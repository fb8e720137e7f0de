import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useAdapters } from '../../state/services';
import type { ImportParams } from '../backup/ImportGate';

export function ReceiveRow(params: ImportParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { transport } = useAdapters();
  if (!transport) return null;
  return (
    <LinkRow
      title={t('transfer.receive')}
      subtitle={t('transfer.receiveSummary')}
      leading={<IconTile icon={ScanLine} color="purple" />}
      onPress={() => navigation.navigate('ReceiveBook', params)}
    />
  );
}
