import { balances, netChange } from '@/core/features/buckets/balances';
import { perBucket, type PerBucket, totalOf } from '@/core/features/buckets/buckets';
import { firstRecentDay, RECENT_DAYS } from '@/core/features/goals/pace';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { purchaseOf } from '@/core/features/goals/purchase';
import type { Transaction } from '@/core/features/spending/records';
import { addDays, type Day, daysBetween, LAST_DAY, yearOf } from '@/core/basics/time/day';

const HISTORY_STEPS = 12;

export interface BucketProjection {
  /** Balances at even steps, from `historyStart` to today. */
  history: Cents[];
  currentCents: Cents;
  dailyCents: Cents;
  yearEndCents: Cents;
}

export interface Projections {
  historyStart: Day;
  yearEnd: Day;
  /** Where today falls between `historyStart` and `yearEnd`, from 0 to 1. */
  todayShare: number;
  buckets: PerBucket<BucketProjection>;
  totalYearEndCents: Cents;
}

/** What a goal or the Roth IRA took in one go. A deleted goal is known by its contributions. */
function lumpsTaken(ledger: Ledger): Transaction[] {
  const goalIds = [
    ...ledger.all('goals').map(({ id }) => id),
    ...ledger.all('goalContributions').map(({ goalId }) => goalId),
  ];
  return [
    ...[...new Set(goalIds)].flatMap((id) => purchaseOf(ledger, id) ?? []),
    ...ledger.all('rothContributions').flatMap(({ id }) => ledger.get('transactions', id) ?? []),
  ];
}

/** A starting balance was saved long before it was entered, and a lump taken out is no habit. Neither sets a pace. */
function recentChange(ledger: Ledger, today: Day): PerBucket<Cents> {
  const from = firstRecentDay(today);
  const isRecent = ({ date }: { date: Day }): boolean => date >= from && date <= today;
  const net = netChange(ledger, from, today);
  const starts = ledger
    .all('transfers')
    .filter((transfer) => transfer.fromBucket === null && isRecent(transfer));
  for (const { toBucket, amountCents } of starts) net[toBucket] -= amountCents;
  for (const { bucket, amountCents } of lumpsTaken(ledger).filter(isRecent)) net[bucket] += amountCents;
  return net;
}

/** Each bucket carried on to December 31 at its recent daily average, with no interest or returns. */
export const projections = derive((ledger, today: Day): Projections => {
  const year = yearOf(today);
  const yearEnd = `${year}-12-31`;
  const daysLeft = daysBetween(today, yearEnd);
  const daysBack = Math.max(RECENT_DAYS, daysBetween(`${year}-01-01`, today));
  const current = balances(ledger);
  const recent = recentChange(ledger, today);
  const atYearEnd = perBucket(
    (bucket) => current[bucket] + Math.round((recent[bucket] * daysLeft) / RECENT_DAYS),
  );
  const changesSince = Array.from({ length: HISTORY_STEPS }, (_, step) => {
    const daysAgo = Math.round(daysBack * (1 - step / HISTORY_STEPS));
    return netChange(ledger, addDays(today, 1 - daysAgo), LAST_DAY);
  });

  return {
    historyStart: addDays(today, -daysBack),
    yearEnd,
    todayShare: daysBack / (daysBack + daysLeft),
    buckets: perBucket((bucket) => ({
      history: [...changesSince.map((change) => current[bucket] - change[bucket]), current[bucket]],
      currentCents: current[bucket],
      dailyCents: Math.round(recent[bucket] / RECENT_DAYS),
      yearEndCents: atYearEnd[bucket],
    })),
    totalYearEndCents: totalOf(atYearEnd),
  };
});
