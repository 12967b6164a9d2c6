import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Connection } from '../db/database';
import { connectPglite } from '../db/embedded';
import { migrationOptions } from '../db/options';
import { openPostgres } from '../db/postgres';
import { packageRoot } from '../packageRoot';

export const testDatabaseUrl = process.env.TEST_DATABASE_URL;

/** Making a database takes seconds and loading one does not, so a migrated one is kept between runs. */
async function migratedSnapshot(): Promise<Blob> {
  const version = createHash('sha256')
    .update(JSON.stringify(readMigrationFiles(migrationOptions)))
    .update(readFileSync(join(packageRoot, 'node_modules/@electric-sql/pglite/package.json')))
    .digest('hex');
  const file = join(packageRoot, 'node_modules/.cache/test-database', `${version}.tar`);
  if (!existsSync(file)) {
    const client = await PGlite.create();
    await connectPglite(client);
    await client.exec('checkpoint');
    const snapshot = await client.dumpDataDir('none');
    await client.close();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, new Uint8Array(await snapshot.arrayBuffer()));
    await rename(draft, file);
  }
  return new Blob([await readFile(file)]);
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(testDatabaseUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server of TEST_DATABASE_URL. */
export async function createPostgresDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(testDatabaseUrl!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestDatabase(): Promise<Connection> {
  if (!testDatabaseUrl) return connectPglite(await PGlite.create({ loadDataDir: await migratedSnapshot() }));
  const { url, drop } = await createPostgresDatabase();
  const connection = await openPostgres(url);
  return { ...connection, close: () => connection.close().then(drop) };
}
