import { date, integer, jsonb, pgEnum, pgTable } from 'drizzle-orm/pg-core';
import { type BalanceCheck, CHECK_STANDINGS } from '@/core/features/balanceCheck/records';
import { bucket, instant, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const checkStanding = pgEnum('check_standing', CHECK_STANDINGS);

export const balanceChecks = pgTable(
  'balance_checks',
  {
    ...syncedColumns(),
    standing: checkStanding().notNull(),
    bucket: bucket().notNull(),
    alsoHolds: jsonb().$type<BalanceCheck['alsoHolds']>().notNull(),
    statedCents: integer().notNull(),
    date: date().notNull(),
    createdAt: instant().notNull(),
    explained: jsonb().$type<BalanceCheck['explained']>().notNull(),
    shifts: jsonb().$type<BalanceCheck['shifts']>().notNull().default({}),
    cardFlows: jsonb().$type<BalanceCheck['cardFlows']>().notNull().default({ netOut: {}, onTheWayCents: 0 }),
    spentUnmoved: jsonb().$type<BalanceCheck['spentUnmoved']>().notNull().default({}),
  },
  (table) => [
    ...syncedKeys('balance_checks', table),
    lookUpBy('balance_checks_standing', table, table.standing),
    validAmount('balance_checks', table.statedCents, 0),
  ],
);

export const balanceCheckTables = { balanceChecks };
