import { FakeBilling } from '../../../dev/fakes/fakeBilling';
import type { CoreTestDevice } from '../testDevice';

export const createTestSettingsAdapters: (device: CoreTestDevice) => {
  billing: FakeBilling;
} = () => ({ billing: new FakeBilling() });
