import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import {
  allHeld,
  type BillMoney,
  billMoneyIn,
  centsByBill,
  type OpenBill,
  type Share,
  type Stretch,
} from '@/core/features/bills/instalments';
import { isSpread, periodDay } from '@/core/features/bills/spreading';
import { type OpenDue, openDues, settlementOf } from '@/core/features/bills/unpaid';
import type { HeldForBill } from '@/core/features/income/records';
import { nextPaydayOf, oneCycleAfter, paydaysFrom } from '@/core/features/jobs/comingPaydays';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { lessCharged } from '@/core/features/bank/billQuestions';
import { paydays } from './paydays';

/** Every bill with its unsettled due dates up to `lastDay`, and the one after. */
export function openBills(ledger: Ledger, today: Day, lastDay: Day, asOf?: Day): OpenBill[] {
  return ledger.all('bills').map((bill) => {
    const dues: OpenDue[] = [];
    for (const due of openDues(ledger, bill, asOf)) {
      dues.push(due);
      if (due.dueOn > lastDay) break;
    }
    return { bill, dues, isSpread: isSpread(ledger, bill, today) };
  });
}

/** The scheduled paydays whose pay began the current period. Pay that came before the budget did owes nothing. */
function paidShares(ledger: Ledger, start: Day | undefined): Share[] {
  return activeJobs(ledger).flatMap(({ lastPaidOn, position, paychecks, usualCents }) =>
    position?.paidFor && lastPaidOn === start && !paychecks.at(-1)!.returnedTo
      ? { scheduledOn: position.paidFor, usualCents: usualCents! }
      : [],
  );
}

/** The current period, with its bills as they stood on `asOf`, or else now. */
export function currentStretch(ledger: Ledger, today: Day, asOf?: Day): Stretch {
  const payday = paydays(ledger).records.at(-1);
  const nextPayday = nextPaydayOf(ledger, today);
  const stillHeld = (payday?.held ?? []).flatMap(({ billId, dueOn, amountCents }) => {
    const bill = ledger.get('bills', billId);
    const payment = bill && settlementOf(ledger, bill, dueOn);
    const isOpen = !payment || (asOf !== undefined && payment.paidOn !== null && payment.paidOn >= asOf);
    return bill && isOpen ? { bill, amountCents } : [];
  });
  return {
    // Once payday is late, whatever has come due counts.
    until:
      nextPayday && nextPayday < today ? addDays(today, 1) : (nextPayday ?? oneCycleAfter(ledger, today)),
    heldBefore: centsByBill(stillHeld),
    paydays: isPayIrregular(ledger)
      ? null
      : { paid: paidShares(ledger, payday?.start), later: paydaysFrom(ledger, periodDay(ledger, today)) },
  };
}

/** What Safe to Spend leaves out for bills. */
export const billMoney = derive((ledger, today: Day): BillMoney => {
  const stretch = currentStretch(ledger, today);
  return lessCharged(ledger, today, billMoneyIn(openBills(ledger, today, stretch.until), stretch));
});

/** What a paycheck that starts a new period on `date` finds held for bills. */
export function heldOnEveOf(ledger: Ledger, date: Day): HeldForBill[] {
  const eve = addDays(date, -1);
  const stretch = currentStretch(ledger, eve, date);
  const money = billMoneyIn(openBills(ledger, eve, stretch.until, date), stretch);
  return allHeld(lessCharged(ledger, date, money)).map(({ bill, dueOn, amountCents }) => ({
    billId: bill.id,
    dueOn,
    amountCents,
  }));
}
