import { and, eq, ne, notExists } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { ownSession } from '../auth/sessions';
import { redeemSignInCode } from '../auth/signInCodes';
import { users } from '../db/schema/accounts';
import { HttpError } from '../http/errors';

/** `code` is one that was sent to the new address. Only its owner learns whether it has an account. */
export async function changeEmail(request: FastifyRequest, email: string, code: string): Promise<void> {
  const { services } = request.server;
  const { user } = await ownSession(request);
  if (user.isSample) throw new HttpError(403, 'Sample data has no email. Start your own budget first.');
  await redeemSignInCode(services, email, code, request);

  const isOthers = and(eq(users.email, email), ne(users.id, user.id));
  const changed = await services.db
    .update(users)
    .set({ email })
    .where(and(eq(users.id, user.id), notExists(services.db.select().from(users).where(isOthers))))
    .returning();
  if (changed.length === 0)
    throw new HttpError(
      409,
      'That email already has a budget here. Use another, or delete that account first.',
      'email',
    );

  if (user.email && user.email !== email)
    void services.mailer
      .sendEmailChanged(user.email)
      .catch((err: unknown) => request.log.error({ err }, 'mail failed'));
}
