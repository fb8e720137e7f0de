import type { Billing, BillingResult } from '../../src/ports/billing';

export const BILLING_OUTCOMES = ['purchased', 'cancelled', 'pending', 'failed', 'offline'] as const;

/** One store account. `buy` ends with `outcome`, and `offline` fails every call. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<() => void>();
  private accountStatus: BillingResult = 'notPurchased';

  outcome: (typeof BILLING_OUTCOMES)[number] = 'purchased';
  isAcknowledged = false;

  async getPrice() {
    return this.outcome === 'offline' ? null : '€14.99';
  }

  async getStatus() {
    return this.outcome === 'offline' ? 'failed' : this.accountStatus;
  }

  async buy() {
    if (this.outcome === 'offline') return 'failed';
    if (this.outcome === 'purchased' || this.outcome === 'pending')
      this.accountStatus = this.outcome;
    return this.outcome;
  }

  restore() {
    return this.getStatus();
  }

  async acknowledgePurchase() {
    if ((await this.getStatus()) !== 'purchased') return 'failed';
    this.isAcknowledged = true;
    return 'acknowledged';
  }

  subscribe(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Simulates a payment outside the app: a pending one that clears, or one on another phone. */
  completePayment() {
    this.accountStatus = 'purchased';
    for (const listener of this.listeners) listener();
  }
}
