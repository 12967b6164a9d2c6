import {
  bigint,
  boolean,
  date,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {
  ACCOUNT_STATUSES,
  ACCOUNT_TYPES,
  DIRECTIONS,
  type MadeMove,
  type Purpose,
  ROW_OUTCOMES,
  type Sighting,
  SUBSCRIPTION_STATES,
  SYNC_PROBLEMS,
  type Treatment,
} from '@/core/features/bank/records';
import { SAMPLE_BEHAVIOURS } from '@/core/features/bank/schemas';
import type { Category } from '@/core/features/spending/records';
import { users } from './accounts';
import { instant, lookUpBy, syncedColumns, syncedKeys, validAmount } from './synced';

export const bankAccountType = pgEnum('bank_account_type', ACCOUNT_TYPES);
export const bankAccountStatus = pgEnum('bank_account_status', ACCOUNT_STATUSES);
export const bankSyncProblem = pgEnum('bank_sync_problem', SYNC_PROBLEMS);
export const bankDirection = pgEnum('bank_direction', DIRECTIONS);
export const bankRowOutcome = pgEnum('bank_row_outcome', ROW_OUTCOMES);
export const detectionState = pgEnum('detection_state', SUBSCRIPTION_STATES);
export const sampleBankBehaviour = pgEnum('sample_bank_behaviour', SAMPLE_BEHAVIOURS);

export const bankAccounts = pgTable(
  'bank_accounts',
  {
    ...syncedColumns(),
    providerItemId: text().notNull(),
    bankName: text().notNull(),
    type: bankAccountType().notNull(),
    mask: varchar({ length: 4 }).notNull(),
    balanceCents: bigint({ mode: 'number' }).notNull(),
    linkedOn: date().notNull(),
    addedAt: instant(),
    lastSyncedAt: instant(),
    status: bankAccountStatus().notNull(),
    problem: bankSyncProblem(),
  },
  (table) => [...syncedKeys('bank_accounts', table), lookUpBy('bank_accounts_type', table, table.type)],
);

export const bankRows = pgTable(
  'bank_rows',
  {
    ...syncedColumns(),
    bankTxnId: text().notNull(),
    accountId: uuid().notNull(),
    direction: bankDirection().notNull(),
    amountCents: integer().notNull(),
    date: date().notNull(),
    merchant: text().notNull(),
    merchantKey: text().notNull(),
    category: text().$type<Category>().notNull(),
    pending: boolean().notNull(),
    outcome: bankRowOutcome().notNull(),
    entryId: uuid(),
    typedCents: integer(),
    typedOn: date(),
    shownOn: date(),
    purpose: text().$type<Purpose>().notNull().default('ordinary'),
    feeds: jsonb().$type<string[]>().notNull().default(['link']),
    apartFrom: jsonb().$type<string[]>().notNull().default([]),
    partnerId: uuid(),
    move: jsonb().$type<MadeMove>(),
    question: text().$type<'double' | 'transfer'>(),
  },
  (table) => [
    ...syncedKeys('bank_rows', table),
    lookUpBy('bank_rows_date', table, table.date),
    validAmount('bank_rows', table.amountCents),
  ],
);

export const bankPayees = pgTable(
  'bank_payees',
  {
    ...syncedColumns(),
    sightings: jsonb().$type<Sighting[]>().notNull(),
    notPaycheck: boolean().notNull(),
    treatAs: text().$type<Treatment>(),
    lastEntryId: uuid(),
  },
  (table) => syncedKeys('bank_payees', table),
);

export const detectedSubscriptions = pgTable(
  'detected_subscriptions',
  {
    ...syncedColumns(),
    merchant: text().notNull(),
    merchantKey: text().notNull(),
    amountCents: integer().notNull(),
    intervalDays: integer().notNull(),
    lastSeen: date().notNull(),
    state: detectionState().notNull(),
    billId: uuid(),
  },
  (table) => [
    ...syncedKeys('detected_subscriptions', table),
    lookUpBy('detected_subscriptions_merchant', table, table.merchantKey),
    validAmount('detected_subscriptions', table.amountCents),
  ],
);

export const bankTables = { bankAccounts, bankRows, bankPayees, detectedSubscriptions };

// The tables below never leave the server.

const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** One for each user who has started to link a bank. */
export const bankUsers = pgTable('bank_users', {
  userId: owner().primaryKey(),
  timeZone: text().notNull(),
  /** Rises with each unlink, so that a sync already under way cannot bring an account back. */
  unlinks: integer().notNull().default(0),
  /** The day that a link was started, until its accounts are picked up. */
  linkingSince: date(),
  /** The accounts that were unlinked when a reconnect was started, which the bank may share again with the rest. */
  keptOut: uuid().array().notNull().default([]),
});

/** How far each linked account has been read. */
export const bankCursors = pgTable(
  'bank_cursors',
  {
    userId: owner(),
    accountId: uuid().notNull(),
    providerAccountId: text().notNull(),
    cursor: text(),
    /** Of the page read last, since a bank may send the newest lines again and again. */
    pageHash: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.accountId] })],
);

/** The sample bank's own side of a link. Empty in production. */
export const sampleBankCustomers = pgTable('sample_bank_customers', {
  userId: owner().primaryKey(),
  /** The script is dated from the first connection, so linking again replays the same statement. */
  firstConnectedOn: date(),
  sharedAccounts: text().array().notNull().default([]),
  behaviour: sampleBankBehaviour().notNull().default('normal'),
  sessionHash: text().unique(),
  sessionExpiresAt: timestamp({ withTimezone: true }),
  returnUrl: text(),
});
