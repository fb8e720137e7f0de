import type { SpaceCipher } from '../crypto/spaceCipher';
import { getSpaceRow } from '../storage/registry';
import { openMetadata } from '../storage/spaceMetadata';
import type { DeviceContext } from './deviceContext';
import { CLEARED_LOCKOUT } from './lockout';
import { canOpenAnySpace, runWithPasswordKeys } from './passwordKeys';
import { assertValidPassword } from './passwordRules';

type ChangePasswordResult = { status: 'changed' } | { status: 'matchesDecoy' };

/**
 * Rewraps the data key under `newPassword`. The caller has verified the current password or the
 * recovery code. Only this space's own decoy is compared: a refusal for any other space would
 * reveal that it exists.
 */
export async function changePassword(
  device: DeviceContext,
  cipher: SpaceCipher,
  newPassword: string,
): Promise<ChangePasswordResult> {
  assertValidPassword(newPassword);
  const { adapters, registry } = device;
  const content = registry.content.getValue();
  const { kind, decoy } = openMetadata(cipher, getSpaceRow(content, cipher.spaceId));
  const decoyRows = content.spaces.filter((row) => row.id === decoy?.spaceId);

  return runWithPasswordKeys(adapters.crypto, content.salts, newPassword, async (keys) => {
    if (canOpenAnySpace(adapters.crypto, decoyRows, keys)) return { status: 'matchesDecoy' };
    await registry.applyChange((currentContent) => ({
      spaces: [
        {
          ...getSpaceRow(currentContent, cipher.spaceId),
          wrappedKey: cipher.wrapKey('password', keys[kind]),
        },
      ],
      settings: CLEARED_LOCKOUT,
    }));
    return { status: 'changed' };
  });
}
