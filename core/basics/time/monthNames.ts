import type { Day } from './day';

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];

export const monthName = (day: Day): string => MONTH_NAMES[Number(day.slice(5, 7)) - 1]!;
