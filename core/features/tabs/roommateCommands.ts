import { z } from 'zod';
import { command, refuse } from '@/core/basics/commands/command';
import { idField, textField } from '@/core/basics/commands/fields';
import { catchUp, changeTerms, stopItems } from './monthlyItems';
import { billIdOf } from './roommateBills';
import { endWithBill, putInBills } from './sharedBill';
import { divisionFields, refuseBadDivision } from './shares';

const DAY = 'Pick a day from 1 to 31.';

const byId = z.object({ id: idField });
/** `withBill` carries the change to its Bill. */
const billField = { withBill: z.boolean().optional() };
const details = byId.extend({
  name: textField('Give the bill a name, like “Internet”.'),
  dayOfMonth: z.int(DAY).min(1, DAY).max(31, DAY),
  /** Whether a Bill sets the total aside in Safe to Spend. */
  setAside: z.boolean().optional(),
  /** A Bill that the user has already entered for it. */
  billId: idField.optional(),
  ...divisionFields,
});

export const roommateCommands = {
  'roommateBill.add': command(
    'Roommate bill',
    details,
    ({ ownCents, setAside, billId, ...bill }, context) => {
      refuseBadDivision(context, { ...bill, ownCents });
      const unstarted = { startedOn: context.today, lastRunOn: null, endedOn: null, billId: null };
      if (!context.insert('recurringSplits', { ...bill, ...unstarted })) return;
      if (setAside) putInBills(context, bill.id, billId);
      catchUp(context, bill.id);
    },
  ),

  // The total and its shares change together, or they would not add up.
  'roommateBill.edit': command(
    'Edit roommate bill',
    details.partial({ name: true, dayOfMonth: true }).extend(billField),
    ({ id, ownCents, setAside, billId, withBill, ...fields }, context) => {
      const before = context.need('recurringSplits', id, 'roommate bill');
      if (before.endedOn) refuse(null, 'That roommate bill has ended.');
      refuseBadDivision(context, { ...fields, ownCents });
      changeTerms(context, id, fields);
      if (setAside === false) context.remove('bills', billIdOf(before));
      else if (setAside || (withBill && context.get('bills', billIdOf(before))))
        putInBills(context, id, billId);
    },
  ),

  'roommateBill.catchUp': command('Roommate bill items', byId, ({ id }, context) => catchUp(context, id)),

  'roommateBill.end': command('End roommate bill', byId.extend(billField), ({ id, withBill }, context) =>
    (withBill ? endWithBill : stopItems)(context, id),
  ),

  'roommateBill.delete': command('Delete roommate bill', byId, ({ id }, context) => {
    stopItems(context, id);
    context.remove('recurringSplits', id);
  }),
};
