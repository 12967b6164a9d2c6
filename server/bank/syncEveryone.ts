import { gt } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { bankCursors } from '../db/schema/bank';
import { hasPremium } from '../plans/access';
import type { Services } from '../services';
import { type ErrorLog, syncBank } from './syncBank';

const USERS_AT_ONCE = 5;

/** The periodic sync, for every user with a linked account and a plan. One user's failure stops no other. */
export async function syncEveryone(services: Services, log: ErrorLog): Promise<void> {
  async function syncOne(userId: Id): Promise<void> {
    if (await hasPremium(services.db, userId, services.now())) await syncBank(services, userId, log);
  }

  let after: Id | undefined;
  do {
    const batch = await services.db
      .selectDistinct({ userId: bankCursors.userId })
      .from(bankCursors)
      .where(after ? gt(bankCursors.userId, after) : undefined)
      .orderBy(bankCursors.userId)
      .limit(USERS_AT_ONCE);
    await Promise.all(
      batch.map(({ userId }) =>
        syncOne(userId).catch((err: unknown) => log.warn({ err }, 'bank sync failed')),
      ),
    );
    after = batch.at(-1)?.userId;
  } while (after);
}
