import { derive } from '@/core/basics/ledger/ledger';
import type { Day, Instant } from '@/core/basics/time/day';
import { paychecksInOrder } from '@/core/features/income/incomes';
import type { HeldForBill } from '@/core/features/income/records';
import type { CarryAnswer } from './carryChoices';

/** What the paychecks of one day say about the period that they start. */
export interface PaydayRecord extends CarryAnswer {
  start: Day;
  held: HeldForBill[] | null;
  /** When the day's first paycheck was split. */
  splitAt: Instant;
  /** When what was left got its answer. Null for a paycheck stored before that was recorded. */
  answeredAt: Instant | null;
}

export const paydays = derive((ledger) => {
  const byDay = new Map<Day, PaydayRecord>();
  for (const paycheck of paychecksInOrder(ledger)) {
    const earlier = byDay.get(paycheck.date);
    byDay.set(paycheck.date, {
      start: paycheck.date,
      leftoverChoice: paycheck.leftoverChoice ?? earlier?.leftoverChoice,
      overspendChoice: paycheck.overspendChoice ?? earlier?.overspendChoice,
      held: earlier?.held ?? paycheck.held,
      splitAt: earlier?.splitAt ?? paycheck.splitAt ?? paycheck.createdAt,
      answeredAt: earlier
        ? (paycheck.answeredAt ?? earlier.answeredAt)
        : (paycheck.answeredAt ?? paycheck.splitAt),
    });
  }
  return { starts: [...byDay.keys()], records: [...byDay.values()], byDay };
});
