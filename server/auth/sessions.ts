import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database';
import { query } from '../db/query';
import { sessions } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { sha256 } from './hash';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `requireUser`. */
    userId: string;
    /** Set with it, so that a poll with nothing new needs no second query. */
    syncVersion: number;
  }
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  services: Services,
  userId: string,
  tx: Database = services.db,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt: services.now() });
  return token;
}

function bearerTokenHash(request: FastifyRequest): string {
  return sha256(request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '');
}

/** An `onRequest` hook that sets `request.userId`, or answers 401. */
export async function requireUser(request: FastifyRequest): Promise<void> {
  const [user] = await query<{ id: string; version: number }>(
    request.server.services.db,
    (bind) => `select id, sync_version::float8 as version from users
      where id = (select user_id from sessions where token_hash = ${bind(bearerTokenHash(request))})`,
    { prepared: true },
  );
  if (!user) throw new HttpError(401, 'Sign in to keep going.');
  request.userId = user.id;
  request.syncVersion = user.version;
}

export async function endSession({ db }: Services, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, bearerTokenHash(request)));
}
