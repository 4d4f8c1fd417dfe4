import type { Subscription } from '@dos/core/api/businesses/billing';

/** Sells the subscription of one listing. Each call resolves to what the server now holds. */
export interface Billing {
  getStatus: () => Promise<Subscription>;
  purchase: () => Promise<Subscription>;
  /** Picks up a purchase that was made earlier or on another device. It never buys. */
  restore: () => Promise<Subscription>;
}
