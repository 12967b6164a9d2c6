import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { Interval } from '@/core/basics/time/repeat';

/** The last date that every month has. */
export const LAST_DUE_DAY = 28;

/** Whether a bill is set aside a share at a time. */
export const SPREAD_CHOICES = ['when_needed', 'always', 'never'] as const;

export interface Bill {
  id: Id;
  name: string;
  amountCents: Cents;
  /** 1 to 28 */
  dueDay: number;
  /** The true day, when it is the 29th to the 31st. */
  lateDueDay: number | null;
  recurring: boolean;
  /** How often, if it is recurring. */
  every: Interval;
  spread: (typeof SPREAD_CHOICES)[number];
  /** Null for a bill stored before this was recorded. */
  addedOn: Day | null;
  /** The due date that its calendar starts from. For a one-off it is the only one. */
  firstDueOn: Day;
  lastPaidOn: Day | null;
  matchMerchant: string | null;
}

/** `undone` settles nothing. It keeps the link, so that bringing the transaction back pays the bill again. */
export const PAYMENT_STATUSES = ['paid', 'skipped', 'undone'] as const;

/** Settles one due date. Unless the bill comes by the week it has one a month, so changing its due day keeps them. */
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
