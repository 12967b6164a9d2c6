import type { Id } from '@/core/basics/ids';
import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { addMonths, type Day, withDayOfMonth, yearOf } from '@/core/basics/time/day';
import type { Bill } from './records';

export interface BillDue {
  bill: Bill;
  dueOn: Day;
  amountCents: Cents;
}

export function firstDueOn(dueDay: number, today: Day): Day {
  const thisMonth = withDayOfMonth(today, dueDay);
  return thisMonth >= today ? thisMonth : addMonths(thisMonth, 1);
}

/** Months as whole numbers, so that walking years of them needs no date arithmetic. */
const monthNumber = (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7)) - 1;

function dueInMonth(bill: Bill, month: number): Day {
  if (!bill.recurring) return bill.firstDueOn;
  const firstDay = `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
  return withDayOfMonth(firstDay, bill.dueDay);
}

/** The bill's due date in the month of `day`, or its first when that is later. A one-off has only one. */
export function dueDateIn(bill: Bill, day: Day): Day {
  return dueInMonth(bill, Math.max(monthNumber(day), monthNumber(bill.firstDueOn)));
}

function* dueDates(bill: Bill, exceptMonths?: ReadonlySet<number>): Generator<Day, undefined> {
  let month = monthNumber(bill.firstDueOn);
  do {
    if (!exceptMonths?.has(month)) yield dueInMonth(bill, month);
    month += 1;
  } while (bill.recurring);
}

function dueDatesThrough(bill: Bill, lastDay: Day, exceptMonths?: ReadonlySet<number>): Day[] {
  const dates: Day[] = [];
  for (const dueOn of dueDates(bill, exceptMonths)) {
    if (dueOn > lastDay) break;
    dates.push(dueOn);
  }
  return dates;
}

const settledMonths = tally(
  'billPayments',
  () => new Map<Id, Set<number>>(),
  (byBill, { billId, dueOn, status }, sign) => {
    if (status === 'undone') return;
    const months = byBill.get(billId) ?? new Set();
    byBill.set(billId, months);
    months[sign > 0 ? 'add' : 'delete'](monthNumber(dueOn));
  },
);

/** The earliest due date that is neither paid nor skipped. A settled one-off has none. */
export function nextUnpaidOn(ledger: Ledger, bill: Bill): Day | undefined {
  return dueDates(bill, settledMonths(ledger).get(bill.id)).next().value;
}

const soonestFirst = (a: BillDue, b: BillDue): number =>
  compareText(a.dueOn, b.dueOn) || compareText(a.bill.id, b.bill.id);

/** Every due date up to and including `lastDay` that is neither paid nor skipped, soonest first. */
export const unpaidBillsThrough = derive((ledger, lastDay: Day): BillDue[] =>
  ledger
    .all('bills')
    .flatMap((bill) =>
      dueDatesThrough(bill, lastDay, settledMonths(ledger).get(bill.id)).map((dueOn) => ({
        bill,
        dueOn,
        amountCents: bill.amountCents,
      })),
    )
    .sort(soonestFirst),
);
