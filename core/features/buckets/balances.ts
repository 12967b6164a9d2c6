import { allocatedByDay } from '@/core/features/income/allocated';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf } from '@/core/basics/money/sum';
import { type Sweep, sweeps } from '@/core/features/period/periods';
import { spentByDay } from '@/core/features/spending/spent';
import type { Day } from '@/core/basics/time/day';
import { type Bucket, perBucket, type PerBucket, totalOf } from './buckets';
import { transferredByDay } from './transferred';

/** What each bucket gained or lost on the days from `from` to `to`, both included. */
export function netChange(ledger: Ledger, from: Day, to: Day): PerBucket<Cents> {
  const net = perBucket(
    (bucket) =>
      allocatedByDay(ledger)[bucket].between(from, to) +
      transferredByDay(ledger)[bucket].between(from, to) -
      spentByDay(ledger)[bucket].between(from, to),
  );
  return withSweeps(
    net,
    sweeps(ledger).filter(({ date }) => date >= from && date <= to),
  );
}

export const balances = derive((ledger): PerBucket<Cents> =>
  withSweeps(
    perBucket(
      (bucket) =>
        allocatedByDay(ledger)[bucket].total +
        transferredByDay(ledger)[bucket].total -
        spentByDay(ledger)[bucket].total,
    ),
    sweeps(ledger),
  ),
);

/** One bucket's part of all the money there is, from 0 to 1. */
export function shareOfAll(held: PerBucket<Cents>, bucket: Bucket): number {
  return shareOf(held[bucket], totalOf(perBucket((each) => Math.max(0, held[each]))));
}

function withSweeps(totals: PerBucket<Cents>, swept: Sweep[]): PerBucket<Cents> {
  for (const { fromBucket, toBucket, amountCents } of swept) {
    totals[fromBucket] -= amountCents;
    totals[toBucket] += amountCents;
  }
  return totals;
}
