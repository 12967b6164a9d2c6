import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';

/** The last date that every month has. */
export const LAST_DUE_DAY = 28;

export interface Bill {
  id: Id;
  name: string;
  amountCents: Cents;
  /** 1 to 28 */
  dueDay: number;
  recurring: boolean;
  /** The first due date on or after the bill's creation. For a one-off it is the only one, and may be any date. */
  firstDueOn: Day;
  lastPaidOn: Day | null;
  matchMerchant: string | null;
}

/** `undone` settles nothing. It keeps the link, so that bringing the transaction back pays the bill again. */
export const PAYMENT_STATUSES = ['paid', 'skipped', 'undone'] as const;

/** Settles one due date. A bill has at most one a month, so changing its due day keeps them. */
export interface BillPayment {
  id: Id;
  billId: Id;
  dueOn: Day;
  status: (typeof PAYMENT_STATUSES)[number];
  paidOn: Day | null;
  transactionId: Id | null;
}

export interface BillTables {
  bills: Bill;
  billPayments: BillPayment;
}
