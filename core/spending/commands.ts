import { z } from 'zod';
import { followTransaction } from '@/core/bills/payments';
import { command } from '@/core/commands/command';
import { amountField, bucketField, dayField, idField, refuseFuture, textField } from '@/core/commands/fields';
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
  'expense.add': command('Expense', details.extend({ id: idField }), (expense, budget) => {
    refuseFuture(expense.date, budget);
    budget.insert('transactions', newTransaction(budget, expense));
  }),

  'expense.edit': command(
    'Edit expense',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, budget) => {
      budget.need('transactions', id, 'expense');
      refuseFuture(fields.date, budget);
      budget.update('transactions', id, fields);
      followTransaction(budget, id);
    },
  ),

  'expense.delete': command('Delete expense', z.object({ id: idField }), ({ id }, budget) => {
    budget.remove('transactions', id);
    followTransaction(budget, id);
  }),

  'expense.restore': command('Bring back expense', z.object({ id: idField }), ({ id }, budget) => {
    budget.restore('transactions', id);
    followTransaction(budget, id);
  }),
};
