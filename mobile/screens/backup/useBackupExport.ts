import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LAST_BACKUP_AT } from '../../../src/backup/backupReminder';
import type { CreatedBackup } from '../../../src/backup/createBackup';
import type { ExportOutcome } from '../../../src/ports/backupFiles';
import { useSessionAction } from '../../hooks/useSessionAction';
import { usePrompts } from '../../state/prompts';
import { useAdapters, useSession } from '../../state/services';

/** Hands a backup to the user. It counts as the last backup only once it is known to be saved. */
export function useBackupExport({ file, manifest }: CreatedBackup) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { device, preferences } = useSession();
  const { promptDecision } = usePrompts();
  const [isSaved, setIsSaved] = useState(false);
  /** True while the system or another app may read the file. The next launch then deletes it. */
  const isFileInUse = useRef(false);

  useEffect(
    () => () => {
      if (!isFileInUse.current) void Promise.allSettled([file.deleteFile()]);
    },
    [file],
  );

  function promptOutcome() {
    return promptDecision({
      title: t('backup.confirmSaved.title'),
      message: t('backup.confirmSaved.message'),
      actions: [{ value: 'saved', label: t('backup.confirmSaved.yes') }],
      cancelLabel: t('backup.confirmSaved.no'),
    });
  }

  const [exportBackup] = useSessionAction(async (exportFile: () => Promise<ExportOutcome>) => {
    const wasFileInUse = isFileInUse.current;
    isFileInUse.current = true;
    const call = await device.autoLock.runWithAutoLockSuspended(exportFile);
    isFileInUse.current = wasFileInUse || call.value === 'unknown';
    if (call.status === 'locked') return;
    const outcome = call.value === 'unknown' ? await promptOutcome() : call.value;
    if (outcome !== 'saved') return;
    await preferences.setPreference(LAST_BACKUP_AT, manifest.createdAt);
    haptics?.playFeedback('success');
    setIsSaved(true);
  });

  return { isSaved, exportBackup };
}
