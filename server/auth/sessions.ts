import { randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { millisecondsInDay } from 'date-fns/constants';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ACCOUNT_DELETED, TOKEN_UNKNOWN } from '@/core/features/auth/signOutReasons';
import { timeZoneField } from '@/core/features/bank/schemas';
import { cleanText } from '@/core/basics/text/cleanText';
import type { Database } from '../db/database';
import { deletedSessions, sessions, type User, users } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { sha256 } from './hash';

/** Over a year, so that someone who works only in summer stays signed in. */
export const SESSION_IDLE_MS = 400 * millisecondsInDay;

const DEVICE_NAME_LIMIT = 40;

declare module 'fastify' {
  interface FastifyInstance {
    tokens: ReturnType<typeof tokenFinder>;
  }
  interface FastifyRequest {
    /** Set by `requireUser`. */
    userId: string;
    /** Set with it, so that a poll with nothing new needs no second query. */
    syncVersion: number;
  }
}

/** Every request needs its token's session. Those that arrive in the same turn of the event loop share a query. */
function tokenFinder(db: Database) {
  const { tokenHash, userId, lastUsedAt, deviceName } = sessions;
  const query = db
    .select({
      tokenHash,
      userId,
      lastUsedAt,
      deviceName,
      syncVersion: users.syncVersion,
      timeZone: users.timeZone,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, userId))
    // Given the list itself, PostgreSQL would plan each run anew for its length.
    .where(sql`${tokenHash} = any (array(select unnest(${sql.placeholder('hashes')}::text[])))`)
    .prepare('find sessions');
  return new DataLoader(
    async (hashes: readonly string[]) => {
      const found = new Map((await query.execute({ hashes })).map((session) => [session.tokenHash, session]));
      return hashes.map((hash) => found.get(hash));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

/** Readies an app for `requireUser`. */
export function useSessions(app: FastifyInstance, db: Database): void {
  app.decorate('tokens', tokenFinder(db));
  app.decorateRequest('userId', '');
  app.decorateRequest('syncVersion', 0);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  services: Services,
  userId: string,
  tx: Database = services.db,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = services.now();
  await tx.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt: now, lastUsedAt: now });
  return token;
}

function bearerTokenHash(request: FastifyRequest): string {
  return sha256(request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '');
}

export const isOwnSession = (request: FastifyRequest): SQL =>
  eq(sessions.tokenHash, bearerTokenHash(request));

export function refuseSignedOut(): never {
  throw new HttpError(401, 'Sign in to keep going.');
}

/** Gives a 401 the reason that its device must act on, if it has one. Any other error passes through. */
export async function explainSignOut(error: Error, request: FastifyRequest): Promise<Error> {
  if (!(error instanceof HttpError) || error.status !== 401 || !request.headers.authorization) return error;
  const { db } = request.server.services;
  const isThis = eq(deletedSessions.tokenHash, bearerTokenHash(request));
  const [ended] = await db.select().from(deletedSessions).where(isThis);
  if (ended?.isAccountDeleted)
    return new HttpError(401, 'This account was deleted.', undefined, ACCOUNT_DELETED);
  const isKnown = ended || (await db.$count(sessions, isOwnSession(request))) > 0;
  return isKnown ? error : new HttpError(401, error.message, undefined, TOKEN_UNKNOWN);
}

/** Ends sessions, and notes that they were ended. Answers their tokens' hashes. */
export async function revokeSessions(
  db: Database,
  which: SQL | undefined,
  now: Date,
  isAccountDeleted = false,
): Promise<string[]> {
  const gone = db
    .$with('gone')
    .as(db.delete(sessions).where(which).returning({ tokenHash: sessions.tokenHash }));
  const notes = db
    .select({
      tokenHash: gone.tokenHash,
      deletedAt: sql`${now.toISOString()}::timestamptz`.as('deleted_at'),
      isAccountDeleted: sql`${isAccountDeleted}::boolean`.as('is_account_deleted'),
    })
    .from(gone);
  const noted = await db
    .with(gone)
    .insert(deletedSessions)
    .select(notes)
    .onConflictDoUpdate({ target: deletedSessions.tokenHash, set: { isAccountDeleted } })
    .returning();
  return noted.map(({ tokenHash }) => tokenHash);
}

/** Signs out devices other than the caller's, which keep their tokens. */
export async function signOutDevices({ db, now, endings }: Services, which: SQL | undefined): Promise<void> {
  for (const hash of await revokeSessions(db, which, now())) await endings.note(['token', hash]);
}

/** The caller's session and account as they are now, or a 401. */
export async function ownSession(
  request: FastifyRequest,
): Promise<{ session: typeof sessions.$inferSelect; user: User }> {
  const [found] = await request.server.services.db
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isOwnSession(request));
  return found ?? refuseSignedOut();
}

/** An `onRequest` hook that sets `request.userId`, or answers 401. */
export async function requireUser(request: FastifyRequest): Promise<void> {
  const { services, tokens } = request.server;
  const session = (await tokens.load(bearerTokenHash(request))) ?? refuseSignedOut();
  const now = services.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_MS) refuseSignedOut();
  const givenName = String(request.headers['x-device-name'] ?? '').slice(0, DEVICE_NAME_LIMIT);
  const deviceName = session.deviceName ?? (cleanText(givenName) || null);
  // Use is noted once a day, so that a poll stays a read.
  if (idleMs >= millisecondsInDay || deviceName !== session.deviceName)
    await services.db.update(sessions).set({ lastUsedAt: now, deviceName }).where(isOwnSession(request));
  const givenZone = request.headers['x-time-zone'];
  const timeZone = givenZone && givenZone !== session.timeZone && timeZoneField.safeParse(givenZone).data;
  if (timeZone) await services.db.update(users).set({ timeZone }).where(eq(users.id, session.userId));
  request.userId = session.userId;
  request.syncVersion = session.syncVersion;
}

export async function endSession({ db, now }: Services, request: FastifyRequest): Promise<void> {
  await revokeSessions(db, isOwnSession(request), now());
}
