import type { ClipboardGuard } from '../../src/clipboard/clipboardGuard';
import type { Session } from '../../src/session/session';
import type { SessionManager } from '../../src/session/sessionManager';
import type { Adapters } from './adapters';
import { createRequiredContext } from './requiredContext';

/** The objects that live as long as the app, across locks. */
export interface Services {
  sessionManager: SessionManager;
  clipboardGuard: ClipboardGuard;
}

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
