import { tally } from '@/core/ledger/ledger';
import { addToDay, noDailyTotals } from './dailyTotals';

/** Transfers in less transfers out, starting balances included. */
export const transferredByDay = tally('transfers', noDailyTotals, (totals, transfer, sign) => {
  addToDay(totals[transfer.toBucket], transfer.date, sign * transfer.amountCents);
  if (transfer.fromBucket) addToDay(totals[transfer.fromBucket], transfer.date, -sign * transfer.amountCents);
});
