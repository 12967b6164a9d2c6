import { z } from 'zod';
import { type Budget, command, refuse } from '@/core/commands/command';
import { idField, textField } from '@/core/commands/fields';
import type { Id } from '@/core/ids';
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
function end(budget: Budget, id: Id): void {
  const bill = budget.get('recurringSplits', id);
  if (!bill || (bill.endedOn && bill.endedOn <= budget.today)) return;
  for (const item of rewind(budget, id)) budget.remove('tabItems', item.id);
  budget.update('recurringSplits', id, { endedOn: budget.today });
  catchUp(budget, id);
}

export const roommateCommands = {
  'roommateBill.add': command('Roommate bill', details, ({ ownCents, ...bill }, budget) => {
    refuseBadDivision(budget, { ...bill, ownCents });
    budget.insert('recurringSplits', { ...bill, startedOn: budget.today, lastRunOn: null, endedOn: null });
    catchUp(budget, bill.id);
  }),

  // The total and its shares change together, or they would not add up.
  'roommateBill.edit': command(
    'Edit roommate bill',
    details.partial({ name: true, dayOfMonth: true }),
    ({ id, ownCents, ...fields }, budget) => {
      const { endedOn } = budget.need('recurringSplits', id, 'roommate bill');
      if (endedOn) refuse(null, 'That roommate bill has ended.');
      refuseBadDivision(budget, { ...fields, ownCents });
      const laterItems = rewind(budget, id);
      catchUp(budget, id);
      budget.update('recurringSplits', id, fields);
      reviseItems(budget, id, laterItems);
      catchUp(budget, id);
    },
  ),

  'roommateBill.catchUp': command('Roommate bill items', byId, ({ id }, budget) => catchUp(budget, id)),

  'roommateBill.end': command('End roommate bill', byId, ({ id }, budget) => end(budget, id)),

  'roommateBill.delete': command('Delete roommate bill', byId, ({ id }, budget) => {
    end(budget, id);
    budget.remove('recurringSplits', id);
  }),
};
