import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles, ExportOutcome, TemporaryFile } from '../../src/ports/backupFiles';

const OUTPUT_DIRECTORY = 'backups';
/** The cache directory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY = 'DocumentPicker';
/** The codes with which the directory picker rejects when cancelled, on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function runWithHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

function wrapCacheFile(file: File, name: string): TemporaryFile {
  return {
    name,
    getByteCount: () => file.size,
    readRange: async (offset, byteCount) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      }),
    async deleteFile() {
      if (file.exists) file.delete();
    },
  };
}

async function copyToPickedDirectory(file: File): Promise<ExportOutcome> {
  try {
    await file.copy(await Directory.pickDirectoryAsync());
    return 'saved';
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return 'cancelled';
    throw error;
  }
}

/** Deletes the previous launch's files. An Android app may read a shared file long after sharing. */
export function createPhoneBackupFiles(): BackupFiles {
  for (const name of [OUTPUT_DIRECTORY, PICKER_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }

  return {
    async createFile(name) {
      const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
      directory.create({ idempotent: true });
      const file = new File(directory, name);
      file.create({ overwrite: true });
      return {
        ...wrapCacheFile(file, name),
        writeBytes: async (bytes) =>
          runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
        saveFile: () => copyToPickedDirectory(file),
        async shareFile() {
          await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' });
          return 'unknown';
        },
      };
    },
    async pickFile() {
      // A handle on an Android content URI can close mid-stream, so a local copy is read instead.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset ? wrapCacheFile(new File(asset.uri), asset.name) : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
