import { FREE_ITEM_LIMIT } from '../billing/freeLimit';
import { SessionLockedError, type SpaceCipher } from '../crypto/spaceCipher';
import {
  getSpaceRow,
  type RegistryChange,
  type RegistryContent,
  type SpaceRow,
} from '../storage/registry';
import type { SealedEntry } from '../storage/sealedValueTable';
import { openMetadata, sealMetadata, type SpaceMetadata } from '../storage/spaceMetadata';
import { openSpaceStorage, type SpaceStorage } from '../storage/spaceStorage';
import type { DeviceContext } from './deviceContext';

/** A change to the open space's registry row, committed together with any other registry change. */
export interface SpaceChange extends RegistryChange {
  columns?: Partial<Pick<SpaceRow, 'directoryName' | 'wrappedKey' | 'wrappedKeyByRecovery'>>;
  metadata?: Partial<SpaceMetadata>;
}

/** One unlocked space, from unlock to lock. */
export class Session {
  private readonly lockController = new AbortController();

  readonly records: SpaceStorage['records'];
  readonly drafts: SpaceStorage['drafts'];
  readonly preferences: SpaceStorage['preferences'];
  readonly media: SpaceStorage['media'];
  /** Aborted at lock. Long-running work listens to it. */
  readonly lockSignal = this.lockController.signal;
  /** False after a biometric unlock, until the password is entered. */
  isPasswordVerified = false;

  private constructor(
    readonly device: DeviceContext,
    readonly cipher: SpaceCipher,
    private readonly storage: SpaceStorage,
  ) {
    this.records = storage.records;
    this.drafts = storage.drafts;
    this.preferences = storage.preferences;
    this.media = storage.media;
  }

  /** Takes ownership of `cipher`: its key is destroyed at lock, or now if opening fails. */
  static async open(device: DeviceContext, cipher: SpaceCipher): Promise<Session> {
    const { content } = device.registry;
    const getItemLimit = () => (content.getValue().settings.purchased ? Infinity : FREE_ITEM_LIMIT);
    try {
      const { directoryName } = getSpaceRow(content.getValue(), cipher.spaceId);
      return new Session(
        device,
        cipher,
        await openSpaceStorage(device.adapters, cipher, directoryName, getItemLimit),
      );
    } catch (error) {
      cipher.destroyKey();
      throw error;
    }
  }

  getMetadata(): SpaceMetadata {
    return openMetadata(
      this.cipher,
      getSpaceRow(this.device.registry.content.getValue(), this.cipher.spaceId),
    );
  }

  /** Commits, in one transaction, the change that `getChange` computes from the current state. */
  updateSpace(
    getChange: (metadata: SpaceMetadata, content: RegistryContent) => SpaceChange,
  ): Promise<void> {
    return this.device.registry.applyChange((content) => {
      if (this.lockSignal.aborted) throw new SessionLockedError();
      const row = getSpaceRow(content, this.cipher.spaceId);
      const currentMetadata = openMetadata(this.cipher, row);
      const {
        columns,
        metadata,
        spaces = [],
        ...registryChange
      } = getChange(currentMetadata, content);
      const sealedMetadata = sealMetadata(this.cipher, { ...currentMetadata, ...metadata });
      return { ...registryChange, spaces: [{ ...row, ...columns, sealedMetadata }, ...spaces] };
    });
  }

  /**
   * Rejects new work at once, completes accepted writes and open drafts, then zeroes the key.
   * Returns the drafts that the disk refused, sealed for `restoreDrafts`, or null.
   */
  async close(): Promise<Uint8Array | null> {
    this.lockController.abort();
    // Every write has settled by then, so a connection that fails to close loses nothing.
    await Promise.allSettled([this.storage.close()]);
    const unwrittenDrafts = this.drafts.clearDrafts();
    const sealedDrafts =
      unwrittenDrafts.length > 0
        ? this.cipher.sealJson('draft', 'unwritten', unwrittenDrafts)
        : null;
    this.cipher.destroyKey();
    this.records.clearSummaries();
    this.preferences.clearValues();
    return sealedDrafts;
  }

  restoreDrafts(sealedDrafts: Uint8Array): void {
    const entries = this.cipher.openJson<SealedEntry[]>('draft', 'unwritten', sealedDrafts) ?? [];
    for (const { key, value } of entries) this.drafts.setDraft(key, value);
  }
}
