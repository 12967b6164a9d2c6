import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { goalsOverview } from './overview';
import { neededPerPayday } from './perPayday';
import { goalProgress } from './progress';
import type { Goal } from './records';

/** One-tap amounts. None is more than is there to move, or more than the goal needs. */
export function quickAmounts(
  ledger: Ledger,
  goal: Goal,
  today: Day,
  takingBack: boolean,
): { name: string; cents: Cents }[] {
  const { savedCents, leftCents } = goalProgress(ledger, goal);
  if (takingBack) return [{ name: 'All of it', cents: savedCents }];
  const most = Math.min(leftCents, goalsOverview(ledger).unassignedCents);
  const share = neededPerPayday(ledger, goal, today)?.cents ?? most;
  return [
    ...(share < most ? [{ name: 'One payday', cents: share }] : []),
    ...(most > 0 ? [{ name: most === leftCents ? 'Finish it' : 'All unassigned', cents: most }] : []),
  ];
}
