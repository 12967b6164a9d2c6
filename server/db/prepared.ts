import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { sha256 } from '../auth/hash';
import type { Database } from './database';

const dialect = new PgDialect();

/** Like `db.execute`, but each connection keeps the plan for good. Use it where the SQL has few shapes. */
export function executePrepared(db: Database, statement: SQL): Promise<{ rows: Record<string, unknown>[] }> {
  const query = dialect.sqlToQuery(statement);
  const prepared = db._.session.prepareQuery(query, undefined, sha256(query.sql).slice(0, 32), false);
  return prepared.execute() as ReturnType<typeof executePrepared>;
}
