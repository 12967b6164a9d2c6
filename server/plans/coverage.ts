import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { accessEndsAt, daysAfter, givesAccess } from '@/core/features/plans/lifecycle';
import type { LinkedTeen, PlanId, PlanStatus } from '@/core/features/plans/records';
import { latest, NO_PLAN } from '@/core/features/plans/standing';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { activeParentsOf, activeTeensOf } from '../family/links';
import type { Services } from '../services';
import { changeBudget } from '../sync/changeBudget';
import { lockUser } from '../sync/writeChanges';
import { coversOf, ownSubscription } from './access';

/** A request to a parent lapses after a day, and the stores say nothing when it does. */
const REQUEST_DAYS = 1;

async function teensOf(db: Database, parentId: Id): Promise<LinkedTeen[]> {
  const teens: LinkedTeen[] = [];
  for (const { id, name } of await activeTeensOf(db, parentId)) {
    const others = (await coversOf(db, id)).filter((cover) => cover.id !== parentId);
    teens.push({ id, name, coveredElsewhereUntil: latest(others.map(({ until }) => until)) });
  }
  return teens;
}

/** Rewrites the user's synced plan row, and the plan on their account. Lock several users in id order. */
export async function refreshCoverage(
  tx: DatabaseTransaction,
  userId: Id,
  now: Date,
  news: Partial<Pick<PlanStatus, 'request' | 'trialUsed'>> = {},
): Promise<void> {
  await lockUser(tx, userId);
  const at = now.toISOString();
  const subscription = await ownSubscription(tx, userId, now);
  const facts = {
    subscription,
    covers: await coversOf(tx, userId),
    teens: await teensOf(tx, userId),
    ...news,
  };

  await changeBudget(tx, { userId, at, today: at.slice(0, 10) }, (context) => {
    const known = context.get('planStatuses', userId) ?? { ...NO_PLAN, id: userId, updatedAt: at };
    const status = { ...known, ...facts };
    if (!isDeepStrictEqual(status, known)) context.put('planStatuses', { ...status, updatedAt: at });
  });

  const endsAt = subscription && accessEndsAt(subscription);
  await tx
    .update(users)
    .set({
      plan: subscription && givesAccess(subscription, at) ? subscription.plan : 'free',
      planExpiresAt: endsAt ? new Date(endsAt) : null,
    })
    .where(eq(users.id, userId));
}

async function householdsOf(tx: DatabaseTransaction, ownerIds: Id[]): Promise<Id[]> {
  const ids = new Set(ownerIds);
  for (const ownerId of new Set(ownerIds)) {
    for (const teen of await activeTeensOf(tx, ownerId))
      for (const { id } of [teen, ...(await activeParentsOf(tx, teen.id))]) ids.add(id);
  }
  return [...ids].sort();
}

/** Locks, in id order, everyone whose plan row tells of these users' plans: they, their teens and co-parents. */
export async function lockHouseholds(tx: DatabaseTransaction, ownerIds: Id[]): Promise<Id[]> {
  if (ownerIds.length === 0) return [];
  const isMember = inArray(users.id, await householdsOf(tx, ownerIds));
  await tx.select({ id: users.id }).from(users).where(isMember).orderBy(users.id).for('no key update');
  // Read again, as a teen may have been linked while this waited for the lock.
  return householdsOf(tx, ownerIds);
}

/** Shows on every device that a purchase waits for a parent, or with null that it no longer does. */
export function noteRequest({ db, now }: Services, userId: Id, plan: PlanId | null): Promise<void> {
  const request = plan && { plan, expiresAt: daysAfter(now().toISOString(), REQUEST_DAYS) };
  return db.transaction((tx) => refreshCoverage(tx, userId, now(), { request }));
}
