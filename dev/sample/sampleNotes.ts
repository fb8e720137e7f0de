import type { Session } from '../../src/session/session';

export const addSampleNotes: (session: Session) => Promise<void> = async () => {};
