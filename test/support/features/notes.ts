import type { CoreTestDevice } from '../testDevice';

export const createTestNotesAdapters: (device: CoreTestDevice) => object = () => ({});
