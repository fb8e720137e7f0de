import type { ReadableFile } from '../ports/backupFiles';
import type { Session } from '../session/session';
import { readBackup } from './backupFile';
import { LAST_BACKUP_AT } from './backupReminder';
import type { FormatFailure } from './formatVersion';
import {
  findImportRefusal,
  importArchive,
  type ImportOptions,
  type ImportResult,
  reopenSpace,
} from './importArchive';
import { runTask } from './task';

interface RestoreOptions extends ImportOptions {
  file: ReadableFile;
  password: string;
}

export type RestoreResult = ImportResult | FormatFailure;

/** Replaces the content of the open space. Any outcome but `imported` leaves it unchanged. */
export function restoreBackup(session: Session, options: RestoreOptions): Promise<RestoreResult> {
  const { file, password, sessionManager } = options;
  return runTask(session, options, (task) =>
    readBackup<ImportResult>(session.device.adapters.crypto, file, password, async (archive) => {
      const refusal = await findImportRefusal(task, archive.manifest, file.getByteCount(), options);
      if (refusal) return refusal;
      await importArchive(task, archive, { [LAST_BACKUP_AT.key]: archive.manifest.createdAt });
      await reopenSpace(sessionManager, session);
      return { status: 'imported' };
    }),
  );
}
