import { boolean, date, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { PAYMENT_APPS, type Share } from '@/core/features/tabs/records';
import { between, childOf, instant, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const paymentApp = pgEnum('payment_app', PAYMENT_APPS);

export const people = pgTable(
  'people',
  {
    ...syncedColumns(),
    name: text().notNull(),
    paymentApp: paymentApp().notNull(),
    paymentHandle: text(),
  },
  (table) => syncedKeys('people', table),
);

export const recurringSplits = pgTable(
  'recurring_splits',
  {
    ...syncedColumns(),
    name: text().notNull(),
    totalCents: integer().notNull(),
    dayOfMonth: integer().notNull(),
    shares: jsonb().$type<Share[]>().notNull(),
    startedOn: date().notNull(),
    lastRunOn: date(),
    endedOn: date(),
    billId: uuid(),
  },
  (table) => [
    ...syncedKeys('recurring_splits', table),
    lookUpBy('recurring_splits_bill', table, table.billId),
    validAmount('recurring_splits', table.totalCents),
    between('recurring_splits_day', table.dayOfMonth, 1, 31),
  ],
);

export const tabItems = pgTable(
  'tab_items',
  {
    ...syncedColumns(),
    personId: uuid().notNull(),
    description: text().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    isPayback: boolean().notNull().default(false),
    sourceTxnId: uuid(),
    recurringBillId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('tab_items', table),
    ...childOf('tab_items_person', table, table.personId, people),
    lookUpBy('tab_items_source', table, table.sourceTxnId),
    lookUpBy('tab_items_recurring', table, table.recurringBillId),
    validAmount('tab_items', table.amountCents, -MAX_CENTS),
  ],
);

export const repayments = pgTable(
  'repayments',
  {
    ...syncedColumns(),
    personId: uuid().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    routedToBuckets: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...syncedKeys('repayments', table),
    ...childOf('repayments_person', table, table.personId, people),
    validAmount('repayments', table.amountCents),
  ],
);

export const ownHandles = pgTable(
  'own_handles',
  { ...syncedColumns(), venmo: text(), cashapp: text() },
  (table) => syncedKeys('own_handles', table),
);

export const tabTables = { people, recurringSplits, tabItems, repayments, ownHandles };
