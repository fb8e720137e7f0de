/** `pending`: the store awaits a payment or an approval, which can take days. */
export type BillingResult = 'purchased' | 'pending' | 'notPurchased' | 'cancelled' | 'failed';

/** The app store's billing, for the app's one non-consumable product. */
export interface Billing {
  /** Returns the price as the store formats it, or null when the store is unreachable. */
  getPrice(): Promise<string | null>;
  /** Shows no system UI. */
  getStatus(): Promise<BillingResult>;
  buy(): Promise<BillingResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<BillingResult>;
  /** Confirms delivery, and is idempotent. Play refunds a purchase after three days without it. */
  acknowledgePurchase(): Promise<'acknowledged' | 'failed'>;
  /** Calls `listener` when a purchase changes outside `buy`, as when a pending one completes. */
  subscribe(listener: () => void): () => void;
}
