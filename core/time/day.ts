import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth as lastDateOfMonth } from 'date-fns/lastDayOfMonth';

/** `YYYY-MM-DD` on the user's own calendar. Days sort and compare as strings. */
export type Day = string;

/** An ISO 8601 moment in UTC. */
export type Instant = string;

export const FIRST_DAY: Day = '2000-01-01';
export const LAST_DAY: Day = '2099-12-31';

export const isInRange = (day: Day): boolean => day >= FIRST_DAY && day <= LAST_DAY;

const pad = (value: number, length = 2): string => String(value).padStart(length, '0');

/** The day that `date` falls on in this device's time zone. */
export function dayOf(date: Date): Day {
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): string => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** Local noon, which no clock change skips or repeats. */
export function dateOf(day: Day): Date {
  return new Date(yearOf(day), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);
}

export const addDays = (day: Day, count: number): Day => dayOf(addDaysToDate(dateOf(day), count));

/** Clamps to a shorter month: Jan 31 plus one is Feb 28. */
export const addMonths = (day: Day, count: number): Day => dayOf(addMonthsToDate(dateOf(day), count));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(dateOf(to), dateOf(from));

export const lastDayOfMonth = (day: Day): Day => dayOf(lastDateOfMonth(dateOf(day)));

/** The same month, on a date from 1 to 28. */
export const withDayOfMonth = (day: Day, date: number): Day => `${monthOf(day)}-${pad(date)}`;

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
