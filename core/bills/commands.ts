import { z } from 'zod';
import { command } from '@/core/commands/command';
import { amountField, dayField, idField, textField } from '@/core/commands/fields';
import { newTransaction } from '@/core/spending/newTransaction';
import { paymentId, recordPayment } from './payments';
import { firstDueOn } from './unpaid';

const DUE_DAY = 'Pick a day from 1 to 28.';

export const billCommands = {
  'bill.add': command(
    'Bill',
    z.object({
      id: idField,
      name: textField('Give the bill a name.'),
      amountCents: amountField,
      dueDay: z.int(DUE_DAY).min(1, DUE_DAY).max(28, DUE_DAY),
      recurring: z.boolean(),
    }),
    (bill, budget) => {
      budget.insert('bills', {
        ...bill,
        firstDueOn: firstDueOn(bill.dueDay, budget.today),
        lastPaidOn: null,
        matchMerchant: null,
      });
    },
  ),

  'bill.pay': command(
    'Pay a bill',
    z.object({ billId: idField, dueOn: dayField }),
    ({ billId, dueOn }, budget) => {
      const { name, amountCents } = budget.need('bills', billId, 'bill');
      const id = paymentId(billId, dueOn);
      if (budget.get('billPayments', id)?.status === 'paid') return;
      budget.put(
        'transactions',
        newTransaction(budget, { id, amountCents, merchant: name, category: 'bills' }),
      );
      recordPayment(budget, billId, dueOn, id);
    },
  ),
};
