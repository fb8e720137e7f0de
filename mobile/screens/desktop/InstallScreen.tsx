import AppWindow from 'lucide-react-native/icons/app-window';
import BookLock from 'lucide-react-native/icons/book-lock';
import MonitorDown from 'lucide-react-native/icons/monitor-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoragePersistence } from '../../../src/ports/storagePersistence';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { ErrorNotice } from '../../components/Notice';
import { RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useObservable } from '../../hooks/useObservable';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';

const STEPS = [
  { key: 'install', icon: MonitorDown, color: 'primary' },
  { key: 'open', icon: AppWindow, color: 'purple' },
  { key: 'start', icon: BookLock, color: 'success' },
] as const;

export function InstallScreen({ persistence }: { persistence: StoragePersistence }) {
  const { t } = useTranslation();
  const canPromptInstall = useObservable(persistence.canPromptInstall);
  const [isRefused, setIsRefused] = useState(false);
  const showRefusal = () => setIsRefused(true);
  const [promptInstall] = useAsyncAction(() => persistence.promptInstall(), showRefusal);
  // A granted request unmounts this screen, so only a refusal is ever shown.
  const [checkAgain, isChecking] = useAsyncAction(
    () => persistence.requestPersistence().then(showRefusal),
    showRefusal,
  );

  return (
    <Screen maxWidth={sizes.formColumn}>
      <View style={styles.content}>
        <Logo size={84} hasGlow />
        <View style={layout.stack}>
          <AppText role="heading" variant="display" align="center">
            {t('install.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('install.message')}
          </AppText>
        </View>
        <RowPanel>
          {STEPS.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} color={color} />}
              title={t(`install.steps.${key}.title`)}
              subtitle={t(`install.steps.${key}.detail`)}
            />
          ))}
        </RowPanel>
        <View style={layout.stack}>
          <ErrorNotice message={isRefused ? t('install.refused') : undefined} />
          {canPromptInstall && <Button label={t('install.action')} onPress={promptInstall} />}
          <Button
            variant={canPromptInstall ? 'text' : 'primary'}
            label={t('install.checkAgain')}
            isLoading={isChecking}
            onPress={checkAgain}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, paddingVertical: spacing.lg },
});
