import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, LAST_DAY } from '@/core/basics/time/day';
import { allHeld, centsByBill } from '@/core/features/bills/instalments';
import type { Bill } from '@/core/features/bills/records';
import type { SplitColumns } from '@/core/features/buckets/split';
import type { Income } from '@/core/features/income/records';
import type { Job } from '@/core/features/jobs/records';
import type { Change } from '@/core/basics/ledger/tables';
import { billMoney } from './billMoney';
import type { CarryAnswer } from './carryChoices';
import { heldFor, type NewPaycheck } from './carryPreview';
import { paydays } from './paydays';
import { heldOver } from './stretch';

export interface BillShare {
  bill: Bill;
  /** From this period's pay. */
  addedCents: Cents;
  /** Held for it now, and the whole of the due dates that this is for. */
  heldCents: Cents;
  ofCents: Cents;
}

/** What this period's pay has put toward each bill, largest first. */
export function billSharesOf(
  ledger: Ledger,
  today: Day,
  before = centsByBill(heldOver(ledger)),
): BillShare[] {
  const held = allHeld(billMoney(ledger, today));
  return [...centsByBill(held)]
    .map(([id, heldCents]) => {
      const dues = held.filter(({ bill }) => bill.id === id);
      const { bill } = dues[0]!;
      return {
        bill,
        heldCents,
        ofCents: dues.length * bill.amountCents,
        addedCents: heldCents - (before.get(id) ?? 0),
      };
    })
    .filter(({ addedCents }) => addedCents > 0)
    .sort((a, b) => b.addedCents - a.addedCents);
}

/** What a paycheck that is not logged yet would put toward bills. */
export function billSharesWith(
  ledger: Ledger,
  today: Day,
  paycheck: NewPaycheck & CarryAnswer & SplitColumns & Pick<Income, 'amountCents' | 'returnedTo'>,
  newJob?: Job,
): BillShare[] {
  if (ledger.all('bills').length === 0) return [];
  const startsPeriod = paycheck.date > (paydays(ledger).starts.at(-1) ?? '');
  const before = startsPeriod ? undefined : centsByBill(allHeld(billMoney(ledger, today)));
  const unlogged = {
    ...paycheck,
    id: 'unlogged',
    kind: 'paycheck',
    status: 'split',
    createdAt: LAST_DAY,
    splitAt: LAST_DAY,
    held: heldFor(ledger, paycheck),
  };
  const added = [{ table: 'incomes', row: unlogged, deleted: false }] as unknown as Change[];
  if (newJob) added.push({ table: 'jobs', row: newJob, deleted: false });
  return ledger.supposing(added, () => billSharesOf(ledger, today, before));
}
