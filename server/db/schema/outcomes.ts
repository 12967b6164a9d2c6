import { bigint, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { Refusal } from '@/core/basics/commands/command';
import { users } from './accounts';

/** Every command the server has run, so that one sent again gets the same answer and no second effect. */
export const commandOutcomes = pgTable(
  'command_outcomes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    refusal: jsonb().$type<Refusal>(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** Every version that a user's rows have had, to tell a cursor of this database from one that a restore lost. */
export const syncPoints = pgTable(
  'sync_points',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);
