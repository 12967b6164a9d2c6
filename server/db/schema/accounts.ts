import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const plan = pgEnum('plan', ['free', 'solo', 'family']);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    emailChangedAt: timestamp({ withTimezone: true }),
    plan: plan().notNull().default('free'),
    planExpiresAt: timestamp({ withTimezone: true }),
    isSample: boolean().notNull().default(false),
    syncVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Synced rows, deleted ones included. */
    rowCount: integer().notNull().default(0),
    /** The time of the newest command whose outcome was pruned. */
    forgottenUpTo: timestamp({ withTimezone: true }),
    /** That of the device which last called. */
    timeZone: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('users_samples_index')
      .on(table.createdAt)
      .where(sql`${table.isSample}`),
  ],
);

export type User = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Names it in the list of devices. */
    id: uuid().notNull().defaultRandom(),
    deviceName: text(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    /** When its user last proved who they are, if they have since signing in. */
    confirmedAt: timestamp({ withTimezone: true }),
    /** Up to a day behind. */
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** The tokens that were ended, so that their devices can be told why. They name no one. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  deletedAt: timestamp({ withTimezone: true }).notNull(),
  isAccountDeleted: boolean().notNull().default(true),
});

// Codes and counters exist before an account does, so they cannot cascade. They hold only hashes, and expire.

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    /** The network that asked for the code. */
    networkHash: text().notNull(),
    triesFromNetwork: integer().notNull().default(0),
    triesFromElsewhere: integer().notNull().default(0),
    isReplaced: boolean().notNull().default(false),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.emailHash)],
);

export const attemptCounters = pgTable('attempt_counters', {
  keyHash: text().primaryKey(),
  attempts: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
