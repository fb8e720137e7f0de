import { lightFormat } from 'date-fns/lightFormat';

import { StreamEncryptor, type StreamParameters } from '../crypto/chunkedStream';
import type { BackupFiles, OutputFile } from '../ports/backupFiles';
import { assertValidPassword } from '../session/passwordRules';
import type { Session } from '../session/session';
import { writeJsonEntry } from './archiveEntry';
import {
  type ArchivePlan,
  buildManifest,
  countPlanEntries,
  planArchive,
  writeArchiveBody,
} from './archiveWriter';
import { createBackupHeader, openBackupArchive, runWithBackupKey } from './backupFile';
import type { Manifest } from './manifest';
import { type Cancelled, runTask, type Task, type TaskOptions } from './task';
import { VerifiableSink } from './verifiableSink';

interface BackupOptions extends TaskOptions {
  backupFiles: BackupFiles;
  password: string;
}

export interface CreatedBackup {
  status: 'created';
  file: OutputFile;
  manifest: Manifest;
  /** The number of unreadable records and photos that were left out. */
  skippedCount: number;
}

async function writeFile(
  task: Task,
  parameters: StreamParameters,
  plan: ArchivePlan,
  sink: VerifiableSink,
): Promise<ArchivePlan> {
  const encryptor = new StreamEncryptor(parameters, sink);
  await sink.writeBytes(parameters.header);
  await writeJsonEntry(encryptor, buildManifest(task.session, plan));
  const reportProgress = task.startStage('writing');
  const writtenPlan = await writeArchiveBody(task.session, plan, encryptor, reportProgress);
  await encryptor.endStream();
  return writtenPlan;
}

/** Decrypts and validates every record as a restore does, then compares every byte of the file. */
async function verifyFile(
  task: Task,
  parameters: StreamParameters,
  file: OutputFile,
  sink: VerifiableSink,
): Promise<Manifest> {
  const reportProgress = task.startStage('verifying');
  const archive = await openBackupArchive(parameters, file);
  let recordFraction = 0;
  await archive.readUpToPhotos({
    onProgress(fraction) {
      recordFraction = fraction;
      return reportProgress(fraction);
    },
  });
  await sink.verifyContent((fraction) => reportProgress(Math.max(recordFraction, fraction)));
  return archive.manifest;
}

/**
 * The manifest comes first but must be exact, so a file whose writing finds damage is written again
 * without it, under a new key. An undamaged space is read only once.
 */
async function createVerifiedFile(
  task: Task,
  plan: ArchivePlan,
  options: BackupOptions,
): Promise<CreatedBackup> {
  const { clock, crypto, kdfParameters } = task.session.device.adapters;
  const timestamp = lightFormat(clock.getTimeMs(), 'yyyy-MM-dd-HHmmss');
  const header = createBackupHeader(crypto, kdfParameters);
  return runWithBackupKey(crypto, header, options.password, async (parameters) => {
    const file = await options.backupFiles.createFile(`${timestamp}.latchbook`);
    try {
      const sink = new VerifiableSink(crypto, file);
      const writtenPlan = await writeFile(task, parameters, plan, sink);
      if (countPlanEntries(writtenPlan) < countPlanEntries(plan)) {
        await file.deleteFile();
        return await createVerifiedFile(task, writtenPlan, options);
      }
      const manifest = await verifyFile(task, parameters, file, sink);
      return { status: 'created', file, manifest, skippedCount: writtenPlan.skippedCount };
    } catch (error) {
      await file.deleteFile();
      throw error;
    }
  });
}

/** Writes the open space to one encrypted temporary file. A failure leaves no file behind. */
export function createBackup(
  session: Session,
  options: BackupOptions,
): Promise<CreatedBackup | Cancelled> {
  return runTask(session, options, async (task) => {
    assertValidPassword(options.password);
    task.startStage('preparing');
    return createVerifiedFile(task, await planArchive(session), options);
  });
}
