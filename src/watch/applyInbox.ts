import type { WatchLink } from '../ports/watch';
import type { Session } from '../session/session';
import { applyCapture } from './applyCapture';
import { derivePublicKey, isSealedTo, openCapture } from './captureEnvelope';

/** Why a capture of the open space is still in the inbox. */
export type WaitReason = 'limitReached' | 'writeFailed' | 'damaged';

/**
 * Applies the captures that are sealed to the open space, and returns a reason for each one that
 * remains. Those of other spaces are neither opened, counted nor deleted.
 */
export async function applyInbox(session: Session, link: WatchLink): Promise<WaitReason[]> {
  const { clock, crypto } = session.device.adapters;
  const sealedCaptures = await link.listCaptures();
  if (sealedCaptures.length === 0) return [];
  // Otherwise the first receipt lookup would load every page in one job and block other writes.
  await session.records.waitUntilLoaded();

  const publicKey = derivePublicKey(session.cipher);
  const waitReasons: WaitReason[] = [];
  for (const sealedCapture of sealedCaptures.filter((item) => isSealedTo(item, publicKey))) {
    await clock.yieldToEventLoop();
    const capture = openCapture(crypto, session.cipher, sealedCapture);
    if (!capture) {
      waitReasons.push('damaged');
      continue;
    }
    try {
      const { status } = await applyCapture(session.records, sealedCapture.id, capture);
      if (status === 'limitReached') waitReasons.push(status);
      // A file that cannot be deleted has a receipt, so the next pass ignores it and tries again.
      else await Promise.allSettled([link.deleteCapture(sealedCapture.id)]);
    } catch {
      waitReasons.push('writeFailed');
    }
  }
  return waitReasons;
}
