import type { NotesAdapters } from '../../mobile/state/features/notes';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';

export const createDevNotesAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => NotesAdapters = () => ({});
