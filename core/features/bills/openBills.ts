import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import type { OpenBill } from './instalments';
import { isSpread } from './spreading';
import { type OpenDue, openDues } from './unpaid';

/** Every bill with its unsettled due dates from one day to another, and the one after. Neither day may go back. */
export type OpenBills = (from: Day, to: Day) => readonly OpenBill[];

/** Bills paid on or after `asOf` count as unsettled. */
export function openBills(ledger: Ledger, today: Day, asOf?: Day): OpenBills {
  const open = ledger.all('bills').map((bill) => ({
    bill,
    isSpread: isSpread(ledger, bill, today),
    dues: [] as OpenDue[],
    later: openDues(ledger, bill, asOf),
  }));
  return (from, to) => {
    for (const { dues, later } of open) {
      while (dues.length === 0 || dues[dues.length - 1]!.dueOn <= to) {
        const due = later.next().value;
        if (!due) break;
        dues.push(due);
      }
      while (dues[0] && dues[0].dueOn < from) dues.shift();
    }
    return open;
  };
}
