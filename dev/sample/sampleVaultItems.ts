import type { Session } from '../../src/session/session';

export const addSampleVaultItems: (session: Session) => Promise<void> = async () => {};
