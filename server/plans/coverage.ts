import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { tell } from '@/core/features/family/tell';
import { accessEndsAt, givesAccess } from '@/core/features/plans/lifecycle';
import type { Cover, LinkedTeen, PlanStatus } from '@/core/features/plans/records';
import { latest, NO_PLAN, planStandingOf } from '@/core/features/plans/standing';
import type { Instant } from '@/core/basics/time/day';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { familyLinks } from '../db/schema/family';
import { activeParentsOf, activeTeensOf } from '../family/links';
import { changeBudget } from '../sync/changeBudget';
import { lockUser } from '../sync/lockUser';
import { coversOf, hasPremium, ownSubscription } from './access';

async function teensOf(db: Database, parentId: Id, now: Date): Promise<LinkedTeen[]> {
  const teens: LinkedTeen[] = [];
  for (const { id, name, linkId, askedToPayAt } of await activeTeensOf(db, parentId)) {
    const others = (await coversOf(db, id)).filter((cover) => cover.id !== parentId);
    const isAsking = askedToPayAt && !(await hasPremium(db, id, now));
    const coveredElsewhereUntil = latest(others.map(({ until }) => until));
    teens.push({ id, name, coveredElsewhereUntil, ...(isAsking && { asksThrough: linkId }) });
  }
  return teens;
}

/** A linked parent's cover that a refund or a change to Solo took away stays on as ended, so the teen is told. */
function withEnded(covers: Cover[], known: Cover[], parentIds: Id[], at: Instant): Cover[] {
  const gone = known.filter(({ id }) => parentIds.includes(id) && !covers.some((cover) => cover.id === id));
  return [
    ...covers,
    ...gone.map((cover) => ({ ...cover, until: cover.until < at ? cover.until : at, isEnding: true })),
  ];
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
  const covers = await coversOf(tx, userId);
  const parents = await activeParentsOf(tx, userId);
  const parentIds = parents.map(({ id }) => id);
  const facts = { subscription, teens: await teensOf(tx, userId, now), ...news };

  await changeBudget(tx, { userId, at, today: at.slice(0, 10) }, (context) => {
    const known = context.get('planStatuses', userId) ?? { ...NO_PLAN, id: userId, updatedAt: at };
    const status = { ...known, ...facts, covers: withEnded(covers, known.covers, parentIds, at) };
    const before = planStandingOf(known, at);
    // That a renewal did not come is also news.
    if (!isDeepStrictEqual(status, known) || before.uncheckedSince || before.state === 'unchecked')
      context.put('planStatuses', { ...status, updatedAt: at });
    for (const cover of covers)
      if (at < cover.until && !before.coveredBy.some(({ id }) => id === cover.id))
        tell(context, cover, 'covered');
  });

  if (parents.some(({ askedToPayAt }) => askedToPayAt) && (await hasPremium(tx, userId, now)))
    await tx.update(familyLinks).set({ askedToPayAt: null }).where(eq(familyLinks.teenId, userId));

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
    for (const { id } of await activeParentsOf(tx, ownerId)) ids.add(id);
    for (const teen of await activeTeensOf(tx, ownerId))
      for (const { id } of [teen, ...(await activeParentsOf(tx, teen.id))]) ids.add(id);
  }
  return [...ids].sort();
}

/** Locks, in id order, everyone whose plan row tells of these users' plans: they and their families. */
export async function lockHouseholds(tx: DatabaseTransaction, ownerIds: Id[]): Promise<Id[]> {
  if (ownerIds.length === 0) return [];
  const isMember = inArray(users.id, await householdsOf(tx, ownerIds));
  await tx.select({ id: users.id }).from(users).where(isMember).orderBy(users.id).for('no key update');
  // Read again, as a teen may have been linked while this waited for the lock.
  return householdsOf(tx, ownerIds);
}
