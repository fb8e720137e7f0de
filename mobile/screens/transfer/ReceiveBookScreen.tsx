import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { receiveBook, type ReceiveResult } from '../../../src/transfer/receiveBook';
import type { TransferCode } from '../../../src/transfer/transferCode';
import { useAdapters, useSession } from '../../state/services';
import { ImportFailureScreen } from '../backup/ImportFailureScreen';
import { ImportGate, type ImportParams } from '../backup/ImportGate';
import { useImportTask } from '../backup/useImportTask';
import { CodeEntryStep } from './CodeEntryStep';
import { CodeScanStep } from './CodeScanStep';
import { TransferFailureScreen } from './TransferFailureScreen';
import { useTransport } from './useTransport';

function CodeInput({ onCode }: { onCode: (code: TransferCode) => void }) {
  const navigation = useNavigation();
  const { QrScanner } = useAdapters();
  const [isTyping, setIsTyping] = useState(false);
  if (!QrScanner) return <CodeEntryStep onCode={onCode} onBack={navigation.goBack} />;
  if (isTyping) return <CodeEntryStep onCode={onCode} onBack={() => setIsTyping(false)} />;
  return (
    <CodeScanStep QrScanner={QrScanner} onCode={onCode} onTypeCode={() => setIsTyping(true)} />
  );
}

function ReceiveFlow() {
  const { t } = useTranslation();
  const session = useSession();
  const transport = useTransport();
  const { taskScreen, result, startImport, clearResult } = useImportTask<ReceiveResult>('device');
  const [lastCode, setLastCode] = useState<TransferCode | null>(null);

  function startReceiving(code: TransferCode) {
    setLastCode(code);
    startImport((options) => receiveBook(session, { ...options, transport, code }));
  }

  if (taskScreen) return taskScreen;
  const newCodeAction = { label: t('transfer.useNewCode'), onPress: clearResult };
  switch (result?.status) {
    case 'newerFormat':
    case 'insufficientStorage':
    case 'failed':
      return <ImportFailureScreen {...result} onRetry={clearResult} />;
    case 'connectionLost':
      return <TransferFailureScreen status={result.status} action={newCodeAction} />;
    case 'noNetwork':
    case 'unreachable':
      // The code may be unused: iOS fails the first connection while it asks for network access.
      return (
        <TransferFailureScreen
          status={result.status}
          action={{
            label: t('common.tryAgain'),
            onPress: () => lastCode && startReceiving(lastCode),
          }}
          secondaryAction={newCodeAction}
        />
      );
    default:
      return <CodeInput onCode={startReceiving} />;
  }
}

export function ReceiveBookScreen({ route }: StaticScreenProps<ImportParams>) {
  const { t } = useTranslation();
  return (
    <ImportGate title={t('transfer.receive')} {...route.params}>
      <ReceiveFlow />
    </ImportGate>
  );
}
