import type { Billing } from '../../../src/ports/billing';

export interface SettingsAdapters {
  billing?: Billing;
}
