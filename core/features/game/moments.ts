import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { sumCents } from '@/core/basics/money/sum';
import type { Command } from '@/core/basics/sync/protocol';
import { addDays } from '@/core/basics/time/day';
import { contributionsTo, goalProgress } from '@/core/features/goals/progress';
import { recentChallenges } from './challenges';
import { checklistOf, isPayday } from './moves';
import { streakOf } from './streak';

/** `key` names a moment, which plays once however often its cause is undone and redone. So does `alias`. */
export type Moment = { key: string; alias?: string } & (
  | { kind: 'income'; incomeId: Id }
  | { kind: 'streak'; count: number }
  | { kind: 'goal'; goalId: Id; percent: number }
  | { kind: 'challenge'; challengeId: Id }
  | { kind: 'level' }
  // A small banner that blocks nothing.
  | { kind: 'note' }
);

const GOAL_MARKS = [100, 75, 50, 25];
const CHALLENGE_NEWS_DAYS = 30;

function checkedIncomeId({ name, args }: Command): Id | undefined {
  const { incomeId, moves, moved } = args as { incomeId?: Id; moves?: { incomeId: Id }[]; moved?: boolean };
  return name.startsWith('move') && moved ? (incomeId ?? moves?.[0]?.incomeId) : undefined;
}

/** Named by both its payday and its paycheck, so that neither logging it again nor changing its date replays it. */
function streakMoments(command: Command, ledger: Ledger): Moment[] {
  const incomeId = checkedIncomeId(command);
  const checklist = incomeId && checklistOf(ledger, incomeId, command.day);
  if (!checklist || !isPayday(checklist) || checklist.status !== 'done') return [];
  const count = streakOf(ledger, command.day).current;
  if (count === 0 || checklist.finishedOn! < command.day) return [];
  const { id, date } = checklist.income;
  return [{ kind: 'streak', key: `streak/${id}`, alias: `streak/${date}`, count }];
}

/** A deposit that passes several marks plays the highest. A move that lifts several goals plays those it finishes. */
function goalMoments(command: Command, ledger: Ledger): Moment[] {
  if (!command.name.startsWith('goal') && !checkedIncomeId(command)) return [];
  const passed = ledger.all('goals').flatMap((goal) => {
    const markAt = (cents: number): number =>
      GOAL_MARKS.find((mark) => cents * 100 >= mark * goal.targetCents) ?? 0;
    const { savedCents } = goalProgress(ledger, goal);
    const added = sumCents(contributionsTo(ledger, goal).filter(({ createdAt }) => createdAt === command.at));
    const percent = markAt(savedCents);
    const isPassed = goal.completedAt === command.at || percent > markAt(savedCents - added);
    return isPassed
      ? { kind: 'goal' as const, key: `goal/${goal.id}/${percent}`, goalId: goal.id, percent }
      : [];
  });
  return passed
    .sort((a, b) => b.percent - a.percent)
    .filter(({ percent }, at) => at === 0 || percent === 100);
}

/** A challenge is judged when the user vouches for their entries. */
function challengeMoments({ name, day }: Command, ledger: Ledger): Moment[] {
  if (!/^(checkIn|balance)/.test(name)) return [];
  return recentChallenges(ledger, day, 2)
    .filter(({ wonOn }) => wonOn !== null && wonOn >= addDays(day, -CHALLENGE_NEWS_DAYS))
    .map(({ challenge: { id } }) => ({ kind: 'challenge', key: `challenge/${id}`, challengeId: id }));
}

/** The full-screen moments that a command brought about, played before or not. */
export const momentsAfter = (command: Command, ledger: Ledger): Moment[] =>
  [streakMoments, goalMoments, challengeMoments].flatMap((find) => find(command, ledger));
