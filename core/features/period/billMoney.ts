import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
import { lessCharged } from '@/core/features/bank/billQuestions';
import { allHeld, type BillMoney, billMoneyIn, type SetAside } from '@/core/features/bills/instalments';
import { openBills } from '@/core/features/bills/openBills';
import { billShortfall, ownMonthlyBillCents, scheduledShareCents } from '@/core/features/bills/spreading';
import { type BillDue, settlementOf, soonestDue } from '@/core/features/bills/unpaid';
import type { HeldForBill } from '@/core/features/income/records';
import { activeJobs } from '@/core/features/jobs/standings';
import { neededBefore, type PeriodAhead, playAhead } from './ahead';
import { paydays } from './paydays';
import { availableIn, periods } from './periods';
import { currentStretch } from './stretch';

export const DAYS_IN_VIEW = 35;

/** Far enough for a bill that is due more often than pay comes to have a whole period's due dates held early. */
const DAYS_HELD_EARLY = 62;

interface BillPlan {
  /** The bills and shares that have fallen due. */
  money: BillMoney;
  until: Day;
  ahead: PeriodAhead[];
  /** What has to be in hand as each of those periods starts. Empty unless every bill is spread, and pay covers them. */
  needed: Cents[];
}

function planBills(ledger: Ledger, today: Day, lastStart: Day | null, asOf?: Day): BillPlan {
  const stretch = currentStretch(ledger, today, asOf);
  const { until } = stretch;
  const open = openBills(ledger, today, asOf);
  const bills = open(FIRST_DAY, until);
  const money = billMoneyIn(bills, stretch);
  const shareCents = scheduledShareCents(ledger);
  const holdsEarly =
    shareCents > 0 &&
    bills.length > 0 &&
    bills.every(({ isSpread }) => isSpread) &&
    !billShortfall(ledger, today);
  if (!holdsEarly && !lastStart) return { money, until, ahead: [], needed: [] };
  // Where pay that varies has to cover part of the bills, a month at a time is provided for.
  const days = ownMonthlyBillCents(ledger) <= shareCents ? 366 : 31;
  const outset = { until, open, setAside: money.setAside, later: stretch.paydays?.later ?? [] };
  const lastDay = addDays(until, holdsEarly ? days : 0);
  const ahead = playAhead(ledger, outset, lastStart ?? FIRST_DAY, lastDay);
  return {
    money,
    until,
    ahead,
    needed: holdsEarly ? neededBefore(ahead.filter(({ start }) => start < lastDay)) : [],
  };
}

/** It looks five weeks ahead, or until every job has paid if that is later. */
export const billPlan = derive((ledger, today: Day): BillPlan => {
  const days = [
    addDays(today, DAYS_IN_VIEW),
    ...activeJobs(ledger).flatMap(({ nextPayday }) => nextPayday ?? []),
  ];
  return planBills(ledger, today, days.sort().at(-1)!);
});

/** The bills paid in the current period, before `date`. */
function paidBefore(ledger: Ledger, date: Day): BillDue[] {
  const start = paydays(ledger).starts.at(-1) ?? FIRST_DAY;
  return openBills(
    ledger,
    date,
    start,
  )(FIRST_DAY, date).flatMap(({ bill, dues }) =>
    dues
      .filter(({ dueOn }) => (settlementOf(ledger, bill, dueOn)?.paidOn ?? date) < date)
      .map(({ dueOn }) => ({ bill, dueOn, amountCents: bill.amountCents })),
  );
}

/** Shares `cents` among the coming due dates, soonest first, on top of what each has. */
function withEarly(setAside: SetAside[], coming: BillDue[], cents: Cents): SetAside[] {
  let leftCents = cents;
  return coming.sort(soonestDue).flatMap((due) => {
    const share = setAside.find(({ bill, dueOn }) => bill === due.bill && dueOn === due.dueOn);
    const shareCents = share?.amountCents ?? 0;
    const earlyCents = Math.min(leftCents, due.amountCents - shareCents);
    leftCents -= earlyCents;
    return earlyCents > 0 ? { ...due, amountCents: shareCents + earlyCents, earlyCents } : (share ?? []);
  });
}

/** What the coming paydays cannot cover is held now, out of what this period had left after its own bills. */
function heldBy(ledger: Ledger, today: Day, { money, until, needed }: BillPlan, asOf?: Day): BillMoney {
  if (!needed[0]) return money;
  const ownBills = [...allHeld(money), ...paidBefore(ledger, addDays(today, 1))];
  const spareCents = availableIn(periods(ledger).at(-1)!) - sumCents(ownBills);
  if (spareCents <= 0) return money;
  const coming = openBills(
    ledger,
    today,
    asOf,
  )(until, addDays(until, DAYS_HELD_EARLY)).flatMap(({ bill, dues }) =>
    dues.map(({ dueOn }) => ({ bill, dueOn, amountCents: bill.amountCents })),
  );
  return { ...money, setAside: withEarly(money.setAside, coming, Math.min(needed[0], spareCents)) };
}

/** What Safe to Spend leaves out for bills. */
export const billMoney = derive((ledger, today: Day): BillMoney =>
  lessCharged(ledger, today, heldBy(ledger, today, billPlan(ledger, today))),
);

/**
 * What a paycheck that starts a new period on `date` finds held for bills. Bills just paid are listed too: they hold
 * nothing unless the payment is undone, and then their money must not become a leftover.
 */
export function heldOnEveOf(ledger: Ledger, date: Day): HeldForBill[] {
  const eve = addDays(date, -1);
  const money = heldBy(ledger, eve, planBills(ledger, eve, null, date), date);
  const held: SetAside[] = [...allHeld(lessCharged(ledger, date, money)), ...paidBefore(ledger, date)];
  return held.map(({ bill, dueOn, amountCents, earlyCents }) => ({
    billId: bill.id,
    dueOn,
    amountCents,
    ...(earlyCents && { earlyCents: Math.min(earlyCents, amountCents) }),
  }));
}
