import type { Id } from '@/core/basics/ids';
import { daysAfter } from '@/core/features/plans/lifecycle';
import type { PlanId } from '@/core/features/plans/records';
import { storeSubscriptions, subscriptionOwners } from '../../db/schema/plans';
import type { Services } from '../../services';
import { lockHouseholds, refreshCoverage } from '../coverage';

/** Gives a user a paid plan that runs out after `days` and never renews. A second call replaces it. */
export async function grantPlan(
  { services }: { services: Services },
  userId: Id,
  plan: PlanId = 'solo',
  { days = 30 } = {},
): Promise<void> {
  const now = services.now();
  const at = now.toISOString();
  const key = `granted:${userId}`;
  const term = { plan, startedAt: at, expiresAt: daysAfter(at, days), isTrial: false, isRefunded: false };
  const report = {
    term: { ...term, signedAt: at },
    renewal: { renewsAs: null, isRetrying: false, graceEndsAt: null, signedAt: at },
  };
  await services.db.transaction(async (tx) => {
    await tx
      .insert(storeSubscriptions)
      .values({ key, store: 'app_store', report })
      .onConflictDoUpdate({ target: storeSubscriptions.key, set: { report } });
    await tx.insert(subscriptionOwners).values({ key, userId, trialCounts: true }).onConflictDoNothing();
    for (const id of await lockHouseholds(tx, [userId])) await refreshCoverage(tx, id, now);
  });
}
