import type { Id } from '@/core/basics/ids';
import { TRANSACTIONS_PER_OUTLINE } from '@/core/basics/sync/protocol';
import type { Database } from '../db/database';
import { query, type Sql } from '../db/query';
import { selectChanges, unionOf } from './rowSql';
import { tableNames } from './tables';

const LIVE = 'not t.deleted';
const LIVE_AND_RECENT = `${LIVE} and t.date > (select date from last_summed)`;

/** An `Outline` as JSON text. It is one statement, so no transaction is both sent and summed, or neither. */
export async function outline(db: Database, userId: Id): Promise<string> {
  const changes = unionOf(
    tableNames.map((table) =>
      selectChanges(table, userId, table === 'transactions' ? LIVE_AND_RECENT : LIVE),
    ),
  );
  const statement: Sql = (bind) => {
    const spending = `transactions t where user_id = ${bind(userId)} and ${LIVE}`;
    return `with last_summed as (
        select coalesce((
          select date from ${spending} order by date desc offset ${TRANSACTIONS_PER_OUTLINE} limit 1
        ), '-infinity') as date
      ), sums as (
        select bucket, date, sum(amount_cents) as "amountCents"
        from ${spending} and date <= (select date from last_summed) group by date, bucket
      )
      select concat(
        '{"changes":[', (select string_agg(json, ',') from (${changes(bind)}) changes),
        '],"earlierSpending":', (select coalesce(json_agg(sums), '[]') from sums), '}'
      ) as json`;
  };
  const [row] = await query<{ json: string }>(db, statement, { prepared: true });
  return row!.json;
}
