import { sql } from 'drizzle-orm';
import type { DatabaseTransaction } from './database';

/** Waits for any other transaction that has named `subject`, and holds off later ones until this one ends. */
export async function takeTurns(tx: DatabaseTransaction, subject: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
}
