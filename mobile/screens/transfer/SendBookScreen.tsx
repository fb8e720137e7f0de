import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskProgress } from '../../../src/backup/task';
import type { IssuedCode } from '../../../src/transfer/acceptReceiver';
import { sendBook, type SendResult } from '../../../src/transfer/sendBook';
import { PasswordGate } from '../../components/scaffold/PasswordGate';
import { useSession } from '../../state/services';
import { OutcomeScreen } from '../backup/OutcomeScreen';
import { ProgressScreen } from '../backup/ProgressScreen';
import { useTask } from '../backup/useTask';
import { CodeDisplayStep } from './CodeDisplayStep';
import { TransferFailureScreen } from './TransferFailureScreen';
import { useTransport } from './useTransport';

const INITIAL_PROGRESS: TaskProgress = { stage: 'preparing', fraction: null };

function SendFlow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const transport = useTransport();
  const { progress, result, startTask } = useTask<SendResult>();
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);

  const startSending = useCallback(
    () =>
      startTask((options) =>
        sendBook(session, { ...options, transport, onCode: setIssuedCode }).finally(() =>
          setIssuedCode(null),
        ),
      ),
    [session, transport, startTask],
  );
  useEffect(startSending, [startSending]);

  if (issuedCode && progress?.stage === 'awaitingReceiver')
    return <CodeDisplayStep {...issuedCode} />;
  if (!result || result.status === 'cancelled')
    return <ProgressScreen progress={progress ?? INITIAL_PROGRESS} onCancel={navigation.goBack} />;
  if (result.status !== 'sent') {
    const label = t(result.status === 'noNetwork' ? 'common.tryAgain' : 'transfer.newCode');
    return (
      <TransferFailureScreen status={result.status} action={{ label, onPress: startSending }} />
    );
  }
  const { skippedCount } = result;
  return (
    <OutcomeScreen
      icon={Check}
      color="success"
      title={t('transfer.sentTitle')}
      message={
        skippedCount > 0
          ? t('transfer.sentSkipped', { count: skippedCount })
          : t('transfer.sentMessage')
      }
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}

export function SendBookScreen() {
  const { t } = useTranslation();
  return (
    <PasswordGate title={t('transfer.send')}>
      <SendFlow />
    </PasswordGate>
  );
}
