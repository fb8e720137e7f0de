import type { Adapters } from '../mobile/state/adapters';
import type { DevMenu } from './devMenu';

const FILE_OUTCOMES = ['success', 'diskFull', 'damaged'] as const;

type FileAdapters = Pick<Adapters, 'files' | 'backupFiles'>;

/** Lets the dev menu make photo and backup files fail. The database is not affected. */
export function addFileFailureChoice(
  { files, backupFiles }: FileAdapters,
  menu: DevMenu,
): FileAdapters {
  let outcome: (typeof FILE_OUTCOMES)[number] = 'success';
  menu.addChoice('File result', FILE_OUTCOMES, (value) => (outcome = value));
  const rejectWrite = () => Promise.reject(new Error('Injected file write failure'));
  return {
    files: {
      ...files,
      readFile: async (path) => (outcome === 'damaged' ? null : files.readFile(path)),
      writeFile: (path, bytes) =>
        outcome === 'diskFull' ? rejectWrite() : files.writeFile(path, bytes),
    },
    backupFiles: {
      ...backupFiles,
      createFile: (name) => (outcome === 'diskFull' ? rejectWrite() : backupFiles.createFile(name)),
    },
  };
}
