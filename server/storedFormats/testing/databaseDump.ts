import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Connection } from '../../db/database';
import { connectPglite } from '../../db/embedded';
import { migrationOptions } from '../../db/options';
import { openPostgres } from '../../db/postgres';
import { rowsByTable } from '../../db/testing/catalogue';
import { createPostgresDatabase, testDatabaseUrl } from '../../testing/database';

const JOURNAL = `create schema drizzle;
create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint);`;

/** Plain SQL for an empty database: the schema as it stands, the migration journal and every row. */
export async function dumpDatabase(db): Promise<string> {
  const inserts = Object.entries(await rowsByTable(db)).map(
    ([table, rows], index) =>
      `load_${index} as (insert into ${table} select * from json_populate_recordset(null::${table}, $rows$[\n${rows.join(',\n')}\n]$rows$))`,
  );
  return [
    ...readMigrationFiles(migrationOptions).flatMap(({ sql }) => sql),
    // An enum's new value cannot be used in the transaction that adds it.
    'commit;',
    JOURNAL,
    // Foreign keys are checked at the end of a statement, so within one the tables can come in any order.
    `with ${inserts.join(',\n')}\nselect;`,
    `select setval('drizzle.__drizzle_migrations_id_seq', max(id)) from drizzle.__drizzle_migrations;\n`,
  ].join('\n');
}

/** Loads a dump, then opens it as the server does, which runs every later migration. */
export async function openDump(dump: string): Promise<Connection> {
  if (!testDatabaseUrl) {
    const client = await PGlite.create();
    await client.exec(dump);
    return connectPglite(client);
  }
  const { url, drop } = await createPostgresDatabase();
  const client = new pg.Client(url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  const connection = await openPostgres(url);
  return { ...connection, close: () => connection.close().then(drop) };
}
