import { derive } from '@/core/ledger/ledger';
import type { Day } from '@/core/time/day';
import { checklists } from './moves';

export interface Streak {
  current: number;
  best: number;
  lastPaydayCompleted: Day | null;
}

export const streakOf = derive(['incomes', 'allocations'], (ledger, today: Day): Streak => {
  const streak: Streak = { current: 0, best: 0, lastPaydayCompleted: null };
  for (const { income, status } of checklists(ledger, today)) {
    if (income.kind !== 'paycheck') continue;
    if (status === 'missed') streak.current = 0;
    if (status !== 'done') continue;
    streak.current += 1;
    streak.best = Math.max(streak.best, streak.current);
    streak.lastPaydayCompleted = income.date;
  }
  return streak;
});
