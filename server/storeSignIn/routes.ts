import { millisecondsInMinute } from 'date-fns/constants';
import { sessionSchema } from '@/core/features/auth/schemas';
import { signInOptionsSchema, storeSignInSchema } from '@/core/features/auth/storeSignIn';
import { limitAttempts, networkOf, refundAttempt, requireUser } from '../auth';
import { noteConfirmed } from '../auth/confirmation';
import { OK, okSchema, type Routes } from '../http/routes';
import { readAppleGrants } from './appleGrants';
import { readProviders } from './providers';
import { checkIdentityOf, signInAs } from './signInAs';
import { verifyIdentity } from './verifyIdentity';

const MAX_FAILURES = 60;
const FAILURE_WINDOW_MS = 10 * millisecondsInMinute;

export const storeSignInRoutes: Routes = async (app, { services }) => {
  const { rules, options } = readProviders(services.config.env);
  const appleGrants = readAppleGrants(services);
  if (options.apple && !appleGrants)
    app.log.warn('Set APPLE_PRIVATE_KEY: without it, deleting an account cannot revoke its Apple sign-in.');

  app.get(
    '/auth/providers',
    {
      schema: {
        summary: 'Which store sign-ins are set up, with their public client ids',
        security: [],
        response: { 200: signInOptionsSchema },
      },
    },
    async () => options,
  );

  app.post(
    '/auth/store',
    {
      schema: {
        summary: 'Trade an Apple or Google identity token for a session, making the account if it is new',
        security: [],
        body: storeSignInSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { body } = request;
      const limitKey = `store-sign-in:${networkOf(request)}`;
      await limitAttempts(services, limitKey, MAX_FAILURES, FAILURE_WINDOW_MS);
      const identity = await verifyIdentity(rules[body.provider], body, services.now());
      const session = await signInAs(services, identity, body.nonce);
      if (body.provider === 'apple' && body.authorizationCode) {
        // The user has proved who they are, so Apple being down does not keep them out.
        await appleGrants
          ?.keep(identity.subject, body.authorizationCode)
          .catch((error: unknown) => request.log.warn({ err: error }, 'Apple gave no refresh token.'));
      }
      // A whole school can share one address, so only failures count.
      await refundAttempt(services, limitKey);
      return session;
    },
  );

  app.post(
    '/api/account/confirm-store',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Prove who the caller is, with an Apple or Google identity token',
        body: storeSignInSchema,
        response: { 200: okSchema },
      },
    },
    async (request) => {
      const { body, userId } = request;
      await limitAttempts(services, `store-confirm:${userId}`, MAX_FAILURES, FAILURE_WINDOW_MS);
      const identity = await verifyIdentity(rules[body.provider], body, services.now());
      await checkIdentityOf(services, userId, identity, body.nonce);
      await noteConfirmed(request);
      return OK;
    },
  );
};
