import type { Id } from '@/core/ids';
import type { Change, TableName } from '@/core/ledger/tables';
import type { Database, Transaction } from '../db/database';
import { query } from '../db/query';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';

/** Every live row of some tables, for the few jobs that need more than a command's look-ups. */
export function liveRows(
  db: Database | Transaction,
  userId: Id,
  tables: readonly TableName[] = tableNames,
): Promise<Change[]> {
  return query(db, unionOf(tables.map((table) => selectChanges(table, userId, 'not t.deleted'))));
}
