import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';

import type { WatchReceiver } from '../../../src/watch/watchReceiver';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../state/services';
import { useIsWatchConnected } from './useIsWatchConnected';

function WatchStatusRow({ receiver }: { receiver: WatchReceiver }) {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  const { watchPairing } = useDeviceSettings();
  const connection = useIsWatchConnected() ? 'connected' : 'disconnected';
  const waitingCount = useObservable(receiver.waitReasons).length;

  return (
    <LinkRow
      title={t('watch.title')}
      subtitle={waitingCount > 0 ? t('watch.waitingCount', { count: waitingCount }) : undefined}
      value={t(watchPairing ? `watch.${connection}` : 'watch.notPaired')}
      leading={<IconTile icon={Watch} color="purple" />}
      onPress={() => openDetail('Watch')}
    />
  );
}

export function WatchRow() {
  const { watchReceiver } = useServices();
  return watchReceiver && <WatchStatusRow receiver={watchReceiver} />;
}
