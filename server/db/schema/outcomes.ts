import { jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { Refusal } from '@/core/commands/command';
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
