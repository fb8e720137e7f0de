import { SALT_LENGTH } from '../crypto/keyDerivation';
import { SpaceCipher } from '../crypto/spaceCipher';
import type { SaltRow, SpaceRow } from '../storage/registry';
import { createMetadata, sealMetadata, type SpaceMetadata } from '../storage/spaceMetadata';
import { createSpaceDirectory, deleteDirectoryOnFailure } from '../storage/spaceStorage';
import type { DeviceContext } from './deviceContext';
import { type PasswordKeys, runWithPasswordKeys } from './passwordKeys';
import { assertValidPassword } from './passwordRules';
import { createPendingRecoveryCode } from './recovery';

/** Creates the directory of a new space and returns its registry row, not yet committed. */
export async function prepareSpace(
  adapters: DeviceContext['adapters'],
  cipher: SpaceCipher,
  keys: PasswordKeys,
  metadata: SpaceMetadata,
): Promise<SpaceRow> {
  const wrappedKey = cipher.wrapKey('password', keys[metadata.kind]);
  return {
    id: cipher.spaceId,
    wrappedKey,
    wrappedKeyByRecovery: adapters.crypto.getRandomBytes(wrappedKey.length),
    sealedMetadata: sealMetadata(cipher, metadata),
    directoryName: await createSpaceDirectory(adapters),
  };
}

/** Creates both salts and the primary space, with a recovery code that awaits confirmation. */
export async function createPrimarySpace(
  { adapters, registry }: DeviceContext,
  password: string,
): Promise<SpaceCipher> {
  assertValidPassword(password);
  const spaceCount = registry.content.getValue().spaces.length;
  if (spaceCount > 0)
    throw new Error(`Setup requires an empty registry, found spaceCount ${spaceCount}`);
  const { biometrics, clock, crypto, kdfParameters } = adapters;
  // The iOS keychain survives an uninstall, so it can hold the key of an earlier book.
  await biometrics?.deleteKey();

  const salts: SaltRow[] = [
    { kind: 'primary', salt: crypto.getRandomBytes(SALT_LENGTH), ...kdfParameters },
    { kind: 'decoy', salt: crypto.getRandomBytes(SALT_LENGTH), ...kdfParameters },
  ];
  const metadata = {
    ...createMetadata('primary', clock.getTimeMs()),
    pendingRecoveryCode: createPendingRecoveryCode(crypto, { isRequired: true }),
  };
  const cipher = SpaceCipher.generateKey(crypto);
  const row = await runWithPasswordKeys(crypto, salts, password, (keys) =>
    prepareSpace(adapters, cipher, keys, metadata),
  );
  await deleteDirectoryOnFailure(adapters, row.directoryName, () =>
    registry.applyChange(() => ({ salts, spaces: [row] })),
  );
  return cipher;
}
