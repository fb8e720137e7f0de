import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import type { WatchReceiver } from '../../../src/watch/watchReceiver';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useObservable } from '../../hooks/useObservable';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';

/** The captures that could not be applied, and what to do about them. They outlast a pairing. */
export function WaitingPanel({ receiver }: { receiver: WatchReceiver }) {
  const { t } = useTranslation();
  const { promptPurchase } = usePrompts();
  const { watchPairing } = useDeviceSettings();
  const waitReasons = useObservable(receiver.waitReasons);
  const [openPaywall] = useSessionAction(promptPurchase);
  const [retryCaptures, isRetrying] = useSessionAction(() => {
    receiver.schedulePass();
    return receiver.waitUntilIdle();
  });

  if (waitReasons.length === 0) {
    return (
      watchPairing && (
        <RowPanel>
          <ListRow
            title={t('watch.nothingWaiting')}
            subtitle={t('watch.nothingWaitingMessage')}
            leading={<IconTile icon={CircleCheck} color="success" />}
          />
        </RowPanel>
      )
    );
  }
  return (
    <>
      <RowPanel>
        <ListRow
          title={t('watch.waitingCount', { count: waitReasons.length })}
          subtitle={t('watch.waitingMessage')}
          leading={<IconTile icon={Hourglass} color="warning" />}
        />
      </RowPanel>
      {[...new Set(waitReasons)].map((reason) => (
        <Notice key={reason} message={t(`watch.waitReasons.${reason}`)} />
      ))}
      {waitReasons.includes('limitReached') && (
        <Button label={t('watch.removeLimit')} onPress={openPaywall} />
      )}
      {waitReasons.includes('writeFailed') && (
        <Button label={t('common.tryAgain')} isLoading={isRetrying} onPress={retryCaptures} />
      )}
    </>
  );
}
