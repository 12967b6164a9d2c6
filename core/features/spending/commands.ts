import { z } from 'zod';
import { followTransaction } from '@/core/features/bills/payments';
import { command } from '@/core/basics/commands/command';
import { bucketField } from '@/core/features/buckets/bucketField';
import {
  amountField,
  dayField,
  idField,
  optionalTextField,
  refuseFuture,
} from '@/core/basics/commands/fields';
import { justBefore } from '@/core/features/balanceCheck/checks';
import { matchEntry } from '@/core/features/bank/settle';
import { dueDate, payWithExpense } from '@/core/features/bills/commands';
import { newTransaction } from './newTransaction';
import { CATEGORIES } from './records';

const details = z.object({
  amountCents: amountField,
  merchant: optionalTextField(),
  date: dayField,
  bucket: bucketField,
  category: z.enum(CATEGORIES),
});

export const spendingCommands = {
  /** `pays` is the due date of a bill that it settles, and `beforeCheckId` a balance check made later that day. */
  'expense.add': command(
    'Expense',
    details.extend({ id: idField, pays: dueDate.optional(), beforeCheckId: idField.optional() }),
    ({ pays, beforeCheckId, ...expense }, context) => {
      refuseFuture(expense.date, context);
      const check = beforeCheckId && context.get('balanceChecks', beforeCheckId);
      const createdAt = check ? justBefore(check) : context.at;
      if (!context.insert('transactions', newTransaction(context, { ...expense, createdAt }))) return;
      // A bill that another device has deleted does not lose the expense.
      if (pays && context.get('bills', pays.billId)) payWithExpense(context, pays, expense.id);
      matchEntry(context, expense.id);
    },
  ),

  'expense.edit': command(
    'Edit expense',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      context.need('transactions', id, 'expense');
      refuseFuture(fields.date, context);
      context.update('transactions', id, fields);
      followTransaction(context, id);
      matchEntry(context, id);
    },
  ),

  'expense.delete': command('Delete expense', z.object({ id: idField }), ({ id }, context) => {
    context.remove('transactions', id);
    followTransaction(context, id);
  }),

  'expense.restore': command('Bring back expense', z.object({ id: idField }), ({ id }, context) => {
    context.restore('transactions', id);
    followTransaction(context, id);
    matchEntry(context, id);
  }),
};
