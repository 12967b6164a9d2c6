import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import type { Id } from '@/core/ids';
import { accessEndsAt, givesAccess, leadingSubscription } from '@/core/plans/lifecycle';
import type { Cover, LinkedTeen, PlanStatus, Subscription } from '@/core/plans/records';
import { subscriptionFrom } from '@/core/plans/reports';
import { latest, NO_PLAN } from '@/core/plans/standing';
import type { Database, Transaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { storeSubscriptions, subscriptionOwners } from '../db/schema/plans';
import { changeBudget } from '../sync/changeBudget';
import { lockUser } from '../sync/writeChanges';
import { activeParentsOf, activeTeensOf } from './family';

type Reader = Database | Transaction;

/** The subscriptions that count for these users. A second free trial does not. */
async function subscriptionsOf(
  db: Reader,
  userIds: Id[],
): Promise<{ userId: Id; subscription: Subscription }[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .select()
    .from(subscriptionOwners)
    .innerJoin(storeSubscriptions, eq(storeSubscriptions.key, subscriptionOwners.key))
    .where(inArray(subscriptionOwners.userId, userIds));
  return rows
    .filter((row) => row.subscription_owners.trialCounts || !row.store_subscriptions.report.term.isTrial)
    .map(({ subscription_owners: { userId }, store_subscriptions: { store, report } }) => ({
      userId,
      subscription: subscriptionFrom(store, report),
    }));
}

async function ownSubscription(db: Reader, userId: Id, now: Date): Promise<Subscription | null> {
  const owned = await subscriptionsOf(db, [userId]);
  return leadingSubscription(
    owned.map(({ subscription }) => subscription),
    now.toISOString(),
  );
}

/** The Family plans of a teen's linked parents, including those that have run out. */
async function coversOf(db: Reader, teenId: Id): Promise<Cover[]> {
  const parents = await activeParentsOf(db, teenId);
  const owned = await subscriptionsOf(
    db,
    parents.map(({ id }) => id),
  );
  return parents.flatMap(({ id, displayName }) => {
    const until = latest(
      owned
        .filter(({ userId, subscription }) => userId === id && subscription.plan === 'family')
        .flatMap(({ subscription }) => accessEndsAt(subscription) ?? []),
    );
    return until ? [{ id, name: displayName, until }] : [];
  });
}

async function teensOf(db: Reader, parentId: Id): Promise<LinkedTeen[]> {
  const teens: LinkedTeen[] = [];
  for (const { id, displayName } of await activeTeensOf(db, parentId)) {
    const others = (await coversOf(db, id)).filter((cover) => cover.id !== parentId);
    teens.push({ id, name: displayName, coveredElsewhereUntil: latest(others.map(({ until }) => until)) });
  }
  return teens;
}

/** Whether the user may link and sync a bank: by their own plan, or a linked parent's Family plan. */
export async function hasPremium(db: Reader, userId: Id, now: Date): Promise<boolean> {
  const at = now.toISOString();
  if (givesAccess(await ownSubscription(db, userId, now), at)) return true;
  return (await coversOf(db, userId)).some(({ until }) => at < until);
}

/** Rewrites the user's synced plan row, and the plan on their account. Lock several users in id order. */
export async function refreshCoverage(
  tx: Transaction,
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

  await changeBudget(tx, { userId, at, today: at.slice(0, 10) }, (budget) => {
    const known = budget.get('planStatuses', userId) ?? { ...NO_PLAN, id: userId, updatedAt: at };
    const status = { ...known, ...facts };
    if (!isDeepStrictEqual(status, known)) budget.put('planStatuses', { ...status, updatedAt: at });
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
