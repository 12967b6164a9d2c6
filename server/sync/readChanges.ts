import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Database } from '../db/database';
import { fromStored, layouts, type StoredRow } from './storedRows';
import { tableNames } from './tables';

export type Selected = { table: TableName; row: StoredRow };

/** Selects a user's rows in a shape that all tables share, so that one query can read several. */
export function selectRows(table: TableName, userId: Id, condition: SQL): SQL {
  const select = sql.raw(`select '${table}' as table, to_json(t) as row from ${layouts[table].name} t`);
  return sql`${select} where user_id = ${userId} and ${condition}`;
}

export const unionOf = (selects: SQL[]): SQL => sql.join(selects, sql` union all `);

/** Every live row of some tables, for the few jobs that need more than a command's look-ups. */
export async function liveRows(
  db: Database,
  userId: Id,
  tables: readonly TableName[] = tableNames,
): Promise<Change[]> {
  const selects = tables.map((table) => selectRows(table, userId, sql`not deleted`));
  const { rows } = await db.execute<Selected>(unionOf(selects));
  return rows.map(({ table, row }) => fromStored(table, row));
}
