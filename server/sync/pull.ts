import type { Id } from '@/core/basics/ids';
import { ROWS_PER_PULL } from '@/core/basics/sync/protocol';
import { refuseSignedOut } from '../auth/sessions';
import type { Database } from '../db/database';
import { query, type Sql } from '../db/query';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';
import { VERSIONS_PER_ROW } from './writeChanges';

export interface Page {
  since: number;
  cursor: number;
  more: boolean;
  changesJson: string;
}

/** One row tells of the page, and each of the others holds a change. */
type PageRow = { page: Omit<Page, 'changesJson'>; json: null } | { page: null; json: string };

const IN_PAGE = 't.version > (select since from page) and t.version <= (select cursor from page)';

/**
 * The changes after a cursor, as JSON text that is passed on unread. It is one statement, so it sees one moment
 * and needs no lock. A cursor that this database never gave out starts the device over.
 */
export async function pull(db: Database, userId: Id, cursor: number): Promise<Page> {
  const changes = unionOf(tableNames.map((table) => selectChanges(table, userId, IN_PAGE)));
  const statement: Sql = (bind) => `with page as (
      select sync_version as newest, since, coalesce((
        select min(version) from sync_points
        where user_id = id and version >= since + ${ROWS_PER_PULL * VERSIONS_PER_ROW}
      ), sync_version) as cursor
      from users, coalesce((
        select version from sync_points where user_id = ${bind(userId)} and version = ${bind(cursor)}
      ), 0) since
      where id = ${bind(userId)}
    )
    select json_build_object('since', since, 'cursor', cursor, 'more', cursor < newest) as page, null as json from page
    union all select null, json from (${changes(bind)}) changes`;
  // A row for each change lets this process read while the database is still writing.
  const rows = await query<PageRow>(db, statement, { prepared: true });
  const page = rows.find((row) => row.page)?.page ?? refuseSignedOut();
  const texts = rows.map(({ json }) => json).filter(Boolean);
  return { ...page, changesJson: `[${texts.join()}]` };
}
