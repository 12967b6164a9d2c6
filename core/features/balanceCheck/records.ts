import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';
import type { CardFlows } from '@/core/features/bank/cards';
import type { Bucket } from '@/core/features/buckets/buckets';

/** A command looks up only the `recent` checks and the `start` ones, so its cost does not grow with history. */
export const CHECK_STANDINGS = ['start', 'recent', 'old'] as const;

/**
 * A balance that the user stated: a starting balance, or what the bank showed. Its gap from the entries is an expense
 * or a correction with the same id, which is resized as entries from before it are added, changed or deleted.
 */
export interface BalanceCheck {
  id: Id;
  standing: (typeof CHECK_STANDINGS)[number];
  bucket: Bucket;
  /** Other buckets whose money is in the same account, and `card` when the user also said what they owe on cards. */
  alsoHolds: (Bucket | 'card')[];
  statedCents: Cents;
  date: Day;
  createdAt: Instant;
  /** What later changes to earlier entries did to Spend, by the entry's date. */
  explained: Record<Day, Cents>;
  /** How much more Spend has turned out to hold at this check than at the one before, by when that was learned. */
  shifts: Record<Instant, Cents>;
  /** What statements show of cards up to this check. Unused when the user said what they owe. */
  cardFlows: CardFlows;
  /** Each bucket's unchecked moves less its balance. When positive, that much was spent before it was moved. */
  spentUnmoved: Partial<Record<Bucket, Cents>>;
}

export interface BalanceCheckTables {
  balanceChecks: BalanceCheck;
}
