import { createObservable } from '../../src/common/observable';
import type { PersistenceStatus, StoragePersistence } from '../../src/ports/storagePersistence';

/** Chromium's `beforeinstallprompt` event. `prompt` works once. */
interface InstallPromptEvent extends Event {
  prompt(): Promise<unknown>;
}

export function createStoragePersistence(): StoragePersistence {
  const status = createObservable<PersistenceStatus>('checking');
  const canPromptInstall = createObservable(false);
  let installPrompt: InstallPromptEvent | null = null;

  async function requestPersistence() {
    status.setValue((await navigator.storage.persist()) ? 'persistent' : 'evictable');
  }

  addEventListener('beforeinstallprompt', (event) => {
    installPrompt = event as InstallPromptEvent;
    canPromptInstall.setValue(true);
  });
  // Chromium grants the request once the installed app has opened in its own window, not before.
  matchMedia('(display-mode: standalone)').addEventListener(
    'change',
    () => void requestPersistence(),
  );
  void requestPersistence();

  return {
    status,
    canPromptInstall,
    requestPersistence,
    async promptInstall() {
      canPromptInstall.setValue(false);
      await installPrompt?.prompt();
    },
  };
}
