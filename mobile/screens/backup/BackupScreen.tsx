import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAST_BACKUP_AT } from '../../../src/backup/backupReminder';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Panel, RowPanel } from '../../components/Panel';
import { Screen } from '../../components/scaffold/Screen';
import { usePreference } from '../../hooks/usePreference';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { RestoreRow } from './RestoreRow';
import { useTimestampFormatter } from './useTimestampFormatter';

export function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTimestamp = useTimestampFormatter();
  const [lastBackupAt] = usePreference(LAST_BACKUP_AT);
  return (
    <Screen title={t('backup.title')} subtitle={t('backup.message')} onBack={navigation.goBack}>
      <Panel style={styles.status}>
        <View style={[layout.row, layout.stack]}>
          <IconTile
            isLarge
            icon={lastBackupAt ? ShieldCheck : ShieldAlert}
            color={lastBackupAt ? 'success' : 'warning'}
          />
          <View style={layout.fill}>
            <AppText variant="noteTitle">
              {t(lastBackupAt ? 'backup.lastTitle' : 'backup.noneTitle')}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {lastBackupAt
                ? t('backup.lastMessage', formatTimestamp(lastBackupAt))
                : t('backup.noneMessage')}
            </AppText>
          </View>
        </View>
        <Button label={t('backup.create')} onPress={() => navigation.navigate('CreateBackup')} />
      </Panel>
      <RowPanel>
        <RestoreRow />
      </RowPanel>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { gap: spacing.lg, marginTop: spacing.xs } });
