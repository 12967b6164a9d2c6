import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import type { Change, TableName } from '@/core/ledger/tables';
import type { Database, Transaction } from '../db/database';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';

export async function readChanges(db: Database | Transaction, selects: SQL[]): Promise<Change[]> {
  const { rows } = await db.execute(unionOf(selects));
  return rows as unknown as Change[];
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
