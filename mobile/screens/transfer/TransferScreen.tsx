import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useDeviceSettings } from '../../hooks/useDeviceSettings';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { ReceiveRow } from './ReceiveRow';
import { TransferIllustration } from './TransferIllustration';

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
