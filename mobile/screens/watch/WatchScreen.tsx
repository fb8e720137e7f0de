import { useNavigation } from '@react-navigation/native';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/scaffold/Screen';
import { useServices } from '../../state/services';
import { ConnectionPanel } from './ConnectionPanel';
import { useWatchPairing } from './useWatchPairing';
import { WaitingPanel } from './WaitingPanel';

export function WatchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watchReceiver } = useServices();
  const { isPaired, requestPairing, requestUnpairing } = useWatchPairing();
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
      <ConnectionPanel />
      {waitingPanel}
    </Screen>
  );
}
