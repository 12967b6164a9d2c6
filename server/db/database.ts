import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Config } from '../config';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

interface Rows<Row> {
  rows: Row[];
}

/** What `execute` gives on both drivers. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** The database, or a transaction in it. */
export type Database = PgDatabase<RowsResult>;

/** Inside a transaction use only its own handle: on the embedded database the outer one waits forever. */
export type DatabaseTransaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export interface Connection {
  db: Database;
  /** Plain SQL, for the job queue. Without values it may hold several statements. */
  executeSql(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  /** Runs start-up work that changes the schema, in one process at a time. */
  exclusively(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** Opens PostgreSQL if DATABASE_URL is set, or else the embedded database, and applies new migrations. */
export function openDatabase(config: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Connection> {
  return config.databaseUrl ? openPostgres(config.databaseUrl) : openEmbedded(config.dataDir);
}
