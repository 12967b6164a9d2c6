import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { dayField, idField, refuseFuture } from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import { bucketField } from '@/core/features/buckets/bucketField';
import { spendingCommands } from '@/core/features/spending/commands';
import { CATEGORIES, expenseTitle } from '@/core/features/spending/records';
import { runOnExpense } from '@/core/features/spending/runOnExpense';
import { descriptionField } from './itemCommands';
import { addItem, sharesOfCharge } from './items';
import { divisionFields, MAX_PARTICIPANTS, refuseBadDivision, rescaled } from './shares';

const expenseEdits = spendingCommands['expense.edit'].schema;
const removal = z.object({ itemIds: z.array(idField).max(MAX_PARTICIPANTS), expenseId: idField.optional() });

export const splitCommands = {
  // The charge keeps its whole amount: the user did pay all of it.
  'expense.split': command(
    'Split an expense',
    z.object({
      id: idField,
      description: descriptionField,
      date: dayField,
      sourceTxnId: idField.optional(),
      /** What was changed on that expense's form before it was split. */
      edits: expenseEdits.omit({ id: true }).optional(),
      /** With no `sourceTxnId`, this logs the total as a new expense, under the split's id. */
      logAs: z.object({ bucket: bucketField, category: z.enum(CATEGORIES) }).optional(),
      ...divisionFields,
    }),
    ({ id, description, date, sourceTxnId, edits, logAs, ...division }, context) => {
      const itemId = (personId: Id): Id => nameId('share', id, personId);
      if (division.shares.some(({ personId }) => context.peek('tabItems', itemId(personId)))) return;
      if (sourceTxnId) {
        context.need('transactions', sourceTxnId, 'expense');
        if (sharesOfCharge(context, sourceTxnId).length > 0) refuse(null, 'That expense is already split.');
        if (edits) runOnExpense(context, 'expense.edit', { ...edits, id: sourceTxnId });
      } else refuseFuture(date, context);
      refuseBadDivision(context, division);
      const common = { description, date, sourceTxnId: sourceTxnId ?? (logAs ? id : null) };
      for (const { personId, cents } of division.shares)
        addItem(context, { ...common, id: itemId(personId), personId, amountCents: cents });
      // Last, so that a bank charge which it joins takes the shares with it.
      const paid = { id, date, merchant: description, amountCents: division.totalCents };
      if (logAs && !sourceTxnId) runOnExpense(context, 'expense.add', { ...paid, ...logAs });
    },
  ),

  'expense.editWithShares': command('Edit a split expense', expenseEdits, (edits, context) => {
    const before = context.need('transactions', edits.id, 'expense');
    runOnExpense(context, 'expense.edit', edits);
    const after = context.get('transactions', edits.id) ?? before;
    const items = sharesOfCharge(context, edits.id).map(({ item }) => item);
    for (const item of rescaled(items, before.amountCents, edits.amountCents ?? before.amountCents)) {
      const description = item.description === expenseTitle(before) ? expenseTitle(after) : undefined;
      context.update('tabItems', item.id, { amountCents: item.amountCents, date: edits.date, description });
    }
  }),

  'shares.remove': command('Remove a split', removal, ({ itemIds, expenseId }, context) => {
    for (const id of itemIds) context.remove('tabItems', id);
    if (expenseId) runOnExpense(context, 'expense.delete', { id: expenseId });
  }),

  'shares.putBack': command('Bring back a split', removal, ({ itemIds, expenseId }, context) => {
    for (const id of itemIds) context.restore('tabItems', id);
    if (expenseId) runOnExpense(context, 'expense.restore', { id: expenseId });
  }),
};
