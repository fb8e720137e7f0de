import { useTranslation } from 'react-i18next';

import { RowPanel } from '../../components/Panel';
import { TabScreen, TabScrollView } from '../../components/scaffold/TabScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { AboutRow } from '../about/AboutRow';
import { BackupRow } from '../backup/BackupRow';
import { PurchaseRow } from '../billing/PurchaseRow';
import { RestorePurchaseRow } from '../billing/RestorePurchaseRow';
import { DecoyRow } from '../decoy/DecoyRow';
import { DesktopGuideRow } from '../desktop/DesktopGuideRow';
import { LanguageRow } from '../language/LanguageRow';
import { RecycleBinRow } from '../recycleBin/RecycleBinRow';
import { TitleSearchRow } from '../titleSearch/TitleSearchRow';
import { TransferRow } from '../transfer/TransferRow';
import { WatchRow } from '../watch/WatchRow';
import { WidgetRow } from '../widget/WidgetRow';
import { YearInReviewRow } from '../yearInReview/YearInReviewRow';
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
        <RowPanel>
          <YearInReviewRow />
        </RowPanel>
        <SectionHeader title={t('me.lockSection')} />
        <RowPanel>
          <ChangePasswordRow />
          <BiometricsRow />
          <NewRecoveryCodeRow />
          <DecoyRow />
        </RowPanel>
        <SectionHeader title={t('me.bookSection')} />
        <RowPanel>
          <BackupRow />
          <TransferRow />
          <RecycleBinRow />
          <TitleSearchRow />
        </RowPanel>
        <SectionHeader title={t('me.deviceSection')} />
        <RowPanel>
          <LanguageRow />
          <AppearanceRow />
          <WidgetRow />
          <WatchRow />
          <DesktopGuideRow />
        </RowPanel>
        <SectionHeader title={t('appName')} />
        <RowPanel>
          <PurchaseRow />
          <RestorePurchaseRow />
          <AboutRow />
        </RowPanel>
      </TabScrollView>
    </TabScreen>
  );
}
