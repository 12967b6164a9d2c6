import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import { isOwnSession, ownSession } from './sessions';

// Whoever picks up an unlocked phone has its token. So what cannot be undone asks for a sign-in once more.

const FRESH_MS = 10 * millisecondsInMinute;

/** Notes that the caller has just proved who they are. */
export async function noteConfirmed(request: FastifyRequest): Promise<void> {
  const { db, now } = request.server.services;
  await db.update(sessions).set({ confirmedAt: now() }).where(isOwnSession(request));
}

/** Signing in is a proof too. A sample account has no way to give one, and nothing to lose. */
export async function isConfirmed(request: FastifyRequest): Promise<boolean> {
  const { session, user } = await ownSession(request);
  const ageMs =
    request.server.services.now().getTime() - (session.confirmedAt ?? session.createdAt).getTime();
  return user.isSample || ageMs < FRESH_MS;
}

/** An `onRequest` hook, to follow `requireUser`. */
export async function requireConfirmed(request: FastifyRequest): Promise<void> {
  if (!(await isConfirmed(request)))
    throw new HttpError(403, 'To be sure it’s you, sign in again. Then you have 10 minutes to do this.');
}
