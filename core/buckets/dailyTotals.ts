import type { Cents } from '@/core/money/formatMoney';
import type { Day } from '@/core/time/day';
import { perBucket, type PerBucket } from './buckets';

export interface DailyTotal {
  total: Cents;
  /** Only the days that do not come to zero. */
  days: Map<Day, Cents>;
}

export const noDailyTotals = (): PerBucket<DailyTotal> => perBucket(() => ({ total: 0, days: new Map() }));

export function addToDay(totals: DailyTotal, day: Day, cents: Cents): void {
  const sum = (totals.days.get(day) ?? 0) + cents;
  totals.total += cents;
  if (sum === 0) totals.days.delete(day);
  else totals.days.set(day, sum);
}
