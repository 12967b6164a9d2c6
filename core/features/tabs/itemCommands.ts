import { z } from 'zod';
import { command } from '@/core/basics/commands/command';
import { amountField, dayField, idField, refuseFuture, textField } from '@/core/basics/commands/fields';
import { bucketField } from '@/core/features/buckets/bucketField';
import { runOnExpense } from '@/core/features/spending/runOnExpense';
import { addItem, canTurnRound } from './items';

export const descriptionField = textField('Say what it was for, like “Pizza night”.');
const details = z.object({
  description: descriptionField,
  amountCents: amountField,
  date: dayField,
  iOwe: z.boolean().optional(),
});

export const itemCommands = {
  'tabItem.add': command(
    'Tab item',
    details.extend({ id: idField, personId: idField }),
    ({ iOwe, ...item }, context) => {
      context.need('people', item.personId, 'person');
      refuseFuture(item.date, context);
      addItem(context, { ...item, amountCents: iOwe ? -item.amountCents : item.amountCents });
    },
  ),

  'tabItem.edit': command(
    'Edit tab item',
    details.partial().extend({ id: idField }),
    ({ id, iOwe, amountCents, ...fields }, context) => {
      const item = context.need('tabItems', id, 'item');
      refuseFuture(fields.date, context);
      const isOwed = (canTurnRound(item) ? iOwe : undefined) ?? item.amountCents < 0;
      context.update('tabItems', id, {
        ...fields,
        amountCents: (isOwed ? -1 : 1) * (amountCents ?? Math.abs(item.amountCents)),
      });
    },
  ),

  'tabItem.delete': command('Delete tab item', z.object({ id: idField }), ({ id }, context) =>
    context.remove('tabItems', id),
  ),

  'tabItem.restore': command('Bring back tab item', z.object({ id: idField }), ({ id }, context) =>
    context.restore('tabItems', id),
  ),

  'tab.payBack': command(
    'Paid someone back',
    z.object({
      id: idField,
      personId: idField,
      amountCents: amountField,
      date: dayField,
      bucket: bucketField.nullable(),
    }),
    ({ bucket, ...item }, context) => {
      const { id, personId, amountCents, date } = item;
      const { name } = context.need('people', personId, 'person');
      if (context.peek('tabItems', id)) return;
      refuseFuture(date, context);
      addItem(context, {
        ...item,
        description: 'You paid them back',
        isPayback: true,
        sourceTxnId: bucket && id,
      });
      if (bucket)
        runOnExpense(context, 'expense.add', {
          id,
          amountCents,
          date,
          bucket,
          merchant: name,
          category: 'other',
        });
    },
  ),
};
