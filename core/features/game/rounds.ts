import { derive, type Ledger } from '@/core/basics/ledger/ledger';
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
export const rounds = derive((ledger): Round[] => {
  const closed: Round[] = [];
  let start: Day | undefined;
  for (const paycheck of paychecksInOrder(ledger)) {
    start ??= paycheck.date;
    if (daysBetween(start, paycheck.date) < SHORTEST_DAYS) continue;
    closed.push({ start, closedBy: paycheck });
    start = paycheck.date;
  }
  return closed;
});

export const periodsIn = (ledger: Ledger, { start, closedBy }: Round): Period[] =>
  periods(ledger).filter((period) => period.start && period.start >= start && period.start < closedBy.date);

/** The first period that starts on or after a day. Its `carriedCents` is what was left until then. */
export const periodFrom = (ledger: Ledger, day: Day): Period | undefined =>
  periods(ledger).find(({ start }) => start !== null && start >= day);
