import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { LAST_BACKUP_AT } from '../../../src/backup/backupReminder';
import { countDaysBetween, toCalendarDay } from '../../../src/common/calendarDay';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/ListRow';
import { useDetailNavigation } from '../../hooks/useDetailNavigation';
import { usePreference } from '../../hooks/usePreference';
import { useToday } from '../../hooks/useToday';

function useBackupAge(): string {
  const { t } = useTranslation();
  const today = useToday();
  const [lastBackupAt] = usePreference(LAST_BACKUP_AT);
  if (lastBackupAt === null) return t('backup.never');
  const dayCount = countDaysBetween(toCalendarDay(new Date(lastBackupAt)), today);
  return dayCount > 0 ? t('backup.daysAgo', { count: dayCount }) : t('common.today');
}

export function BackupRow() {
  const { t } = useTranslation();
  const { openDetail } = useDetailNavigation();
  return (
    <LinkRow
      title={t('backup.title')}
      value={useBackupAge()}
      leading={<IconTile icon={Archive} color="success" />}
      onPress={() => openDetail('Backup')}
    />
  );
}
