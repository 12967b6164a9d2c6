import { boolean, date, integer, pgTable } from 'drizzle-orm/pg-core';
import { FIRST_TAX_YEAR, LAST_TAX_YEAR } from '@/core/features/roth/taxYears';
import { between, instant, syncedColumns, syncedKeys, validAmount } from './synced';

export const rothContributions = pgTable(
  'roth_contributions',
  {
    ...syncedColumns(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    taxYear: integer().notNull(),
    fromInvest: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('roth_contributions', table),
    validAmount('roth_contributions', table.amountCents),
    between('roth_contributions_year', table.taxYear, FIRST_TAX_YEAR, LAST_TAX_YEAR),
  ],
);

export const grossIncomes = pgTable(
  'gross_incomes',
  { ...syncedColumns(), taxYear: integer().notNull(), amountCents: integer().notNull() },
  (table) => [
    ...syncedKeys('gross_incomes', table),
    validAmount('gross_incomes', table.amountCents, 0),
    between('gross_incomes_year', table.taxYear, FIRST_TAX_YEAR, LAST_TAX_YEAR),
  ],
);

/** The same for every user, so it does not sync. */
export const annualLimits = pgTable(
  'annual_limits',
  { taxYear: integer().primaryKey(), rothLimitCents: integer().notNull() },
  (table) => [validAmount('annual_limits', table.rothLimitCents)],
);

export const rothTables = { rothContributions, grossIncomes };
