import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { keptUntil, spentWithin, unloggedIn } from '@/core/features/balanceCheck/unlogged';
import { isGap } from '@/core/features/bank/sides';
import { contributionsTo } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import { type CategoryTotal, categoryTotals, spentBetween } from '@/core/features/insights/spentBetween';
import { type ChallengeStanding, challengesInOrder, challengeStanding } from './challenges';
import { confirmedDays } from './checkIns';
import { checklists } from './moves';
import { periodFrom, type Round, rounds } from './rounds';
import { streakHistory } from './streak';

export interface GoalGain {
  goal: Goal;
  addedCents: Cents;
  /** How far along it was at the end, from 0 to 1. */
  share: number;
}

/** How the wait between two paydays went. */
export interface Recap {
  start: Day;
  end: Day;
  /** The payday that closed it, which names it. */
  payday: Day;
  days: number;
  spentCents: Cents;
  /** Negative when it ran over. */
  keptCents: Cents;
  /** Both are estimates, as a balance check found spending that may belong to these days or to others. */
  isRough: boolean;
  /** Of all that was spent or kept. */
  keptShare: number;
  /** Checked off for Save and Invest, and the leftover if it went to Save. */
  saved: { saveCents: Cents; investCents: Cents; leftoverCents: Cents };
  /** Of all the money that was split. */
  savedShare: number;
  /** Bills and unlogged spending aside, biggest first. */
  categories: (CategoryTotal & { share: number })[];
  /** Those that gained, most first. */
  goals: GoalGain[];
  streak: number;
  checkIns: number;
  challenge: ChallengeStanding | null;
}

export type Outcome = Pick<Recap, 'spentCents' | 'keptCents' | 'isRough'>;

export const recapKey = (payday: Day): string => `recap/${payday}`;

function goalGains(ledger: Ledger, start: Day, end: Day): GoalGain[] {
  return ledger
    .all('goals')
    .map((goal) => {
      const byThen = contributionsTo(ledger, goal).filter(({ date }) => date <= end);
      const addedCents = sumCents(byThen.filter(({ date }) => date >= start));
      return { goal, addedCents, share: shareOf(goal.startingCents + sumCents(byThen), goal.targetCents) };
    })
    .filter(({ addedCents }) => addedCents > 0)
    .sort((a, b) => b.addedCents - a.addedCents);
}

/** What was spent and kept alone, which is all that the payday celebration says. */
export function outcomeOf(ledger: Ledger, { start, closedBy }: Round): Outcome {
  const end = addDays(closedBy.date, -1);
  return {
    spentCents: sumCents(spentWithin(ledger, start, end)),
    keptCents: keptUntil(ledger, closedBy.date),
    isRough: unloggedIn(ledger, start, end).some(({ expense, from }) => from < start || expense.date > end),
  };
}

export const roundClosedOn = (ledger: Ledger, payday: Day): Round | undefined =>
  rounds(ledger).findLast(({ closedBy }) => closedBy.date === payday);

/** Null unless that payday closed a round. */
export const recapOf = derive((ledger, payday: Day, today: Day): Recap | null => {
  const round = roundClosedOn(ledger, payday);
  if (!round) return null;
  const [start, end] = [round.start, addDays(payday, -1)];
  const isWithin = (day: Day): boolean => day >= start && day <= end;
  const { spentCents, keptCents, isRough } = outcomeOf(ledger, round);

  const moves = checklists(ledger, today).flatMap((list) => (isWithin(list.income.date) ? list.moves : []));
  const movedTo = (to: string): Cents =>
    moves.reduce((sum, move) => sum + (move.bucket === to ? move.amountCents - move.leftCents : 0), 0);
  const { carriedTo, carriedCents } = periodFrom(ledger, payday)!;
  const leftoverCents = carriedTo === 'save' ? Math.max(0, carriedCents) : 0;
  const saved = { saveCents: movedTo('save'), investCents: movedTo('invest'), leftoverCents };

  const chosen = spentBetween(ledger, start, end).filter(
    (spent) => spent.category !== 'bills' && !isGap(ledger, spent),
  );
  const challenge = challengesInOrder(ledger).findLast(({ startsOn }) => isWithin(startsOn));
  return {
    start,
    end,
    payday,
    days: daysBetween(start, payday),
    spentCents,
    keptCents,
    isRough,
    keptShare: shareOf(keptCents, keptCents + spentCents),
    saved,
    savedShare: shareOf(saved.saveCents + saved.investCents + leftoverCents, sumCents(moves)),
    categories: categoryTotals(chosen).map((total) => ({
      ...total,
      share: shareOf(total.cents, sumCents(chosen)),
    })),
    goals: goalGains(ledger, start, end),
    streak: streakHistory(ledger, today).findLast(({ checklist }) => checklist.income.date <= end)?.run ?? 0,
    checkIns: confirmedDays(ledger).filter(isWithin).length,
    challenge: challenge ? challengeStanding(ledger, challenge, today) : null,
  };
});
