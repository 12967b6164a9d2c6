import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  type CheckBuilder,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  type IndexBuilder,
  integer,
  pgEnum,
  primaryKey,
  type PrimaryKeyBuilder,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { users } from './accounts';

interface Owned {
  userId: AnyPgColumn;
  id: AnyPgColumn;
}

export const bucket = pgEnum('bucket', BUCKETS);

export const instant = () => timestamp({ withTimezone: true, precision: 3, mode: 'string' });

/** The columns of every table that syncs. Write such a table through `server/sync` only. */
export const syncedColumns = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
  deleted: boolean().notNull(),
});

/** The owner is part of the key, so no id can reach another user's row. */
export function syncedKeys(
  name: string,
  table: Owned & { version: AnyPgColumn },
): (PrimaryKeyBuilder | IndexBuilder)[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    lookUpBy(`${name}_version`, table, table.version),
  ];
}

/** The index behind a command's `where` on this column. */
export function lookUpBy(name: string, table: Owned, column: AnyPgColumn): IndexBuilder {
  return index(`${name}_index`).on(table.userId, column);
}

export function childOf(
  name: string,
  table: Owned,
  column: AnyPgColumn,
  parent: Owned,
): (ForeignKeyBuilder | IndexBuilder)[] {
  const key = foreignKey({
    name: `${name}_key`,
    columns: [table.userId, column],
    foreignColumns: [parent.userId, parent.id],
  });
  return [key.onDelete('cascade'), lookUpBy(name, table, column)];
}

export function between(name: string, column: AnyPgColumn, least: number, most: number): CheckBuilder {
  return check(`${name}_range`, sql`${column} between ${sql.raw(`${least} and ${most}`)}`);
}

export const validAmount = (name: string, column: AnyPgColumn, least = 1): CheckBuilder =>
  between(`${name}_amount`, column, least, MAX_CENTS);

export const percentColumns = () => ({
  spendPct: integer().notNull(),
  savePct: integer().notNull(),
  investPct: integer().notNull(),
  goalsPct: integer().notNull(),
});

export function validSplit(
  name: string,
  table: Record<keyof ReturnType<typeof percentColumns>, AnyPgColumn>,
): CheckBuilder {
  const parts = [table.spendPct, table.savePct, table.investPct, table.goalsPct];
  return check(
    `${name}_split`,
    sql`${sql.join(parts, sql` + `)} = 100 and least(${sql.join(parts, sql`, `)}) >= 0`,
  );
}
