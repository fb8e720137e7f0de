import type { CoreTestDevice } from '../testDevice';

export const createTestWatchAdapters: (device: CoreTestDevice) => object = () => ({});
