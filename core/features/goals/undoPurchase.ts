import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { join, matchEntry, matchRows, release } from '@/core/features/bank/settle';
import { rowBehind } from '@/core/features/bank/sides';
import { followTransaction } from '@/core/features/bills/payments';
import type { Transaction } from '@/core/features/spending/records';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import { purchaseOf } from './purchase';
import type { Goal } from './records';
import { settleGoal } from './upkeep';

type Purchase = Pick<Transaction, 'id' | 'createdAt'>;

/** Where a purchase keeps what it changed, as deleted rows: the expense that it replaced, and its goal if unfinished. */
const keptId = ({ id, createdAt }: Purchase): Id => nameId('before purchase', id, createdAt);

export function keepForUndo(context: CommandContext, purchase: Purchase, goal: Goal, expenseId?: Id): void {
  const id = keptId(purchase);
  const expense = expenseId && context.peek('transactions', expenseId)?.row;
  // A bank's own expense is made again from its line.
  if (expense && expense.origin === 'manual') {
    context.put('transactions', { ...expense, id });
    context.remove('transactions', id);
  }
  if (goal.completedAt) return;
  context.put('goals', { ...goal, id });
  context.remove('goals', id);
}

/** Gives the goal its money back. An expense that was typed for it, or a bank's charge, is spending again. */
export function undoPurchase(context: CommandContext, goalId: Id): void {
  const purchase = purchaseOf(context, goalId);
  if (!purchase) return;
  const id = keptId(purchase);
  const row = rowBehind(context, purchase);
  if (row) release(context, row);
  context.remove('transactions', purchase.id);
  context.restore('transactions', id);

  const isTyped = !!context.get('transactions', id);
  if (row && isTyped) join(context, row.id, id);
  else if (row) matchRows(context, [row.id]);
  const successorId = isTyped ? id : row && context.get('bankRows', row.id)?.entryId;
  if (successorId) replaceExpense(context, purchase.id, successorId);
  else followTransaction(context, purchase.id);
  if (isTyped) matchEntry(context, id);

  if (!context.get('goals', goalId)) return;
  context.update('goals', goalId, { targetCents: context.peek('goals', id)?.row.targetCents });
  settleGoal(context, goalId);
}
