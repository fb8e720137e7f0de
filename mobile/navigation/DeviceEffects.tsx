import { useDirectionRestart } from '../screens/language/useDirectionRestart';
import { usePublishWatchConfiguration } from '../screens/watch/usePublishWatchConfiguration';
import { usePublishWidgetConfiguration } from '../screens/widget/usePublishWidgetConfiguration';

/** The work that runs whether or not a space is open. */
export function DeviceEffects() {
  useDirectionRestart();
  usePublishWatchConfiguration();
  usePublishWidgetConfiguration();
  return null;
}
