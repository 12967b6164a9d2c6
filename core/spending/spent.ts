import { addToDay, noDailyTotals } from '@/core/buckets/dailyTotals';
import { tally } from '@/core/ledger/ledger';

export const spentByDay = tally('transactions', noDailyTotals, (totals, transaction, sign) =>
  addToDay(totals[transaction.bucket], transaction.date, sign * transaction.amountCents),
);
