import { looseGoalMoney } from '@/core/features/goals/forecast';
import { goalsOverview } from '@/core/features/goals/overview';
import type { Source } from '../todo';

/** Goals money that no goal holds, and that no move is about to bring to one. */
export const goalMoney: Source = (ledger, today) => {
  return goalsOverview(ledger).active.length > 0 && looseGoalMoney(ledger, today).readyCents > 0
    ? [{ urgency: 'whenever', title: 'Money is ready for a goal', route: '/goals' }]
    : [];
};
