import { allocatedByDay } from '@/core/features/income/allocated';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import { deriveAlong } from '@/core/basics/ledger/walk';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf } from '@/core/basics/money/sum';
import { type Sweep, sweeps } from '@/core/features/period/periods';
import { spentByDay } from '@/core/features/spending/spent';
import type { Day } from '@/core/basics/time/day';
import { type Bucket, perBucket, type PerBucket, totalOf } from './buckets';
import { transferredByDay } from './transferred';

/** What the sweeps up to each one have added to every bucket. */
const sweptSoFar = deriveAlong(
  sweeps,
  (totals: PerBucket<Cents>[], { fromBucket, toBucket, amountCents }) => {
    const total = { ...(totals[totals.length - 1] ?? perBucket(() => 0)) };
    total[fromBucket] -= amountCents;
    total[toBucket] += amountCents;
    totals.push(total);
  },
);

/** What each bucket gained or lost on the days from `from` to `to`, both included. */
export function netChange(ledger: Ledger, from: Day, to: Day): PerBucket<Cents> {
  const swept = (isCounted: (sweep: Sweep) => boolean): PerBucket<Cents> | undefined =>
    sweptSoFar(ledger)[countBefore(sweeps(ledger), isCounted) - 1];
  const before = swept(({ date }) => date < from);
  const through = swept(({ date }) => date < from || date <= to);
  return perBucket(
    (bucket) =>
      allocatedByDay(ledger)[bucket].between(from, to) +
      transferredByDay(ledger)[bucket].between(from, to) -
      spentByDay(ledger)[bucket].between(from, to) +
      (through?.[bucket] ?? 0) -
      (before?.[bucket] ?? 0),
  );
}

export const balances = derive((ledger): PerBucket<Cents> =>
  perBucket(
    (bucket) =>
      allocatedByDay(ledger)[bucket].total +
      transferredByDay(ledger)[bucket].total -
      spentByDay(ledger)[bucket].total +
      (sweptSoFar(ledger).at(-1)?.[bucket] ?? 0),
  ),
);

/** One bucket's part of all the money there is, from 0 to 1. */
export function shareOfAll(held: PerBucket<Cents>, bucket: Bucket): number {
  return shareOf(held[bucket], totalOf(perBucket((each) => Math.max(0, held[each]))));
}
