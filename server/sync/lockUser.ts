import { sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { refuseSignedOut } from '../auth/sessions';
import type { DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { runFor } from '../db/statements';

export interface LockedUser {
  userId: Id;
  version: number;
  rowCount: number;
  forgottenUpTo: Date | null;
}

/**
 * Holds off every other change to this user's rows until the transaction ends.
 * With `waits` off, it fails at once if another transaction has the lock.
 */
export async function lockUser(
  tx: DatabaseTransaction,
  userId: Id,
  { waits = true } = {},
): Promise<LockedUser> {
  const [user] = await runFor<LockedUser>(
    tx,
    waits ? 'lock' : 'lock if free',
    (db, asks) =>
      db
        .select({
          userId: users.id,
          version: users.syncVersion,
          rowCount: users.rowCount,
          forgottenUpTo: users.forgottenUpTo,
        })
        .from(users)
        .where(
          sql`${users.id} = any (array(select * from json_to_recordset(${asks}) as asked("userId" uuid)))`,
        )
        .for('no key update', waits ? {} : { skipLocked: true }),
    { userId },
  );
  return user ?? refuseSignedOut();
}
