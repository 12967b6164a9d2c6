import { type Day, isInRange } from './day';
import { MONTH_NAMES } from './monthNames';

export type DateOrder = 'mdy' | 'dmy' | 'ymd';

const LONGEST = 60;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME = /(,? (at )?|t)\d\d?:\d\d[\w :.+()/-]*$/;
const PARTS = /^(\d{1,4}|[a-z]{3,9})[-/., ]{1,2}(\d\d?|[a-z]{3,9})[-/.,' ]{1,2}(\d{1,4})$/;
const RUN_TOGETHER = [
  /^(20\d\d)([01]\d)(\d\d)(?:\d{4,6}(?:\.\d+)? ?(?:\[.*\])?|\[.*\])?$/,
  /^(\d\d)(\d\d)(20\d\d)$/,
  /^(\d\d?)([a-z]{3})(\d{2,4})$/,
];
const SPELLINGS = [PARTS, ...RUN_TOGETHER];

function partsOf(cell: string): string[] | undefined {
  if (cell.length > LONGEST) return undefined;
  const text = cell
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  return SPELLINGS.find((spelling) => spelling.test(text))
    ?.exec(text)
    ?.slice(1);
}

function dayFrom(year: string, month: string, date: string): Day | undefined {
  if (!/^(\d\d){1,2}$/.test(year) || !/^\d\d?$/.test(date)) return undefined;
  const number = /^\d\d?$/.test(month)
    ? Number(month)
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(month)) + 1;
  const day = `${year.padStart(4, '20')}-${String(number).padStart(2, '0')}-${date.padStart(2, '0')}`;
  // February 30 would roll over into March.
  return isInRange(day) && new Date(day).getUTCDate() === Number(date) ? day : undefined;
}

/** The day as it is written, whatever time or zone follows. `order` settles only what the spelling leaves open. */
export function parseDay(cell: string, order: DateOrder): Day | undefined {
  const [a, b = '', c = ''] = partsOf(cell) ?? [];
  if (!a) return undefined;
  if (/^[a-z]/.test(a)) return dayFrom(c, a, b);
  if (a.length === 4) return dayFrom(a, b, c);
  if (/^[a-z]/.test(b) || order === 'dmy') return dayFrom(c, b, a);
  return order === 'mdy' ? dayFrom(c, a, b) : dayFrom(a, b, c);
}
