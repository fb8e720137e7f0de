import type { Session } from '../../src/session/session';

export const addSampleLogs: (session: Session) => Promise<void> = async () => {};
