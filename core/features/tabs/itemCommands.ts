import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { amountField, dayField, idField, refuseFuture, textField } from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import { addItem, sharesOfCharge } from './items';
import { divisionFields, refuseBadDivision } from './shares';

const description = textField('Say what it was for, like “Pizza night”.');
const details = z.object({ description, amountCents: amountField, date: dayField });

export const itemCommands = {
  'tabItem.add': command('Tab item', details.extend({ id: idField, personId: idField }), (item, context) => {
    context.need('people', item.personId, 'person');
    refuseFuture(item.date, context);
    addItem(context, item);
  }),

  'tabItem.edit': command(
    'Edit tab item',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      context.need('tabItems', id, 'item');
      refuseFuture(fields.date, context);
      context.update('tabItems', id, fields);
    },
  ),

  'tabItem.delete': command('Delete tab item', z.object({ id: idField }), ({ id }, context) =>
    context.remove('tabItems', id),
  ),

  'tabItem.restore': command('Bring back tab item', z.object({ id: idField }), ({ id }, context) =>
    context.restore('tabItems', id),
  ),

  // The charge keeps its whole amount: the user did pay all of it.
  'expense.split': command(
    'Split an expense',
    z.object({
      id: idField,
      description,
      date: dayField,
      sourceTxnId: idField.optional(),
      ...divisionFields,
    }),
    ({ id, description, date, sourceTxnId = null, ...division }, context) => {
      const itemId = (personId: Id): Id => nameId('share', id, personId);
      if (division.shares.some(({ personId }) => context.peek('tabItems', itemId(personId)))) return;
      if (sourceTxnId) {
        context.need('transactions', sourceTxnId, 'expense');
        if (sharesOfCharge(context, sourceTxnId).length > 0) refuse(null, 'That expense is already split.');
      } else refuseFuture(date, context);
      refuseBadDivision(context, division);
      for (const { personId, cents } of division.shares) {
        addItem(context, {
          id: itemId(personId),
          personId,
          description,
          amountCents: cents,
          date,
          sourceTxnId,
        });
      }
    },
  ),
};
