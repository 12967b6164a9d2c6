import { randomInt } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { Change, TableName } from '@/core/basics/ledger/tables';
import type { Outcome } from '@/core/basics/sync/protocol';
import type { Instant } from '@/core/basics/time/day';
import type { Database, DatabaseTransaction } from '../db/database';
import { runFor } from '../db/statements';
import type { LockedUser } from './lockUser';
import { layouts, toStored } from './storedRows';

/**
 * A write moves the user's version on by this much a row, so versions measure a pull's progress. It adds a random
 * part, so a database restored from a backup does not give out the versions that it lost a second time.
 */
const VERSIONS_PER_ROW = 2 ** 20;

export interface Write {
  changes: Change[];
  outcomes: (Outcome & { at: Instant })[];
  /** The accepted commands, each as JSON. */
  accepted: string[];
  now: Instant;
}

function upsert(table: TableName): string {
  const { name, fields } = layouts[table];
  const columns = [...fields.map(({ column }) => column), 'version', 'deleted'];
  const replace = columns.map((column) => `"${column}" = excluded."${column}"`).join();
  return `insert into ${name} select t.* from asked, json_populate_recordset(null::${name}, asked."${table}") t
    on conflict (user_id, id) do update set ${replace} returning user_id, xmax = 0 as is_new`;
}

/** `any` keeps it to an index search. With the join alone, the planner may read every user. */
function moveVersion(tables: TableName[]): string {
  const added = tables.map((table) => `(select count(*) from "save_${table}" where is_new and user_id = id)`);
  return `update users set sync_version = asked.version, row_count = ${['row_count', ...added].join(' + ')}
    from asked where id = "userId" and id = any (array(select "userId" from asked))`;
}

const NOTE_VERSION = `insert into sync_points (user_id, version, made_at, commands)
  select "userId", version, now, commands from asked`;

const SAVE_OUTCOMES = `insert into command_outcomes (user_id, ran_at, id, refusal, made_at)
  select "userId", now, outcome.*
  from asked, json_to_recordset(outcomes) as outcome(id uuid, refusal jsonb, at timestamptz)`;

/** It is one statement, so rows that refer to each other can come in any order. */
function saveTo(tables: TableName[], movesOn: boolean, db: Database, asks: SQL) {
  const steps = new Map(tables.map((table) => [`save_${table}`, upsert(table)]));
  if (movesOn) steps.set('move_version', moveVersion(tables)).set('note_version', NOTE_VERSION);
  steps.set('save_outcomes', SAVE_OUTCOMES);
  const lists = sql.raw(['outcomes', ...tables].map((list) => `"${list}" json`).join());
  const asked = sql`select * from json_to_recordset(${asks}) as asked("userId" uuid, version bigint, now timestamptz, commands text, ${lists})`;
  return db
    .with(
      db.$with('asked', {}).as(asked),
      ...[...steps].map(([name, step]) => db.$with(name, {}).as(sql.raw(step))),
    )
    .select({ userId: sql<Id>`"userId"` })
    .from(sql`asked`);
}

/** Saves rows, and the outcomes of the commands that made them. Answers the user's new version. */
export async function writeChanges(
  tx: DatabaseTransaction,
  { userId, version }: LockedUser,
  { changes, outcomes, accepted, now }: Write,
): Promise<number> {
  // A command that changed nothing counts too, or its device would not notice a restore that forgot it.
  const movesOn = changes.length > 0 || outcomes.some(({ refusal }) => !refusal);
  if (movesOn) version += Math.max(1, changes.length) * VERSIONS_PER_ROW + randomInt(VERSIONS_PER_ROW);
  else if (outcomes.length === 0) return version;

  const rows: { [Table in TableName]?: object[] } = {};
  for (const change of changes) (rows[change.table] ??= []).push(toStored(change, userId, version));
  const tables = Object.keys(rows).sort() as TableName[];
  const commands = accepted.length > 0 ? `[${accepted.join()}]` : null;
  const ask = { userId, version, now, commands, outcomes, ...rows };
  await runFor(tx, `save ${movesOn} ${tables.join()}`, (db, asks) => saveTo(tables, movesOn, db, asks), ask);
  return version;
}
