import { createBrowserAdapters } from '../desktop/adapters/browserAdapters';
import { phoneLifecycle } from '../mobile/adapters/lifecycle';
import type { Adapters } from '../mobile/state/adapters';
import type { Clipboard } from '../src/ports/clipboard';
import type { Lifecycle, LifecycleEvent } from '../src/ports/lifecycle';
import {
  createDevBilling,
  createDevBiometrics,
  createDevCamera,
  createDevPermissions,
  createDevTextModel,
} from './devFakes';
import type { DevMenu } from './devMenu';
import { FakeNotifications } from './fakes/fakeNotifications';
import { createFakeQrScanner } from './fakes/FakeQrScanner';
import { addFileFailureChoice } from './fileFailures';
import { createDevWidgets } from './watch/devWidgets';
import { createDevWatchLink } from './watch/WatchSimulator';
import { createWindowTransport } from './windowTransport';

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
    ...addFileFailureChoice(adapters, menu),
    // Locks on a hidden tab and not on blur, so that developer tools and a second window work.
    lifecycle: addBackgroundAction(phoneLifecycle, menu),
    clipboard: addWriteFailureChoice(adapters.clipboard, menu),
    biometrics: createDevBiometrics(menu, deviceName),
    permissions: createDevPermissions(menu),
    billing: createDevBilling(menu),
    DocumentCamera: createDevCamera(menu),
    notifications: new FakeNotifications(),
    QrScanner: createFakeQrScanner(menu),
    textModel: createDevTextModel(menu),
    transport: createWindowTransport(menu),
    watchLink: createDevWatchLink(menu),
    widgets: createDevWidgets(menu),
  };
}
