import { countOf } from '@/core/basics/text/countOf';
import { dateOf, type Day, dayOfMonth, daysBetween, yearOf } from './day';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const NEARBY: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Jan 8", with the year when it is not today's. */
export function shortDate(day: Day, today: Day): string {
  const label = `${MONTHS[dateOf(day).getMonth()]} ${dayOfMonth(day)}`;
  return yearOf(day) === yearOf(today) ? label : `${label}, ${yearOf(day)}`;
}

/** "Fri, Jan 8" */
export function weekdayDate(day: Day, today: Day): string {
  return `${WEEKDAYS[dateOf(day).getDay()]}, ${shortDate(day, today)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Fri, Jan 8" */
export function friendlyDate(day: Day, today: Day): string {
  return NEARBY[daysBetween(today, day)] ?? weekdayDate(day, today);
}

/** "today", "tomorrow" or "in 5 days" */
export function inDays(count: number): string {
  return NEARBY[count]?.toLowerCase() ?? `in ${countOf(count, 'day')}`;
}
