import type { SpaceCipher } from '../crypto/spaceCipher';
import type { SpaceKind, SpaceRow } from './registry';

export interface Reminder {
  vaultItemId: string;
  fireAt: string;
  notificationId: string;
}

export interface PendingRecoveryCode {
  entropyHex: string;
  /** True for the code issued by setup, which must be confirmed before the book is shown. */
  isRequired: boolean;
}

/** Facts about a space on this device. They are sealed in its registry row and never archived. */
export interface SpaceMetadata {
  kind: SpaceKind;
  createdAt: string;
  pendingRecoveryCode: PendingRecoveryCode | null;
  /** This space's decoy, with its data key wrapped in the `parent` slot. */
  decoy: { spaceId: string; wrappedKeyHex: string } | null;
  reminders: Reminder[];
  /** Directories that this space owns but does not use: a restore's staging or replaced one. */
  inactiveDirectoryNames: string[];
}

export function sealMetadata(cipher: SpaceCipher, metadata: SpaceMetadata): Uint8Array {
  return cipher.sealJson('metadata', 0, metadata);
}

/** Damaged metadata yields defaults: it holds no user content, so it must not block an unlock. */
export function openMetadata(cipher: SpaceCipher, row: SpaceRow): SpaceMetadata {
  return {
    ...createMetadata('primary', 0),
    ...cipher.openJson<SpaceMetadata>('metadata', 0, row.sealedMetadata),
  };
}

export function createMetadata(kind: SpaceKind, createdAtMs: number): SpaceMetadata {
  return {
    kind,
    createdAt: new Date(createdAtMs).toISOString(),
    pendingRecoveryCode: null,
    decoy: null,
    reminders: [],
    inactiveDirectoryNames: [],
  };
}
