import { derive } from '@/core/ledger/ledger';
import type { Cents } from '@/core/money/formatMoney';
import { addMonths, compareText, type Day, monthOf, withDayOfMonth } from '@/core/time/day';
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

export function dueDatesThrough(bill: Bill, lastDay: Day): Day[] {
  const dates: Day[] = [];
  for (
    let dueOn = withDayOfMonth(bill.firstDueOn, bill.dueDay);
    dueOn <= lastDay;
    dueOn = addMonths(dueOn, 1)
  ) {
    dates.push(dueOn);
    if (!bill.recurring) break;
  }
  return dates;
}

/** Every due date up to and including `lastDay` that is neither paid nor skipped, soonest first. */
export const unpaidBillsThrough = derive(['bills', 'billPayments'], (ledger, lastDay: Day): BillDue[] =>
  ledger
    .all('bills')
    .flatMap((bill) => {
      const payments = ledger
        .where('billPayments', 'billId', bill.id)
        .filter(({ status }) => status !== 'undone');
      const settled = new Set(payments.map(({ dueOn }) => monthOf(dueOn)));
      return dueDatesThrough(bill, lastDay)
        .filter((dueOn) => !settled.has(monthOf(dueOn)))
        .map((dueOn) => ({ bill, dueOn, amountCents: bill.amountCents }));
    })
    .sort((a, b) => compareText(a.dueOn, b.dueOn) || compareText(a.bill.id, b.bill.id)),
);
