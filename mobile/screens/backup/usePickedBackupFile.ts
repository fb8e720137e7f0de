import { useEffect, useState } from 'react';

import type { TemporaryFile } from '../../../src/ports/backupFiles';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useAdapters, useSession } from '../../state/services';

/** Holds the file that the user picked, and deletes the app's copy when it is replaced or unused. */
export function usePickedBackupFile(onPickerClose: () => void) {
  const { autoLock } = useSession().device;
  const { backupFiles } = useAdapters();
  const [file, setFile] = useState<TemporaryFile | null>(null);

  useEffect(() => () => void Promise.allSettled([file?.deleteFile()]), [file]);

  const [pickFile] = useSessionAction(async () => {
    const call = await autoLock.runWithAutoLockSuspended(() => backupFiles.pickFile());
    if (call.status === 'locked') return call.value?.deleteFile();
    onPickerClose();
    return setFile(call.value ?? file);
  });

  return { file, pickFile };
}
