import type { Billing, BillingResult } from '../ports/billing';
import type { DeviceContext } from '../session/deviceContext';
import type { Registry } from '../storage/registry';

/** Stores a purchase before acknowledging it, so the store is never told of one that was lost. */
async function recordResult(
  registry: Registry,
  billing: Billing,
  result: BillingResult,
): Promise<void> {
  if (result === 'pending')
    await registry.applyChange(() => ({ settings: { hasUnfinishedPurchase: true } }));
  if (result !== 'purchased') return;
  await registry.applyChange(() => ({
    settings: { purchased: true, hasUnfinishedPurchase: true },
  }));
  if ((await billing.acknowledgePurchase()) === 'acknowledged')
    await registry.applyChange(() => ({ settings: { hasUnfinishedPurchase: false } }));
}

/** The result is recorded even if the app locks while the store's UI is open. */
async function runStoreFlow(
  { autoLock, registry }: DeviceContext,
  billing: Billing,
  openStoreUi: () => Promise<BillingResult>,
): Promise<BillingResult> {
  const { value: result } = await autoLock.runWithAutoLockSuspended(openStoreUi);
  await recordResult(registry, billing, result);
  return result;
}

export async function startPurchase(
  device: DeviceContext,
  billing: Billing,
): Promise<BillingResult> {
  // Set first: the OS can kill the app while the store's sheet is open.
  await device.registry.applyChange(() => ({ settings: { hasUnfinishedPurchase: true } }));
  return runStoreFlow(device, billing, () => billing.buy());
}

export function restorePurchase(device: DeviceContext, billing: Billing): Promise<BillingResult> {
  return runStoreFlow(device, billing, () => billing.restore());
}

/**
 * Completes a purchase that was pending, interrupted or not acknowledged. It never contacts the
 * store for a user who has not started one. `notPurchased` does not end the checks, because
 * StoreKit reports a purchase that awaits approval that way.
 */
export async function resumePurchase({ registry }: DeviceContext, billing: Billing): Promise<void> {
  if (registry.content.getValue().settings.hasUnfinishedPurchase)
    await recordResult(registry, billing, await billing.getStatus());
}
