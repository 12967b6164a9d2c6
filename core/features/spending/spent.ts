import { noDailyTotals } from '@/core/features/buckets/dailyTotals';
import { tally } from '@/core/basics/ledger/ledger';

export const spentByDay = tally('transactions', noDailyTotals, (totals, transaction, sign) =>
  totals[transaction.bucket].add(transaction.date, sign * transaction.amountCents),
);
