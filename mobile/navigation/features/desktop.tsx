import { DesktopGuideScreen } from '../../screens/desktop/DesktopGuideScreen';
import { useEvictionWarning } from '../../screens/desktop/useEvictionWarning';
import { useGuardedFieldCopies } from '../../screens/desktop/useGuardedFieldCopies';
import { useLockShortcut } from '../../screens/desktop/useLockShortcut';

export const desktopRoutes = { DesktopGuide: DesktopGuideScreen };

export function useDesktopEffects(): void {
  useEvictionWarning();
  useGuardedFieldCopies();
  useLockShortcut();
}
