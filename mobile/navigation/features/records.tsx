import { IntimacyFormScreen } from '../../screens/intimacy/IntimacyFormScreen';
import { RecycleBinScreen } from '../../screens/recycleBin/RecycleBinScreen';
import { useRecycleBinPurge } from '../../screens/recycleBin/useRecycleBinPurge';

export const recordsRoutes = { IntimacyForm: IntimacyFormScreen, RecycleBin: RecycleBinScreen };

export function useRecordsEffects(): void {
  useRecycleBinPurge();
}
