import { confirmRecoveryCode, getPendingRecoveryWords } from '../../src/session/recovery';
import type { Session } from '../../src/session/session';
import { SessionManager } from '../../src/session/sessionManager';
import { getSpaceDatabasePath } from '../../src/storage/paths';
import { getSpaceRow } from '../../src/storage/registry';
import { createTestDevice, type TestDevice } from './testDevice';

export const TEST_PASSWORD = 'correct horse battery';

export function requireSession(result: { status: string; session?: Session }): Session {
  if (!result.session) throw new Error(`Expected status "unlocked", received "${result.status}"`);
  return result.session;
}

/** Sets up a book through the core, with a confirmed recovery code, and leaves it unlocked. */
export async function createTestBook({
  device = createTestDevice(),
  password = TEST_PASSWORD,
  purchased = true,
} = {}) {
  const manager = await SessionManager.open(device);
  const session = requireSession(await manager.createBook(password));
  const recoveryWords = getPendingRecoveryWords(session) ?? [];
  await confirmRecoveryCode(session);
  await manager.device.registry.applyChange(() => ({ settings: { purchased } }));
  return { device, manager, session, recoveryWords };
}

/** Locks and unlocks again, so that the returned session has read everything from disk. */
export async function relockBook(manager: SessionManager, password = TEST_PASSWORD) {
  manager.lock();
  return requireSession(await manager.unlockWithPassword(password));
}

/** Opens a second connection to the session's database, to inspect or damage it. */
export function openSpaceDatabase(device: TestDevice, session: Session) {
  const row = getSpaceRow(session.device.registry.content.getValue(), session.cipher.spaceId);
  return device.openDatabase(getSpaceDatabasePath(row.directoryName));
}
