import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import {
  amountField,
  amountOrZeroField,
  dayField,
  idField,
  refuseFuture,
} from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import type { Day } from '@/core/basics/time/day';
import { FIRST_TAX_YEAR, LAST_TAX_YEAR, openTaxYears } from './taxYears';

export const grossIncomeId = (taxYear: number): Id => nameId('gross income', taxYear);

const taxYearField = z.int('Pick a tax year.').min(FIRST_TAX_YEAR).max(LAST_TAX_YEAR);
const details = z.object({ amountCents: amountField, date: dayField, taxYear: taxYearField });
const byId = z.object({ id: idField });

function checkDates(date: Day, taxYear: number, context: CommandContext): void {
  refuseFuture(date, context);
  const open = openTaxYears(date);
  if (!open.includes(taxYear)) refuse('taxYear', `Money added on that date counts for ${open.join(' or ')}.`);
}

export const rothCommands = {
  'roth.add': command('Roth contribution', details.extend({ id: idField }), (entry, context) => {
    checkDates(entry.date, entry.taxYear, context);
    context.insert('rothContributions', { ...entry, createdAt: context.at });
  }),

  'roth.edit': command(
    'Edit Roth contribution',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      const entry = context.need('rothContributions', id, 'contribution');
      checkDates(fields.date ?? entry.date, fields.taxYear ?? entry.taxYear, context);
      context.update('rothContributions', id, fields);
    },
  ),

  'roth.delete': command('Delete Roth contribution', byId, ({ id }, context) =>
    context.remove('rothContributions', id),
  ),

  'roth.restore': command('Bring back Roth contribution', byId, ({ id }, context) =>
    context.restore('rothContributions', id),
  ),

  'roth.setGrossIncome': command(
    'Pay before tax',
    z.object({ taxYear: taxYearField, amountCents: amountOrZeroField.nullable() }),
    ({ taxYear, amountCents }, context) => {
      const id = grossIncomeId(taxYear);
      if (amountCents === null) context.remove('grossIncomes', id);
      else context.put('grossIncomes', { id, taxYear, amountCents });
    },
  ),
};
