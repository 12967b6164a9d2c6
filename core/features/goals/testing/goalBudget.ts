import { testBudget } from '@/core/testing/testBudget';
import { addDays } from '@/core/basics/time/day';
import { goalsOverview, stageOf } from '../overview';
import { paceOf } from '../pace';
import { goalProgress } from '../progress';

/** A test budget that also knows goals. */
export function goalBudget(options = {}) {
  const budget = testBudget(options);
  const { ledger } = budget;
  const goal = (id) => ledger.get('goals', id);
  const entry = (goalId, amountCents, daysAgo = 0) => ({
    id: budget.newId(),
    goalId,
    amountCents,
    date: addDays(budget.today, -daysAgo),
  });
  return Object.assign(budget, {
    goal,
    entry,
    addGoal: (targetCents, { dueIn = null, ...fields } = {}) =>
      budget.run('goal.add', {
        id: budget.newId(),
        name: 'Laptop',
        icon: 'laptop',
        targetCents,
        targetDate: dueIn === null ? null : addDays(budget.today, dueIn),
        startingCents: 0,
        startingSource: 'bucket',
        ...fields,
      }),
    contribute: (...args) => budget.run('goal.contribute', entry(...args)),
    takeBack: (...args) => budget.run('goal.takeBack', entry(...args)),
    buy: (id, amountCents) => budget.run('goal.buy', { id, amountCents, date: budget.today }),
    saved: (id) => goalProgress(ledger, goal(id)).savedCents,
    stage: (id) => stageOf(ledger, goal(id)),
    pace: (id) => paceOf(ledger, goal(id), budget.today),
    unassigned: () => goalsOverview(ledger).unassignedCents,
  });
}
