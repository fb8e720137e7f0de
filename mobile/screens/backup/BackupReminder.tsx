import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isBackupReminderDue,
  LAST_BACKUP_AT,
  REMINDER_DISMISSED_AT,
} from '../../../src/backup/backupReminder';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { RowPanel } from '../../components/Panel';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { usePreference } from '../../hooks/usePreference';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useToday } from '../../hooks/useToday';
import { useAdapters } from '../../state/services';
import { useSessionSelector } from '../../state/sessionStore';

export function BackupReminder() {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { openDetail } = useDetailNavigation();
  const today = useToday();
  const lists = useSessionSelector((state) => state.records.lists);
  const [lastBackupAt] = usePreference(LAST_BACKUP_AT);
  const [dismissedAt, setDismissedAt] = usePreference(REMINDER_DISMISSED_AT);
  const [dismissReminder] = useSessionAction(() =>
    setDismissedAt(new Date(clock.getTimeMs()).toISOString()),
  );
  const isDue = useMemo(
    () => isBackupReminderDue(lists, { lastBackupAt, dismissedAt, today }),
    [lists, lastBackupAt, dismissedAt, today],
  );

  if (!isDue) return null;
  return (
    <RowPanel>
      <ListRow
        title={t('backup.reminder.title')}
        subtitle={t('backup.reminder.message')}
        leading={<IconTile icon={Archive} color="warning" />}
        action={
          <IconButton icon={X} label={t('backup.reminder.dismiss')} onPress={dismissReminder} />
        }
        onPress={() => openDetail('CreateBackup')}
      />
    </RowPanel>
  );
}
