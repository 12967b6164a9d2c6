import type { Id } from '@/core/basics/ids';
import type { Product } from '@/core/features/plans/products';
import type { Offer, Receipt } from '@/core/features/plans/protocol';
import type { Period, PlanId, Store } from '@/core/features/plans/records';
import type { Standing } from '@/core/features/plans/standing';

export interface Catalog {
  /** Null unless this build has a store that the server can verify. */
  store: Store | null;
  /** Empty with no store, and when the server has no bank. */
  offers: Offer[];
}

/** Each call throws `Refused` with a message for the user when it fails. */
export interface Billing {
  getPlans(): Promise<Catalog>;
  /** `unconfirmed` is paid for, and starts when the server can be reached. */
  purchase(plan: PlanId, period?: Period): Promise<'purchased' | 'unconfirmed' | 'pending' | 'cancelled'>;
  restore(): Promise<'restored' | 'pending' | 'none'>;
  /** Hands the server whatever the store has now, and answers with what the server made of it. */
  entitlement(): Promise<Standing>;
  /** Hands the server each purchase that it may have missed, until the answer is called. */
  watch(): () => void;
}

export interface Sale {
  receipt: Receipt;
  /** Tells the store that it was delivered. Until then the store keeps bringing it up. */
  finish?(): Promise<void>;
}

export interface Customer {
  id: Id;
  standing: Standing;
}

/** One store's side of billing. It hands over receipts, and never decides what they are worth. */
export interface Storefront {
  store: Store;
  offers(customer: Customer): Promise<Offer[]>;
  /** Shows the store's purchase sheet. A failed payment throws `Refused`. */
  buy(product: Product, customer: Customer): Promise<Sale | 'pending' | 'cancelled'>;
  /** `isAsked` is true when the user pressed Restore, so the store may ask them to sign in. */
  sales(isAsked: boolean): Promise<Sale[]>;
  /** Gives the sales that were left unfinished, then each that arrives by itself. */
  watch?(onSales: (sales: Sale[]) => void): () => void;
}
