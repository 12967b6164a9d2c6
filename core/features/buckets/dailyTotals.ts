import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, FIRST_DAY, LAST_DAY } from '@/core/basics/time/day';
import { perBucket, type PerBucket } from './buckets';

/** Money added up by day. */
export interface DailyTotal {
  total: Cents;
  add(day: Day, cents: Cents): void;
  /** Both days included. */
  between(from: Day, to: Day): Cents;
  /** The sum before the first of the sorted `starts`, then from each start to the next. Do not hold it. */
  perPeriod(starts: readonly Day[]): readonly Cents[];
}

/** How many of the sorted `starts` are on or before `day`, which is the index of its period. */
export function periodIndex(starts: readonly Day[], day: Day): number {
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `known` holds the sums of the first periods, whose days are passed over. */
function sumPeriods(days: Map<Day, Cents>, starts: readonly Day[], known: Cents[]): Cents[] {
  const sums = known.concat(new Array<Cents>(starts.length + 1 - known.length).fill(0));
  const firstUnknown = starts[known.length - 1] ?? FIRST_DAY;
  let [index, from, until] = [0, LAST_DAY, FIRST_DAY];
  days.forEach((cents, day) => {
    if (day < firstUnknown) return;
    // Days come mostly in order, so most are in the period of the one before.
    if (day < from || day >= until) {
      index = periodIndex(starts, day);
      from = starts[index - 1] ?? FIRST_DAY;
      until = starts[index] ?? LAST_DAY;
    }
    sums[index]! += cents;
  });
  return sums;
}

function noDailyTotal(): DailyTotal {
  const days = new Map<Day, Cents>();
  // The periods last asked for are kept current, so an entry touches one and a new payday two.
  let starts: readonly Day[] | undefined;
  let sums: Cents[] = [];

  return {
    total: 0,
    add(day, cents) {
      this.total += cents;
      days.set(day, (days.get(day) ?? 0) + cents);
      if (starts) sums[periodIndex(starts, day)]! += cents;
    },
    between(from, to) {
      let sum = 0;
      days.forEach((cents, day) => {
        if (day >= from && day <= to) sum += cents;
      });
      return sum;
    },
    perPeriod(wanted) {
      if (wanted === starts) return sums;
      let shared = 0;
      while (shared < wanted.length && wanted[shared] === starts?.[shared]) shared += 1;
      sums = sumPeriods(days, wanted, sums.slice(0, shared));
      starts = wanted;
      return sums;
    },
  };
}

export const noDailyTotals = (): PerBucket<DailyTotal> => perBucket(noDailyTotal);
