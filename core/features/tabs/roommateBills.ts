import { BILL_PERCENT } from '@/core/features/bank/sameMoney';
import { namesOverlap } from '@/core/features/bank/merchant';
import { isWithinPercent } from '@/core/features/bank/patterns';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Transaction } from '@/core/features/spending/records';
import { foldText } from '@/core/basics/text/cleanText';
import { compareText } from '@/core/basics/text/compareText';
import { addMonths, type Day, lastDayOfMonth, withDayOfMonth } from '@/core/basics/time/day';
import { monthDayLabel } from '@/core/basics/time/monthDayLabel';
import type { RecurringSplit } from './records';

const runsOnLastDay = (dayOfMonth: number): boolean => dayOfMonth >= 29;

/** The day that a roommate bill runs on in the month of `day`. */
export function runDayIn(day: Day, dayOfMonth: number): Day {
  return runsOnLastDay(dayOfMonth) ? lastDayOfMonth(day) : withDayOfMonth(day, dayOfMonth);
}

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
  const first = runDayIn(startedOn, dayOfMonth);
  if (!lastRunOn && first >= startedOn) return first;
  return runDayIn(addMonths(lastRunOn ?? startedOn, 1), dayOfMonth);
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

/** A bill that has a month's items still to make. */
export function firstBillBehind(ledger: Ledger, today: Day): RecurringSplit | undefined {
  return roommateBills(ledger).find((bill) => isBehind(bill, today));
}

/** Whether a monthly bill sets this whole amount aside, so that it is Spend that pays the others' shares. */
export function isInBills(
  ledger: Ledger,
  { id, name, totalCents }: Pick<RecurringSplit, 'id' | 'name' | 'totalCents'>,
): boolean {
  return ledger
    .all('bills')
    .filter((bill) => bill.id === id || namesOverlap(bill.name, name))
    .some((bill) => bill.recurring && isWithinPercent(bill.amountCents, totalCents, BILL_PERCENT));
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
