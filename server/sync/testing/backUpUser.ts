import { getTableName, sql } from 'drizzle-orm';
import { commandOutcomes, syncPoints } from '../../db/schema/outcomes';
import { syncedTables } from '../tables';

const TABLES = [...Object.values(syncedTables), commandOutcomes, syncPoints].map(getTableName);

const together = (statements) =>
  sql`with ${sql.join(
    statements.map((statement, index) => sql`${sql.raw(`step_${index}`)} as (${statement})`),
    sql`, `,
  )} select`;

/** A stand-in for a database backup that covers one user's synced data. Answers the function that restores it. */
export async function backUpUser(db, userId) {
  const selects = TABLES.map(
    (table) =>
      sql`select ${table} as table, json_agg(t)::text as json from ${sql.identifier(table)} t where user_id = ${userId}`,
  );
  const saved = (await db.execute(sql.join(selects, sql` union all `))).rows.filter(({ json }) => json);
  const [user] = (await db.execute(sql`select sync_version, row_count from users where id = ${userId}`)).rows;

  return async () => {
    await db.execute(
      together(TABLES.map((table) => sql`delete from ${sql.identifier(table)} where user_id = ${userId}`)),
    );
    const inserts = saved.map(({ table, json }) => {
      const name = sql.identifier(table);
      return sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`;
    });
    const rewind = sql`update users set sync_version = ${user.sync_version}, row_count = ${user.row_count} where id = ${userId}`;
    await db.execute(together([...inserts, rewind]));
  };
}
