import { eq, inArray } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import {
  accessEndsAt,
  givesAccess,
  isDueToRenew,
  leadingSubscription,
} from '@/core/features/plans/lifecycle';
import type { Cover, Subscription } from '@/core/features/plans/records';
import { subscriptionFrom } from '@/core/features/plans/reports';
import { latest } from '@/core/features/plans/standing';
import type { Database } from '../db/database';
import { planStatuses, storeSubscriptions, subscriptionOwners } from '../db/schema/plans';
import { activeParentsOf } from '../family/links';

/** One trial for each account, and one for each store subscription. */
export function isRepeatTrial(
  { report: { term }, firstTrialAt }: typeof storeSubscriptions.$inferSelect,
  { trialCounts }: { trialCounts: boolean },
): boolean {
  return term.isTrial && (!trialCounts || term.startedAt !== firstTrialAt);
}

/** The subscriptions that count for these users. */
async function subscriptionsOf(
  db: Database,
  userIds: Id[],
): Promise<{ userId: Id; subscription: Subscription }[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .select()
    .from(subscriptionOwners)
    .innerJoin(storeSubscriptions, eq(storeSubscriptions.key, subscriptionOwners.key))
    .where(inArray(subscriptionOwners.userId, userIds));
  return rows
    .filter(
      ({ store_subscriptions: held, subscription_owners: owner }) =>
        !held.isReplaced && !isRepeatTrial(held, owner),
    )
    .map(({ subscription_owners: { userId }, store_subscriptions: { store, report } }) => ({
      userId,
      subscription: subscriptionFrom(store, report),
    }));
}

export async function ownSubscription(db: Database, userId: Id, now: Date): Promise<Subscription | null> {
  const owned = await subscriptionsOf(db, [userId]);
  return leadingSubscription(
    owned.map(({ subscription }) => subscription),
    now.toISOString(),
  );
}

/** The Family plans of a teen's linked parents, including those that have run out. */
export async function coversOf(db: Database, teenId: Id): Promise<Cover[]> {
  const parents = await activeParentsOf(db, teenId);
  const owned = await subscriptionsOf(
    db,
    parents.map(({ id }) => id),
  );
  return parents.flatMap(({ id, name }) => {
    const plans = owned.flatMap(({ userId, subscription }) =>
      userId === id && subscription.plan === 'family' ? subscription : [],
    );
    const until = latest(plans.flatMap((plan) => accessEndsAt(plan) ?? []));
    const isEnding = !plans.some((plan) => isDueToRenew(plan) && plan.renewsAs === 'family');
    return until ? [{ id, name, until, isEnding }] : [];
  });
}

/** Whether the user may link and sync a bank: by their own plan, or a linked parent's Family plan. */
export async function hasPremium(db: Database, userId: Id, now: Date): Promise<boolean> {
  const at = now.toISOString();
  if (givesAccess(await ownSubscription(db, userId, now), at)) return true;
  return (await coversOf(db, userId)).some(({ until }) => at < until);
}

export async function trialUsedBy(db: Database, userId: Id): Promise<boolean> {
  const [status] = await db.select().from(planStatuses).where(eq(planStatuses.userId, userId));
  return status?.trialUsed ?? false;
}
