import { useTranslation } from 'react-i18next';

import { RowPanel } from '../../components/Panel';
import { TabScreen, TabScrollView } from '../../components/scaffold/TabScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { AppearanceRow } from './AppearanceRow';
import { BiometricsRow, ChangePasswordRow, NewRecoveryCodeRow } from './LockRows';
import { useCreateMenu } from './useCreateMenu';

export function MeTab() {
  const { t } = useTranslation();
  const openCreateMenu = useCreateMenu();
  return (
    <TabScreen
      title={t('tabs.me')}
      createAction={{ label: t('create.title'), onPress: openCreateMenu }}
    >
      <TabScrollView>
        <SectionHeader title={t('me.lockSection')} />
        <RowPanel>
          <ChangePasswordRow />
          <BiometricsRow />
          <NewRecoveryCodeRow />
        </RowPanel>
        <SectionHeader title={t('me.deviceSection')} />
        <RowPanel>
          <AppearanceRow />
        </RowPanel>
      </TabScrollView>
    </TabScreen>
  );
}
