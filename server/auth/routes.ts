import { z } from 'zod';
import { emailSchema, sessionSchema, signInCodeSchema } from '@/core/features/auth/schemas';
import { OK, okSchema, type Routes } from '../http/routes';
import { isReviewAddress, redeemReviewCode } from '../storeReview/reviewSignIn';
import { createSession, endSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './signInCodes';
import { findOrCreateUserByEmail } from './users';

export const authRoutes: Routes = async (app, { services }) => {
  app.post(
    '/auth/code',
    {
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
