import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Database } from '../db/database';
import { query, type Sql } from '../db/query';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';

export async function readChanges(db: Database, selects: Sql[]): Promise<Change[]> {
  return (await query<{ json: string }>(db, unionOf(selects))).map(({ json }) => JSON.parse(json) as Change);
}

/** Every live row of some tables, for the few jobs that need more than a command's look-ups. */
export function liveRows(
  db: Database,
  userId: Id,
  tables: readonly TableName[] = tableNames,
): Promise<Change[]> {
  return readChanges(
    db,
    tables.map((table) => selectChanges(table, userId, 'not t.deleted')),
  );
}
