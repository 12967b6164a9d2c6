import { and, eq, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import type { TableName } from '@/core/basics/ledger/tables';
import { ROWS_PER_PULL } from '@/core/basics/sync/limits';
import type { SyncResponse } from '@/core/basics/sync/protocol';
import { refuseSignedOut } from '../auth/sessions';
import type { Database } from '../db/database';
import { syncPoints } from '../db/schema/outcomes';
import { fromStored, layouts, type StoredRow } from './storedRows';
import { tableNames } from './tables';

export type Page = Pick<SyncResponse, 'since' | 'changes' | 'cursor' | 'more'>;

// "With ties" keeps the rows of one write on one page.
const FIRST_PAGE = `order by version fetch first ${ROWS_PER_PULL} rows with ties`;

const changedRows = tableNames.map(
  (table) => `select '${table}' as source, version, to_json(t) as row from (
    select * from ${layouts[table].name}
    where user_id = (select id from asked) and version > (select since from asked) ${FIRST_PAGE}) t`,
);

/** The user's own version sorts last, so a page that holds it is the last page. */
const NEWEST = `select null, sync_version, null from users where id = (select id from asked)`;

const PAGE = sql.raw(`${[...changedRows, NEWEST].join(' union all ')} ${FIRST_PAGE}`);

/** False for a cursor that a restore lost, and for one so old that it was pruned. */
export async function isKnownCursor(db: Database, userId: Id, cursor: number): Promise<boolean> {
  return (
    (await db.$count(syncPoints, and(eq(syncPoints.userId, userId), eq(syncPoints.version, cursor)))) > 0
  );
}

/** The next page of rows that changed after `since`. It is one query, so it sees one moment and needs no lock. */
export async function pull(db: Database, userId: Id, since: number, now: Date): Promise<Page> {
  const found = await db
    .select({
      table: sql<TableName | null>`source`,
      version: sql<string>`version`,
      row: sql<StoredRow>`"row"`,
    })
    .from(sql`(with asked as (select ${userId}::uuid as id, ${since}::bigint as since) ${PAGE}) page`)
    .prepare('pull')
    .execute();
  const cursor = Number((found.at(-1) ?? refuseSignedOut()).version);
  const changes = found.flatMap(({ table, row }) => (table ? fromStored(table, row) : []));
  const more = changes.length === found.length;
  // The page ends at an old version, which may have been pruned.
  if (more)
    await db.insert(syncPoints).values({ userId, version: cursor, madeAt: now }).onConflictDoNothing();
  return { since, changes, cursor, more };
}
