import { businessDayBy, isWeekend } from '@/core/basics/time/businessDays';
import { addDays, type Day, dayOfMonth, daysBetween } from '@/core/basics/time/day';
import { dateAt, indexFrom, type Repeat } from '@/core/basics/time/repeat';
import type { PayFrequency, PaySchedule, SemimonthlyDays } from './schedule';

/** Pay this close to a scheduled payday is that payday. */
export const DAYS_OFF_SCHEDULE = 3;

export const isNear = (a: Day, b: Day): boolean => Math.abs(daysBetween(a, b)) <= DAYS_OFF_SCHEDULE;

export const PAY_INTERVALS: Record<PayFrequency, Repeat['every'] | null> = {
  weekly: 'week',
  biweekly: 'two_weeks',
  semimonthly: 'half_month',
  monthly: 'month',
  varies: null,
};

const EARLIER_DATE: Record<SemimonthlyDays, number> = { '15_and_last': 15, '1_and_15': 1 };

export interface PayCalendar extends Repeat {
  paysOnWeekends: boolean;
}

/** The day that pay should arrive for a numbered payday. */
export function expectedAt(calendar: PayCalendar, index: number): Day {
  const date = dateAt(calendar, index);
  return calendar.paysOnWeekends ? date : businessDayBy(date);
}

/** The number of the payday that pay on `day` is for, if it is near one. */
export function indexNear(calendar: PayCalendar, day: Day): number | undefined {
  const index = indexFrom(calendar, addDays(day, -DAYS_OFF_SCHEDULE));
  return isNear(day, dateAt(calendar, index)) || isNear(day, expectedAt(calendar, index)) ? index : undefined;
}

/** A calendar counted from a day that pay came. A schedule that varies has none. */
export function calendarFrom({ payFrequency, semimonthlyDays }: PaySchedule, from: Day): PayCalendar | null {
  const every = PAY_INTERVALS[payFrequency];
  if (!every) return null;
  const monthDay = every === 'half_month' ? EARLIER_DATE[semimonthlyDays] : undefined;
  return { every, from, monthDay, paysOnWeekends: isWeekend(from) };
}

/** A calendar that has a payday on the day that the user gave. Twice a month, that day picks the pair of dates. */
export function calendarThrough(schedule: PaySchedule, payday: Day): PayCalendar | null {
  const calendar = calendarFrom(schedule, payday);
  if (calendar?.every !== 'half_month') return calendar;
  const hasPayday = (candidate: PayCalendar): boolean => {
    const index = indexFrom(candidate, payday);
    return dateAt(candidate, index) === payday || expectedAt(candidate, index) === payday;
  };
  const withDate = (monthDay: number): PayCalendar => ({ ...calendar, monthDay });
  const usual = [calendar, ...Object.values(EARLIER_DATE).map(withDate)].find(hasPayday);
  // The 16th would pair with the 1st, which stands for the 1st and 15th.
  const date = dayOfMonth(payday);
  return usual ?? withDate(date === 16 ? 15 : date > 16 ? Math.min(15, date - 15) : date);
}
