import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { centsByBill, type SetAside, type Share, type Stretch } from '@/core/features/bills/instalments';
import { periodDay } from '@/core/features/bills/spreading';
import { settlementOf } from '@/core/features/bills/unpaid';
import { nextPaydayOf, oneCycleAfter, paydaysFrom } from '@/core/features/jobs/comingPaydays';
import { followPay } from '@/core/features/jobs/followPay';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { type PaydayRecord, paydays } from './paydays';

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

/** What the current period began with for the bills that were still unpaid on `asOf`, or else now. */
export function heldOver(ledger: Ledger, asOf?: Day): SetAside[] {
  const held: SetAside[] = [];
  for (const { billId, dueOn, amountCents, earlyCents } of paydays(ledger).records.at(-1)?.held ?? []) {
    const bill = ledger.get('bills', billId);
    const payment = bill && settlementOf(ledger, bill, dueOn);
    const isOpen = !payment || (asOf !== undefined && payment.paidOn !== null && payment.paidOn >= asOf);
    if (bill && isOpen) held.push({ bill, dueOn, amountCents, earlyCents });
  }
  return held;
}

/** The current period, with its bills as they stood on `asOf`, or else now. */
export function currentStretch(ledger: Ledger, today: Day, asOf?: Day): Stretch {
  const nextPayday = nextPaydayOf(ledger, today);
  const shares = heldOver(ledger, asOf).map(({ bill, amountCents, earlyCents = 0 }) => ({
    bill,
    amountCents: amountCents - earlyCents,
  }));
  return {
    // Once payday is late, whatever has come due counts.
    until:
      nextPayday && nextPayday < today ? addDays(today, 1) : (nextPayday ?? oneCycleAfter(ledger, today)),
    heldBefore: centsByBill(shares),
    paydays: isPayIrregular(ledger)
      ? null
      : {
          paid: paidShares(ledger, paydays(ledger).records.at(-1)),
          later: paydaysFrom(ledger, periodDay(ledger, today)),
        },
  };
}
