import { randomInt } from 'node:crypto';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Outcome } from '@/core/basics/sync/protocol';
import type { Instant } from '@/core/basics/time/day';
import { refuseSignedOut } from '../auth/sessions';
import type { DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { statementName } from './statementName';
import { layouts, toStored } from './storedRows';

/**
 * A write moves the user's version on by this much a row, so versions measure a pull's progress. It adds a random
 * part, so a database restored from a backup does not give out the versions that it lost a second time.
 */
const VERSIONS_PER_ROW = 2 ** 20;

export interface LockedUser {
  id: Id;
  version: number;
  rowCount: number;
  forgottenUpTo: Date | null;
}

/** Holds off every other change to this user's rows until the transaction ends. */
export async function lockUser(tx: DatabaseTransaction, id: Id): Promise<LockedUser> {
  const [user] = await tx
    .select({ version: users.syncVersion, rowCount: users.rowCount, forgottenUpTo: users.forgottenUpTo })
    .from(users)
    .where(eq(users.id, id))
    .for('no key update')
    .prepare('lock user')
    .execute();
  return { id, ...(user ?? refuseSignedOut()) };
}

export interface Write {
  changes: Change[];
  outcomes: (Outcome & { at: Instant })[];
  now: Instant;
}

function upsert(table: TableName, rows: object[]): SQL {
  const { name, fields } = layouts[table];
  const columns = [...fields.map(({ column }) => column), 'version', 'deleted'];
  const replace = columns.map((column) => `"${column}" = excluded."${column}"`).join();
  return sql`${sql.raw(`insert into ${name} select * from json_populate_recordset(null::${name},`)} ${JSON.stringify(rows)}::text::json)
    on conflict (user_id, id) do update set ${sql.raw(replace)} returning xmax = 0 as is_new`;
}

/**
 * Saves rows, and the outcomes of the commands that made them. Answers the user's new version.
 * It is one statement, so rows that refer to each other can come in any order.
 */
export async function writeChanges(
  tx: DatabaseTransaction,
  user: LockedUser,
  { changes, outcomes, now }: Write,
): Promise<number> {
  const steps = new Map<string, SQL>();
  let { version } = user;

  if (changes.length > 0) {
    version += changes.length * VERSIONS_PER_ROW + randomInt(VERSIONS_PER_ROW);
    const tables = [...new Set(changes.map(({ table }) => table))];
    for (const table of tables) {
      const rows = changes.filter((change) => change.table === table);
      const stored = rows.map((change) => toStored(change, user.id, version));
      steps.set(`save_${table}`, upsert(table, stored));
    }
    const added = tables.map((table) => `(select count(*) from "save_${table}" where is_new)`).join(' + ');
    steps.set(
      'move_version',
      sql`update users set sync_version = ${version}, row_count = row_count + ${sql.raw(added)} where id = ${user.id}`,
    );
    steps.set(
      'note_version',
      sql`insert into sync_points (user_id, version, made_at) values (${user.id}, ${version}, ${now})`,
    );
  }
  if (outcomes.length > 0) {
    steps.set(
      'save_outcomes',
      sql`insert into command_outcomes (user_id, ran_at, id, refusal, made_at) select ${user.id}, ${now}, outcome.*
        from json_to_recordset(${JSON.stringify(outcomes)}::text::json) as outcome(id uuid, refusal jsonb, at timestamptz)`,
    );
  }

  if (steps.size > 0) {
    await tx
      .with(...[...steps].map(([name, step]) => tx.$with(name, {}).as(step)))
      .select({ done: sql`1` })
      .from(sql`(select) once`)
      .prepare(statementName([...steps.keys()].join()))
      .execute();
  }
  return version;
}
