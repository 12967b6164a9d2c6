import { goalsOverview } from '@/core/features/goals/overview';
import type { Source } from '../todo';

/** Goals money that no goal holds yet. */
export const goalMoney: Source = (ledger) => {
  const { active, unassignedCents } = goalsOverview(ledger);
  return active.length > 0 && unassignedCents > 0
    ? [{ urgency: 'whenever', title: 'Money is ready for a goal', route: '/goals' }]
    : [];
};
