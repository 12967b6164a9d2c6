import { noDailyTotals } from '@/core/buckets/dailyTotals';
import { tally } from '@/core/ledger/ledger';

export const spentByDay = tally('transactions', noDailyTotals, (totals, transaction, sign) =>
  totals[transaction.bucket].add(transaction.date, sign * transaction.amountCents),
);
