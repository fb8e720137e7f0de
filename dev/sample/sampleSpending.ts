import type { Session } from '../../src/session/session';

export const addSampleSpending: (session: Session) => Promise<void> = async () => {};
