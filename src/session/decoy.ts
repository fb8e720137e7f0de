import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { deleteInactiveDirectories } from '../backup/inactiveDirectories';
import { SpaceCipher } from '../crypto/spaceCipher';
import { getSpaceRow, type SpaceRow } from '../storage/registry';
import { createMetadata, openMetadata, type SpaceMetadata } from '../storage/spaceMetadata';
import { deleteDirectoryOnFailure } from '../storage/spaceStorage';
import { prepareSpace } from './createSpace';
import type { DeviceContext } from './deviceContext';
import { canOpenAnySpace, type PasswordKeys, runWithPasswordKeys } from './passwordKeys';
import { assertValidPassword } from './passwordRules';
import type { Session, SpaceChange } from './session';

const PARENT_KEY_PURPOSE = 'decoy';

type DecoyLink = NonNullable<SpaceMetadata['decoy']>;

/** `matchesNestedDecoy`: the password opens a decoy that was set inside the decoy. */
type SetDecoyResult = {
  status: 'created' | 'changed' | 'matchesOwnPassword' | 'matchesNestedDecoy';
};

function createDecoyLink(parentCipher: SpaceCipher, decoyCipher: SpaceCipher): DecoyLink {
  const parentKey = parentCipher.deriveSubkey(PARENT_KEY_PURPOSE);
  const wrappedKeyHex = bytesToHex(decoyCipher.wrapKey('parent', parentKey));
  parentKey.fill(0);
  return { spaceId: decoyCipher.spaceId, wrappedKeyHex };
}

/** `work` is synchronous, so the decoy's key is never in memory across a lock. */
function runWithDecoyCipher<Result>(
  { adapters }: DeviceContext,
  parentCipher: SpaceCipher,
  { spaceId, wrappedKeyHex }: DecoyLink,
  work: (decoyCipher: SpaceCipher) => Result,
): Result {
  const parentKey = parentCipher.deriveSubkey(PARENT_KEY_PURPOSE);
  const wrappedKey = hexToBytes(wrappedKeyHex);
  const cipher = SpaceCipher.unwrapKey(adapters.crypto, spaceId, 'parent', parentKey, wrappedKey);
  parentKey.fill(0);
  if (!cipher) throw new Error(`The parent key slot of spaceId ${spaceId} does not open`);
  try {
    return work(cipher);
  } finally {
    cipher.destroyKey();
  }
}

/** Returns the linked decoy, then that decoy's decoy, and so on. */
function readDecoyChain(
  device: DeviceContext,
  parentCipher: SpaceCipher,
  link: DecoyLink | null,
): { row: SpaceRow; metadata: SpaceMetadata }[] {
  if (!link) return [];
  const row = getSpaceRow(device.registry.content.getValue(), link.spaceId);
  return runWithDecoyCipher(device, parentCipher, link, (cipher) => {
    const metadata = openMetadata(cipher, row);
    return [{ row, metadata }, ...readDecoyChain(device, cipher, metadata.decoy)];
  });
}

/** Commits a change that also disables biometrics and the watch, which both skip the password. */
async function commitWithoutPasswordlessAccess(
  session: Session,
  getChange: (metadata: SpaceMetadata) => SpaceChange,
): Promise<void> {
  await session.updateSpace((metadata) => ({
    ...getChange(metadata),
    settings: { wrappedKeyByBiometrics: null, watchPairing: null },
  }));
  // The key in the OS key store now unwraps nothing, so a failure to delete it is harmless.
  await Promise.allSettled([session.device.adapters.biometrics?.deleteKey()]);
}

async function createDecoy(session: Session, keys: PasswordKeys): Promise<void> {
  const { adapters } = session.device;
  const cipher = SpaceCipher.generateKey(adapters.crypto);
  try {
    const decoy = createDecoyLink(session.cipher, cipher);
    const metadata = createMetadata('decoy', adapters.clock.getTimeMs());
    const row = await prepareSpace(adapters, cipher, keys, metadata);
    await deleteDirectoryOnFailure(adapters, row.directoryName, () =>
      commitWithoutPasswordlessAccess(session, () => ({ metadata: { decoy }, spaces: [row] })),
    );
  } finally {
    cipher.destroyKey();
  }
}

function rewrapDecoyKey(session: Session, link: DecoyLink, keys: PasswordKeys): Promise<void> {
  const wrappedKey = runWithDecoyCipher(session.device, session.cipher, link, (cipher) =>
    cipher.wrapKey('password', keys.decoy),
  );
  return session.updateSpace((_, content) => ({
    spaces: [{ ...getSpaceRow(content, link.spaceId), wrappedKey }],
  }));
}

/**
 * Creates the open space's decoy, or changes its password and keeps its content. The caller has
 * verified the open space's password. `password` is never compared with the space that created the
 * open one: a refusal would reveal that it exists.
 */
export async function setDecoyPassword(
  session: Session,
  password: string,
): Promise<SetDecoyResult> {
  assertValidPassword(password);
  const { device, cipher } = session;
  const { crypto } = device.adapters;
  const content = device.registry.content.getValue();

  return runWithPasswordKeys(crypto, content.salts, password, async (keys) => {
    const { decoy } = session.getMetadata();
    if (canOpenAnySpace(crypto, [getSpaceRow(content, cipher.spaceId)], keys))
      return { status: 'matchesOwnPassword' };
    if (!decoy) {
      await createDecoy(session, keys);
      return { status: 'created' };
    }
    const [, ...nestedRows] = readDecoyChain(device, cipher, decoy).map(({ row }) => row);
    if (canOpenAnySpace(crypto, nestedRows, keys)) return { status: 'matchesNestedDecoy' };
    await rewrapDecoyKey(session, decoy, keys);
    return { status: 'changed' };
  });
}

/** Erases the open space's decoy and every decoy below it. The caller has verified the password. */
export async function clearDecoy(session: Session): Promise<void> {
  const { device, cipher } = session;
  const decoys = readDecoyChain(device, cipher, session.getMetadata().decoy);
  if (decoys.length === 0) return;

  for (const { notificationId } of decoys.flatMap(({ metadata }) => metadata.reminders))
    await device.adapters.notifications?.cancelNotification(notificationId);

  const directoryNames = decoys.flatMap(({ row, metadata }) => [
    row.directoryName,
    ...metadata.inactiveDirectoryNames,
  ]);
  // Biometrics or the watch can belong to an erased space, where the watch's entries would be lost.
  await commitWithoutPasswordlessAccess(session, ({ inactiveDirectoryNames }) => ({
    metadata: {
      decoy: null,
      inactiveDirectoryNames: [...inactiveDirectoryNames, ...directoryNames],
    },
    deletedSpaceIds: decoys.map(({ row }) => row.id),
  }));
  // The open space now owns the directories, so its next unlock retries a deletion that fails.
  await Promise.allSettled([deleteInactiveDirectories(session, directoryNames)]);
}
