import type { NotesAdapters } from '../../mobile/state/features/notes';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';
import { FakeTextModel, TEXT_MODEL_OUTCOMES } from '../fakes/fakeTextModel';

export function createDevNotesAdapters(menu: DevMenu, { clock }: CoreAdapters): NotesAdapters {
  const textModel = new FakeTextModel(clock);
  menu.addChoice(
    'Writing help result',
    TEXT_MODEL_OUTCOMES,
    (outcome) => (textModel.outcome = outcome),
  );
  return { textModel };
}
