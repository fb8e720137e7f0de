import type { VaultAdapters } from '../../state/features/vault';

export function createPhoneVaultAdapters(): VaultAdapters {
  return {};
}
