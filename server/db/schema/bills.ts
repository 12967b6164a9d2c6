import { boolean, date, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_STATUSES } from '@/core/features/bills/records';
import { between, childOf, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const paymentStatus = pgEnum('payment_status', PAYMENT_STATUSES);

export const bills = pgTable(
  'bills',
  {
    ...syncedColumns(),
    name: text().notNull(),
    amountCents: integer().notNull(),
    dueDay: integer().notNull(),
    recurring: boolean().notNull(),
    firstDueOn: date().notNull(),
    lastPaidOn: date(),
    matchMerchant: text(),
  },
  (table) => [
    ...syncedKeys('bills', table),
    validAmount('bills', table.amountCents),
    between('bills_due_day', table.dueDay, 1, 28),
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
    lookUpBy('bill_payments_transaction', table, table.transactionId),
  ],
);

export const billTables = { bills, billPayments };
