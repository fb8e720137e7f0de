import { FakeTextModel } from '../../../dev/fakes/fakeTextModel';
import type { CoreTestDevice } from '../testDevice';

export function createTestNotesAdapters({ clock }: CoreTestDevice) {
  return { textModel: new FakeTextModel(clock) };
}
