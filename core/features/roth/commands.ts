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
import { newTransaction } from '@/core/features/spending/newTransaction';
import { FIRST_TAX_YEAR, LAST_TAX_YEAR, openTaxYears } from './taxYears';

export const grossIncomeId = (taxYear: number): Id => nameId('gross income', taxYear);

const taxYearField = z.int('Pick a tax year.').min(FIRST_TAX_YEAR).max(LAST_TAX_YEAR);
const details = z.object({
  amountCents: amountField,
  date: dayField,
  taxYear: taxYearField,
  fromInvest: z.boolean().optional(),
});
const byId = z.object({ id: idField });

function checkDates(date: Day, taxYear: number, context: CommandContext): void {
  refuseFuture(date, context);
  const open = openTaxYears(date);
  if (!open.includes(taxYear)) refuse('taxYear', `Money added on that date counts for ${open.join(' or ')}.`);
}

/** Makes the money that left Invest match the contribution. */
function takeFromInvest(context: CommandContext, id: Id): void {
  const entry = context.get('rothContributions', id);
  if (!entry?.fromInvest) return context.remove('transactions', id);
  const fields = { id, amountCents: entry.amountCents, date: entry.date, bucket: 'invest' as const };
  context.insert('transactions', newTransaction(context, { ...fields, merchant: 'Roth IRA' }));
  context.restore('transactions', id);
  context.update('transactions', id, fields);
}

export const rothCommands = {
  'roth.add': command('Roth contribution', details.extend({ id: idField }), (entry, context) => {
    checkDates(entry.date, entry.taxYear, context);
    const row = { ...entry, fromInvest: entry.fromInvest ?? false, createdAt: context.at };
    if (context.insert('rothContributions', row) && row.fromInvest) takeFromInvest(context, entry.id);
  }),

  'roth.edit': command(
    'Edit Roth contribution',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      const entry = context.need('rothContributions', id, 'contribution');
      checkDates(fields.date ?? entry.date, fields.taxYear ?? entry.taxYear, context);
      context.update('rothContributions', id, fields);
      if (entry.fromInvest || fields.fromInvest) takeFromInvest(context, id);
    },
  ),

  'roth.delete': command('Delete Roth contribution', byId, ({ id }, context) => {
    if (context.get('rothContributions', id)?.fromInvest) context.remove('transactions', id);
    context.remove('rothContributions', id);
  }),

  'roth.restore': command('Bring back Roth contribution', byId, ({ id }, context) => {
    context.restore('rothContributions', id);
    if (context.get('rothContributions', id)?.fromInvest) takeFromInvest(context, id);
  }),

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
