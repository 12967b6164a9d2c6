import { derive } from '@/core/basics/ledger/ledger';
import { deriveAlong } from '@/core/basics/ledger/walk';
import { shareOf } from '@/core/basics/money/sum';
import type { Day } from '@/core/basics/time/day';
import { type Checklist, paydayChecklists } from './moves';

export interface Streak {
  current: number;
  best: number;
  lastPaydayCompleted: Day | null;
}

/** Where things stand once a payday is counted. */
export interface Payday extends Omit<Streak, 'current'> {
  checklist: Checklist;
  run: number;
  /** How many were finished in time, in any run. */
  doneCount: number;
}

/** A payday that is still open, or is history, leaves the run as it was. */
export function countPayday(before: Omit<Payday, 'checklist'> | undefined, checklist: Checklist): Payday {
  const isDone = checklist.status === 'done';
  const run = checklist.status === 'missed' ? 0 : (before?.run ?? 0) + Number(isDone);
  return {
    checklist,
    run,
    best: Math.max(before?.best ?? 0, run),
    doneCount: (before?.doneCount ?? 0) + Number(isDone),
    lastPaydayCompleted: isDone ? checklist.income.date : (before?.lastPaydayCompleted ?? null),
  };
}

/** Oldest first. */
export const streakHistory = deriveAlong(paydayChecklists, (history: Payday[], checklist) =>
  history.push(countPayday(history[history.length - 1], checklist)),
);

export const streakOf = derive((ledger, today: Day): Streak => {
  const { run = 0, best = 0, lastPaydayCompleted = null } = streakHistory(ledger, today).at(-1) ?? {};
  return { current: run, best, lastPaydayCompleted };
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
