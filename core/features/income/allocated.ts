import { BUCKETS } from '@/core/features/buckets/buckets';
import { noDailyTotals } from '@/core/features/buckets/dailyTotals';
import { tally } from '@/core/basics/ledger/ledger';
import { sharesOf } from './allocate';

/** Read from the incomes, which carry the date. Their allocation rows hold the same amounts. */
export const allocatedByDay = tally('incomes', noDailyTotals, (totals, income, sign) => {
  if (income.status !== 'split') return;
  const shares = sharesOf(income);
  for (const bucket of BUCKETS) totals[bucket].add(income.date, sign * shares[bucket]);
});
