import { sql } from 'drizzle-orm';

/** Every table that the database itself lists, with each of its rows as JSON text. */
export async function rowsByTable(db): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const found = {};
  for (const { name } of tables) {
    const { rows } = await db.execute(sql.raw(`select to_json(t)::text as row from ${name} t order by 1`));
    found[name.replace(/^public\./, '')] = rows.map(({ row }) => row);
  }
  return found;
}
