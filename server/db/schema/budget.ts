import { boolean, date, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PERSONALITIES } from '@/core/features/buckets/split';
import { type HeldForBill, INCOME_KINDS, INCOME_STATUSES } from '@/core/features/income/records';
import { LEFTOVER_CHOICES, OVERSPEND_CHOICES } from '@/core/features/period/carryChoices';
import { PAY_FREQUENCIES, SEMIMONTHLY_DAYS } from '@/core/features/jobs/schedule';
import { ROLES, THEMES } from '@/core/features/profile/records';
import { type Category, ORIGINS } from '@/core/features/spending/records';
import {
  bucket,
  childOf,
  instant,
  lookUpBy,
  percentColumns,
  syncedColumns,
  syncedKeys,
  validAmount,
  validSplit,
} from './synced';

export const role = pgEnum('user_role', ROLES);
export const theme = pgEnum('theme', THEMES);
export const personality = pgEnum('personality', PERSONALITIES);
export const payFrequency = pgEnum('pay_frequency', PAY_FREQUENCIES);
export const semimonthlyDays = pgEnum('semimonthly_days', SEMIMONTHLY_DAYS);
export const leftoverChoice = pgEnum('leftover_choice', LEFTOVER_CHOICES);
export const overspendChoice = pgEnum('overspend_choice', OVERSPEND_CHOICES);
export const incomeKind = pgEnum('income_kind', INCOME_KINDS);
export const incomeStatus = pgEnum('income_status', INCOME_STATUSES);
export const origin = pgEnum('origin', ORIGINS);

export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns(),
    role: role().notNull(),
    displayName: text().notNull(),
    theme: theme().notNull(),
    hideAmounts: boolean().notNull(),
  },
  (table) => syncedKeys('profiles', table),
);

export const splitSettings = pgTable(
  'split_settings',
  {
    ...syncedColumns(),
    ...percentColumns(),
    personality: personality().notNull(),
    setBy: uuid().notNull(),
    updatedAt: instant().notNull(),
    payFrequency: payFrequency().notNull(),
    semimonthlyDays: semimonthlyDays().notNull(),
    correctedPayday: date(),
    correctedAfter: date(),
    leftoverDefault: leftoverChoice(),
    overspendDefault: overspendChoice(),
    spreadsBills: boolean(),
    hasNoBills: boolean().notNull().default(false),
  },
  (table) => [...syncedKeys('split_settings', table), validSplit('split_settings', table)],
);

export const incomes = pgTable(
  'incomes',
  {
    ...syncedColumns(),
    ...percentColumns(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    kind: incomeKind().notNull(),
    source: text().notNull(),
    bankTxnId: text(),
    status: incomeStatus().notNull(),
    returnedTo: bucket(),
    leftoverChoice: leftoverChoice(),
    overspendChoice: overspendChoice(),
    jobId: uuid(),
    keepsSchedule: boolean().notNull().default(false),
    held: jsonb().$type<HeldForBill[]>(),
    isInBalance: boolean().notNull().default(false),
    isRepeat: boolean().notNull().default(false),
    splitAt: instant(),
    answeredAt: instant(),
    loggedOn: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('incomes', table),
    lookUpBy('incomes_date', table, table.date),
    validAmount('incomes', table.amountCents),
    validSplit('incomes', table),
  ],
);

export const allocations = pgTable(
  'allocations',
  {
    ...syncedColumns(),
    incomeId: uuid().notNull(),
    bucket: bucket().notNull(),
    amountCents: integer().notNull(),
    moved: boolean().notNull(),
    movedAt: instant(),
    movedOn: date(),
    earlierCents: integer(),
    leftoverCents: integer().notNull().default(0),
  },
  (table) => [
    ...syncedKeys('allocations', table),
    ...childOf('allocations_income', table, table.incomeId, incomes),
    validAmount('allocations', table.amountCents, 0),
  ],
);

export const transactions = pgTable(
  'transactions',
  {
    ...syncedColumns(),
    amountCents: integer().notNull(),
    merchant: text().notNull(),
    date: date().notNull(),
    bucket: bucket().notNull(),
    category: text().$type<Category>().notNull(),
    origin: origin().notNull(),
    bankTxnId: text(),
    bankAccountId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('transactions', table),
    lookUpBy('transactions_date', table, table.date),
    validAmount('transactions', table.amountCents),
  ],
);

export const transfers = pgTable(
  'transfers',
  {
    ...syncedColumns(),
    fromBucket: bucket(),
    toBucket: bucket().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('transfers', table),
    lookUpBy('transfers_date', table, table.date),
    validAmount('transfers', table.amountCents),
  ],
);

export const budgetTables = { profiles, splitSettings, incomes, allocations, transactions, transfers };
