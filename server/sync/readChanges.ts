import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Database } from '../db/database';
import { fromStored, layouts, type StoredRow } from './storedRows';
import { tableNames } from './tables';

/** The rows of each table that meet its condition, deleted ones included. It is one query, so it sees one moment. */
export async function rowsWhere(db: Database, userId: Id, wanted: [TableName, SQL][]): Promise<Change[]> {
  const selects = wanted.map(
    ([table, condition]) => sql`select ${table}::text as table, to_json(t) as row
      from (select * from ${sql.raw(layouts[table].name)} where user_id = ${userId} and ${condition}) t`,
  );
  const { rows } = await db.execute<{ table: TableName; row: StoredRow }>(
    sql.join(selects, sql` union all `),
  );
  return rows.map(({ table, row }) => fromStored(table, row));
}

/** Every live row of some tables, for the few jobs that need more than a command's look-ups. */
export function liveRows(
  db: Database,
  userId: Id,
  tables: readonly TableName[] = tableNames,
): Promise<Change[]> {
  return rowsWhere(
    db,
    userId,
    tables.map((table) => [table, sql`not deleted`]),
  );
}

/** It changes with every write to one of these tables, and costs the same however many rows they hold. */
export async function newestVersion(db: Database, userId: Id, tables: readonly TableName[]): Promise<number> {
  const each = tables.map(
    (table) => sql`(select max(version) from ${sql.raw(layouts[table].name)} where user_id = ${userId})`,
  );
  const { rows } = await db.execute<{ version: string | null }>(
    sql`select greatest(${sql.join(each, sql`, `)}) as version`,
  );
  return Number(rows[0]!.version);
}
