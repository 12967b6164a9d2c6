import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, FIRST_DAY } from '@/core/basics/time/day';
import { lessCharged } from '@/core/features/bank/billQuestions';
import { allHeld, type BillMoney, billMoneyIn, type SetAside } from '@/core/features/bills/instalments';
import { openBills } from '@/core/features/bills/openBills';
import { ownMonthlyBillCents, scheduledShareCents } from '@/core/features/bills/spreading';
import { type BillDue, settlementOf, soonestDue } from '@/core/features/bills/unpaid';
import type { HeldForBill } from '@/core/features/income/records';
import { activeJobs } from '@/core/features/jobs/standings';
import { neededBefore, type PeriodAhead, playAhead } from './ahead';
import { paydays } from './paydays';
import { availableIn, periods } from './periods';
import { currentStretch } from './stretch';

export const DAYS_IN_VIEW = 35;

interface BillPlan {
  /** The bills and shares that have fallen due. */
  money: BillMoney;
  /** Each bill's first due date after this period. */
  next: BillDue[];
  /** Whether a lean period is provided for: every bill is spread, and regular pay covers them over a year. */
  holdsEarly: boolean;
  ahead: PeriodAhead[];
}

function planBills(ledger: Ledger, today: Day, lastStart: Day | null, asOf?: Day): BillPlan {
  const stretch = currentStretch(ledger, today, asOf);
  const { until } = stretch;
  const open = openBills(ledger, today, asOf);
  const bills = open(FIRST_DAY, until);
  const money = billMoneyIn(bills, stretch);
  const holdsEarly =
    bills.length > 0 &&
    bills.every(({ isSpread }) => isSpread) &&
    ownMonthlyBillCents(ledger) <= scheduledShareCents(ledger);
  const next: BillDue[] = [];
  for (const { bill, dues } of open(until, until))
    if (dues[0]) next.push({ bill, dueOn: dues[0].dueOn, amountCents: bill.amountCents });
  const outset = { until, open, setAside: money.setAside, later: stretch.paydays?.later ?? [] };
  const ahead = holdsEarly || lastStart ? playAhead(ledger, outset, lastStart ?? FIRST_DAY) : [];
  return { money, next, holdsEarly, ahead };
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

/** Shares `cents` among the bills' next due dates, soonest first, on top of what each has. */
function withEarly({ money, next }: BillPlan, cents: Cents): SetAside[] {
  let leftCents = cents;
  return [...next].sort(soonestDue).flatMap((due) => {
    const share = money.setAside.find(({ bill }) => bill === due.bill);
    const shareCents = share?.amountCents ?? 0;
    const earlyCents = Math.min(leftCents, due.amountCents - shareCents);
    leftCents -= earlyCents;
    return earlyCents > 0 ? { ...due, amountCents: shareCents + earlyCents, earlyCents } : (share ?? []);
  });
}

/** What the coming paydays cannot cover is held now, out of what this period had left after its own bills. */
function heldBy(ledger: Ledger, today: Day, plan: BillPlan): BillMoney {
  const { money, holdsEarly, ahead } = plan;
  const neededCents = holdsEarly ? neededBefore(ahead)[0]! : 0;
  if (neededCents === 0) return money;
  const ownBills = [...allHeld(money), ...paidBefore(ledger, addDays(today, 1))];
  const spareCents = availableIn(periods(ledger).at(-1)!) - sumCents(ownBills);
  return { ...money, setAside: withEarly(plan, Math.max(0, Math.min(neededCents, spareCents))) };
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
  const money = heldBy(ledger, eve, planBills(ledger, eve, null, date));
  const held: SetAside[] = [...allHeld(lessCharged(ledger, date, money)), ...paidBefore(ledger, date)];
  return held.map(({ bill, dueOn, amountCents, earlyCents }) => ({
    billId: bill.id,
    dueOn,
    amountCents,
    ...(earlyCents && { earlyCents: Math.min(earlyCents, amountCents) }),
  }));
}
