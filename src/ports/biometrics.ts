export type BiometricKeyResult =
  | { status: 'found'; key: Uint8Array }
  /** The OS discarded the key, as it does after an enrolment change. */
  | { status: 'missing' }
  | { status: 'cancelled' };

export interface Biometrics {
  /** True when strong biometrics are enrolled. */
  isAvailable(): Promise<boolean>;
  /** Stores `key` in the OS key store, readable only after a biometric prompt. */
  storeKey(key: Uint8Array, promptMessage: string): Promise<'stored' | 'cancelled'>;
  readKey(promptMessage: string): Promise<BiometricKeyResult>;
  deleteKey(): Promise<void>;
  /** Prompts for strong biometrics, with no device passcode fallback. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}
