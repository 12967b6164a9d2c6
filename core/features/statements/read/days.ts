import { type Day, daysBetween, isInRange } from '@/core/basics/time/day';
import type { DateOrder } from './reading';

const ORDERS: DateOrder[] = ['mdy', 'dmy', 'ymd'];
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const LONGEST = 60;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME = /(,? (at )?|t)\d\d?:\d\d[\w :.+()/-]*$/;
const PARTS = /^(\d{1,4}|[a-z]{3,9})[-/., ]{1,2}(\d\d?|[a-z]{3,9})[-/.,' ]{1,2}(\d{1,4})$/;
const RUN_TOGETHER = [
  /^(20\d\d)([01]\d)(\d\d)(?:\d{4,6}(?:\.\d+)? ?(?:\[.*\])?|\[.*\])?$/,
  /^(\d\d)(\d\d)(20\d\d)$/,
  /^(\d\d?)([a-z]{3})(\d{2,4})$/,
];

function partsOf(cell: string): string[] | undefined {
  if (cell.length > LONGEST) return undefined;
  const text = cell
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  return [PARTS, ...RUN_TOGETHER]
    .map((spelling) => spelling.exec(text))
    .find(Boolean)
    ?.slice(1);
}

function dayFrom(year: string, month: string, date: string): Day | undefined {
  if (!/^(\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(date)) return undefined;
  const number = /^\d\d?$/.test(month) ? Number(month) : MONTHS.indexOf(month.slice(0, 3)) + 1;
  const day = `${year.padStart(4, '20')}-${String(number).padStart(2, '0')}-${date.padStart(2, '0')}`;
  // February 30 would roll over into March.
  return isInRange(day) && new Date(day).getUTCDate() === Number(date) ? day : undefined;
}

/** The day as it is written, whatever time or zone follows. `order` settles only what the spelling leaves open. */
export function dayIn(cell: string, order: DateOrder): Day | undefined {
  const [a, b = '', c = ''] = partsOf(cell) ?? [];
  if (!a) return undefined;
  if (/^[a-z]/.test(a)) return dayFrom(c, a, b);
  if (a.length === 4) return dayFrom(a, b, c);
  if (/^[a-z]/.test(b) || order === 'dmy') return dayFrom(c, b, a);
  return order === 'mdy' ? dayFrom(c, a, b) : dayFrom(a, b, c);
}

export const isDay = (cell = ''): boolean => ORDERS.some((order) => dayIn(cell, order));

const YEARS_APART = 3 * 365;

/**
 * The orders that a file's dates could be in: one, unless it has to be asked. Month first is the US habit,
 * and stands unless another order reads more of the dates or puts them closer together.
 */
export function possibleOrders(cells: readonly string[]): DateOrder[] {
  const readings = ORDERS.map((order) => {
    const days = cells.flatMap((cell) => dayIn(cell, order) ?? []).sort();
    return { order, count: days.length, span: days[0] ? daysBetween(days[0], days.at(-1)!) : 0 };
  });
  const fullest = readings.filter(({ count }) => readings.every((other) => count >= other.count));
  const shortest = Math.min(...fullest.map(({ span }) => span));
  if (fullest[0]!.order === 'mdy' && fullest[0]!.span === shortest) return ['mdy'];
  return fullest.filter(({ span }) => span < shortest + YEARS_APART).map(({ order }) => order);
}
