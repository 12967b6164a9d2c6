import { eq } from 'drizzle-orm';
import type { Id } from '@/core/basics/ids';
import { daysAfter } from '@/core/features/plans/lifecycle';
import type { PlanId } from '@/core/features/plans/records';
import { planStatuses } from '../db/schema/plans';
import type { Services } from '../services';
import { refreshCoverage } from './coverage';

/** A request to a parent lapses after a day, and the stores say nothing when it does. */
const REQUEST_DAYS = 1;

/** Shows on every device that the store is holding a purchase for a parent's approval. */
export function noteRequest({ db, now }: Services, userId: Id, plan: PlanId): Promise<void> {
  const request = { plan, expiresAt: daysAfter(now().toISOString(), REQUEST_DAYS) };
  return db.transaction((tx) => refreshCoverage(tx, userId, now(), { request }));
}

export async function noteDeclined({ db, now }: Services, userId: Id): Promise<void> {
  const [status] = await db.select().from(planStatuses).where(eq(planStatuses.userId, userId));
  if (!status?.request || status.request.isDeclined) return;
  const request = { plan: status.request.plan, expiresAt: now().toISOString(), isDeclined: true };
  await db.transaction((tx) => refreshCoverage(tx, userId, now(), { request }));
}
