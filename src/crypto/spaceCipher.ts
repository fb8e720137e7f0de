import { type Crypto, KEY_LENGTH } from '../ports/crypto';
import { buildAssociatedData, type EnvelopePurpose } from './associatedData';
import { encodeUtf8 } from './encoding';
import { deriveSubkey } from './keyDerivation';
import { padJson } from './padding';
import { createRandomId } from './random';

/** The credential that wraps a data key. `parent` is the space that created this decoy. */
type KeySlot = 'password' | 'recovery' | 'biometrics' | 'parent';

/** Thrown by work that reaches a session's key or storage after the lock. */
export class SessionLockedError extends Error {
  constructor() {
    super('The session is locked');
    this.name = 'SessionLockedError';
  }
}

/** The only holder of a space's data key. The key leaves this object only in wrapped form. */
export class SpaceCipher {
  #dataKey: Uint8Array | null;

  private constructor(
    private readonly crypto: Crypto,
    readonly spaceId: string,
    dataKey: Uint8Array,
  ) {
    this.#dataKey = dataKey;
  }

  /** Generates the id and data key of a new space. */
  static generateKey(crypto: Crypto): SpaceCipher {
    return new SpaceCipher(crypto, createRandomId(crypto), crypto.getRandomBytes(KEY_LENGTH));
  }

  /** Returns null when `wrappingKey` does not open `wrappedKey`. */
  static unwrapKey(
    crypto: Crypto,
    spaceId: string,
    slot: KeySlot,
    wrappingKey: Uint8Array,
    wrappedKey: Uint8Array,
  ): SpaceCipher | null {
    const dataKey = crypto.open(wrappingKey, wrappedKey, buildAssociatedData('key', spaceId, slot));
    return dataKey && new SpaceCipher(crypto, spaceId, dataKey);
  }

  wrapKey(slot: KeySlot, wrappingKey: Uint8Array): Uint8Array {
    return this.crypto.seal(
      wrappingKey,
      this.getDataKey(),
      buildAssociatedData('key', this.spaceId, slot),
    );
  }

  deriveSubkey(purpose: string): Uint8Array {
    return deriveSubkey(this.getDataKey(), purpose);
  }

  sealBytes(
    purpose: EnvelopePurpose,
    location: string | number,
    plaintext: Uint8Array,
  ): Uint8Array {
    return this.crypto.seal(
      this.getDataKey(),
      plaintext,
      buildAssociatedData(purpose, this.spaceId, location),
    );
  }

  /** Returns null when the envelope is damaged or belongs to another location. */
  openBytes(
    purpose: EnvelopePurpose,
    location: string | number,
    envelope: Uint8Array,
  ): Uint8Array | null {
    return this.crypto.open(
      this.getDataKey(),
      envelope,
      buildAssociatedData(purpose, this.spaceId, location),
    );
  }

  sealJson(
    purpose: EnvelopePurpose,
    location: string | number,
    value: object,
    toJson: (value: object) => string = JSON.stringify,
  ): Uint8Array {
    return this.sealBytes(purpose, location, padJson(encodeUtf8(toJson(value))));
  }

  /** An envelope that authenticates was written by `sealJson`, so its value is not validated. */
  openJson<Value extends object>(
    purpose: EnvelopePurpose,
    location: string | number,
    envelope: Uint8Array,
  ): Value | null {
    const plaintext = this.openBytes(purpose, location, envelope);
    return plaintext && (JSON.parse(this.crypto.decodeUtf8(plaintext)) as Value);
  }

  /** Returns a cipher with its own copy of the key, which must be destroyed separately. */
  clone(): SpaceCipher {
    return new SpaceCipher(this.crypto, this.spaceId, Uint8Array.from(this.getDataKey()));
  }

  /** Zeroes the key. Every later operation throws `SessionLockedError`. */
  destroyKey(): void {
    this.#dataKey?.fill(0);
    this.#dataKey = null;
  }

  private getDataKey(): Uint8Array {
    if (!this.#dataKey) throw new SessionLockedError();
    return this.#dataKey;
  }
}
