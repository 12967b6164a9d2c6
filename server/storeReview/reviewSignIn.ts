import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { deleteAccount } from '../account/deleteAccount';
import { limitAttempts } from '../auth/attempts';
import { sha256 } from '../auth/hash';
import { networkOf } from '../auth/network';
import { type User, users } from '../db/schema/accounts';
import { reviewSignIns } from '../db/schema/storeReview';
import { latestRunningDay } from '../family/memberRows';
import { HttpError } from '../http/errors';
import { createSampleAccount } from '../sample/createSampleAccount';
import type { Services } from '../services';

// A store's reviewer cannot get our mail, so they are given an address and a code that last for some days.

/** No mail can go to `.invalid`, so no real account has such an address. */
export const REVIEW_DOMAIN = '@review.invalid';

const TRIES_AN_HOUR = 20;

export const isReviewAddress = (email: string): boolean => email.endsWith(REVIEW_DOMAIN);

export const reviewHash = (email: string, code: string): string => sha256(`${email} ${code}`);

/** Opens one sample account, which is made again if the reviewer has deleted it. */
export async function redeemReviewCode(
  services: Services,
  email: string,
  code: string,
  request: FastifyRequest,
): Promise<User> {
  await limitAttempts(services, `review:${networkOf(request)}`, TRIES_AN_HOUR, millisecondsInHour);
  const now = services.now();
  const isThis = and(eq(reviewSignIns.hash, reviewHash(email, code)), gt(reviewSignIns.expiresAt, now));
  return services.db.transaction(async (tx) => {
    const [signIn] = await tx.select().from(reviewSignIns).where(isThis).for('update');
    if (!signIn) throw new HttpError(400, 'That code isn’t right, or has expired.', 'code');
    if (signIn.userId) return (await tx.select().from(users).where(eq(users.id, signIn.userId)))[0]!;
    const user = await createSampleAccount(tx, now, latestRunningDay(now));
    await tx.update(reviewSignIns).set({ userId: user.id }).where(isThis);
    return user;
  });
}

/** Deletes the sign-in with its account and sessions. With `by`, only if it has expired by then. */
export async function endReviewSignIn(services: Services, by?: Date): Promise<void> {
  const isDue = by && lte(reviewSignIns.expiresAt, by);
  for (const { userId } of await services.db.delete(reviewSignIns).where(isDue).returning())
    if (userId) await deleteAccount(services, userId);
}
