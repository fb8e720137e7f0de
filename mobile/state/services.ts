import type { ClipboardGuard } from '../../src/clipboard/clipboardGuard';
import type { Session } from '../../src/session/session';
import type { SessionManager } from '../../src/session/sessionManager';
import type { PendingShortcut } from '../../src/shortcuts/pendingShortcut';
import type { WatchReceiver } from '../../src/watch/watchReceiver';
import type { Adapters } from './adapters';
import { createRequiredContext } from './requiredContext';

/** The objects that live as long as the app, across locks. */
export interface Services {
  sessionManager: SessionManager;
  clipboardGuard: ClipboardGuard;
  pendingShortcut: PendingShortcut;
  /** Absent on a device that cannot have a watch. */
  watchReceiver?: WatchReceiver;
}

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
