import { nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { addDays, type Day } from '@/core/basics/time/day';
import { nextMilestone, type Streak } from '@/core/features/game/streak';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import type { Milestone } from './api';

const FINISHED_IS_NEWS_DAYS = 30;

const GOAL_MARKS = [
  { percent: 100, title: 'Reached the goal', cheer: 'You did it! You reached' },
  { percent: 75, title: 'Three quarters of the way to', cheer: 'Nearly there! Three quarters of the way to' },
  { percent: 50, title: 'Halfway to', cheer: 'Keep going! You’re halfway to' },
  { percent: 25, title: 'A quarter of the way to', cheer: 'Great start! A quarter of the way to' },
];

function streakMilestone({ current, lastPaydayCompleted }: Streak): Milestone[] {
  const id = nameId('streak milestone', current, lastPaydayCompleted ?? '');
  if (current === 1) return [{ id, title: 'Started a streak', cheer: 'You started a streak. Nice work! 🔥' }];
  if (nextMilestone(current - 1) !== current) return [];
  return [
    { id, title: `${current} paydays in a row`, cheer: `${current} paydays in a row. So proud of you! 🔥` },
  ];
}

function goalMilestone(ledger: Ledger, goal: Goal, today: Day): Milestone[] {
  if (goal.completedOn && goal.completedOn < addDays(today, -FINISHED_IS_NEWS_DAYS)) return [];
  const mark = GOAL_MARKS.find(({ percent }) => percent <= goalProgress(ledger, goal).percent);
  // What a goal began with was not saved toward it.
  if (!mark || goal.startingCents * 100 >= mark.percent * goal.targetCents) return [];
  const id = nameId('goal milestone', goal.id, mark.percent);
  return [{ id, title: `${mark.title} “${goal.name}”`, cheer: `${mark.cheer} “${goal.name}”. 🎉` }];
}

/** The streak's latest milestone until the next payday, and each goal's latest quarter. */
export function milestonesOf(ledger: Ledger, streak: Streak, goals: Goal[], today: Day): Milestone[] {
  return [...streakMilestone(streak), ...goals.flatMap((goal) => goalMilestone(ledger, goal, today))];
}
