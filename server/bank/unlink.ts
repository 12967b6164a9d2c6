import { eq, sql } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { bankUsers } from '../db/schema/bank';
import type { Services } from '../services';
import { lockUser } from '../sync/lockUser';
import { forgetLink, type Link, linksOf } from './accounts';
import { type Connection, openConnection } from './connection';
import { NeedsReauth } from './provider';

async function forget({ db }: Services, { occasion }: Connection, links: Link[]): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUser(tx, occasion.userId);
    await tx
      .update(bankUsers)
      .set({ unlinks: sql`${bankUsers.unlinks} + 1` })
      .where(eq(bankUsers.userId, occasion.userId));
    for (const { accountId } of links) await forgetLink(tx, occasion, accountId);
  });
}

/** Throws when the bank cannot be told, and the account stays linked. Safe to repeat. */
export async function unlinkAccount(services: Services, userId: Id, accountId: Id): Promise<void> {
  const connection = await openConnection(services, userId);
  const [link] = await linksOf(services.db, userId, accountId);
  if (!connection || !link) return;
  await connection.bank.unlink(link.providerAccountId).catch((error: unknown) => {
    if (!(error instanceof NeedsReauth)) throw error;
  });
  await forget(services, connection, [link]);
}

/**
 * For account deletion: call it before the user's rows go, and outside any transaction. A bank that is down does
 * not hold it up, since the tokens are deleted with the user.
 */
export async function unlinkAllBanks(services: Services, userId: Id): Promise<void> {
  const connection = await openConnection(services, userId);
  if (!connection) return;
  const links = await linksOf(services.db, userId);
  await Promise.allSettled(links.map(({ providerAccountId }) => connection.bank.unlink(providerAccountId)));
  await forget(services, connection, links);
}
