import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { storeSubscriptions, subscriptionOwners } from '../../db/schema/plans';

/** The Google Play subscriptions whose term ended between two times, or whose payment is being tried again. */
export async function dueTokens(db: Database, from: Date, to: Date): Promise<string[]> {
  const { report, key, isReplaced } = storeSubscriptions;
  const fellDue = sql`(${report} #>> '{term,expiresAt}')::timestamptz between ${from.toISOString()} and ${to.toISOString()}`;
  const isRetrying = sql`(${report} #>> '{renewal,isRetrying}')::boolean`;
  const due = await db
    .select({ token: subscriptionOwners.playToken })
    .from(subscriptionOwners)
    .innerJoin(storeSubscriptions, eq(key, subscriptionOwners.key))
    .where(
      and(isNotNull(subscriptionOwners.playToken), eq(isReplaced, false), sql`(${fellDue} or ${isRetrying})`),
    );
  return due.map(({ token }) => token!);
}
