import type { Bucket } from '@/core/features/buckets/buckets';
import { transferredByDay } from '@/core/features/buckets/transferred';
import { allocatedByDay } from '@/core/features/income/allocated';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { derive } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { spentByDay } from '@/core/features/spending/spent';
import type { Day } from '@/core/basics/time/day';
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

/** What there was to spend in a period, before its expenses and bills. */
export const availableIn = (period: Period): Cents =>
  period.keptCents + period.allocatedCents + period.transferredCents;

export const paydays = derive((ledger) => {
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

export function chosenFor(carriedCents: Cents, answer: CarryAnswer | undefined): LeftoverChoice | null {
  if (carriedCents === 0) return null;
  return (carriedCents > 0 ? answer?.leftoverChoice : answer?.overspendChoice) ?? null;
}

/** Every period, oldest first. Carries are derived, never stored, so they follow back-dated edits. */
export const periods = derive((ledger): Period[] => {
  const { starts, answers } = paydays(ledger);
  const allocated = allocatedByDay(ledger).spend.perPeriod(starts);
  const transferred = transferredByDay(ledger).spend.perPeriod(starts);
  const spent = spentByDay(ledger).spend.perPeriod(starts);

  let closingCents = 0;
  return [null, ...starts].map((start, index) => {
    const carriedCents = closingCents;
    const carriedTo = start === null ? null : chosenFor(carriedCents, answers.get(start));
    const staysInSpend = carriedTo === null || carriedTo === 'spend';
    const allocatedCents = allocated[index]!;
    const transferredCents = transferred[index]!;
    const spentCents = spent[index]!;
    closingCents = (staysInSpend ? carriedCents : 0) + allocatedCents + transferredCents - spentCents;
    const keptCents = carriedTo === 'spend' ? carriedCents : 0;
    return {
      start,
      carriedCents,
      carriedTo,
      keptCents,
      allocatedCents,
      transferredCents,
      spentCents,
      closingCents,
    };
  });
});

/** A leftover leaving Spend on a payday, or Save covering an overspend. */
export interface Sweep {
  date: Day;
  fromBucket: Bucket;
  toBucket: Bucket;
  amountCents: Cents;
}

export const sweeps = derive((ledger): Sweep[] =>
  periods(ledger)
    .filter(({ carriedTo }) => carriedTo && carriedTo !== 'spend')
    .map(({ start, carriedCents, carriedTo }) => ({
      date: start!,
      fromBucket: carriedCents > 0 ? 'spend' : carriedTo!,
      toBucket: carriedCents > 0 ? carriedTo! : 'spend',
      amountCents: Math.abs(carriedCents),
    })),
);
