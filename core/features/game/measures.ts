import { oldestFirst } from '@/core/basics/ledger/order';
import { deriveAlong, keeping } from '@/core/basics/ledger/walk';
import { type Day, FIRST_DAY, monthOf } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import { contributionsTo } from '@/core/features/goals/progress';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { availableIn, sweeps } from '@/core/features/period/periods';
import { isRepayment } from '@/core/features/tabs/tabs';
import { challengesInOrder, challengeStanding } from './challenges';
import { checkInDays } from './checkIns';
import { addingUp, type Deed, firstDeeds, type Measure, type Step } from './measure';
import { type Checklist, checklists, isPayday, laterOf, paydayChecklists } from './moves';
import type { Challenge } from './records';
import { periodsIn, rounds } from './rounds';
import { streakHistory } from './streak';

/** The largest targets in the catalogue, past which these measures need not count. */
export const MOST = { checklists: 10, cents: 100_000, withinSpend: 6, checkIns: 100, challenges: 5 } as const;

/** Only finished checklists count, so that no badge interrupts one. */
const overChecklists = (
  worth: (checklist: Checklist) => number | boolean,
  enough: number = MOST.checklists,
): Measure =>
  addingUp('incomes', (ledger, today) =>
    firstDeeds(enough, checklists(ledger, today), (checklist) => {
      const adds = checklist.finishedOn ? Number(worth(checklist)) : 0;
      return adds > 0 ? { on: checklist.finishedOn!, about: checklist.income.id, adds } : null;
    }),
  );

const firstChecks = ({ moves }: Checklist): (Day | null)[] =>
  moves.flatMap(({ shares }) => shares.map(({ movedOn }) => movedOn));

export const paychecksFinished = overChecklists(isPayday);
export const paydaysInTime = overChecklists((list) => isPayday(list) && list.status === 'done');
export const extrasFinished = overChecklists((list) => !isPayday(list));

// Checks from before its date mean that the date was changed, and not that the user was quick.
export const sameDayPaydays = overChecklists(
  (list) =>
    isPayday(list) && list.finishedOn === list.income.date && firstChecks(list).includes(list.finishedOn),
);

export const movedTo = (bucket: Bucket): Measure => ({
  ...overChecklists(({ moves }) => {
    const move = moves.find((other) => other.bucket === bucket);
    return move ? move.amountCents - move.leftCents : 0;
  }, MOST.cents),
  inCents: true,
});

export const streakLength: Measure = {
  table: 'incomes',
  steps: deriveAlong(streakHistory, (steps: Step[], { checklist: { status, finishedOn, income }, run }) => {
    // Overlapping paydays can be finished out of order: a run dates from its last check.
    const since = status === 'missed' ? FIRST_DAY : (steps[steps.length - 1]?.on ?? FIRST_DAY);
    steps.push({ on: status === 'done' ? laterOf(since, finishedOn!) : since, value: run, about: income.id });
  }),
};

/** A payday that was finished in time, and has been unchecked since, never slipped. */
const hasSlipped = (list: Checklist): boolean =>
  list.status === 'missed' && firstChecks(list).some((day) => day === null || day > list.deadline);

const settledPaydays = deriveAlong(
  paydayChecklists,
  keeping(({ status }: Checklist) => status === 'done' || status === 'missed'),
);

const returns = deriveAlong(
  settledPaydays,
  (deeds: Deed[], { status, finishedOn, income }, index, settled) => {
    const before = settled[index - 1];
    const isBack = status === 'done' && before && hasSlipped(before) && finishedOn! > before.deadline;
    if (isBack) deeds.push({ on: finishedOn!, about: income.id });
  },
);

export const comebacks = addingUp('incomes', (ledger, today) => returns(ledger, today).slice());

/** A round counts once a paycheck closes it, and only if spending was logged in it. */
export const roundsWithinSpend = addingUp('incomes', (ledger) =>
  firstDeeds(MOST.withinSpend, rounds(ledger), (round) => {
    const periods = periodsIn(ledger, round);
    const isWithin =
      periods.some(({ spentCents }) => spentCents > 0) &&
      periods.every((period) => period.spentCents <= availableIn(period));
    return isWithin ? { on: round.closedBy.date, about: round.closedBy.id } : null;
  }),
);

export const leftoversPutAway = addingUp('incomes', (ledger) =>
  firstDeeds(1, sweeps(ledger), ({ fromBucket, date }) => {
    const paycheck = fromBucket === 'spend' && paychecksInOrder(ledger).find((pay) => pay.date === date);
    return paycheck ? { on: date, about: paycheck.id } : null;
  }),
);

export const goalDeposits = addingUp('goalContributions', (ledger) =>
  ledger
    .all('goalContributions')
    .filter(({ amountCents, goalId }) => amountCents > 0 && ledger.get('goals', goalId))
    .map(({ id, date }) => ({ on: date, about: id })),
);

/** A goal counts from the day that it first held its target, whatever was taken out later. */
export const goalsDone = addingUp('goals', (ledger) =>
  ledger.all('goals').flatMap((goal) => {
    let leftCents = goal.targetCents - goal.startingCents;
    if (leftCents <= 0) return { on: goal.createdOn, about: goal.id };
    const entries = [...contributionsTo(ledger, goal)].sort(oldestFirst);
    const last = entries.find(({ amountCents }) => (leftCents -= amountCents) <= 0);
    return last ? { on: last.date, about: goal.id } : [];
  }),
);

/** A tab counts from the day that it was first paid in full, whatever went on it later. */
export const tabsSettled = addingUp('people', (ledger) =>
  ledger.all('people').flatMap(({ id }) => {
    let [owed, repaid] = [0, 0];
    const last = [...ledger.where('tabItems', 'personId', id), ...ledger.where('repayments', 'personId', id)]
      .sort(oldestFirst)
      .find((entry) => {
        if (isRepayment(entry)) repaid += entry.amountCents;
        else owed += entry.amountCents;
        return owed > 0 && repaid >= owed;
      });
    return last ? { on: last.date, about: id } : [];
  }),
);

export const rothMonths = addingUp('rothContributions', (ledger) => {
  const firstOfMonth = new Map<string, Deed>();
  for (const { id, date } of ledger.all('rothContributions')) {
    const first = firstOfMonth.get(monthOf(date));
    if (!first || date < first.on) firstOfMonth.set(monthOf(date), { on: date, about: id });
  }
  return [...firstOfMonth.values()];
});

export const checkIns = addingUp('checkIns', (ledger) =>
  firstDeeds(MOST.checkIns, checkInDays(ledger), (on) => ({
    on,
    about: ledger.where('checkIns', 'date', on)[0]!.id,
  })),
);

const overChallenges = (
  count: number,
  matters: (challenge: Challenge, won: Challenge[]) => boolean,
): Measure =>
  addingUp('challenges', (ledger, today) => {
    const won: Challenge[] = [];
    return firstDeeds(count, challengesInOrder(ledger), (challenge) => {
      const on = matters(challenge, won) && challengeStanding(ledger, challenge, today)?.wonOn;
      if (!on) return null;
      won.push(challenge);
      return { on, about: challenge.id };
    });
  });

export const challengesWon = overChallenges(MOST.challenges, () => true);
export const kindsOfChallengeWon = overChallenges(
  3,
  ({ kind }, won) => !won.some((other) => other.kind === kind),
);
