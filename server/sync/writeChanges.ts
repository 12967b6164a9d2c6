import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import type { Change, TableName } from '@/core/ledger/tables';
import type { Outcome } from '@/core/sync/protocol';
import type { Transaction } from '../db/database';
import { HttpError } from '../http/errors';
import { upsertRows } from './rowSql';

/** Holds off every other change to this user's rows until the transaction ends. Answers their version. */
export async function lockUser(tx: Transaction, userId: Id): Promise<number> {
  const { rows } = await tx.execute(
    sql`select sync_version from users where id = ${userId} for no key update`,
  );
  if (!rows[0]) throw new HttpError(401, 'Sign in again to continue.');
  return Number(rows[0].sync_version);
}

/** One statement for the rows, the outcomes and the user's new version, which it answers. */
export async function writeChanges(
  tx: Transaction,
  userId: Id,
  version: number,
  changes: Change[],
  outcomes: Outcome[] = [],
): Promise<number> {
  const rowsByTable = new Map<TableName, object[]>();
  changes.forEach(({ table, row, deleted }, index) => {
    if (!rowsByTable.has(table)) rowsByTable.set(table, []);
    rowsByTable.get(table)!.push({ ...row, deleted, version: version + index + 1 });
  });

  const writes: SQL[] = [...rowsByTable].map(([table, rows]) => upsertRows(table, userId, rows));
  if (outcomes.length > 0) {
    writes.push(sql`insert into command_outcomes (user_id, id, refusal) select ${userId}::uuid, r.*
      from json_to_recordset(${JSON.stringify(outcomes)}::text::json) as r(id uuid, refusal jsonb)`);
  }
  if (writes.length === 0) return version;

  const newVersion = version + changes.length;
  const steps = writes.map((write, index) => sql`${sql.raw(`write_${index}`)} as (${write})`);
  await tx.execute(
    sql`with ${sql.join(steps, sql`, `)} update users set sync_version = ${newVersion} where id = ${userId}`,
  );
  return newVersion;
}
