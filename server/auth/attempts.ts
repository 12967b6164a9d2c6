import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { attemptCounters } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { sha256 } from './hash';

/**
 * Counts one attempt, and answers 429 past `max` in a window that opens with the first. The count is one
 * statement, so it holds across processes. Call it outside any transaction.
 */
export async function limitAttempts(
  services: Services,
  key: string,
  max: number,
  windowMs: number,
): Promise<void> {
  const now = services.now();
  const windowIsOver = lte(attemptCounters.expiresAt, now);
  const [counter] = await services.db
    .insert(attemptCounters)
    .values({ keyHash: sha256(key), attempts: 1, expiresAt: new Date(now.getTime() + windowMs) })
    .onConflictDoUpdate({
      target: attemptCounters.keyHash,
      set: {
        attempts: sql`case when ${windowIsOver} then 1 else least(${attemptCounters.attempts}, ${max}) + 1 end`,
        expiresAt: sql`case when ${windowIsOver} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning();
  if (counter && counter.attempts > max) {
    const wait = formatDistanceStrict(counter.expiresAt, now, { roundingMethod: 'ceil' });
    throw new HttpError(429, `Too many tries (the limit is ${max}). Try again in ${wait}.`);
  }
}

/** Takes back one attempt that should not count against the user. */
export async function refundAttempt({ db }: Services, key: string): Promise<void> {
  await db
    .update(attemptCounters)
    .set({ attempts: sql`${attemptCounters.attempts} - 1` })
    .where(and(eq(attemptCounters.keyHash, sha256(key)), gt(attemptCounters.attempts, 0)));
}
