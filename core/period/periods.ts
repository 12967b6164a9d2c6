import type { Bucket } from '@/core/buckets/buckets';
import { transferredByDay } from '@/core/buckets/transferred';
import { allocatedByDay } from '@/core/income/allocated';
import { paychecksInOrder } from '@/core/income/incomes';
import { derive } from '@/core/ledger/ledger';
import type { Cents } from '@/core/money/formatMoney';
import { spentByDay } from '@/core/spending/spent';
import type { Day } from '@/core/time/day';
import type { CarryAnswer, LeftoverChoice } from './carryChoices';

/** The Spend bucket from one payday to the next. */
export interface Period {
  /** The paycheck's date. Null for the stretch before the first paycheck. */
  start: Day | null;
  /** What Spend held before this period: positive when left over, negative when overspent. */
  carriedCents: Cents;
  /** The bucket chosen to take or cover it. Null while unanswered, or when nothing was carried. */
  carriedTo: LeftoverChoice | null;
  /** The part of `carriedCents` that counts in this period. */
  keptCents: Cents;
  allocatedCents: Cents;
  transferredCents: Cents;
  spentCents: Cents;
  /** What Spend holds at the end, an unanswered carry included. */
  closingCents: Cents;
}

export const paydays = derive(['incomes'], (ledger) => {
  const answers = new Map<Day, CarryAnswer>();
  for (const { date, leftoverChoice, overspendChoice } of paychecksInOrder(ledger)) {
    const earlier = answers.get(date);
    answers.set(date, {
      leftoverChoice: leftoverChoice ?? earlier?.leftoverChoice,
      overspendChoice: overspendChoice ?? earlier?.overspendChoice,
    });
  }
  return { starts: [...answers.keys()], answers };
});

/** How many of the sorted `starts` are on or before `day`, which is the index of its period. */
function periodIndex(starts: Day[], day: Day): number {
  let [low, high] = [0, starts.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (starts[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

function sumPerPeriod(starts: Day[], byDay: ReadonlyMap<Day, Cents>): Cents[] {
  const sums = new Array<Cents>(starts.length + 1).fill(0);
  byDay.forEach((cents, day) => (sums[periodIndex(starts, day)]! += cents));
  return sums;
}

export function chosenFor(carriedCents: Cents, answer: CarryAnswer | undefined): LeftoverChoice | null {
  if (carriedCents === 0) return null;
  return (carriedCents > 0 ? answer?.leftoverChoice : answer?.overspendChoice) ?? null;
}

/** Every period, oldest first. Carries are derived, never stored, so they follow back-dated edits. */
export const periods = derive(['incomes', 'transactions', 'transfers'], (ledger): Period[] => {
  const { starts, answers } = paydays(ledger);
  const allocated = sumPerPeriod(starts, allocatedByDay(ledger).spend.days);
  const transferred = sumPerPeriod(starts, transferredByDay(ledger).spend.days);
  const spent = sumPerPeriod(starts, spentByDay(ledger).spend.days);

  let closingCents = 0;
  return [null, ...starts].map((start, index) => {
    const carriedCents = closingCents;
    const carriedTo = start === null ? null : chosenFor(carriedCents, answers.get(start));
    const staysInSpend = carriedTo === null || carriedTo === 'spend';
    const flow = {
      allocatedCents: allocated[index]!,
      transferredCents: transferred[index]!,
      spentCents: spent[index]!,
    };
    closingCents =
      (staysInSpend ? carriedCents : 0) + flow.allocatedCents + flow.transferredCents - flow.spentCents;
    const keptCents = carriedTo === 'spend' ? carriedCents : 0;
    return { start, carriedCents, carriedTo, keptCents, ...flow, closingCents };
  });
});

/** A leftover leaving Spend on a payday, or Save covering an overspend. */
export interface Sweep {
  date: Day;
  fromBucket: Bucket;
  toBucket: Bucket;
  amountCents: Cents;
}

export const sweeps = derive(['incomes', 'transactions', 'transfers'], (ledger): Sweep[] =>
  periods(ledger).flatMap(({ start, carriedCents, carriedTo }): Sweep[] => {
    if (!start || !carriedTo || carriedTo === 'spend') return [];
    return carriedCents > 0
      ? [{ date: start, fromBucket: 'spend', toBucket: carriedTo, amountCents: carriedCents }]
      : [{ date: start, fromBucket: carriedTo, toBucket: 'spend', amountCents: -carriedCents }];
  }),
);
