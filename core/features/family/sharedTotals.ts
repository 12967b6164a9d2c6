import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, monthOf } from '@/core/basics/time/day';
import { perBucket, type PerBucket } from '@/core/features/buckets/buckets';
import { sharesOf } from '@/core/features/income/allocate';
import { incomesInOrder } from '@/core/features/income/incomes';
import type { Income } from '@/core/features/income/records';

// A total that moved with every entry would give each one away to whoever watched it.

/** Gifts and side gigs by id, as they stood when they last joined the totals. */
export type SharedExtras = Record<Id, PerBucket<Cents>>;

const ofKind = (ledger: Ledger, ...kinds: Income['kind'][]): Income[] =>
  incomesInOrder(ledger).filter(({ id, kind }) => kinds.includes(kind) && !ledger.get('repayments', id));

export const sharedPaychecks = (ledger: Ledger): Income[] => ofKind(ledger, 'paycheck');

/** Taken once a month and kept, so that a back-dated entry, an edit or a delete also waits for the next. */
export function extrasToShare(ledger: Ledger, today: Day): SharedExtras {
  const earlier = ofKind(ledger, 'gift', 'side_gig').filter(
    ({ loggedOn }) => monthOf(loggedOn) < monthOf(today),
  );
  return Object.fromEntries(earlier.map((income) => [income.id, sharesOf(income)]));
}

export function sumOfShares(shares: PerBucket<Cents>[]): PerBucket<Cents> {
  return perBucket((bucket) => shares.reduce((total, share) => total + share[bucket], 0));
}

export function sharedTotals(paychecks: Income[], extras: SharedExtras): PerBucket<Cents> {
  const shares = Object.fromEntries(paychecks.map((income) => [income.id, sharesOf(income)]));
  // By id, so that a gift which is corrected to a paycheck counts once.
  return sumOfShares(Object.values({ ...extras, ...shares }));
}
