export type FlagName = 'appearance' | 'language' | 'restartDirection';

/** Unencrypted storage for non-secret device flags that are needed before unlock. */
export interface FlagStorage {
  getItem(name: FlagName): Promise<string | null>;
  setItem(name: FlagName, value: string): Promise<void>;
}
