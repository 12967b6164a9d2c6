import { setTimeout as sleep } from 'node:timers/promises';
import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import { type Account, LOST_MAILBOX_WAIT_DAYS } from '@/core/features/auth/account';
import { limitAttempts } from '../auth';
import { requireConfirmed } from '../auth/confirmation';
import { isOwnSession, ownSession } from '../auth/sessions';
import { sessions } from '../db/schema/accounts';
import { HttpError } from '../http/errors';

// A closed mailbox can give no proof. In its place the address is warned, and has a week in which to object.

const DAYS_TO_FINISH = 30;
const STARTS_A_DAY = 5;

/** Null if this device has not asked, or asked so long ago that the warning is forgotten. */
export function mailboxWaitOf(mailboxLostAt: Date | null, now: Date): Account['mailboxWait'] {
  if (!mailboxLostAt) return null;
  const endsAt = addHours(mailboxLostAt, 24 * LOST_MAILBOX_WAIT_DAYS);
  if (now >= addHours(endsAt, 24 * DAYS_TO_FINISH)) return null;
  return { endsAt: endsAt.toISOString(), isOver: now >= endsAt };
}

export async function startMailboxWait(request: FastifyRequest): Promise<void> {
  const { services } = request.server;
  const { session, user } = await ownSession(request);
  if (!user.email) throw new HttpError(400, 'This account has no email. Confirm with Apple or Google.');
  if (mailboxWaitOf(session.mailboxLostAt, services.now())) return;
  await limitAttempts(services, `lost mailbox:${user.id}`, STARTS_A_DAY, millisecondsInDay);

  const warning = services.mailer
    .sendChangeWarning(user.email)
    .catch((err: { command?: string; responseCode?: number }) => {
      const isClosed = err.command === 'RCPT TO' && Number(err.responseCode) >= 500;
      if (isClosed) return;
      request.log.error({ err }, 'mail failed');
      throw new HttpError(503, 'We couldn’t start the wait. Try again in a minute.');
    });
  await Promise.race([warning, sleep(services.config.mailWaitMs, undefined, { ref: false })]);
  await services.db.update(sessions).set({ mailboxLostAt: services.now() }).where(isOwnSession(request));
}

/** An `onRequest` hook, to follow `requireUser`. */
export async function requireConfirmedOrWaited(request: FastifyRequest): Promise<void> {
  const { session } = await ownSession(request);
  if (!mailboxWaitOf(session.mailboxLostAt, request.server.services.now())?.isOver)
    await requireConfirmed(request);
}
