import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { paydayAfter } from '@/core/features/period/nextPayday';
import { safeToSpend, scheduleOf } from '@/core/features/period/safeToSpend';
import type { Day } from '@/core/basics/time/day';
import { goalProgress } from './progress';
import type { Goal } from './records';

/** What each payday up to the target date has to add, rounded up. Null when no payday comes by then. */
export function neededPerPayday(
  ledger: Ledger,
  goal: Goal,
  today: Day,
): { paydays: number; cents: Cents } | null {
  if (goal.targetDate === null) return null;
  const schedule = scheduleOf(ledger);
  const expected = safeToSpend(ledger, today).nextPayday ?? paydayAfter(today, schedule);

  let paydays = 0;
  // A late paycheck is still to come, so it counts as today's.
  for (
    let day = expected < today ? today : expected;
    day <= goal.targetDate;
    day = paydayAfter(day, schedule)
  ) {
    paydays += 1;
  }
  return paydays === 0 ? null : { paydays, cents: Math.ceil(goalProgress(ledger, goal).leftCents / paydays) };
}
