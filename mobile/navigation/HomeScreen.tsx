import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { ScreenBackground } from '../components/Glow';
import { Logo } from '../components/Logo';
import { type TabName, useActiveTab } from '../hooks/useActiveTab';
import { MeTab } from '../screens/me/MeTab';
import { NotesTab } from '../screens/notes/NotesTab';
import { RecordsTab } from '../screens/records/RecordsTab';
import { VaultTab } from '../screens/vault/VaultTab';
import { layout, useIsWideLayout } from '../theme/layout';

const TAB_COMPONENTS: Record<TabName, ComponentType> = {
  notes: NotesTab,
  vault: VaultTab,
  records: RecordsTab,
  me: MeTab,
};

export function ActiveTab() {
  const [activeTab] = useActiveTab();
  const Tab = TAB_COMPONENTS[activeTab];
  return <Tab />;
}

/** The bottom of the stack: the active tab, or a placeholder when `SplitLayout` shows the tab. */
export function HomeScreen() {
  const { t } = useTranslation();
  if (!useIsWideLayout()) return <ActiveTab />;
  return (
    <ScreenBackground style={[layout.center, layout.stack]}>
      <Logo size={72} hasGlow />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('tabs.nothingSelected')}
      </AppText>
    </ScreenBackground>
  );
}
