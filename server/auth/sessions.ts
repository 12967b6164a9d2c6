import { randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { inBatches } from '../db/inBatches';
import { query, selectEach } from '../db/query';
import { sessions } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { sha256 } from './hash';

/** Over a year, so that someone who works only in summer stays signed in. */
export const SESSION_IDLE_MS = 400 * millisecondsInDay;

interface Session {
  tokenHash: string;
  userId: string;
  syncVersion: number;
  lastUsedMs: number;
}

declare module 'fastify' {
  interface FastifyInstance {
    findSession(tokenHash: string): Promise<Session | undefined>;
  }
  interface FastifyRequest {
    /** Set by `requireUser`. */
    userId: string;
    /** Set with it, so that a poll with nothing new needs no second query. */
    syncVersion: number;
  }
}

const SESSION = `select json_build_object('tokenHash', token_hash, 'userId', user_id,
    'syncVersion', (select sync_version from users where id = user_id),
    'lastUsedMs', date_part('epoch', last_used_at) * 1000) as session
  from sessions where token_hash = sought`;

/** Readies an app for `requireUser`. */
export function useSessions(app: FastifyInstance, db: Database): void {
  async function findAll(tokenHashes: string[]): Promise<Map<string, Session>> {
    const rows = await query<{ session: Session }>(
      db,
      selectEach(tokenHashes, () => SESSION),
      { prepared: true },
    );
    return new Map(rows.map(({ session }) => [session.tokenHash, session]));
  }
  app.decorate('findSession', inBatches(findAll));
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

export function refuseSignedOut(): never {
  throw new HttpError(401, 'Sign in to keep going.');
}

/** An `onRequest` hook that sets `request.userId`, or answers 401. */
export async function requireUser(request: FastifyRequest): Promise<void> {
  const { findSession, services } = request.server;
  const session = (await findSession(bearerTokenHash(request))) ?? refuseSignedOut();
  const now = services.now();
  const idleMs = now.getTime() - session.lastUsedMs;
  if (idleMs >= SESSION_IDLE_MS) refuseSignedOut();
  // Use is noted once a day, so that a poll stays a read.
  if (idleMs >= millisecondsInDay) {
    await services.db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, session.tokenHash));
  }
  request.userId = session.userId;
  request.syncVersion = session.syncVersion;
}

export async function endSession({ db }: Services, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, bearerTokenHash(request)));
}
