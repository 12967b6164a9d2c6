import { noDailyTotals } from '@/core/features/buckets/dailyTotals';
import { tallyColumns } from '@/core/basics/ledger/columns';

export const spentByDay = tallyColumns('transactions', noDailyTotals, (totals, column, sign) => {
  const [buckets, dates, amounts] = [column('bucket'), column('date'), column('amountCents')];
  let cents = 0;
  for (let at = 0; at < dates.length; at += 1) {
    cents += amounts[at]!;
    // A day's expenses are stored together, and go in as one.
    if (dates[at + 1] === dates[at] && buckets[at + 1] === buckets[at]) continue;
    totals[buckets[at]!].add(dates[at]!, sign * cents);
    cents = 0;
  }
});
