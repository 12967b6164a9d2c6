import { randomInt } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import type { Change, TableName } from '@/core/ledger/tables';
import type { Outcome } from '@/core/sync/protocol';
import type { Transaction } from '../db/database';
import { HttpError } from '../http/errors';
import { asJson, unionOf, upsertRows } from './rowSql';

/**
 * A write moves the user's version on by this much a row, so a range of versions is a page. It adds a random
 * part, so a database restored from a backup does not give out the versions that it lost a second time.
 */
export const VERSIONS_PER_ROW = 2 ** 20;

export function userIsGone(): never {
  throw new HttpError(401, 'Sign in again to continue.');
}

/** Holds off every other change to this user's rows until the transaction ends. Answers their version. */
export async function lockUser(tx: Transaction, userId: Id): Promise<number> {
  const { rows } = await tx.execute(
    sql`select sync_version from users where id = ${userId} for no key update`,
  );
  return Number((rows[0] ?? userIsGone()).sync_version);
}

export interface Write {
  userId: Id;
  /** The version that the changes were worked out from. */
  version: number;
  changes: Change[];
  outcomes?: Outcome[];
  /** Selects that the changes assume to find nothing. */
  assumedEmpty?: SQL[];
}

const NOTHING = sql`select where false`;
const IF_CLAIMED = sql`exists (select from claimed)`;

/**
 * One statement that writes everything, or nothing if the version has moved or an assumption is wrong.
 * Its one row says whether it was `written`, and holds what the assumed selects `found`.
 */
export function writeChanges({ userId, version, changes, outcomes = [], assumedEmpty = [] }: Write): {
  statement: SQL;
  newVersion: number;
} {
  const newVersion =
    changes.length === 0
      ? version
      : version + changes.length * VERSIONS_PER_ROW + randomInt(VERSIONS_PER_ROW);
  const rowsByTable = new Map<TableName, object[]>();
  for (const { table, row, deleted } of changes) {
    if (!rowsByTable.has(table)) rowsByTable.set(table, []);
    rowsByTable.get(table)!.push({ ...row, deleted, version: newVersion });
  }

  const writes = [...rowsByTable].map(([table, rows]) => upsertRows(table, userId, rows, IF_CLAIMED));
  if (changes.length > 0) {
    writes.push(sql`insert into sync_points (user_id, version) select id, sync_version from claimed`);
  }
  if (outcomes.length > 0) {
    writes.push(sql`insert into command_outcomes (user_id, id, refusal) select claimed.id, r.*
      from claimed, json_to_recordset(${asJson(outcomes)}) as r(id uuid, refusal jsonb)`);
  }

  const statement = sql`with found as (${assumedEmpty.length > 0 ? unionOf(assumedEmpty) : NOTHING}),
    claimed as (
      update users set sync_version = ${newVersion}
      where id = ${userId} and sync_version = ${version} and not exists (select from found)
      returning id, sync_version
    )${sql.join(writes.map((write, index) => sql`, ${sql.raw(`write_${index}`)} as (${write})`))}
    select ${IF_CLAIMED} as written, (select json_agg(found) from found) as found`;
  return { statement, newVersion };
}
