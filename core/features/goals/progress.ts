import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import type { Goal, GoalContribution } from './records';

export interface GoalProgress {
  savedCents: Cents;
  leftCents: Cents;
  /** From 0 to 1. */
  share: number;
  /** Rounded down, so that 100 means finished. */
  percent: number;
}

export const contributionsTo = (rows: RowSource, goal: Goal): readonly GoalContribution[] =>
  rows.where('goalContributions', 'goalId', goal.id);

/** Reads the goal tables alone, so it also serves a parent's summary. */
export function goalProgress(rows: RowSource, goal: Goal): GoalProgress {
  const savedCents = goal.startingCents + sumCents(contributionsTo(rows, goal));
  return {
    savedCents,
    leftCents: Math.max(0, goal.targetCents - savedCents),
    share: shareOf(savedCents, goal.targetCents),
    percent: Math.min(100, Math.floor((savedCents * 100) / goal.targetCents)),
  };
}
