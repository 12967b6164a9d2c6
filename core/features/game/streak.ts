import { derive } from '@/core/basics/ledger/ledger';
import { shareOf } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { type Checklist, paydayChecklists } from './moves';

export interface Streak {
  current: number;
  best: number;
  lastPaydayCompleted: Day | null;
}

export interface Payday {
  checklist: Checklist;
  /** The streak once this payday is counted. */
  run: number;
}

/** Oldest first. A payday that is still open, or is history, leaves the run as it was. */
export const streakHistory = derive((ledger, today: Day): Payday[] => {
  let run = 0;
  return paydayChecklists(ledger, today).map((checklist) => {
    if (checklist.status === 'missed') run = 0;
    if (checklist.status === 'done') run += 1;
    return { checklist, run };
  });
});

export const streakOf = derive((ledger, today: Day): Streak => {
  const streak: Streak = { current: 0, best: 0, lastPaydayCompleted: null };
  for (const { checklist, run } of streakHistory(ledger, today)) {
    streak.current = run;
    streak.best = Math.max(streak.best, run);
    if (checklist.status === 'done') streak.lastPaydayCompleted = checklist.income.date;
  }
  return streak;
});

const MILESTONES = [4, 12, 26, 52] as const;

/** 0 is an unlit flame, 1 a lit one, and each milestone adds one more. */
export const flameStage = (run: number): number => [1, ...MILESTONES].filter((least) => run >= least).length;

/** Past the last milestone, every further 52 paydays is the next. */
export function nextMilestone(run: number): number {
  return MILESTONES.find((milestone) => milestone > run) ?? (Math.floor(run / 52) + 1) * 52;
}

/** How much of the way from the milestone before each one is covered, from 0 to 1. */
export function milestonePath(run: number): { milestone: number; share: number }[] {
  return MILESTONES.map((milestone, index) => {
    const from = MILESTONES[index - 1] ?? 0;
    return { milestone, share: shareOf(run - from, milestone - from) };
  });
}
