import { useNavigation } from '@react-navigation/native';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useServices } from '../../state/services';
import { useIsWatchConnected } from './useIsWatchConnected';
import { useWatchPairing } from './useWatchPairing';
import { WaitingPanel } from './WaitingPanel';

const CONNECTION_TILES = {
  connected: { icon: BluetoothConnected, color: 'success' },
  disconnected: { icon: BluetoothOff, color: 'textSecondary' },
} as const;

export function WatchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watchReceiver } = useServices();
  const { isPaired, requestPairing, requestUnpairing } = useWatchPairing();
  const connection = useIsWatchConnected() ? 'connected' : 'disconnected';
  const waitingPanel = watchReceiver && <WaitingPanel receiver={watchReceiver} />;

  if (!isPaired) {
    return (
      <Screen title={t('watch.title')} onBack={navigation.goBack}>
        {waitingPanel}
        <EmptyState
          icon={Watch}
          title={t('watch.emptyTitle')}
          message={t('watch.emptyMessage')}
          action={{ label: t('watch.pair'), onPress: requestPairing }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('watch.title')}
      subtitle={t('watch.privacy')}
      onBack={navigation.goBack}
      footer={<Button variant="outlined" label={t('watch.unpair')} onPress={requestUnpairing} />}
    >
      <RowPanel>
        <ListRow
          title={t(`watch.${connection}`)}
          subtitle={t(`watch.${connection}Message`)}
          leading={<IconTile {...CONNECTION_TILES[connection]} />}
        />
      </RowPanel>
      {waitingPanel}
    </Screen>
  );
}
