import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import {
  amountField,
  amountOrZeroField,
  dayField,
  idField,
  refuseFuture,
  textField,
} from '@/core/basics/commands/fields';
import { newTransaction } from '@/core/features/spending/newTransaction';
import type { Day } from '@/core/basics/time/day';
import { absorbExpense, keepChargeApart, matchEntry } from '@/core/features/bank/settle';
import { contributionCommands } from './contributionCommands';
import { fundingCommands } from './fundingCommands';
import { purchaseId, purchaseOf } from './purchase';
import { GOAL_ICONS, STARTING_SOURCES } from './records';
import { keepForUndo, undoPurchase } from './undoPurchase';
import {
  bringInStartingAmount,
  finishEarly,
  needUnspentGoal,
  settleGoal,
  startingTransferId,
} from './upkeep';

export const goalName = z.object({ name: textField('Name your goal, like “New headphones”.') });

const details = goalName.extend({
  targetCents: amountField,
  startingCents: amountOrZeroField,
  startingSource: z.enum(STARTING_SOURCES),
  targetDate: dayField.nullable(),
  icon: z.enum(GOAL_ICONS),
});

const byId = z.object({ id: idField });

function refusePast(targetDate: Day | null | undefined, context: CommandContext): void {
  if (targetDate && targetDate < context.today) {
    refuse('targetDate', 'That date has passed. Pick today or a later day.');
  }
}

export const goalCommands = {
  ...contributionCommands,
  ...fundingCommands,

  'goal.add': command('New goal', details.extend({ id: idField }), (fields, context) => {
    refusePast(fields.targetDate, context);
    const goal = {
      ...fields,
      status: 'active' as const,
      completedAt: null,
      completedOn: null,
      createdOn: context.today,
      createdAt: context.at,
    };
    if (!context.insert('goals', goal)) return;
    bringInStartingAmount(context, goal);
    settleGoal(context, goal.id);
  }),

  'goal.edit': command(
    'Edit goal',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      const before = context.need('goals', id, 'goal');
      context.update('goals', id, fields);
      const goal = context.need('goals', id, 'goal');
      const startChanged =
        goal.startingCents !== before.startingCents || goal.startingSource !== before.startingSource;
      if (goal.targetDate !== before.targetDate) refusePast(goal.targetDate, context);
      if (startChanged || goal.targetCents !== before.targetCents) needUnspentGoal(context, id);
      if (startChanged) bringInStartingAmount(context, goal);
      settleGoal(context, id, 'startingCents');
    },
  ),

  'goal.archive': command(
    'Archive goal',
    byId.extend({ archived: z.boolean() }),
    ({ id, archived }, context) => {
      context.update('goals', id, { status: archived ? 'archived' : 'active' });
      settleGoal(context, id);
    },
  ),

  'goal.buy': command(
    'Bought a goal',
    // `expenseId` is an expense that was this purchase, which it replaces. `notExpenseId` is one that was not.
    byId.extend({
      amountCents: amountField,
      date: dayField,
      expenseId: idField.optional(),
      notExpenseId: idField.optional(),
    }),
    ({ id, amountCents, date, expenseId, notExpenseId }, context) => {
      const goal = context.need('goals', id, 'goal');
      if (purchaseOf(context, id)) return;
      refuseFuture(date, context);
      if (!goal.completedAt) finishEarly(context, goal);
      const purchase = {
        id: purchaseId(id),
        merchant: goal.name,
        bucket: 'goals' as const,
        amountCents,
        date,
        createdAt: context.at,
      };
      context.insert('transactions', newTransaction(context, { ...purchase, category: 'shopping' }));
      // Buying again after an undo revives the same row, which keeps any bank charge joined to it.
      context.restore('transactions', purchase.id);
      context.update('transactions', purchase.id, purchase);
      const logged = expenseId && context.get('transactions', expenseId);
      const absorbed = logged && logged.id !== purchase.id ? logged : undefined;
      if (absorbed) absorbExpense(context, absorbed, purchase.id);
      keepForUndo(context, purchase, goal, absorbed?.id);
      keepChargeApart(context, notExpenseId, purchase.id);
      matchEntry(context, purchase.id);
    },
  ),

  'goal.undoPurchase': command('Undo a purchase', byId, ({ id }, context) => undoPurchase(context, id)),

  'goal.delete': command('Delete goal', byId, ({ id }, context) => {
    context.remove('goals', id);
    // A purchase stays in Activity, so the money that paid for it stays too.
    if (!purchaseOf(context, id)) context.remove('transfers', startingTransferId(id));
  }),

  'goal.restore': command('Bring back goal', byId, ({ id }, context) => {
    const stored = context.peek('goals', id);
    if (!stored?.deleted) return;
    context.restore('goals', id);
    bringInStartingAmount(context, stored.row);
    settleGoal(context, id);
  }),
};
