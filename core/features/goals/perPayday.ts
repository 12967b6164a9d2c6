import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { paydayCountThrough } from '@/core/features/jobs/comingPaydays';
import { goalProgress } from './progress';
import type { Goal } from './records';

/** What each payday up to the target date has to add, rounded up. Null when no payday comes by then. */
export function neededPerPayday(
  ledger: Ledger,
  goal: Goal,
  today: Day,
): { paydays: number; cents: Cents } | null {
  if (goal.targetDate === null) return null;
  const paydays = paydayCountThrough(ledger, today, goal.targetDate);
  return paydays === 0 ? null : { paydays, cents: Math.ceil(goalProgress(ledger, goal).leftCents / paydays) };
}
