import { countBefore } from '@/core/basics/ledger/order';
import { sharedLength } from '@/core/basics/ledger/walk';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { perBucket, type PerBucket } from './buckets';

export interface PeriodSums {
  /** Changed in place, so do not hold it. */
  sums: readonly Cents[];
  /** How many of them are as they were at the last asking. */
  unchanged: number;
}

/** Money added up by day. */
export interface DailyTotal {
  total: Cents;
  add(day: Day, cents: Cents): void;
  /** Both days included. */
  between(from: Day, to: Day): Cents;
  /** The sum before the first of the sorted `starts`, then from each start to the next. */
  perPeriod(starts: readonly Day[]): PeriodSums;
}

/** How many of the sorted `starts` are on or before `day`, which is the index of its period. */
export const periodIndex = (starts: readonly Day[], day: Day): number =>
  countBefore(starts, (start) => start <= day);

function noDailyTotal(): DailyTotal {
  /** The days that have had any money, in order, and each one's sum. */
  const [days, amounts]: [Day[], Cents[]] = [[], []];
  /** Days that came out of order. They are filed together at the next reading, as an import can bring years of them. */
  const unfiled = new Map<Day, Cents>();
  // The periods last asked for are kept current, so an entry touches one and a new payday two.
  let starts: readonly Day[] | undefined;
  const sums: Cents[] = [];
  let unchanged = 0;

  function sumOf(from: number, until: number): Cents {
    let sum = 0;
    for (let at = from; at < until; at += 1) sum += amounts[at]!;
    return sum;
  }

  function daysBefore(day: Day): number {
    const upTo = periodIndex(days, day);
    return days[upTo - 1] === day ? upTo - 1 : upTo;
  }

  const putAside = (day: Day, cents: Cents): unknown => unfiled.set(day, (unfiled.get(day) ?? 0) + cents);

  function addEarlier(day: Day, cents: Cents): void {
    const at = daysBefore(day);
    if (days[at] === day) amounts[at]! += cents;
    else putAside(day, cents);
  }

  function file(): void {
    if (unfiled.size === 0) return;
    const from = daysBefore([...unfiled.keys()].reduce((first, day) => (day < first ? day : first)));
    const later = amounts.splice(from);
    days.splice(from).forEach((day, at) => putAside(day, later[at]!));
    for (const day of [...unfiled.keys()].sort()) {
      days.push(day);
      amounts.push(unfiled.get(day)!);
    }
    unfiled.clear();
  }

  function divideAt(wanted: readonly Day[]): void {
    file();
    let index = sharedLength(starts ?? [], wanted);
    sums.length = index;
    unchanged = Math.min(unchanged, index);
    for (let at = index && daysBefore(wanted[index - 1]!); index <= wanted.length; index += 1) {
      const next = wanted[index];
      let sum = 0;
      for (; at < days.length && (!next || days[at]! < next); at += 1) sum += amounts[at]!;
      sums.push(sum);
    }
    starts = wanted;
  }

  return {
    total: 0,
    add(day, cents) {
      this.total += cents;
      const last = days.length - 1;
      // Most entries are on the newest day yet, or after it.
      if (day === days[last]) amounts[last]! += cents;
      else if (last < 0 || day > days[last]!) {
        days.push(day);
        amounts.push(cents);
      } else addEarlier(day, cents);
      if (!starts) return;
      const index = periodIndex(starts, day);
      sums[index]! += cents;
      unchanged = Math.min(unchanged, index);
    },
    between(from, to) {
      file();
      const [first, until] = [daysBefore(from), periodIndex(days, to)];
      // Most of a history is the whole, less the few days outside.
      const isMost = (until - first) * 2 > days.length;
      return isMost ? this.total - sumOf(0, first) - sumOf(until, days.length) : sumOf(first, until);
    },
    perPeriod(wanted) {
      if (wanted !== starts) divideAt(wanted);
      const answer = { sums, unchanged };
      unchanged = sums.length;
      return answer;
    },
  };
}

export const noDailyTotals = (): PerBucket<DailyTotal> => perBucket(noDailyTotal);
