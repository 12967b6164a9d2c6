import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Connection } from './database';
import { drizzleOptions, migrationOptions } from './options';

const CONNECT_TIMEOUT_MS = 10_000;

async function underSchemaLock(pool: pg.Pool, work: () => Promise<void>): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('schema'))`);
    await work();
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its own queries and the pool replaces it. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = drizzle(pool, drizzleOptions);
  await underSchemaLock(pool, () => migrate(db, migrationOptions));
  return {
    db,
    exclusively: (work) => underSchemaLock(pool, work),
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
}
