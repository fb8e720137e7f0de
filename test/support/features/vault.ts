import type { CoreTestDevice } from '../testDevice';

export const createTestVaultAdapters: (device: CoreTestDevice) => object = () => ({});
