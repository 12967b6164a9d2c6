import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { namesAgree } from './names';
import { isWithinPercent } from './patterns';

export const JOIN_DAYS = 3;
export const BILL_PERCENT = 5;
/** A charge any further ahead is more likely the month before's. */
export const MOST_DAYS_EARLY = 16;
export const MOST_DAYS_LATE = 62;
export const NEAR_DUE_DAYS = 7;
const MOST_DAYS_FROM_MARKING = 20;
const TIP_PERCENT = 30;
const HALF = 50;
/** People round their pay, and log it days late. */
const PAY_PERCENT = 5;
const PAY_DAYS_LATE = 6;

/** An entry, a bill or a statement line, as far as it can be told from another. */
export interface Money {
  kind: 'expense' | 'bill' | 'income' | 'paycheck';
  amountCents: Cents;
  date: Day;
  /** Whatever it goes by. Blank ones are passed over. */
  names: readonly string[];
  /** For a bill that was marked paid on `date`. An unpaid one has its due date as `date`. */
  dueOn?: Day;
  /** A hold, which lacks its tip. */
  pending?: boolean;
}

/** Best first: the name, then the amount. */
export const RANKS = {
  equal: 0,
  rounded: 1,
  near: 2,
  changed: 3,
  unusual: 4,
  common: 5,
  roughly: 6,
} as const;

export interface Likeness {
  /** `same` may be joined unasked, if one of the two is a statement line. */
  verdict: 'same' | 'ask';
  /** One of `RANKS`. */
  rank: number;
  daysApart: number;
}

/** Whole dollars, .50, .95 and .99, which two purchases share by chance. */
export const isCommonPrice = (cents: Cents): boolean => [0, 50, 95, 99].includes(cents % 100);

export const hasTip = (before: Cents, after: Cents): boolean =>
  after > before && isWithinPercent(after, before, TIP_PERCENT);

const isRounded = (typed: Cents, real: Cents): boolean => typed % 100 === 0 && Math.abs(typed - real) < 100;

const isTipped = (typed: Money, real: Money): boolean =>
  hasTip(typed.amountCents, real.amountCents) ||
  (!!real.pending && hasTip(real.amountCents, typed.amountCents));

/** No rule takes a line outside these bounds for the same money, which spares most comparisons. */
export interface Reach {
  leastCents: Cents;
  mostCents: Cents;
  /** How far off the amount can be when the names differ. */
  unnamedCents: Cents;
  days: number;
}

const withTip = (cents: Cents): Cents => Math.ceil((cents * (100 + TIP_PERCENT)) / 100);

export function reachOf({ kind, amountCents }: Money): Reach {
  const rounding = amountCents % 100 === 0 ? 99 : 0;
  const isLoose = kind === 'bill' || kind === 'paycheck';
  return {
    leastCents: Math.min(amountCents - rounding, isLoose ? amountCents >> 1 : amountCents),
    mostCents: Math.max(amountCents + rounding, isLoose ? 2 * amountCents : withTip(amountCents)),
    unnamedCents: kind === 'paycheck' ? amountCents : rounding,
    days: kind === 'bill' ? MOST_DAYS_LATE : kind === 'paycheck' ? PAY_DAYS_LATE : JOIN_DAYS,
  };
}

/** The most that a line can come to. */
export const mostCentsOf = ({ amountCents, pending }: Pick<Money, 'amountCents' | 'pending'>): Cents =>
  pending ? withTip(amountCents) : amountCents;

type Finding = [Likeness['verdict'], number] | undefined;

function byAmount(typed: Cents, real: Cents, isNamed: boolean): Finding {
  if (typed === real) {
    if (isNamed) return ['same', RANKS.equal];
    return isCommonPrice(real) ? ['ask', RANKS.common] : ['same', RANKS.unusual];
  }
  if (!isRounded(typed, real)) return undefined;
  return isNamed ? ['same', RANKS.rounded] : ['ask', RANKS.roughly];
}

function asNamedBill({ amountCents, date, dueOn }: Money, real: Money, daysApart: number): Finding {
  const daysLate = daysBetween(dueOn ?? date, real.date);
  const isInTime =
    daysLate >= -MOST_DAYS_EARLY &&
    daysLate <= MOST_DAYS_LATE &&
    (!dueOn || Math.abs(daysBetween(date, real.date)) <= MOST_DAYS_FROM_MARKING);
  if ((isInTime || daysApart <= JOIN_DAYS) && isWithinPercent(real.amountCents, amountCents, BILL_PERCENT)) {
    return ['same', real.amountCents === amountCents ? RANKS.equal : RANKS.near];
  }
  const hasChanged = daysApart <= NEAR_DUE_DAYS && isWithinPercent(real.amountCents, amountCents, HALF);
  return hasChanged ? ['ask', RANKS.changed] : undefined;
}

/** Last payday's amount is often logged for this one's, so a deposit that is known to be pay may be far off. */
function asPaycheck(typed: Money, real: Money, isNamed: boolean): Finding {
  const daysLate = daysBetween(real.date, typed.date);
  if (daysLate < -JOIN_DAYS || daysLate > PAY_DAYS_LATE) return undefined;
  const isOnPayday = real.kind === 'paycheck' && daysLate <= JOIN_DAYS;
  if (!isWithinPercent(typed.amountCents, real.amountCents, isOnPayday ? HALF : PAY_PERCENT))
    return undefined;
  if (!isNamed) return ['ask', RANKS.roughly];
  return isOnPayday ? ['same', RANKS.near] : ['ask', RANKS.changed];
}

function findingFor(typed: Money, real: Money, isNamed: boolean, daysApart: number): Finding {
  if (typed.kind === 'bill' && isNamed) return asNamedBill(typed, real, daysApart);
  const isNear = daysApart <= JOIN_DAYS;
  const found = isNear ? byAmount(typed.amountCents, real.amountCents, isNamed) : undefined;
  if (found) return found;
  if (typed.kind === 'paycheck') return asPaycheck(typed, real, isNamed);
  return typed.kind === 'expense' && isNear && isNamed && isTipped(typed, real)
    ? ['same', RANKS.near]
    : undefined;
}

/** `compareMoney`, for one who knows whether the two share a name. */
export function compareNamed(typed: Money, real: Money, isNamed: boolean): Likeness | undefined {
  const daysFrom = (day: Day): number => Math.abs(daysBetween(day, real.date));
  const daysApart = Math.min(daysFrom(typed.date), typed.dueOn ? daysFrom(typed.dueOn) : Infinity);
  const { leastCents, mostCents, days } = reachOf(typed);
  if (real.amountCents > mostCents || mostCentsOf(real) < leastCents || daysApart > days) return undefined;
  const found = findingFor(typed, real, isNamed, daysApart);
  return found && { verdict: found[0], rank: found[1], daysApart };
}

const shareAName = (typed: Money, real: Money): boolean =>
  typed.names.some((name) => real.names.some((other) => namesAgree(name, other)));

/** The one rule for whether what the user entered is the same money as `real`, which goes the same way. */
export const compareMoney = (typed: Money, real: Money): Likeness | undefined =>
  compareNamed(typed, real, shareAName(typed, real));

export const bestFirst = (a: Likeness, b: Likeness): number => a.rank - b.rank || a.daysApart - b.daysApart;
