import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Feather from 'lucide-react-native/icons/feather';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { clearDecoy } from '../../../src/session/decoy';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSpaceMetadata } from '../../hooks/useSpaceMetadata';
import { usePrompts } from '../../state/prompts';
import { useSession } from '../../state/services';
import { useToasts } from '../../state/toasts';

function ClearDecoyButton() {
  const { t } = useTranslation();
  const session = useSession();
  const { promptConfirmation, promptPassword } = usePrompts();
  const { showToast } = useToasts();

  const [requestClear] = useSessionAction(async () => {
    const isConfirmed = await promptConfirmation({
      title: t('decoy.clearTitle'),
      message: t('decoy.clearMessage'),
      confirmLabel: t('decoy.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await promptPassword({ title: t('decoy.clear') }))) return;
    await clearDecoy(session);
    showToast({ message: t('decoy.cleared') });
  });

  return <Button variant="danger" label={t('decoy.clear')} onPress={requestClear} />;
}

export function DecoyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDecoy = useSpaceMetadata().decoy !== null;
  return (
    <Screen
      title={t('decoy.title')}
      subtitle={t(hasDecoy ? 'decoy.setMessage' : 'decoy.message')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t(hasDecoy ? 'decoy.change' : 'decoy.create')}
          onPress={() => navigation.navigate('DecoyPassword')}
        />
      }
    >
      <RowPanel>
        <ListRow
          title={t('decoy.believableTitle')}
          subtitle={t('decoy.believableMessage')}
          leading={<IconTile icon={Feather} />}
        />
        <ListRow
          title={t('decoy.separateTitle')}
          subtitle={t('decoy.separateMessage')}
          leading={<IconTile icon={ShieldCheck} color="success" />}
        />
        <ListRow
          title={t('decoy.limitsTitle')}
          subtitle={t('decoy.limitsMessage')}
          leading={<IconTile icon={Eye} color="warning" />}
        />
      </RowPanel>
      {hasDecoy && <ClearDecoyButton />}
    </Screen>
  );
}
