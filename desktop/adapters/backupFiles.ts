import type {
  BackupFiles,
  ExportOutcome,
  OutputFile,
  TemporaryFile,
} from '../../src/ports/backupFiles';

declare global {
  interface Window {
    showSaveFilePicker?: (options: { suggestedName: string }) => Promise<FileSystemFileHandle>;
  }
}

function downloadBlob(name: string, content: Blob): ExportOutcome {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'unknown';
}

async function saveBlob(name: string, content: Blob): Promise<ExportOutcome> {
  // Firefox and Safari have no save dialog, and a book must never be left without a backup.
  if (!window.showSaveFilePicker) return downloadBlob(name, content);
  try {
    const handle = await window.showSaveFilePicker({ suggestedName: name });
    await content.stream().pipeTo(await handle.createWritable());
    return 'saved';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
}

/** The browser pages a large Blob out to disk, so a backup is never held in memory whole. */
function createBlobFile(name: string, initialContent = new Blob()): OutputFile {
  let content = initialContent;
  return {
    name,
    getByteCount: () => content.size,
    readRange: async (offset, byteCount) =>
      new Uint8Array(await content.slice(offset, offset + byteCount).arrayBuffer()),
    async writeBytes(bytes) {
      content = new Blob([content, bytes as Uint8Array<ArrayBuffer>], {
        type: 'application/octet-stream',
      });
    },
    async deleteFile() {
      content = new Blob();
    },
    saveFile: () => saveBlob(name, content),
  };
}

function pickFile(): Promise<TemporaryFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createBlobFile(file.name, file) : null);
    });
    input.click();
  });
}

export const browserBackupFiles: BackupFiles = {
  createFile: async (name) => createBlobFile(name),
  pickFile,
  async getFreeByteCount() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
