import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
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
import { type BillDue, type OpenDue, openDues, settlementOf } from '@/core/features/bills/unpaid';
import type { HeldForBill } from '@/core/features/income/records';
import { nextPaydayOf, oneCycleAfter, paydaysFrom } from '@/core/features/jobs/comingPaydays';
import { followPay } from '@/core/features/jobs/followPay';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { lessCharged } from '@/core/features/bank/billQuestions';
import { type PaydayRecord, paydays } from './paydays';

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

/** How many of a job's paychecks can be caught up on after later pay, and still owe their shares. */
const MOST_LOGGED_LATE = 6;

/**
 * The scheduled paydays whose pay began the current period, or was logged after it began.
 * Pay that came before the budget did owes nothing.
 */
function paidShares(ledger: Ledger, payday: PaydayRecord | undefined): Share[] {
  if (!payday) return [];
  return activeJobs(ledger).flatMap(({ job, position, paychecks, usualCents }) => {
    const paidFor = new Set<Day>();
    for (let index = Math.max(0, paychecks.length - MOST_LOGGED_LATE); index < paychecks.length; index += 1) {
      const { date, splitAt, returnedTo } = paychecks[index]!;
      const isNew = date === payday.start || (splitAt ?? '') > payday.splitAt;
      // A second check on one day is for the same payday.
      if (!isNew || returnedTo || date === paychecks[index - 1]?.date) continue;
      const after =
        date === paychecks.at(-1)!.date ? position : followPay(job, paychecks.slice(0, index + 1));
      if (after?.paidFor) paidFor.add(after.paidFor);
    }
    return [...paidFor].map((scheduledOn) => ({ scheduledOn, usualCents: usualCents! }));
  });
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
      : { paid: paidShares(ledger, payday), later: paydaysFrom(ledger, periodDay(ledger, today)) },
  };
}

/** What Safe to Spend leaves out for bills. */
export const billMoney = derive((ledger, today: Day): BillMoney => {
  const stretch = currentStretch(ledger, today);
  return lessCharged(ledger, today, billMoneyIn(openBills(ledger, today, stretch.until), stretch));
});

/** The bills paid in the period that ends before `date`. */
function paidBefore(ledger: Ledger, date: Day): BillDue[] {
  const start = paydays(ledger).starts.at(-1) ?? FIRST_DAY;
  return openBills(ledger, date, date, start).flatMap(({ bill, dues }) =>
    dues
      .filter(({ dueOn }) => (settlementOf(ledger, bill, dueOn)?.paidOn ?? date) < date)
      .map(({ dueOn }) => ({ bill, dueOn, amountCents: bill.amountCents })),
  );
}

/**
 * What a paycheck that starts a new period on `date` finds held for bills. Bills just paid are listed too: they hold
 * nothing unless the payment is undone, and then their money must not become a leftover.
 */
export function heldOnEveOf(ledger: Ledger, date: Day): HeldForBill[] {
  const eve = addDays(date, -1);
  const stretch = currentStretch(ledger, eve, date);
  const money = billMoneyIn(openBills(ledger, eve, stretch.until, date), stretch);
  return [...allHeld(lessCharged(ledger, date, money)), ...paidBefore(ledger, date)].map(
    ({ bill, dueOn, amountCents }) => ({
      billId: bill.id,
      dueOn,
      amountCents,
    }),
  );
}
