export type VaultAdapters = object;
