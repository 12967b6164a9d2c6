import { noDailyTotals } from '@/core/features/buckets/dailyTotals';
import { tallyColumns } from '@/core/basics/ledger/columns';

export const spentByDay = tallyColumns('transactions', noDailyTotals, (totals, column, sign) => {
  const [buckets, dates, amounts] = [column('bucket'), column('date'), column('amountCents')];
  for (let at = 0; at < dates.length; at += 1) totals[buckets[at]!].add(dates[at]!, sign * amounts[at]!);
});
