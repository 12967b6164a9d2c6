import { tally } from '@/core/basics/ledger/ledger';
import { noDailyTotals } from './dailyTotals';

/** Transfers in less transfers out, starting balances included. */
export const transferredByDay = tally('transfers', noDailyTotals, (totals, transfer, sign) => {
  totals[transfer.toBucket].add(transfer.date, sign * transfer.amountCents);
  if (transfer.fromBucket) totals[transfer.fromBucket].add(transfer.date, -sign * transfer.amountCents);
});
