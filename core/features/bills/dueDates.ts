import { addMonths, type Day, dayNumber, dayOfMonth, monthNumber } from '@/core/basics/time/day';
import { dateAt, datesBetween, daysIn, indexFrom, monthsIn, type Repeat } from '@/core/basics/time/repeat';
import { type Bill, LAST_DUE_DAY } from './records';

export type BillTiming = Pick<Bill, 'recurring' | 'every' | 'firstDueOn' | 'dueDay' | 'lateDueDay'>;

/** The day of the month, from 1 to 31. */
export const trueDueDay = (bill: BillTiming): number => bill.lateDueDay ?? bill.dueDay;

export const dueDayColumns = (date: number): Pick<Bill, 'dueDay' | 'lateDueDay'> => ({
  dueDay: Math.min(date, LAST_DUE_DAY),
  lateDueDay: date > LAST_DUE_DAY ? date : null,
});

/** Due date 0 is `firstDueOn`. A one-off is laid on a yearly calendar, so it is saved for over a year at most. */
export function repeatOf(bill: BillTiming): Repeat {
  const from = bill.firstDueOn;
  return bill.recurring ? { every: bill.every, from, monthDay: trueDueDay(bill) } : { every: 'year', from };
}

/** The first time that a day of the month comes, from today on. */
export function firstDueOn(monthDay: number, today: Day): Day {
  return datesBetween({ every: 'month', from: today, monthDay }, today, addMonths(today, 2))[0]!;
}

/** Both days included, paid or not. */
export function dueDatesBetween(bill: BillTiming, first: Day, last: Day): Day[] {
  if (!bill.recurring) return bill.firstDueOn >= first && bill.firstDueOn <= last ? [bill.firstDueOn] : [];
  return datesBetween(repeatOf(bill), first > bill.firstDueOn ? first : bill.firstDueOn, last);
}

/** It can fall due twice in a month. */
export const isDueByWeek = (bill: BillTiming): boolean => bill.recurring && daysIn(bill.every) !== undefined;

/** The due date that `day` stands for: the one in its month, or in its week for a weekly bill, but none before the first. */
export function dueDateIn(bill: BillTiming, day: Day): Day {
  if (!bill.recurring) return bill.firstDueOn;
  const repeat = repeatOf(bill);
  const days = daysIn(bill.every);
  const index = days
    ? Math.round((dayNumber(day) - dayNumber(bill.firstDueOn)) / days)
    : indexFrom(repeat, `${day.slice(0, 7)}-01`);
  return dateAt(repeat, Math.max(0, index));
}

// A payment settles a month, so that changing the due day keeps it, or a day for a weekly bill.
// Days are negative, which keeps the two kinds of key apart.
export const monthKey = monthNumber;
export const dayKey = (day: Day): number => -dayNumber(day);

export const dueKey = (bill: BillTiming, dueOn: Day): number =>
  (isDueByWeek(bill) ? dayKey : monthKey)(dueOn);

/** How much a due date's key differs from the one before. */
export const keyStep = (bill: BillTiming): number =>
  isDueByWeek(bill) ? -daysIn(bill.every)! : (monthsIn(bill.every) ?? 1);

export const timingFrom = (dueOn: Day, every: Bill['every'], recurring: boolean): BillTiming => ({
  recurring,
  every,
  firstDueOn: dueOn,
  ...dueDayColumns(dayOfMonth(dueOn)),
});
