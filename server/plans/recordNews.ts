import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { givesAccess } from '@/core/features/plans/lifecycle';
import { isSameProduct, nextProduct } from '@/core/features/plans/products';
import type { Store } from '@/core/features/plans/records';
import { mergeReports, type StoreReport, subscriptionFrom } from '@/core/features/plans/reports';
import { sha256 } from '../auth/hash';
import type { Database, DatabaseTransaction } from '../db/database';
import { users } from '../db/schema/accounts';
import { storeSubscriptions, subscriptionOwners } from '../db/schema/plans';
import type { Services } from '../services';
import { isRepeatTrial, trialUsedBy } from './access';
import { lockHouseholds, refreshCoverage } from './coverage';

/** A verified word from a store about one subscription. */
export interface StoreNews {
  store: Store;
  storeId: string;
  /** The account that the app named to the store at purchase. */
  buyerId?: Id;
  /** The store's id of a subscription that this one ends. */
  replaces?: string;
  report: StoreReport;
  merge?: typeof mergeReports;
}

export interface Recorded {
  ownerId?: Id;
  verdict: 'active' | 'ended' | 'repeatTrial';
}

export const keyOf = (store: Store, storeId: string): string => sha256(`${store}:${storeId}`);

export async function ownershipOf(
  tx: Database,
  key: string,
): Promise<typeof subscriptionOwners.$inferSelect | undefined> {
  return (await tx.select().from(subscriptionOwners).where(eq(subscriptionOwners.key, key)))[0];
}

async function ifStillUser(tx: DatabaseTransaction, id: Id | undefined): Promise<Id | undefined> {
  return id && (await tx.select({ id: users.id }).from(users).where(eq(users.id, id)))[0]?.id;
}

/** Merges the news into what is known, and holds the subscription until the transaction ends. */
async function saveReport(
  tx: DatabaseTransaction,
  { store, storeId, report, merge = mergeReports }: StoreNews,
) {
  const key = keyOf(store, storeId);
  const isThis = eq(storeSubscriptions.key, key);
  await tx.insert(storeSubscriptions).values({ key, store, report }).onConflictDoNothing();
  const known = (await tx.select().from(storeSubscriptions).where(isThis).for('no key update'))[0]!;
  const trials = [known.firstTrialAt, report.term.isTrial ? report.term.startedAt : null];
  const saved = {
    ...known,
    report: known.isReplaced ? known.report : merge(known.report, report),
    firstTrialAt: trials.filter((trial) => trial !== null).sort()[0] ?? null,
  };
  await tx.update(storeSubscriptions).set(saved).where(isThis);
  return { known, saved };
}

/** Leaves a marker even for one never seen, so that its token cannot be redeemed later. */
async function retire(tx: DatabaseTransaction, { store, report }: StoreNews, storeId: string) {
  const key = keyOf(store, storeId);
  await tx
    .insert(storeSubscriptions)
    .values({ key, store, report, isReplaced: true })
    .onConflictDoUpdate({ target: storeSubscriptions.key, set: { isReplaced: true } });
  return ownershipOf(tx, key);
}

/**
 * The one way that a plan changes. A subscription belongs to the account that bought its latest term; one
 * whose buyer is unknown or deleted goes to the first `claimantId` that shows its receipt.
 */
export function recordNews(services: Services, news: StoreNews, claimantId?: Id): Promise<Recorded> {
  const now = services.now();
  return services.db.transaction(async (tx) => {
    const { known, saved } = await saveReport(tx, news);
    const replaced = news.replaces ? await retire(tx, news, news.replaces) : undefined;
    const before = await ownershipOf(tx, saved.key);
    const buyerId = await ifStillUser(tx, news.buyerId);
    const isLatestTerm = news.report.term.startedAt === saved.report.term.startedAt;
    const ownerId =
      (isLatestTerm ? buyerId : undefined) ?? before?.userId ?? buyerId ?? replaced?.userId ?? claimantId;
    const isLive =
      !saved.isReplaced && givesAccess(subscriptionFrom(saved.store, saved.report), now.toISOString());
    if (!ownerId) return { verdict: isLive ? 'active' : 'ended' };

    const affected = await lockHouseholds(tx, [
      ownerId,
      before?.userId ?? ownerId,
      replaced?.userId ?? ownerId,
    ]);
    const earlier = before?.userId === ownerId ? before : undefined;
    const sameTrial = known.firstTrialAt ? earlier : undefined;
    const carriedOver = replaced?.userId === ownerId ? replaced : undefined;
    const trialCounts = (sameTrial ?? carriedOver)?.trialCounts ?? !(await trialUsedBy(tx, ownerId));
    const playToken = news.store === 'play' ? news.storeId : null;
    const ownership = { key: saved.key, userId: ownerId, trialCounts, playToken };
    await tx
      .insert(subscriptionOwners)
      .values(ownership)
      .onConflictDoUpdate({ target: subscriptionOwners.key, set: ownership });

    const isNewTerm = !earlier || saved.report.term.startedAt !== known.report.term.startedAt;
    const [renewedAs, renewsAs] = [known, saved].map(({ store, report }) =>
      nextProduct(subscriptionFrom(store, report)),
    );
    const ownerNews = {
      ...(saved.firstTrialAt && { trialUsed: true }),
      ...(isLive &&
        (isNewTerm || (renewsAs && !isSameProduct(renewsAs, renewedAs ?? null))) && { request: null }),
    };
    for (const id of affected) await refreshCoverage(tx, id, now, id === ownerId ? ownerNews : {});
    return {
      ownerId,
      verdict: !isLive ? 'ended' : isRepeatTrial(saved, ownership) ? 'repeatTrial' : 'active',
    };
  });
}
