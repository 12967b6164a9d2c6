import { z } from 'zod';
import { followTransaction } from '@/core/features/bills/payments';
import { command } from '@/core/basics/commands/command';
import { bucketField } from '@/core/features/buckets/bucketField';
import { amountField, dayField, idField, refuseFuture, textField } from '@/core/basics/commands/fields';
import { newTransaction } from './newTransaction';
import { CATEGORIES } from './records';

const details = z.object({
  amountCents: amountField,
  merchant: textField('Say where it went, like "Taco truck".'),
  date: dayField,
  bucket: bucketField,
  category: z.enum(CATEGORIES),
});

export const spendingCommands = {
  'expense.add': command('Expense', details.extend({ id: idField }), (expense, context) => {
    refuseFuture(expense.date, context);
    context.insert('transactions', newTransaction(context, expense));
  }),

  'expense.edit': command(
    'Edit expense',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      context.need('transactions', id, 'expense');
      refuseFuture(fields.date, context);
      context.update('transactions', id, fields);
      followTransaction(context, id);
    },
  ),

  'expense.delete': command('Delete expense', z.object({ id: idField }), ({ id }, context) => {
    context.remove('transactions', id);
    followTransaction(context, id);
  }),

  'expense.restore': command('Bring back expense', z.object({ id: idField }), ({ id }, context) => {
    context.restore('transactions', id);
    followTransaction(context, id);
  }),
};
