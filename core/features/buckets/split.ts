import type { Cents } from '@/core/basics/money/formatMoney';
import { type Bucket, BUCKETS, perBucket, type PerBucket, totalOf } from './buckets';

/** Whole percentages that total 100. */
export type Split = PerBucket;

export const PERSONALITIES = ['spender', 'saver', 'balanced', 'goal_getter', 'custom'] as const;
export type Personality = (typeof PERSONALITIES)[number];

export const PRESET_SPLITS: Record<Exclude<Personality, 'custom'>, Split> = {
  spender: { spend: 60, save: 15, invest: 10, goals: 15 },
  saver: { spend: 30, save: 40, invest: 15, goals: 15 },
  balanced: { spend: 50, save: 20, invest: 15, goals: 15 },
  goal_getter: { spend: 35, save: 15, invest: 10, goals: 40 },
};

export const PERSONALITY_NAMES: Record<Personality, string> = {
  spender: 'Spender',
  saver: 'Saver',
  balanced: 'Balanced',
  goal_getter: 'Goal Getter',
  custom: 'Custom',
};

/** Reads "40", " 40 % " or an empty field. Anything else is NaN, which `splitProblem` names. */
export function parsePercent(typed: string): number {
  const match = /^\s*(\d*)\s*%?\s*$/.exec(typed);
  return match ? Number(match[1]) : NaN;
}

export function personalityOf(split: Split): Personality {
  const matches = (preset: Split): boolean => BUCKETS.every((bucket) => preset[bucket] === split[bucket]);
  return PERSONALITIES.find((name) => name !== 'custom' && matches(PRESET_SPLITS[name])) ?? 'custom';
}

/** "50/20/15/15" */
export function formatSplit(split: Split): string {
  return BUCKETS.map((bucket) => split[bucket]).join('/');
}

export const allTo = (only: Bucket): Split => perBucket((bucket) => (bucket === only ? 100 : 0));

/** Each share is rounded down, and the leftover cents go to Save. */
export function splitAmount(amountCents: Cents, split: Split): PerBucket<Cents> {
  const shares = perBucket((bucket) => Math.floor((amountCents * split[bucket]) / 100));
  shares.save += amountCents - totalOf(shares);
  return shares;
}

/** A split as rows store it. */
export interface SplitColumns {
  spendPct: number;
  savePct: number;
  investPct: number;
  goalsPct: number;
}

export function splitOf(row: SplitColumns): Split {
  return { spend: row.spendPct, save: row.savePct, invest: row.investPct, goals: row.goalsPct };
}

export function splitColumns(split: Split): SplitColumns {
  return { spendPct: split.spend, savePct: split.save, investPct: split.invest, goalsPct: split.goals };
}
