import { addDays, isInRange } from '@/core/basics/time/day';
import { plainHeading } from './headings';
import type { Table } from './reading';

/** What a spreadsheet counts its days from. A fraction is the time of day. */
const DAY_ZERO = '1899-12-30';
const SERIAL = /^\s*(\d\d),?(\d{3})([.,]\d+)?\s*$/;
const DATED = /^(?!.*\bto date).*\b(date|datetime|timestamp|dt)\b|^(posted|day|when)$|^\w+ed (on|at)$/;

export const datedColumns = ({ headings }: Table): number[] =>
  [...headings.keys()].filter((column) => DATED.test(plainHeading(headings[column]!)));

/** Writes `46032` as `2026-01-10`, in place, in columns that are known to hold dates. */
export function spellSerials({ rows }: Table, columns: number[]): void {
  for (const column of columns) {
    rows.forEach((row) => {
      const parts = SERIAL.exec(row[column] ?? '');
      const day = parts && addDays(DAY_ZERO, Number(parts[1]! + parts[2]!));
      if (day && isInRange(day)) row[column] = day;
    });
  }
}
