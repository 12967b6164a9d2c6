import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { inTurn } from '@/core/basics/sync/turns';
import { emailSchema, sessionSchema, signInCodeSchema } from '@/core/features/auth/schemas';
import { HttpError } from '../http/errors';
import { OK, okSchema, type Routes } from '../http/routes';
import { isReviewAddress, redeemReviewCode } from '../storeReview/reviewSignIn';
import { createSession, endSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';
import { findOrCreateUserByEmail } from './users';

/** More than the longest address and code that are read, in any encoding. */
const MOST_BYTES = 16_384;

const REFUSAL_MS = 20;
const refusing = inTurn();

/**
 * Anyone can call these routes, and decoding a long body would take time from everyone else. So would throwing such
 * bodies away as fast as they can be sent, so the refusals take turns.
 */
async function refuseLongBody({ headers }: FastifyRequest): Promise<void> {
  if (!(Number(headers['content-length']) > MOST_BYTES)) return;
  await refusing(() => sleep(REFUSAL_MS));
  throw new HttpError(400, 'That’s too long for an email or a code. The limit is 16 KB.');
}

export const authRoutes: Routes = async (app, { services }) => {
  app.post(
    '/auth/code',
    {
      onRequest: refuseLongBody,
      schema: {
        summary: 'Send a sign-in code',
        security: [],
        body: z.object({ email: emailSchema }),
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const { email } = request.body;
      if (!isReviewAddress(email)) await sendSignInCode(services, email, request);
      return OK;
    },
  );

  app.post(
    '/auth/verify',
    {
      onRequest: refuseLongBody,
      schema: {
        summary: 'Trade a sign-in code for a session, making the account if it is new',
        security: [],
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      const user = isReviewAddress(email)
        ? await redeemReviewCode(services, email, code, request)
        : await redeemSignInCode(services, email, code, request).then(() =>
            findOrCreateUserByEmail(services, email),
          );
      return { token: await createSession(services, user.id), user };
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: { summary: 'Revoke the bearer token', response: { 200: okSchema } },
    },
    async (request) => {
      await endSession(services, request);
      return OK;
    },
  );
};
