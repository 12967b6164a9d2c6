import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, lte, sql } from 'drizzle-orm';
import { revokeSessions, SESSION_IDLE_MS } from './auth/sessions';
import { attemptCounters, deletedSessions, sessions, signInCodes, users } from './db/schema/accounts';
import type { Services } from './services';
import { endReviewSignIn } from './storeReview/reviewSignIn';

const SAMPLE_LIFE_MS = 2 * millisecondsInDay;

export function scheduleHousekeeping(services: Services): void {
  const { config, db, jobs } = services;

  jobs.every('clean-up', '*/15 * * * *', async () => {
    const now = services.now();
    const oldestSample = new Date(now.getTime() - SAMPLE_LIFE_MS);
    const oldestSession = new Date(now.getTime() - SESSION_IDLE_MS);
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await db.delete(attemptCounters).where(lte(attemptCounters.expiresAt, now));
    await revokeSessions(db, lte(sessions.lastUsedAt, oldestSession), now);
    await db.delete(deletedSessions).where(lte(deletedSessions.deletedAt, oldestSession));
    await endReviewSignIn(services, now);
    await db.delete(users).where(and(eq(users.isSample, true), lte(users.createdAt, oldestSample)));
  });

  // PostgreSQL does both in the background. The embedded database has no background.
  if (!config.databaseUrl) {
    jobs.every('vacuum', '5,35 * * * *', async () => {
      await db.execute(sql`vacuum (analyze)`);
      await db.execute(sql`checkpoint`);
    });
  }
}
