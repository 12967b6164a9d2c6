import { millisecondsInDay } from 'date-fns/constants';
import { remembered } from '@/core/basics/remembered';

/** `YYYY-MM-DD` on the user's own calendar. Days sort and compare as strings. */
export type Day = string;

/** An ISO 8601 moment in UTC. */
export type Instant = string;

export const FIRST_DAY: Day = '2000-01-01';
export const LAST_DAY: Day = '2099-12-31';

export const isInRange = (day: Day): boolean => day >= FIRST_DAY && day <= LAST_DAY;

const pad = (value: number, length = 2): string => String(value).padStart(length, '0');

const dayFrom = (year: number, monthIndex: number, date: number): Day =>
  `${pad(year, 4)}-${pad(monthIndex + 1)}-${pad(date)}`;

/** The day that `date` falls on in this device's time zone. */
export const dayOf = (date: Date): Day => dayFrom(date.getFullYear(), date.getMonth(), date.getDate());

export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): string => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));

/** Local noon, which no clock change skips or repeats. */
export function dateOf(day: Day): Date {
  return new Date(yearOf(day), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);
}

/** Matching a statement asks about the same days for every line. This is over 25 years of them. */
export const DAYS_REMEMBERED = 10_000;

const dayNumbered = remembered((number: number): Day => {
  const date = new Date(number * millisecondsInDay);
  return dayFrom(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
}, DAYS_REMEMBERED);

/** Counted in UTC, which spares a look-up of the time zone's rules for each payday in a history. */
export const addDays = (day: Day, count: number): Day => dayNumbered(dayNumber(day) + count);

/** Days and months as whole numbers, so that walking years of them needs no date arithmetic. */
export const dayNumber = remembered(
  (day: Day): number => Date.parse(day) / millisecondsInDay,
  DAYS_REMEMBERED,
);
export const monthNumber = remembered(
  (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7)) - 1,
  DAYS_REMEMBERED,
);

const dayInMonthAt = remembered((place: number): Day => {
  const [month, date] = [Math.floor(place / 32), place % 32];
  const [year, monthIndex] = [Math.floor(month / 12), month % 12];
  const lastDate = date > 28 ? new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate() : date;
  return dayFrom(year, monthIndex, Math.min(date, lastDate));
}, DAYS_REMEMBERED);

/** A date from 1 to 31 in a numbered month, or that month's last day when it is shorter. */
export const dayInMonth = (month: number, date: number): Day => dayInMonthAt(month * 32 + date);

/** Clamps to a shorter month: Jan 31 plus one is Feb 28. */
export const addMonths = (day: Day, count: number): Day =>
  dayInMonth(monthNumber(day) + count, dayOfMonth(day));

export const daysBetween = (from: Day, to: Day): number => dayNumber(to) - dayNumber(from);

export const lastDayOfMonth = (day: Day): Day => dayInMonth(monthNumber(day), 31);

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOf = (day: Day): number => (dayNumber(day) + 4) % 7;

/** The same month, on a date from 1 to 28. */
export const withDayOfMonth = (day: Day, date: number): Day => `${monthOf(day)}-${pad(date)}`;
