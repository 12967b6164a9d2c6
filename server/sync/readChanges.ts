import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import type { Change, TableName } from '@/core/ledger/tables';
import type { Database, Transaction } from '../db/database';
import { selectChanges } from './rowSql';
import { tableNames } from './tables';

export async function readChanges(db: Database | Transaction, selects: SQL[]): Promise<Change[]> {
  const { rows } = await db.execute(sql.join(selects, sql` union all `));
  return rows as unknown as Change[];
}

/** Each write takes the user's next version, so a range of versions is a page. */
export function changesBetween(
  tx: Transaction,
  userId: Id,
  after: number,
  through: number,
): Promise<Change[]> {
  const inRange = sql`t.version > ${after} and t.version <= ${through}`;
  return readChanges(
    tx,
    tableNames.map((table) => selectChanges(table, userId, inRange)),
  );
}

/** Every live row of some tables, for the few jobs that need more than a command's look-ups. */
export function liveRows(
  db: Database | Transaction,
  userId: Id,
  tables: readonly TableName[] = tableNames,
): Promise<Change[]> {
  return readChanges(
    db,
    tables.map((table) => selectChanges(table, userId, sql`not t.deleted`)),
  );
}
