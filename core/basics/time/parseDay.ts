import { remembered } from '@/core/basics/remembered';
import { type Day, dayInMonth, dayOfMonth, isInRange } from './day';
import { MONTH_NAMES } from './monthNames';

export type DateOrder = 'mdy' | 'dmy' | 'ymd';

const LONGEST = 60;

const WEEKDAY = '(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* )?';
const NTH = '(?:st|nd|rd|th)?';
const TIME = /(,? (at )?|t)\d\d?:\d\d[\w :.+()/-]*\s*$/i;

/** Each captures three parts. */
const SPELLINGS = [
  `(\\d{1,4}|[a-z]{3,9})${NTH}[-/., ]{1,2}(\\d\\d?|[a-z]{3,9})${NTH}[-/.,' ]{1,2}(\\d{1,4})`,
  '(20\\d\\d)([01]\\d)(\\d\\d)(?:\\d{4,6}(?:\\.\\d+)? ?(?:\\[.*\\])?|\\[.*\\])?',
  '(\\d\\d)(\\d\\d)(20\\d\\d)',
  '(\\d\\d?)([a-z]{3})(\\d{2,4})',
].map((spelling) => new RegExp(`^\\s*${WEEKDAY}${spelling}\\s*$`, 'i'));

/** Letters come after the digits. */
const isWord = (part: string): boolean => part.charCodeAt(0) > 57;

function dayFrom(year: string, month: string, date: string): Day | undefined {
  const isNamed = isWord(month);
  const monthIndex = isNamed
    ? MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(month.toLowerCase()))
    : Number(month) - 1;
  const nth = Number(date);
  const isSound = year.length % 2 === 0 && date.length <= 2 && nth > 0 && nth <= 31;
  if (!isSound || monthIndex < 0 || monthIndex > 11 || (month.length > 2 && !isNamed)) return undefined;
  const day = dayInMonth((Number(year) + (year.length === 2 ? 2000 : 0)) * 12 + monthIndex, nth);
  // February 30 would become February 28.
  return isInRange(day) && (nth <= 28 || dayOfMonth(day) === nth) ? day : undefined;
}

function dayWritten(text: string, order: DateOrder): Day | undefined {
  for (const spelling of SPELLINGS) {
    const parts = spelling.exec(text);
    if (!parts) continue;
    const [a, b, c] = [parts[1]!, parts[2]!, parts[3]!];
    if (isWord(a)) return dayFrom(c, a, b);
    if (a.length === 4) return dayFrom(a, b, c);
    if (isWord(b) || order === 'dmy') return dayFrom(c, b, a);
    return order === 'mdy' ? dayFrom(c, a, b) : dayFrom(a, b, c);
  }
  return undefined;
}

const withoutTime = (cell: string): string =>
  cell.length > LONGEST ? '' : cell.includes(':') ? cell.replace(TIME, '') : cell;

/** The day as it is written, whatever time or zone follows. `order` settles only what the spelling leaves open. */
export const parseDay = (cell: string, order: DateOrder): Day | undefined =>
  dayWritten(withoutTime(cell), order);

/** `parseDay` for a column, in which many cells show the same day. */
export function dayReader(order: DateOrder): (cell: string) => Day | undefined {
  const dayOf = remembered((text: string) => dayWritten(text, order));
  return (cell) => dayOf(withoutTime(cell));
}
