import type { Ledger } from '@/core/basics/ledger/ledger';
import { countBefore } from '@/core/basics/ledger/order';
import { deriveAlong } from '@/core/basics/ledger/walk';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { paychecksInOrder } from '@/core/features/income/incomes';
import type { Income } from '@/core/features/income/records';
import { type Period, periods } from '@/core/features/period/periods';

const SHORTEST_DAYS = 5;

/** A wait for pay worth looking back on. Pay that follows other pay by a few days joins the same round. */
export interface Round {
  start: Day;
  /** The paycheck that ended it. */
  closedBy: Income;
}

/** Those that are over, oldest first. */
export const rounds = deriveAlong(paychecksInOrder, (closed: Round[], paycheck, _index, paychecks) => {
  const start = (closed[closed.length - 1]?.closedBy ?? paychecks[0]!).date;
  if (daysBetween(start, paycheck.date) >= SHORTEST_DAYS) closed.push({ start, closedBy: paycheck });
});

const countStartedBefore = (all: Period[], day: Day): number =>
  countBefore(all, ({ start }) => start === null || start < day);

export function periodsIn(ledger: Ledger, { start, closedBy }: Round): Period[] {
  const all = periods(ledger);
  return all.slice(countStartedBefore(all, start), countStartedBefore(all, closedBy.date));
}

/** The first period that starts on or after a day. Its `carriedCents` is what was left until then. */
export const periodFrom = (ledger: Ledger, day: Day): Period | undefined =>
  periods(ledger)[countStartedBefore(periods(ledger), day)];
