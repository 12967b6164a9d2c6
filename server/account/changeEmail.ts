import type { FastifyRequest } from 'fastify';
import { ownSession } from '../auth/sessions';
import { redeemSignInCode } from '../auth/signInCodes';
import { HttpError } from '../http/errors';
import { sealAddress, setEmail } from './address';

/** `code` is one that was sent to the new address. Only its owner learns whether it has an account. */
export async function changeEmail(request: FastifyRequest, email: string, code: string): Promise<void> {
  const { services } = request.server;
  const { user } = await ownSession(request);
  if (user.isSample) throw new HttpError(403, 'Sample data has no email. Start your own budget first.');
  await redeemSignInCode(services, email, code, request);

  const now = services.now();
  if (!(await setEmail(services.db, user.id, email, now)))
    throw new HttpError(
      409,
      'That email already has a budget here. Use another, or delete that account first.',
      'email',
    );
  await services.endings.note(['address', user.id, now.toISOString(), await sealAddress(user, email)]);

  if (user.email && user.email !== email)
    void services.mailer
      .sendEmailChanged(user.email)
      .catch((err: unknown) => request.log.error({ err }, 'mail failed'));
}
