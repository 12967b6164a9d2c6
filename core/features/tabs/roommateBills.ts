import { BILL_PERCENT } from '@/core/features/bank/sameMoney';
import { namesOverlap } from '@/core/features/bank/merchant';
import { isWithinPercent } from '@/core/features/bank/patterns';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Transaction } from '@/core/features/spending/records';
import { foldText } from '@/core/basics/text/cleanText';
import { compareText } from '@/core/basics/text/compareText';
import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { dateAt, indexFrom, type Repeat } from '@/core/basics/time/repeat';
import type { Bill } from '@/core/features/bills/records';
import { monthDayLabel } from '@/core/basics/time/monthDayLabel';
import type { RecurringSplit } from './records';

const runsOnLastDay = (dayOfMonth: number): boolean => dayOfMonth >= 29;

/** Its day in the terms of the repeat calendar, which clamps the 31st in a shorter month. */
export const monthDayOf = (dayOfMonth: number): number => (runsOnLastDay(dayOfMonth) ? 31 : dayOfMonth);

const monthlyFrom = (from: Day, dayOfMonth: number): Repeat => ({
  every: 'month',
  from,
  monthDay: monthDayOf(dayOfMonth),
});

/** The day that a roommate bill runs on in the month of `day`. */
export const runDayIn = (day: Day, dayOfMonth: number): Day => dateAt(monthlyFrom(day, dayOfMonth), 0);

/** "the 5th" or "the last day" */
export function runDayLabel(dayOfMonth: number): string {
  return runsOnLastDay(dayOfMonth) ? 'the last day' : monthDayLabel(dayOfMonth);
}

/** The first run on or after its start, then one in each month. */
export function nextRunOn({
  dayOfMonth,
  startedOn,
  lastRunOn,
}: Pick<RecurringSplit, 'dayOfMonth' | 'startedOn' | 'lastRunOn'>): Day {
  const calendar = monthlyFrom(lastRunOn ?? startedOn, dayOfMonth);
  return dateAt(calendar, lastRunOn ? 1 : indexFrom(calendar, startedOn));
}

export function isBehind(bill: RecurringSplit, today: Day): boolean {
  const next = nextRunOn(bill);
  return next <= today && next <= (bill.endedOn ?? today);
}

/** Running ones first. */
export const roommateBills = derive((ledger): RecurringSplit[] =>
  [...ledger.all('recurringSplits')].sort(
    (a, b) =>
      compareText(a.endedOn ?? '', b.endedOn ?? '') || compareText(a.name, b.name) || compareText(a.id, b.id),
  ),
);

/** The running roommate bill that a person's next share comes from. */
export const nextSharedWith = (ledger: Ledger, personId: Id): RecurringSplit | undefined =>
  roommateBills(ledger)
    .filter(({ endedOn, shares }) => !endedOn && shares.some((share) => share.personId === personId))
    .sort((a, b) => compareText(nextRunOn(a), nextRunOn(b)))[0];

/** A bill that has a month's items still to make. */
export function firstBillBehind(ledger: Ledger, today: Day): RecurringSplit | undefined {
  return roommateBills(ledger).find((bill) => isBehind(bill, today));
}

export const billIdOf = ({ id, billId }: Pick<RecurringSplit, 'id' | 'billId'>): Id => billId ?? id;

const isWhole = (bill: Bill, totalCents: Cents): boolean =>
  isWithinPercent(bill.amountCents, totalCents, BILL_PERCENT);

/** A monthly Bill that was entered by itself, and is plainly this same one. */
export function billLike(
  ledger: Ledger,
  { name, totalCents }: Pick<RecurringSplit, 'name' | 'totalCents'>,
): Bill | undefined {
  const taken = roommateBills(ledger).map(billIdOf);
  return ledger
    .all('bills')
    .filter((bill) => isMonthly(bill) && !taken.includes(bill.id) && namesOverlap(bill.name, name))
    .find((bill) => foldText(bill.name) === foldText(name) || isWhole(bill, totalCents));
}

export const isMonthly = ({ recurring, every }: Bill): boolean => recurring && every === 'month';

/** Whether a Bill sets or did set its whole amount aside, so that it is Spend that pays the others' shares. */
export function isInBills(ledger: Ledger, shared: RecurringSplit): boolean {
  // Each of a tab's monthly items asks.
  return ledger.cached(shared, [], () => {
    const entered = billLike(ledger, shared);
    return !!ledger.peek('bills', billIdOf(shared)) || (!!entered && isWhole(entered, shared.totalCents));
  });
}

/** A running roommate bill that already shares out this charge. */
export function roommateBillFor(ledger: Ledger, charge: Transaction): RecurringSplit | undefined {
  return roommateBills(ledger).find(
    ({ endedOn, name, totalCents }) =>
      !endedOn &&
      (foldText(name) === foldText(charge.merchant) ||
        (charge.category === 'bills' && totalCents === charge.amountCents)),
  );
}
