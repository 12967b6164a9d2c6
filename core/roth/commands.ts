import { z } from 'zod';
import { type Budget, command, refuse } from '@/core/commands/command';
import { amountField, amountOrZeroField, dayField, idField, refuseFuture } from '@/core/commands/fields';
import { type Id, nameId } from '@/core/ids';
import type { Day } from '@/core/time/day';
import { FIRST_TAX_YEAR, LAST_TAX_YEAR, openTaxYears } from './taxYears';

export const grossIncomeId = (taxYear: number): Id => nameId('gross income', taxYear);

const taxYearField = z.int('Pick a tax year.').min(FIRST_TAX_YEAR).max(LAST_TAX_YEAR);
const details = z.object({ amountCents: amountField, date: dayField, taxYear: taxYearField });
const byId = z.object({ id: idField });

function checkDates(date: Day, taxYear: number, budget: Budget): void {
  refuseFuture(date, budget);
  const open = openTaxYears(date);
  if (!open.includes(taxYear)) refuse('taxYear', `Money added on that date counts for ${open.join(' or ')}.`);
}

export const rothCommands = {
  'roth.add': command('Roth contribution', details.extend({ id: idField }), (entry, budget) => {
    checkDates(entry.date, entry.taxYear, budget);
    budget.insert('rothContributions', { ...entry, createdAt: budget.at });
  }),

  'roth.edit': command(
    'Edit Roth contribution',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, budget) => {
      const entry = budget.need('rothContributions', id, 'contribution');
      checkDates(fields.date ?? entry.date, fields.taxYear ?? entry.taxYear, budget);
      budget.update('rothContributions', id, fields);
    },
  ),

  'roth.delete': command('Delete Roth contribution', byId, ({ id }, budget) =>
    budget.remove('rothContributions', id),
  ),

  'roth.restore': command('Bring back Roth contribution', byId, ({ id }, budget) =>
    budget.restore('rothContributions', id),
  ),

  'roth.setGrossIncome': command(
    'Pay before tax',
    z.object({ taxYear: taxYearField, amountCents: amountOrZeroField.nullable() }),
    ({ taxYear, amountCents }, budget) => {
      const id = grossIncomeId(taxYear);
      if (amountCents === null) budget.remove('grossIncomes', id);
      else budget.put('grossIncomes', { id, taxYear, amountCents });
    },
  ),
};
