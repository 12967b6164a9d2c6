import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';

export const PAYMENT_APPS = ['venmo', 'cashapp', 'none'] as const;
export type PaymentApp = (typeof PAYMENT_APPS)[number];
export type LinkedApp = Exclude<PaymentApp, 'none'>;

export const PAYMENT_APP_NAMES: Record<PaymentApp, string> = {
  venmo: 'Venmo',
  cashapp: 'Cash App',
  none: 'Neither',
};

export interface Person {
  id: Id;
  name: string;
  paymentApp: PaymentApp;
  /** Lower case, without its `@` or `$`. */
  paymentHandle: string | null;
}

export interface TabItem {
  id: Id;
  personId: Id;
  description: string;
  /** Negative for what the user owes. */
  amountCents: Cents;
  date: Day;
  /** The user paid some of what they owed. */
  isPayback: boolean;
  /** The charge that was split, or that paid them back. */
  sourceTxnId: Id | null;
  /** The roommate bill that made it. */
  recurringBillId: Id | null;
  createdAt: Instant;
}

export interface Repayment {
  id: Id;
  personId: Id;
  amountCents: Cents;
  date: Day;
  /** The money went into the budget, as the income with this repayment's id. */
  routedToBuckets: boolean;
  createdAt: Instant;
}

export interface Share {
  personId: Id;
  cents: Cents;
}

/** A roommate bill. What the shares leave of the total is the user's own part. */
export interface RecurringSplit {
  id: Id;
  name: string;
  totalCents: Cents;
  /** 1 to 31. From 29 up it means the last day of each month. */
  dayOfMonth: number;
  shares: Share[];
  startedOn: Day;
  /** The date of the latest items it made. */
  lastRunOn: Day | null;
  endedOn: Day | null;
  /** The Bill that sets its total aside, when that is not the one with its own id. */
  billId: Id | null;
}

/** The user's own handles, which nudges link to. One per user, under the user's id. */
export interface OwnHandles extends Record<LinkedApp, string | null> {
  id: Id;
}

export interface TabTables {
  people: Person;
  tabItems: TabItem;
  repayments: Repayment;
  recurringSplits: RecurringSplit;
  ownHandles: OwnHandles;
}
