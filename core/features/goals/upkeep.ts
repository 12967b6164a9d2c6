import { type CommandContext, refuse } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { goalProgress } from './progress';
import { purchaseOf } from './purchase';
import type { Goal } from './records';

export const startingTransferId = (goalId: Id): Id => nameId('goal start', goalId);

/** Money saved outside the budget joins Goals as a starting balance, so it takes nothing from unassigned. */
export function bringInStartingAmount(context: CommandContext, goal: Goal): void {
  const id = startingTransferId(goal.id);
  if (goal.startingSource === 'bucket' || goal.startingCents === 0) return context.remove('transfers', id);
  context.put('transfers', {
    id,
    fromBucket: null,
    toBucket: 'goals',
    amountCents: goal.startingCents,
    date: goal.createdOn,
    createdAt: goal.createdAt,
  });
}

/** The goal, unless its money has been spent. */
export function needUnspentGoal(context: CommandContext, id: Id): Goal {
  const goal = context.need('goals', id, 'goal');
  if (purchaseOf(context, id)) refuse(null, 'You already bought this one. Undo the purchase to change it.');
  return goal;
}

/** Runs after every change to a goal's money: finishes or reopens it, and keeps it from going below zero. */
export function settleGoal(context: CommandContext, id: Id, field: string | null = null): void {
  const goal = context.need('goals', id, 'goal');
  const { savedCents, leftCents } = goalProgress(context, goal);
  if (savedCents < 0) refuse(field, 'That would take out more than this goal holds.');
  const isReached = leftCents === 0;
  context.update('goals', id, {
    status: goal.status === 'archived' ? 'archived' : isReached ? 'completed' : 'active',
    completedAt: isReached ? (goal.completedAt ?? context.at) : null,
    completedOn: isReached ? (goal.completedOn ?? context.today) : null,
  });
}

/** Bought before its target was reached, as in a sale: it ends at what it holds. */
export function finishEarly(context: CommandContext, goal: Goal): void {
  const { savedCents } = goalProgress(context, goal);
  if (savedCents === 0) refuse(null, 'This goal holds nothing yet. Log it with Add expense instead.');
  context.update('goals', goal.id, { targetCents: savedCents });
  settleGoal(context, goal.id);
}

/** The goal whose starting amount this transfer brought in. */
export const goalStartedBy = (ledger: Ledger, transferId: Id): Goal | undefined =>
  ledger.all('goals').find(({ id }) => startingTransferId(id) === transferId);
