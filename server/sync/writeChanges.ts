import { randomInt } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Outcome } from '@/core/basics/sync/protocol';
import { refuseSignedOut } from '../auth/sessions';
import type { Database, DatabaseTransaction } from '../db/database';
import { asJson, query, type Sql } from '../db/query';
import { unionOf, upsertRows } from './rowSql';

/**
 * A write moves the user's version on by this much a row, so a range of versions is a page. It adds a random
 * part, so a database restored from a backup does not give out the versions that it lost a second time.
 */
export const VERSIONS_PER_ROW = 2 ** 20;

/** Holds off every other change to this user's rows until the transaction ends. Answers their version. */
export async function lockUser(tx: DatabaseTransaction, userId: Id): Promise<number> {
  const { rows } = await tx.execute(
    sql`select sync_version from users where id = ${userId} for no key update`,
  );
  return Number((rows[0] ?? refuseSignedOut()).sync_version);
}

export interface Write {
  userId: Id;
  /** The version that the changes were worked out from. */
  version: number;
  changes: Change[];
  outcomes?: Outcome[];
  /** Selects that the changes assume to find nothing. */
  assumedEmpty?: Sql[];
  prepared?: boolean;
}

interface Attempt<Found> {
  /** Null when nothing was written. */
  newVersion: number | null;
  /** What the assumed selects found, if anything. */
  found: Found[] | null;
}

/** One statement that writes everything, or nothing if the version has moved or an assumption is wrong. */
export async function writeChanges<Found>(
  db: Database,
  { userId, version, changes, outcomes = [], assumedEmpty = [], prepared }: Write,
): Promise<Attempt<Found>> {
  const newVersion =
    changes.length === 0
      ? version
      : version + changes.length * VERSIONS_PER_ROW + randomInt(VERSIONS_PER_ROW);
  const rowsByTable = new Map<TableName, object[]>();
  for (const { table, row, deleted } of changes) {
    if (!rowsByTable.has(table)) rowsByTable.set(table, []);
    rowsByTable.get(table)!.push({ deleted, version: newVersion, ...row });
  }

  const writes = [...rowsByTable].map(([table, rows]) => upsertRows(table, rows, 'claimed'));
  if (changes.length > 0) {
    writes.push(() => 'insert into sync_points (user_id, version) select id, sync_version from claimed');
  }
  if (outcomes.length > 0) {
    writes.push(
      (bind) => `insert into command_outcomes (user_id, id, refusal) select claimed.id, r.*
        from claimed, json_to_recordset(${asJson(outcomes)(bind)}) as r(id uuid, refusal jsonb)`,
    );
  }

  const statement: Sql = (
    bind,
  ) => `with found as (${unionOf(assumedEmpty)(bind) || 'select null::text as json where false'}),
    claimed as (
      update users set sync_version = ${bind(newVersion)}
      where id = ${bind(userId)} and sync_version = ${bind(version)} and not exists (select from found)
      returning id, sync_version
    )${writes.map((write, index) => `, write_${index} as (${write(bind)})`).join('')}
    select (select sync_version::float8 from claimed) as "newVersion", (select json_agg(json::json) from found) as found`;
  return (await query<Attempt<Found>>(db, statement, { prepared }))[0]!;
}
