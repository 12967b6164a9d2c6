import { remembered } from '@/core/basics/remembered';
import { addDays, type Day, dayOfMonth, DAYS_REMEMBERED, weekdayOf } from './day';

const [SUNDAY, MONDAY, THURSDAY, SATURDAY] = [0, 1, 4, 6];

const FIXED_HOLIDAYS = new Set(['01-01', '06-19', '07-04', '11-11', '12-25']);

/** By month: the weekday, and the first date of the week that it falls in. */
const FLOATING_HOLIDAYS: Record<string, [weekday: number, earliest: number]> = {
  '01': [MONDAY, 15],
  '02': [MONDAY, 15],
  '05': [MONDAY, 25],
  '09': [MONDAY, 1],
  '10': [MONDAY, 8],
  '11': [THURSDAY, 22],
};

export const isWeekend = (day: Day): boolean => [SUNDAY, SATURDAY].includes(weekdayOf(day));

/**
 * The Federal Reserve's holidays. One on a Sunday closes the Monday, and one on a Saturday closes nothing,
 * which is where they part from the calendar that holiday libraries follow.
 */
function isBankHoliday(day: Day): boolean {
  const weekday = weekdayOf(day);
  const [floatsOn, earliest = 0] = FLOATING_HOLIDAYS[day.slice(5, 7)] ?? [];
  return (
    FIXED_HOLIDAYS.has(day.slice(5)) ||
    (weekday === MONDAY && FIXED_HOLIDAYS.has(addDays(day, -1).slice(5))) ||
    (weekday === floatsOn && dayOfMonth(day) >= earliest && dayOfMonth(day) < earliest + 7)
  );
}

/** The day itself, or the last one before it on which deposits settle. */
export const businessDayBy = remembered(
  (day: Day): Day => (isWeekend(day) || isBankHoliday(day) ? businessDayBy(addDays(day, -1)) : day),
  DAYS_REMEMBERED,
);
