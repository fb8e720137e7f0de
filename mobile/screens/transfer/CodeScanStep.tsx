import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scan from 'lucide-react-native/icons/scan';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QrScannerProps } from '../../../src/ports/qrScanner';
import { decodeTransferCode, type TransferCode } from '../../../src/transfer/transferCode';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useAdapters } from '../../state/services';
import { layout } from '../../theme/layout';
import { palettes, sizes, spacing } from '../../theme/tokens';
import { OutcomeScreen } from '../backup/OutcomeScreen';
import { useCameraStatus } from './useCameraStatus';

interface CodeScanStepProps {
  QrScanner: ComponentType<QrScannerProps>;
  onCode: (code: TransferCode) => void;
  onTypeCode: () => void;
}

export function CodeScanStep({ QrScanner, onCode, onTypeCode }: CodeScanStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useAdapters();
  const { status, reportFailure } = useCameraStatus();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [openSettings] = useSessionAction(async () => permissions?.openSettings());
  const typeAction = { label: t('transfer.typeInstead'), onPress: onTypeCode };
  useKeepAwake();

  function handleScan(text: string) {
    const result = decodeTransferCode(text);
    if (result.status === 'valid') onCode(result.code);
    else if (result.status === 'notLocal') setErrorMessage(t('transfer.codeProblems.notLocal'));
    else setErrorMessage(t('transfer.otherQrCode'));
  }

  if (status === 'denied' || status === 'failed') {
    const settingsAction = { label: t('transfer.openSettings'), onPress: openSettings };
    return (
      <OutcomeScreen
        icon={CameraOff}
        title={t(`transfer.camera.${status}.title`)}
        message={t(`transfer.camera.${status}.message`)}
        action={typeAction}
        secondaryAction={status === 'denied' ? settingsAction : undefined}
      />
    );
  }
  return (
    <Screen
      title={t('transfer.scanTitle')}
      subtitle={t('transfer.scanMessage')}
      maxWidth={sizes.formColumn}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button variant="outlined" icon={Keyboard} {...typeAction} />
        </>
      }
    >
      <Panel style={styles.viewfinder}>
        {status === 'granted' && <QrScanner onScan={handleScan} onError={reportFailure} />}
        <View aria-hidden style={[StyleSheet.absoluteFill, layout.center]}>
          <Scan size="88%" strokeWidth={0.3} color={palettes.dark.primary} />
        </View>
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    marginTop: spacing.sm,
    overflow: 'hidden',
    backgroundColor: palettes.dark.surface,
  },
});
