import { millisecondsInMinute } from 'date-fns/constants';
import { sessionSchema } from '@/core/features/auth/schemas';
import { signInOptionsSchema, storeSignInSchema } from '@/core/features/auth/storeSignIn';
import { limitAttempts, networkOf, refundAttempt } from '../auth';
import type { Routes } from '../http/routes';
import { readProviders } from './providers';
import { signInAs } from './signInAs';
import { verifyIdentity } from './verifyIdentity';

const MAX_FAILURES = 60;
const FAILURE_WINDOW_MS = 10 * millisecondsInMinute;

export const storeSignInRoutes: Routes = async (app, { services }) => {
  const { rules, options } = readProviders(services.config.env);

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
      // A whole school can share one address, so only failures count.
      await refundAttempt(services, limitKey);
      return session;
    },
  );
};
