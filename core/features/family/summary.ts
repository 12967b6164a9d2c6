import { PRESET_SPLITS, splitOf } from '@/core/features/buckets/split';
import { paydayChecklists } from '@/core/features/game/moves';
import { countPayday } from '@/core/features/game/streak';
import { contributionsTo, goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import type { Id } from '@/core/basics/ids';
import { sharesOf } from '@/core/features/income/allocate';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { sumCents } from '@/core/basics/money/sum';
import { settingOf } from '@/core/features/profile/profile';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { GOAL_STEP_PERCENT, NOTES_A_DAY, type TeenSummary } from './api';
import { milestonesOf } from './milestones';
import { encouragementsOf } from './notes';
import { noteId } from './parentChanges';
import { noPast, type Past } from './past';
import { extrasToShare, sharedPaychecks, sharedTotals, sumOfShares } from './sharedTotals';

/** The server loads nothing else, so a summary cannot depend on spending or on the bank. */
export const SUMMARY_TABLES = [
  'splitSettings',
  'incomes',
  'allocations',
  'repayments',
  'goals',
  'goalContributions',
  'encouragements',
  'familyNews',
] as const;

/** In steps, as a gift's Goals share would otherwise show in a goal to the cent. */
function roughProgress(ledger: Ledger, goal: Goal): TeenSummary['goals'][number] {
  const { name, icon, targetCents } = goal;
  const percent = Math.floor(goalProgress(ledger, goal).percent / GOAL_STEP_PERCENT) * GOAL_STEP_PERCENT;
  return { name, icon, targetCents, percent, savedCents: Math.floor((targetCents * percent) / 100) };
}

function lastWeek(ledger: Ledger, goals: Goal[], today: Day): TeenSummary['week'] {
  const isRecent = ({ date }: { date: Day }): boolean => date > addDays(today, -7);
  const paychecks = sharedPaychecks(ledger).filter(isRecent);
  return {
    paychecks: paychecks.length,
    savedCents: sumOfShares(paychecks.map(sharesOf)).save,
    goalsFunded: goals
      .filter((goal) => sumCents(contributionsTo(ledger, goal).filter(isRecent)) > 0)
      .map(({ name }) => name),
  };
}

function whoSetSplit(ledger: Ledger, parentId: Id): TeenSummary['splitSet'] {
  const setting = settingOf(ledger);
  if (!setting) return null;
  const by = setting.setBy === setting.id ? 'teen' : setting.setBy === parentId ? 'you' : 'anotherParent';
  const hadSetOne = ledger.where('familyNews', 'fromId', parentId).some(({ kind }) => kind === 'split');
  return { by, at: setting.updatedAt, replacedYours: hadSetOne && by !== 'you' };
}

/** `ledger` holds the rows that `past` does not stand for. */
export function summaryFor(
  ledger: Ledger,
  parentId: Id,
  today: Day,
  past: Past = noPast(extrasToShare(ledger, today)),
): Omit<TeenSummary, 'name'> {
  const setting = settingOf(ledger);
  const goals = ledger
    .all('goals')
    .filter(({ status }) => status !== 'archived')
    .sort((a, b) => compareText(b.createdAt, a.createdAt));
  const { run, best, lastPaydayCompleted } = paydayChecklists(ledger, today).reduce(countPayday, past.streak);
  const streak = { current: run, best, lastPaydayCompleted };
  return {
    split: setting ? splitOf(setting) : PRESET_SPLITS.balanced,
    splitSet: whoSetSplit(ledger, parentId),
    allocatedCents: sumOfShares([past.allocatedCents, sharedTotals(sharedPaychecks(ledger), past.extras)]),
    streak,
    week: lastWeek(ledger, goals, today),
    goals: goals.map((goal) => roughProgress(ledger, goal)),
    milestones: milestonesOf(ledger, streak, goals, today).filter(
      ({ id }) => !ledger.get('encouragements', noteId(parentId, id)),
    ),
    sent: encouragementsOf(ledger)
      .filter(({ fromId }) => fromId === parentId)
      .slice(0, NOTES_A_DAY),
  };
}
