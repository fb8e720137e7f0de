import type { BiometricKeyResult, Biometrics } from '../../src/ports/biometrics';

export const BIOMETRIC_OUTCOMES = ['success', 'cancelled', 'keyLost', 'unavailable'] as const;

interface KeyStore {
  readKey(): Promise<Uint8Array | undefined>;
  writeKey(key: Uint8Array | undefined): Promise<void>;
}

function createMemoryKeyStore(): KeyStore {
  let storedKey: Uint8Array | undefined;
  return {
    readKey: async () => storedKey?.slice(),
    writeKey: async (key) => void (storedKey = key?.slice()),
  };
}

/** Answers every prompt with `outcome`. */
export class FakeBiometrics implements Biometrics {
  outcome: (typeof BIOMETRIC_OUTCOMES)[number] = 'success';

  constructor(private readonly keyStore = createMemoryKeyStore()) {}

  async isAvailable() {
    return this.outcome !== 'unavailable';
  }

  async storeKey(key: Uint8Array) {
    if (this.outcome !== 'success') return 'cancelled';
    await this.keyStore.writeKey(key);
    return 'stored';
  }

  async readKey(): Promise<BiometricKeyResult> {
    if (this.outcome === 'keyLost') return { status: 'missing' };
    if (this.outcome !== 'success') return { status: 'cancelled' };
    const key = await this.keyStore.readKey();
    return key ? { status: 'found', key } : { status: 'missing' };
  }

  deleteKey() {
    return this.keyStore.writeKey(undefined);
  }

  async authenticateUser() {
    return this.outcome === 'success';
  }
}
