import { type ReactNode, useState } from 'react';

import type { ImportOptions } from '../../../src/backup/importArchive';
import type { Manifest } from '../../../src/backup/manifest';
import { useAdapters, useServices } from '../../state/services';
import { ImportConfirmation, type ImportSource } from './ImportConfirmation';
import { ProgressScreen } from './ProgressScreen';
import { useTask } from './useTask';

interface PendingConfirmation {
  manifest: Manifest;
  resolve: (isConfirmed: boolean) => void;
}

/** `useTask` for a restore or a received transfer. `taskScreen` is its confirmation or progress. */
export function useImportTask<Result extends { status: string }>(source: ImportSource) {
  const { backupFiles } = useAdapters();
  const { sessionManager } = useServices();
  const { progress, startTask, cancelTask, ...task } = useTask<Result>();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  function confirmImport(manifest: Manifest): Promise<boolean> {
    return new Promise<boolean>((resolve) => setConfirmation({ manifest, resolve })).finally(() =>
      setConfirmation(null),
    );
  }

  function startImport(work: (options: ImportOptions) => Promise<Result>): void {
    startTask((options) => work({ ...options, sessionManager, backupFiles, confirmImport }));
  }

  const taskScreen: ReactNode = confirmation ? (
    <ImportConfirmation
      source={source}
      manifest={confirmation.manifest}
      onResolve={confirmation.resolve}
    />
  ) : (
    progress && <ProgressScreen progress={progress} onCancel={cancelTask} />
  );

  return { ...task, taskScreen, startImport };
}
