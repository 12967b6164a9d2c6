import type { Id } from '@/core/basics/ids';
import { derive, tally } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import { movedCents, unmovedCents } from '@/core/features/income/moved';
import type { Allocation } from '@/core/features/income/records';
import { leftoverWithMove } from '@/core/features/period/leftoverWithMove';

/** The moves of one day's income that are not checked off. */
export interface UncheckedMoves {
  date: Day;
  moves: { incomeId: Id; bucket: Bucket }[];
  /** What they take to each bucket, with the leftover that travels with them. */
  cents: Record<Bucket, Cents>;
}

const uncheckedShares = tally(
  'allocations',
  () => new Map<Id, Allocation>(),
  (shares, share, sign) =>
    sign > 0 && unmovedCents(share) > 0 ? shares.set(share.id, share) : shares.delete(share.id),
);

/** Newest first, however old: money that was never checked off is taken to be in the account still. */
export const uncheckedMoves = derive((ledger): UncheckedMoves[] => {
  const byDay = new Map<Day, UncheckedMoves>();
  for (const share of uncheckedShares(ledger).values()) {
    const { incomeId, bucket } = share;
    const income = ledger.get('incomes', incomeId);
    if (income?.status !== 'split' || income.returnedTo) continue;
    const { date } = income;
    const day = byDay.get(date) ?? { date, moves: [], cents: { spend: 0, save: 0, invest: 0, goals: 0 } };
    byDay.set(date, day);
    day.moves.push({ incomeId, bucket });
    day.cents[bucket] += unmovedCents(share);
    if (movedCents(share) === 0) day.cents[bucket] += leftoverWithMove(ledger, incomeId, bucket);
  }
  return [...byDay.values()].sort((a, b) => compareText(b.date, a.date));
});
