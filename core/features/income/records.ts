import type { Bucket } from '@/core/features/buckets/buckets';
import type { SplitColumns } from '@/core/features/buckets/split';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { LeftoverChoice, OverspendChoice } from '@/core/features/period/carryChoices';
import type { Day, Instant } from '@/core/basics/time/day';

export const INCOME_KINDS = ['paycheck', 'gift', 'side_gig', 'refund'] as const;
export type IncomeKind = (typeof INCOME_KINDS)[number];

export const INCOME_KIND_NAMES: Record<IncomeKind, string> = {
  paycheck: 'Paycheck',
  gift: 'Gift',
  side_gig: 'Side gig',
  refund: 'Refund',
};

export const INCOME_STATUSES = ['pending_split', 'split'] as const;

export interface HeldForBill {
  billId: Id;
  dueOn: Day;
  amountCents: Cents;
  /** The part that was held before its share fell due. */
  earlyCents?: Cents;
}

/** It keeps the percentages it was previewed with. Until it is split it counts in no figure. */
export interface Income extends SplitColumns {
  id: Id;
  amountCents: Cents;
  date: Day;
  kind: IncomeKind;
  source: string;
  bankTxnId: string | null;
  status: (typeof INCOME_STATUSES)[number];
  /** Set when the whole amount went back to one bucket instead of being split. */
  returnedTo: Bucket | null;
  /** A paycheck's answers for what Spend held before it. Both are kept, as a back-dated edit can flip the sign. */
  leftoverChoice: LeftoverChoice | null;
  overspendChoice: OverspendChoice | null;
  /** Null means the first job. */
  jobId: Id | null;
  /** Off schedule, but the user chose not to count later paydays from it. */
  keepsSchedule: boolean;
  /** What Spend held for bills as this paycheck started its period. Null when it was never recorded. */
  held: HeldForBill[] | null;
  /** A balance stated on the same day already included it. */
  isInBalance: boolean;
  /** The user said that it is not a double of another income like it. */
  isRepeat: boolean;
  /** When it went into the buckets. Null until then, and for income stored before this was recorded. */
  splitAt: Instant | null;
  /** When what was left got its first answer, if that was after the split. */
  answeredAt: Instant | null;
  loggedOn: Day;
  createdAt: Instant;
}

export interface Allocation {
  id: Id;
  incomeId: Id;
  bucket: Bucket;
  amountCents: Cents;
  /** The whole amount is checked off. */
  moved: boolean;
  /** When it was checked off or, if the money left before a balance check, just before that. */
  movedAt: Instant | null;
  /** The user's own day of the first check, which the streak goes by. It outlasts an uncheck. */
  movedOn: Day | null;
  /** What had been checked off when the amount was last changed. */
  earlierCents: Cents | null;
  /** The payday's leftover that goes with this move. Negative for an overspend that Save covers. */
  leftoverCents: Cents;
}

export interface IncomeTables {
  incomes: Income;
  allocations: Allocation;
}

export const incomeTitle = (income: Income): string => income.source || INCOME_KIND_NAMES[income.kind];
