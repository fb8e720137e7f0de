import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { disableBiometrics, enableBiometrics } from '../../../src/session/biometricUnlock';
import { issueRecoveryCode } from '../../../src/session/recovery';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useBiometricStatus } from '../../hooks/useBiometricStatus';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSpaceMetadata } from '../../hooks/useSpaceMetadata';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';
import { useSessionSelector } from '../../state/sessionStore';
import { useToasts } from '../../state/toasts';

export function ChangePasswordRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  return (
    <LinkRow
      title={t('me.changePassword')}
      leading={<IconTile icon={KeyRound} />}
      onPress={() => openDetail('ChangePassword')}
    />
  );
}

export function BiometricsRow() {
  const { t } = useTranslation();
  const { device, cipher } = useSession();
  const { promptConfirmation, promptPassword } = usePrompts();
  const { showToast } = useToasts();
  const { isAvailable, isEnabled } = useBiometricStatus();
  const hasDecoy = useSpaceMetadata().decoy !== null;

  const confirmDecoyBypass = () =>
    promptConfirmation({
      title: t('decoy.biometricsTitle'),
      message: t('decoy.biometricsMessage'),
      confirmLabel: t('decoy.biometricsConfirm'),
    });

  const [setEnabled] = useSessionAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) return disableBiometrics(device);
    if (hasDecoy && !(await confirmDecoyBypass())) return;
    if (!(await promptPassword({ title: t('biometrics.enablePrompt') }))) return;
    const { status } = await enableBiometrics(device, cipher, t('biometrics.enablePrompt'));
    if (status === 'cancelled') showToast({ message: t('biometrics.notEnabled'), tone: 'error' });
  });

  if (!isAvailable && !isEnabled) return null;
  return (
    <SwitchRow
      title={t('biometrics.title')}
      leading={<IconTile icon={ScanFace} />}
      isOn={isEnabled}
      onChange={setEnabled}
    />
  );
}

export function NewRecoveryCodeRow() {
  const { t } = useTranslation();
  const session = useSession();
  const { promptPassword } = usePrompts();
  const { openDetail } = useDetailNavigation();
  const isOpen = useSessionSelector((state) =>
    state.view.routes.some(({ name }) => name === 'NewRecoveryCode'),
  );

  const [replaceRecoveryCode] = useSessionAction(async () => {
    // In the wide layout this row stays visible, and must not replace a code being written down.
    if (isOpen || !(await promptPassword({ title: t('me.newRecoveryCode') }))) return;
    await issueRecoveryCode(session);
    openDetail('NewRecoveryCode');
  });

  return (
    <LinkRow
      title={t('me.newRecoveryCode')}
      leading={<IconTile icon={LifeBuoy} />}
      onPress={replaceRecoveryCode}
    />
  );
}
