import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Refusal } from '@/core/basics/commands/command';
import { users } from './accounts';

/** The commands that the server has run, so that one sent again gets the same answer and no second effect. */
export const commandOutcomes = pgTable(
  'command_outcomes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    refusal: jsonb().$type<Refusal>(),
    /** By the device's clock. */
    madeAt: timestamp({ withTimezone: true }),
    ranAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.ranAt)],
);

/** The cursors that this database gave out, to tell them from one that a restore lost. */
export const syncPoints = pgTable(
  'sync_points',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
    madeAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** The commands that led to it, for the sent logs of the user's devices. JSON as text, which can hold any string. */
    commands: text(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.version] }),
    index().on(table.madeAt),
    index('sync_points_with_commands_index')
      .on(table.madeAt)
      .where(sql`commands is not null`),
  ],
);
