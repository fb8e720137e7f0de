import type { SettingsAdapters } from '../../mobile/state/features/settings';
import type { CoreAdapters } from '../../src/ports/adapters';
import type { DevMenu } from '../devMenu';
import { BILLING_OUTCOMES, FakeBilling } from '../fakes/fakeBilling';

function createDevBilling(menu: DevMenu): FakeBilling {
  const billing = new FakeBilling();
  menu.addChoice('Purchase result', BILLING_OUTCOMES, (outcome) => (billing.outcome = outcome));
  menu.addAction('Complete the payment in the store', () => billing.completePayment());
  return billing;
}

export const createDevSettingsAdapters: (
  menu: DevMenu,
  adapters: CoreAdapters,
) => SettingsAdapters = (menu) => ({ billing: createDevBilling(menu) });
