import { compareText } from '@/core/basics/text/compareText';
import type { Day, Instant } from '@/core/basics/time/day';

export interface Dated {
  id: string;
  date: Day;
  createdAt: Instant;
}

/** A total order, so that every device lists the same rows the same way. */
export function oldestFirst(a: Dated, b: Dated): number {
  return compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);
}

export const newestFirst = (a: Dated, b: Dated): number => oldestFirst(b, a);

/** How many of a sorted list's entries come before some point, by halving. */
export function countBefore<Item>(sorted: readonly Item[], isBefore: (item: Item) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isBefore(sorted[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Puts a row into a list that is kept oldest first, or takes it out. */
export function keepInOrder<Row extends Dated>(rows: Row[], row: Row, sign: 1 | -1): void {
  const isOlder = (other: Row): boolean => oldestFirst(other, row) < 0;
  // Most rows are the newest yet.
  const at = rows.length > 0 && isOlder(rows[rows.length - 1]!) ? rows.length : countBefore(rows, isOlder);
  if (sign > 0) rows.splice(at, 0, row);
  else rows.splice(at, 1);
}
