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
