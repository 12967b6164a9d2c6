import { goalProgress } from '@/core/features/goals/progress';
import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Command } from '@/core/basics/sync/protocol';
import type { Day } from '@/core/basics/time/day';
import type { BadgeCode } from './catalogue';
import { badgePoints, type Level, levelAt, POINTS, pointsOf } from './levels';
import { checklistOf } from './moves';
import { streakOf } from './streak';

export interface Rewards {
  badges: BadgeCode[];
  /** The level reached, when this moment reached one. */
  level: Level | null;
}

/** `key` names a moment, which plays once however often its cause is undone and redone. */
type Moment = { key: string } & (
  | { kind: 'income'; incomeId: Id }
  | { kind: 'streak'; incomeId: Id; count: number }
  | { kind: 'goal'; goalId: Id; percent: number }
  // A small banner that blocks nothing.
  | { kind: 'note' }
);

export type Celebration = Moment & Rewards;
export type FullCelebration = Exclude<Celebration, { kind: 'note' }>;
export type CelebrationOf<Kind extends Celebration['kind']> = Extract<Celebration, { kind: Kind }>;

export const playedId = (key: string): Id => nameId('celebration', key);

export function incomeCelebration(incomeId: Id): Celebration {
  return { kind: 'income', key: `income/${incomeId}`, incomeId, badges: [], level: null };
}

function streakMoment({ name, args }: Command, ledger: Ledger, today: Day): Moment | null {
  const { incomeId, moves } = args as { incomeId?: Id; moves?: { incomeId: Id }[] };
  const checklist =
    /^moves?\.check$/.test(name) && checklistOf(ledger, incomeId ?? moves![0]!.incomeId, today);
  if (!checklist || checklist.income.kind !== 'paycheck' || checklist.status !== 'done') return null;
  const { income } = checklist;
  const count = streakOf(ledger, today).current;
  return count > 0 ? { kind: 'streak', key: `streak/${income.id}`, incomeId: income.id, count } : null;
}

const GOAL_MARKS = [100, 75, 50, 25];

/** A deposit that passes several marks plays the highest. */
function goalMoment({ name, args, at }: Command, ledger: Ledger): Moment | null {
  const reached = (goalId: Id, percent: number): Moment => ({
    kind: 'goal',
    key: `goal/${goalId}/${percent}`,
    goalId,
    percent,
  });
  if (!name.startsWith('goal')) return null;
  const finished = ledger.all('goals').find(({ completedAt }) => completedAt === at);
  if (finished) return reached(finished.id, 100);

  const deposit = args as { goalId: Id; amountCents: number };
  const goal = name === 'goal.contribute' && ledger.get('goals', deposit.goalId);
  if (!goal) return null;
  const { savedCents } = goalProgress(ledger, goal);
  const markAt = (cents: number): number =>
    GOAL_MARKS.find((mark) => cents * 100 >= mark * goal.targetCents) ?? 0;
  return markAt(savedCents) > markAt(savedCents - deposit.amountCents)
    ? reached(goal.id, markAt(savedCents))
    : null;
}

/** What to play for a command that has just run on this device, given the badges it earned. */
export function celebrationAfter(command: Command, ledger: Ledger, badges: BadgeCode[]): Celebration | null {
  const found = streakMoment(command, ledger, command.day) ?? goalMoment(command, ledger);
  const moment = found && !ledger.get('playedCelebrations', playedId(found.key)) ? found : null;
  if (!moment && badges.length === 0) return null;

  const points = pointsOf(ledger, command.day);
  const before = levelAt(points - (moment?.kind === 'streak' ? POINTS : 0));
  const after = levelAt(points + badgePoints(badges));
  const level = after.number > before.number ? after : null;
  return { ...(moment ?? { kind: 'note', key: `badges/${badges.join()}` }), badges, level };
}
