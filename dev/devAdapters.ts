import { get, set } from 'idb-keyval';

import { createBrowserAdapters } from '../desktop/adapters/browserAdapters';
import { phoneLifecycle } from '../mobile/adapters/lifecycle';
import type { Adapters } from '../mobile/state/adapters';
import type { Clipboard } from '../src/ports/clipboard';
import type { Lifecycle, LifecycleEvent } from '../src/ports/lifecycle';
import type { DevMenu } from './devMenu';
import { BIOMETRIC_OUTCOMES, FakeBiometrics } from './fakes/fakeBiometrics';
import { FakePermissions, PERMISSION_OUTCOMES } from './fakes/fakePermissions';
import { createDevNotesAdapters } from './features/notes';
import { createDevVaultAdapters } from './features/vault';
import { createDevSettingsAdapters } from './features/settings';
import { createDevBackupAdapters } from './features/backup';
import { createDevWatchAdapters } from './features/watch';

function createDevBiometrics(menu: DevMenu, deviceName: string): FakeBiometrics {
  const biometrics = new FakeBiometrics({
    readKey: () => get(`${deviceName}/biometricKey`),
    writeKey: (key) => set(`${deviceName}/biometricKey`, key),
  });
  menu.addChoice(
    'Face unlock result',
    BIOMETRIC_OUTCOMES,
    (outcome) => (biometrics.outcome = outcome),
  );
  return biometrics;
}

function createDevPermissions(menu: DevMenu): FakePermissions {
  const permissions = new FakePermissions();
  menu.addChoice('Permission result', PERMISSION_OUTCOMES, (outcome) => {
    permissions.outcome = outcome;
    permissions.grantedNames.clear();
  });
  return permissions;
}

function addBackgroundAction(lifecycle: Lifecycle, menu: DevMenu): Lifecycle {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  menu.addAction('Leave the app and come back', () => {
    for (const event of ['background', 'active'] as const)
      listeners.forEach((listener) => listener(event));
  });
  return {
    ...lifecycle,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = lifecycle.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}

function addWriteFailureChoice(clipboard: Clipboard, menu: DevMenu): Clipboard {
  let shouldFail = false;
  menu.addChoice(
    'Copy result',
    ['success', 'failed'],
    (outcome) => (shouldFail = outcome === 'failed'),
  );
  return {
    ...clipboard,
    async writeSecret(text, timeoutMs) {
      if (shouldFail) throw new Error('Injected clipboard write failure');
      await clipboard.writeSecret(text, timeoutMs);
    },
  };
}

/** Real encryption and storage in the browser, and stand-ins for what only a phone has. */
export function createDevAdapters(menu: DevMenu, deviceName: string): Adapters {
  const adapters = createBrowserAdapters(deviceName);
  return {
    ...adapters,
    // Locks on a hidden tab and not on blur, so that developer tools and a second window work.
    lifecycle: addBackgroundAction(phoneLifecycle, menu),
    clipboard: addWriteFailureChoice(adapters.clipboard, menu),
    biometrics: createDevBiometrics(menu, deviceName),
    permissions: createDevPermissions(menu),
    ...createDevNotesAdapters(menu, adapters),
    ...createDevVaultAdapters(menu, adapters),
    ...createDevSettingsAdapters(menu, adapters),
    ...createDevBackupAdapters(menu, adapters),
    ...createDevWatchAdapters(menu, adapters),
  };
}
