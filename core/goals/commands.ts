import { z } from 'zod';
import { type Budget, command, refuse } from '@/core/commands/command';
import {
  amountField,
  amountOrZeroField,
  dayField,
  idField,
  refuseFuture,
  textField,
} from '@/core/commands/fields';
import { newTransaction } from '@/core/spending/newTransaction';
import type { Day } from '@/core/time/day';
import { contributionCommands } from './contributionCommands';
import { purchaseId, purchaseOf } from './purchase';
import { GOAL_ICONS, STARTING_SOURCES } from './records';
import { bringInStartingAmount, needUnspentGoal, settleGoal, startingTransferId } from './upkeep';

export const goalName = z.object({ name: textField('Name your goal, like “New headphones”.') });

const details = goalName.extend({
  targetCents: amountField,
  startingCents: amountOrZeroField,
  startingSource: z.enum(STARTING_SOURCES),
  targetDate: dayField.nullable(),
  icon: z.enum(GOAL_ICONS),
});

const byId = z.object({ id: idField });

function refusePast(targetDate: Day | null | undefined, budget: Budget): void {
  if (targetDate && targetDate < budget.today) {
    refuse('targetDate', 'That date has passed. Pick today or a later day.');
  }
}

export const goalCommands = {
  ...contributionCommands,

  'goal.add': command('New goal', details.extend({ id: idField }), (fields, budget) => {
    refusePast(fields.targetDate, budget);
    const goal = {
      ...fields,
      status: 'active' as const,
      completedAt: null,
      completedOn: null,
      createdOn: budget.today,
      createdAt: budget.at,
    };
    if (!budget.insert('goals', goal)) return;
    bringInStartingAmount(budget, goal);
    settleGoal(budget, goal.id);
  }),

  'goal.edit': command(
    'Edit goal',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, budget) => {
      const before = budget.need('goals', id, 'goal');
      budget.update('goals', id, fields);
      const goal = budget.need('goals', id, 'goal');
      const startChanged =
        goal.startingCents !== before.startingCents || goal.startingSource !== before.startingSource;
      if (goal.targetDate !== before.targetDate) refusePast(goal.targetDate, budget);
      if (startChanged || goal.targetCents !== before.targetCents) needUnspentGoal(budget, id);
      if (startChanged) bringInStartingAmount(budget, goal);
      settleGoal(budget, id, 'startingCents');
    },
  ),

  'goal.archive': command(
    'Archive goal',
    byId.extend({ archived: z.boolean() }),
    ({ id, archived }, budget) => {
      budget.update('goals', id, { status: archived ? 'archived' : 'active' });
      settleGoal(budget, id);
    },
  ),

  'goal.buy': command(
    'Bought a goal',
    byId.extend({ amountCents: amountField, date: dayField }),
    ({ id, amountCents, date }, budget) => {
      const goal = budget.need('goals', id, 'goal');
      if (purchaseOf(budget, id)) return;
      if (!goal.completedAt) refuse(null, 'Finish this goal first, or lower its target to what you paid.');
      refuseFuture(date, budget);
      const purchase = {
        id: purchaseId(id),
        merchant: goal.name,
        bucket: 'goals' as const,
        amountCents,
        date,
      };
      budget.insert('transactions', newTransaction(budget, { ...purchase, category: 'shopping' }));
      // Buying again after an undo revives the same row, which keeps any bank charge joined to it.
      budget.restore('transactions', purchase.id);
      budget.update('transactions', purchase.id, purchase);
    },
  ),

  'goal.delete': command('Delete goal', byId, ({ id }, budget) => {
    budget.remove('goals', id);
    // A purchase stays in Activity, so the money that paid for it stays too.
    if (!purchaseOf(budget, id)) budget.remove('transfers', startingTransferId(id));
  }),

  'goal.restore': command('Bring back goal', byId, ({ id }, budget) => {
    const stored = budget.peek('goals', id);
    if (!stored?.deleted) return;
    budget.restore('goals', id);
    bringInStartingAmount(budget, stored.row);
  }),
};
