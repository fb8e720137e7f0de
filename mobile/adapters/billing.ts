import { storeBilling } from '../../native/modules/billing';
import type { Billing, BillingResult } from '../../src/ports/billing';

/** The non-consumable product's id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'app.latchbook.unlimited';

async function getStatus(): Promise<BillingResult> {
  const states = (await storeBilling.getPurchases(PRODUCT_ID)).map(({ state }) => state);
  if (states.includes('purchased')) return 'purchased';
  return states.includes('pending') ? 'pending' : 'notPurchased';
}

async function buyProduct(): Promise<BillingResult> {
  const outcome = await storeBilling.launchPurchase(PRODUCT_ID);
  // Play also reports an unpaid pending purchase as already owned.
  if (outcome === 'alreadyOwned') return getStatus();
  return outcome === 'unverified' ? 'failed' : outcome;
}

async function restoreProduct(): Promise<BillingResult> {
  // A sync makes iOS ask for the account's password, so it runs only when it could add something.
  if ((await getStatus()) === 'purchased') return 'purchased';
  return (await storeBilling.syncPurchases()) === 'cancelled' ? 'cancelled' : getStatus();
}

async function acknowledgePurchase(): Promise<'acknowledged' | 'failed'> {
  const purchases = await storeBilling.getPurchases(PRODUCT_ID);
  const purchase = purchases.find(({ state }) => state === 'purchased');
  if (!purchase) return 'failed';
  if (!purchase.isAcknowledged) await storeBilling.acknowledgePurchase(purchase.token);
  return 'acknowledged';
}

export const phoneBilling: Billing = {
  getPrice: () => storeBilling.getPrice(PRODUCT_ID).catch(() => null),
  getStatus: () => getStatus().catch(() => 'failed'),
  buy: () => buyProduct().catch(() => 'failed'),
  restore: () => restoreProduct().catch(() => 'failed'),
  acknowledgePurchase: () => acknowledgePurchase().catch(() => 'failed'),
  subscribe(listener) {
    const subscription = storeBilling.addListener('onPurchasesUpdated', listener);
    return () => subscription.remove();
  },
};
