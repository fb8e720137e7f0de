import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { RestoreRow } from '../backup/RestoreRow';
import { ReceiveRow } from '../transfer/ReceiveRow';
import { TransferIllustration } from '../transfer/TransferIllustration';

export function ExistingBookScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('existingBook.title')}
      subtitle={t('existingBook.message')}
      onBack={navigation.goBack}
      footer={<Button variant="text" label={t('existingBook.later')} onPress={navigation.goBack} />}
    >
      <TransferIllustration />
      <RowPanel>
        <RestoreRow isAfterSetup />
        <ReceiveRow isAfterSetup />
      </RowPanel>
    </Screen>
  );
}
