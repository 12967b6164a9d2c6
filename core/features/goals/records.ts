import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day, Instant } from '@/core/basics/time/day';

export const GOAL_STATUSES = ['active', 'completed', 'archived'] as const;

export const GOAL_ICONS = [
  'star',
  'car',
  'phone',
  'laptop',
  'travel',
  'school',
  'music',
  'games',
  'clothes',
  'tickets',
  'gift',
  'home',
] as const;
export type GoalIcon = (typeof GOAL_ICONS)[number];

/** Where an amount saved before the goal began is kept: in the Goals bucket, or outside the budget. */
export const STARTING_SOURCES = ['bucket', 'outside'] as const;
export type StartingSource = (typeof STARTING_SOURCES)[number];

/** What is saved is derived: see `goalProgress`. */
export interface Goal {
  id: Id;
  name: string;
  targetCents: Cents;
  /** Already saved at creation. It counts as progress, but not as recent saving. */
  startingCents: Cents;
  startingSource: StartingSource;
  targetDate: Day | null;
  icon: GoalIcon;
  status: (typeof GOAL_STATUSES)[number];
  /** Set for as long as the target is reached. */
  completedAt: Instant | null;
  completedOn: Day | null;
  createdOn: Day;
  createdAt: Instant;
}

/** Earmarks Goals money. A negative amount takes money back out. It stays live when its goal is deleted. */
export interface GoalContribution {
  id: Id;
  goalId: Id;
  amountCents: Cents;
  date: Day;
  /** The income whose move, or the sharing out, that made it. Null when it was added by hand. */
  sourceId: Id | null;
  createdAt: Instant;
}

export interface GoalShare {
  goalId: Id;
  percent: number;
}

/** How the Goals move fills goals. One per user, under the user's id, once they have changed it. */
export interface GoalFunding {
  id: Id;
  isOn: boolean;
  /** Null shares by need. */
  shares: GoalShare[] | null;
}

export interface GoalTables {
  goalFundings: GoalFunding;
  goals: Goal;
  goalContributions: GoalContribution;
}
