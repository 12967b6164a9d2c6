import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { idField, textField } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { catchUp, reviseItems, rewind } from './monthlyItems';
import { divisionFields, refuseBadDivision } from './shares';

const DAY = 'Pick a day from 1 to 31.';

const byId = z.object({ id: idField });
const details = byId.extend({
  name: textField('Give the bill a name, like “Internet”.'),
  dayOfMonth: z.int(DAY).min(1, DAY).max(31, DAY),
  ...divisionFields,
});

/** Months up to today keep their items, and later ones have none. */
function end(context: CommandContext, id: Id): void {
  const bill = context.get('recurringSplits', id);
  if (!bill || (bill.endedOn && bill.endedOn <= context.today)) return;
  for (const item of rewind(context, id)) context.remove('tabItems', item.id);
  context.update('recurringSplits', id, { endedOn: context.today });
  catchUp(context, id);
}

export const roommateCommands = {
  'roommateBill.add': command('Roommate bill', details, ({ ownCents, ...bill }, context) => {
    refuseBadDivision(context, { ...bill, ownCents });
    context.insert('recurringSplits', { ...bill, startedOn: context.today, lastRunOn: null, endedOn: null });
    catchUp(context, bill.id);
  }),

  // The total and its shares change together, or they would not add up.
  'roommateBill.edit': command(
    'Edit roommate bill',
    details.partial({ name: true, dayOfMonth: true }),
    ({ id, ownCents, ...fields }, context) => {
      const { endedOn } = context.need('recurringSplits', id, 'roommate bill');
      if (endedOn) refuse(null, 'That roommate bill has ended.');
      refuseBadDivision(context, { ...fields, ownCents });
      const laterItems = rewind(context, id);
      catchUp(context, id);
      context.update('recurringSplits', id, fields);
      reviseItems(context, id, laterItems);
      catchUp(context, id);
    },
  ),

  'roommateBill.catchUp': command('Roommate bill items', byId, ({ id }, context) => catchUp(context, id)),

  'roommateBill.end': command('End roommate bill', byId, ({ id }, context) => end(context, id)),

  'roommateBill.delete': command('Delete roommate bill', byId, ({ id }, context) => {
    end(context, id);
    context.remove('recurringSplits', id);
  }),
};
