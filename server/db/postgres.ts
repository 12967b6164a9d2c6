import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operatorError';
import type { Connection, Database } from './database';
import { drizzleOptions, migrationOptions } from './options';
import { keepStatements } from './statements';

const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_QUIET_LINK_AFTER_MS = 10_000;

/** A transaction whose process has vanished would otherwise hold its user's lock for hours. */
const END_ORPHANS = `set idle_in_transaction_session_timeout = '60s'`;

/** The planner guesses 100 entries for any JSON list, and would compile statements that take under a millisecond. */
const NO_JIT = 'set jit = off';

/** Drizzle's own never gives a connection back to the pool if it is lost before BEGIN is answered. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const handles = new WeakMap<pg.PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, drizzle(client, drizzleOptions));
    const handle = handles.get(client)!;
    return handle
      .transaction((tx) => {
        keepStatements(tx, handle);
        return work(tx);
      }, config)
      .finally(() => client.release());
  };
}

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
  // A lost connection fails its own queries and the pool replaces it. Unheard, its event would end the process.
  const ignore = (): void => {};
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_QUIET_LINK_AFTER_MS,
    onConnect: (client) => client.on('error', ignore).query(`${END_ORPHANS}; ${NO_JIT}`),
  });
  pool.on('error', ignore);
  const db = drizzle(pool, drizzleOptions);
  await underSchemaLock(pool, () => migrate(db, migrationOptions));
  return {
    db: Object.assign(db as Database, { transaction: transactionsOn(pool) }),
    exclusively: (work) => underSchemaLock(pool, work),
    executeSql: (text, values) => pool.query(text, values),
    close: () => pool.end(),
  };
}
