import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { idField } from '@/core/basics/commands/fields';
import { accountSchema } from '@/core/features/auth/account';
import { emailSchema, signInCodeSchema } from '@/core/features/auth/schemas';
import { requireUser } from '../auth';
import { noteConfirmed, requireConfirmed } from '../auth/confirmation';
import { isOwnSession, signOutDevices, ownSession } from '../auth/sessions';
import { redeemSignInCode } from '../auth/signInCodes';
import { sessions } from '../db/schema/accounts';
import { HttpError } from '../http/errors';
import { OK, okSchema, type Routes } from '../http/routes';
import { changeEmail } from './changeEmail';
import { deleteAccount } from './deleteAccount';
import { readAccount } from './readAccount';

const response = { 200: okSchema };

export const accountRoutes: Routes = async (app, { services }) => {
  app.addHook('onRequest', requireUser);

  app.get(
    '/api/account',
    { schema: { summary: 'The caller’s address, sign-ins and devices', response: { 200: accountSchema } } },
    readAccount,
  );

  app.delete(
    '/api/account/devices/:id',
    { schema: { summary: 'Sign one device out', params: z.object({ id: idField }), response } },
    async ({ userId, params }) => {
      await signOutDevices(services, and(eq(sessions.userId, userId), eq(sessions.id, params.id)));
      return OK;
    },
  );

  app.delete(
    '/api/account/devices',
    { schema: { summary: 'Sign every other device out', response } },
    async (request) => {
      const others = and(eq(sessions.userId, request.userId), not(isOwnSession(request)));
      await signOutDevices(services, others);
      return OK;
    },
  );

  app.post(
    '/api/account/confirm',
    {
      schema: {
        summary: 'Prove who the caller is, with a code that /auth/code sent to the account’s address',
        body: z.object({ code: signInCodeSchema }),
        response,
      },
    },
    async (request) => {
      const { email } = (await ownSession(request)).user;
      if (!email) throw new HttpError(400, 'This account has no email. Confirm with Apple or Google.');
      await redeemSignInCode(services, email, request.body.code, request);
      await noteConfirmed(request);
      return OK;
    },
  );

  app.put(
    '/api/account/email',
    {
      onRequest: requireConfirmed,
      schema: {
        summary: 'Change the address, with a code that /auth/code sent to the new one (needs a fresh proof)',
        body: z.object({ email: emailSchema, code: signInCodeSchema }),
        response,
      },
    },
    async (request) => {
      await changeEmail(request, request.body.email, request.body.code);
      return OK;
    },
  );

  app.delete(
    '/api/account',
    {
      onRequest: requireConfirmed,
      schema: {
        summary: 'Delete the caller’s account and every record in it (needs a fresh proof)',
        response,
      },
    },
    async ({ userId }) => {
      await deleteAccount(services, userId);
      await services.endings.note(['account', userId]);
      return OK;
    },
  );
};
