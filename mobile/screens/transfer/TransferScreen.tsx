import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Glow } from '../../components/Glow';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Panel, RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { SegmentedBar } from '../../components/SegmentedBar';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { ReceiveRow } from './ReceiveRow';

function TransferIllustration() {
  return (
    <View aria-hidden style={[layout.row, layout.center, styles.illustration]}>
      <Glow opacity={0.2} style={StyleSheet.absoluteFill} />
      <Panel style={[layout.center, styles.device]}>
        <Logo size={44} />
      </Panel>
      <SegmentedBar segmentCount={3} filledCount={3} />
      <IconTile icon={LockKeyhole} color="success" />
      <SegmentedBar segmentCount={3} filledCount={1} />
      <Panel style={[layout.center, styles.device]}>
        <Icon icon={ScanLine} color="primary" size={32} />
      </Panel>
    </View>
  );
}

export function TransferScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchased } = useDeviceSettings();
  const { promptPurchase } = usePrompts();
  const [openSender] = useSessionAction(
    async () => (purchased || (await promptPurchase())) && navigation.navigate('SendBook'),
  );

  return (
    <Screen title={t('transfer.title')} subtitle={t('transfer.message')} onBack={navigation.goBack}>
      <TransferIllustration />
      <RowPanel>
        <LinkRow
          title={t('transfer.send')}
          subtitle={t(purchased ? 'transfer.sendSummary' : 'transfer.sendPaid')}
          leading={<IconTile icon={QrCode} color="success" />}
          onPress={openSender}
        />
        <ReceiveRow />
      </RowPanel>
      <Notice icon={Wifi} color="textSecondary" message={t('transfer.sameWifi')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: 272, paddingVertical: spacing.xl },
  device: { width: 72, height: 124, padding: 0, borderWidth: 2 },
});
