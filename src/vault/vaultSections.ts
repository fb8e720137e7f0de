import type { SummaryOf } from '../records/record';

/** Each section lists the records of the type of the same name. */
export const VAULT_SECTIONS = ['password', 'card', 'document', 'other'] as const;

export type VaultSection = (typeof VAULT_SECTIONS)[number];
export type VaultSummary = SummaryOf<VaultSection>;
