import type { SettingsAdapters } from '../../state/features/settings';
import { phoneBilling } from '../billing';

export function createPhoneSettingsAdapters(): SettingsAdapters {
  return { billing: phoneBilling };
}
