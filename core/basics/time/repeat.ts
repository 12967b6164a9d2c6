import { addDays, type Day, dayInMonth, dayNumber, dayOfMonth, monthNumber } from './day';

export const INTERVALS = ['week', 'two_weeks', 'month', 'quarter', 'half_year', 'year'] as const;
export type Interval = (typeof INTERVALS)[number];

/**
 * The one calendar for whatever repeats. Its dates are numbered, with 0 in the week or month of `from`
 * and negative numbers before it.
 */
export interface Repeat {
  every: Interval | 'half_month';
  from: Day;
  /**
   * 1 to 31, clamped in a shorter month. It defaults to the day of `from`. Twice a month, it is the earlier date:
   * 1 means the 1st and 15th, 15 the 15th and last, and any other is followed 15 days later.
   */
  monthDay?: number;
}

const DAYS: Partial<Record<Repeat['every'], number>> = { week: 7, two_weeks: 14 };
const MONTHS: Partial<Record<Repeat['every'], number>> = { month: 1, quarter: 3, half_year: 6, year: 12 };

export const TIMES_A_YEAR: Record<Repeat['every'], number> = {
  week: 52,
  two_weeks: 26,
  half_month: 24,
  month: 12,
  quarter: 4,
  half_year: 2,
  year: 1,
};

/** The length of a step, for a repeat that is counted in days. */
export const daysIn = (every: Repeat['every']): number | undefined => DAYS[every];

/** The length of a step, for a repeat that is counted in whole months. */
export const monthsIn = (every: Repeat['every']): number | undefined => MONTHS[every];

const secondDate = (first: number): number => (first === 1 ? 15 : first === 15 ? 31 : first + 15);

export function dateAt({ every, from, monthDay = dayOfMonth(from) }: Repeat, index: number): Day {
  const days = DAYS[every];
  if (days) return addDays(from, index * days);
  const months = MONTHS[every];
  if (months) return dayInMonth(monthNumber(from) + index * months, monthDay);
  return dayInMonth(monthNumber(from) + Math.floor(index / 2), index % 2 ? secondDate(monthDay) : monthDay);
}

/** The number of the first date on or after `day`. */
export function indexFrom(repeat: Repeat, day: Day): number {
  const days = DAYS[repeat.every];
  if (days) return Math.ceil((dayNumber(day) - dayNumber(repeat.from)) / days) || 0;
  let index = Math.floor((monthNumber(day) - monthNumber(repeat.from)) / (MONTHS[repeat.every] ?? 0.5));
  while (dateAt(repeat, index) < day) index += 1;
  return index;
}

/** Both days included. */
export function datesBetween(repeat: Repeat, first: Day, last: Day): Day[] {
  const dates: Day[] = [];
  for (let index = indexFrom(repeat, first); ; index += 1) {
    const date = dateAt(repeat, index);
    if (date > last) return dates;
    dates.push(date);
  }
}
