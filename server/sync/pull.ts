import { sql } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import { ROWS_PER_PULL } from '@/core/sync/protocol';
import type { Database } from '../db/database';
import { executePrepared } from '../db/prepared';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';
import { userIsGone, VERSIONS_PER_ROW } from './writeChanges';

export interface Page {
  since: number;
  cursor: number;
  more: boolean;
  changesJson: string;
}

const inPage = sql`t.version > (select since from page) and t.version <= (select cursor from page)`;
const pageRows = unionOf(tableNames.map((table) => selectChanges(table, sql`(select id from page)`, inPage)));

/**
 * The changes after a cursor, as JSON text that is passed on unread. It is one statement, so it sees one moment
 * and needs no lock. A cursor that this database never gave out starts the device over.
 */
export async function pull(db: Database, userId: Id, cursor: number): Promise<Page> {
  const { rows } = await executePrepared(
    db,
    sql`with page as (
      select id, sync_version as newest, since, coalesce((
        select min(version) from sync_points
        where user_id = id and version >= since + ${ROWS_PER_PULL * VERSIONS_PER_ROW}::bigint
      ), sync_version) as cursor
      from users, coalesce((select version from sync_points where user_id = ${userId} and version = ${cursor}), 0) since
      where id = ${userId}
    )
    select since, cursor, cursor < newest as more,
      (select coalesce(json_agg(change)::text, '[]') from (${pageRows}) change) as changes
    from page`,
  );
  const page = rows[0] ?? userIsGone();
  return {
    since: Number(page.since),
    cursor: Number(page.cursor),
    more: page.more as boolean,
    changesJson: page.changes as string,
  };
}
