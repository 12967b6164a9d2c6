import { firstDayIn } from '@/core/basics/ledger/firstDayIn';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import {
  addDays,
  type Day,
  daysBetween,
  FIRST_DAY,
  lastDayOfMonth,
  withDayOfMonth,
} from '@/core/basics/time/day';
import { unloggedIn } from '@/core/features/balanceCheck/unlogged';
import { periods } from '@/core/features/period/periods';
import { safeToSpend } from '@/core/features/period/safeToSpend';

export const SPAN_UNITS = ['period', 'month'] as const;
export type SpanUnit = (typeof SPAN_UNITS)[number];

/** A pay period or a calendar month, both end days included. The current one ends on or after today. */
export interface Span {
  unit: SpanUnit;
  from: Day;
  to: Day;
}

export const lengthOf = ({ from, to }: Span): number => daysBetween(from, to) + 1;

const firstExpenseDay = derive((ledger): Day | undefined => {
  const first = firstDayIn(ledger, 'transactions');
  return first && (unloggedIn(ledger, FIRST_DAY, first)[0]?.from ?? first);
});

/** The place in `periods` of the one that holds a day. */
export function periodIndexOn(ledger: Ledger, day: Day): number {
  const all = periods(ledger);
  let index = all.length - 1;
  while (index > 0 && all[index]!.start! > day) index -= 1;
  return index;
}

function periodOn(ledger: Ledger, day: Day, today: Day): Span {
  const index = periodIndexOn(ledger, day);
  const [period, next] = periods(ledger).slice(index, index + 2);
  const from = period!.start ?? [firstExpenseDay(ledger) ?? day, day].sort()[0]!;
  const ends = next?.start ?? safeToSpend(ledger, today).nextPayday;
  const to = ends && (next || ends > today) ? addDays(ends, -1) : today;
  return { unit: 'period', from, to: to < from ? from : to };
}

export function spanOn(ledger: Ledger, unit: SpanUnit, day: Day, today: Day): Span {
  if (unit === 'period') return periodOn(ledger, day, today);
  return { unit, from: withDayOfMonth(day, 1), to: lastDayOfMonth(day) };
}

const LONGEST_PERIOD = 45;

/** This pay period or, for someone who has not been paid in a long time, this month. */
export function usualSpan(ledger: Ledger, today: Day): Span {
  const period = periodOn(ledger, today, today);
  return lengthOf(period) > LONGEST_PERIOD ? spanOn(ledger, 'month', today, today) : period;
}

/** Null when nothing was spent before this one. */
export function spanBefore(ledger: Ledger, { unit, from }: Span, today: Day): Span | null {
  const first = firstExpenseDay(ledger);
  return first && first < from ? spanOn(ledger, unit, addDays(from, -1), today) : null;
}

export const spanAfter = (ledger: Ledger, { unit, to }: Span, today: Day): Span | null =>
  to < today ? spanOn(ledger, unit, addDays(to, 1), today) : null;
