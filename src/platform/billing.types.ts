import type { Offer, Receipt } from '@/core/features/plans/protocol';
import type { PlanId, Store } from '@/core/features/plans/records';
import type { Standing } from '@/core/features/plans/standing';

export interface Catalog {
  /** Null in a build with no store, which has no offers either. */
  store: Store | null;
  offers: Offer[];
}

/** Each call throws `Refused` with a message for the user when it fails. */
export interface Billing {
  getPlans(): Promise<Catalog>;
  purchase(plan: PlanId): Promise<'purchased' | 'pending' | 'cancelled'>;
  restore(): Promise<'restored' | 'pending' | 'none'>;
  /** Hands the server whatever the store has now, and answers with what the server made of it. */
  entitlement(): Promise<Standing>;
}

/** One store's side of billing. It hands over receipts, and never decides what they are worth. */
export interface Storefront {
  store: Store;
  offers(): Promise<Offer[]>;
  /** Shows the store's purchase sheet. A failed payment throws `Refused`. */
  buy(plan: PlanId): Promise<Receipt | 'pending' | 'cancelled'>;
  receipts(): Promise<Receipt[]>;
}
