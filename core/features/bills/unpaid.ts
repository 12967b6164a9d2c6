import type { Id } from '@/core/basics/ids';
import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { dateAt } from '@/core/basics/time/repeat';
import { dayKey, dueKey, keyStep, monthKey, repeatOf } from './dueDates';
import type { Bill, BillPayment } from './records';

export interface BillDue {
  bill: Bill;
  dueOn: Day;
  amountCents: Cents;
}

const settledByBill = tally(
  'billPayments',
  () => new Map<Id, Map<number, BillPayment>>(),
  (byBill, payment, sign) => {
    if (payment.status === 'undone') return;
    const settled = byBill.get(payment.billId) ?? new Map<number, BillPayment>();
    byBill.set(payment.billId, settled);
    for (const key of [monthKey(payment.dueOn), dayKey(payment.dueOn)]) {
      if (sign > 0) settled.set(key, payment);
      else settled.delete(key);
    }
  },
);

/** The payment or skip that settles a due date. */
export const settlementOf = (ledger: Ledger, bill: Bill, dueOn: Day): BillPayment | undefined =>
  settledByBill(ledger).get(bill.id)?.get(dueKey(bill, dueOn));

/** How far back to look for due dates that were paid on or after a given day. */
const MOST_PAID_AT_ONCE = 12;

export interface OpenDue {
  dueOn: Day;
  /** The due date before it on the bill's calendar. */
  previousOn: Day;
}

/** A bill's unsettled due dates, earliest first, without end. Those paid on or after `asOf` still count. */
export function* openDues(ledger: Ledger, bill: Bill, asOf?: Day): Generator<OpenDue, undefined> {
  const settled = settledByBill(ledger).get(bill.id);
  const [repeat, firstKey, step] = [repeatOf(bill), dueKey(bill, bill.firstDueOn), keyStep(bill)];
  const settledCount = ledger.cached(bill, [], () => {
    const payments = settledByBill(ledger).get(bill.id);
    let count = 0;
    while (payments?.has(firstKey + count * step)) count += 1;
    return count;
  });
  const first = Math.max(0, settledCount - (asOf ? MOST_PAID_AT_ONCE : 0));
  for (let index = first; index === 0 || bill.recurring; index += 1) {
    const payment = settled?.get(firstKey + index * step);
    if (payment && !(asOf && payment.paidOn && payment.paidOn >= asOf)) continue;
    yield { dueOn: dateAt(repeat, index), previousOn: dateAt(repeat, index - 1) };
  }
}

/** The earliest due date that is neither paid nor skipped. A settled one-off has none. */
export const nextUnpaidOn = (ledger: Ledger, bill: Bill): Day | undefined =>
  openDues(ledger, bill).next().value?.dueOn;

export const soonestDue = (a: BillDue, b: BillDue): number =>
  compareText(a.dueOn, b.dueOn) || compareText(a.bill.id, b.bill.id);

const firstUnpaidOfEach = derive((ledger) =>
  ledger.all('bills').map((bill) => ({ bill, firstOn: nextUnpaidOn(ledger, bill) })),
);

/** Every due date up to and including `lastDay` that is neither paid nor skipped, soonest first. */
export const unpaidBillsThrough = derive((ledger, lastDay: Day): BillDue[] => {
  const unpaid: BillDue[] = [];
  for (const { bill, firstOn } of firstUnpaidOfEach(ledger)) {
    if (!firstOn || firstOn > lastDay) continue;
    for (const { dueOn } of openDues(ledger, bill)) {
      if (dueOn > lastDay) break;
      unpaid.push({ bill, dueOn, amountCents: bill.amountCents });
    }
  }
  return unpaid.sort(soonestDue);
});
