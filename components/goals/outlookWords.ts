import type { Ledger } from '@/core/basics/ledger/ledger';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { reachedOn } from '@/core/features/goals/forecast';
import { paceOf } from '@/core/features/goals/pace';
import { neededPerPayday } from '@/core/features/goals/perPayday';
import type { Goal } from '@/core/features/goals/records';
import type { MoneyFormatter } from '@/src/store/profile';

/** "Needs $40 a payday · Should get there Mar 5", with as much of that as is known. */
export function outlookWords(ledger: Ledger, goal: Goal, today: Day, money: MoneyFormatter): string {
  const { status } = paceOf(ledger, goal, today);
  const needed = status === 'just_started' && neededPerPayday(ledger, goal, today);
  const day = reachedOn(ledger, goal, today);
  // Pace looks back, and this looks ahead, so a goal that is behind can be on time.
  const should = status === 'behind' && day && day <= goal.targetDate! ? 'Should still' : 'Should';
  return [
    needed && `Needs ${money(needed.cents, formatMoneyShort)} a payday`,
    day && `${should} get there ${day === today ? 'today' : shortDate(day, today)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
