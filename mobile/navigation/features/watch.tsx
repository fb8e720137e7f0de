import { useWatchCurrency } from '../../screens/watch/useWatchCurrency';
import { WatchScreen } from '../../screens/watch/WatchScreen';
import { usePendingShortcut } from '../../screens/widget/usePendingShortcut';
import { WidgetScreen } from '../../screens/widget/WidgetScreen';

export const watchRoutes = { Watch: WatchScreen, Widget: WidgetScreen };

export function useWatchEffects(): void {
  usePendingShortcut();
  useWatchCurrency();
}
