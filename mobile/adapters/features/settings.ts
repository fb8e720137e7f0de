import type { SettingsAdapters } from '../../state/features/settings';

export function createPhoneSettingsAdapters(): SettingsAdapters {
  return {};
}
