import { sql } from 'drizzle-orm';
import type { Transaction } from './database';

/** Waits for any other transaction that has named `subject`, and holds off later ones until this one ends. */
export async function takeTurns(tx: Transaction, subject: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${subject}, 0))`);
}
