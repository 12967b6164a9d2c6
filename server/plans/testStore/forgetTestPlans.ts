import { eq, inArray } from 'drizzle-orm';
import { storeSubscriptions, subscriptionOwners } from '../../db/schema/plans';
import type { Services } from '../../services';
import { lockHouseholds, refreshCoverage } from '../coverage';

/** A database that once ran in local mode must not bring its unpaid plans into production. */
export async function forgetTestPlans({ db, now }: Services): Promise<void> {
  const isTest = eq(storeSubscriptions.store, 'test');
  await db.transaction(async (tx) => {
    const testKeys = tx.select({ key: storeSubscriptions.key }).from(storeSubscriptions).where(isTest);
    const owned = await tx.select().from(subscriptionOwners).where(inArray(subscriptionOwners.key, testKeys));
    const affected = await lockHouseholds(
      tx,
      owned.map(({ userId }) => userId),
    );
    await tx.delete(storeSubscriptions).where(isTest);
    for (const id of affected) await refreshCoverage(tx, id, now());
  });
}
