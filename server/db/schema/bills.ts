import { boolean, date, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_STATUSES, SPREAD_CHOICES } from '@/core/features/bills/records';
import { INTERVALS } from '@/core/basics/time/repeat';
import { between, childOf, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const paymentStatus = pgEnum('payment_status', PAYMENT_STATUSES);
export const billInterval = pgEnum('bill_interval', INTERVALS);
export const billSpread = pgEnum('bill_spread', SPREAD_CHOICES);

export const bills = pgTable(
  'bills',
  {
    ...syncedColumns(),
    name: text().notNull(),
    amountCents: integer().notNull(),
    dueDay: integer().notNull(),
    lateDueDay: integer(),
    recurring: boolean().notNull(),
    every: billInterval().notNull().default('month'),
    spread: billSpread().notNull().default('when_needed'),
    addedOn: date(),
    firstDueOn: date().notNull(),
    lastPaidOn: date(),
    matchMerchant: text(),
  },
  (table) => [
    ...syncedKeys('bills', table),
    validAmount('bills', table.amountCents),
    between('bills_due_day', table.dueDay, 1, 28),
    between('bills_late_due_day', table.lateDueDay, 29, 31),
  ],
);

export const billPayments = pgTable(
  'bill_payments',
  {
    ...syncedColumns(),
    billId: uuid().notNull(),
    dueOn: date().notNull(),
    status: paymentStatus().notNull(),
    paidOn: date(),
    transactionId: uuid(),
  },
  (table) => [
    ...syncedKeys('bill_payments', table),
    ...childOf('bill_payments_bill', table, table.billId, bills),
    lookUpBy('bill_payments_due', table, table.dueOn),
    lookUpBy('bill_payments_transaction', table, table.transactionId),
  ],
);

export const billTables = { bills, billPayments };
