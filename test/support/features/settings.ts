import type { CoreTestDevice } from '../testDevice';

export const createTestSettingsAdapters: (device: CoreTestDevice) => object = () => ({});
