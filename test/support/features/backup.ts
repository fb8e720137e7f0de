import type { CoreTestDevice } from '../testDevice';

export const createTestBackupAdapters: (device: CoreTestDevice) => object = () => ({});
