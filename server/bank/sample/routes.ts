import { and, eq, gt } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { dayIn } from '@/core/features/bank/dayIn';
import { accountTitle } from '@/core/features/bank/figures';
import { SAMPLE_BEHAVIOURS } from '@/core/features/bank/schemas';
import { requireUser } from '../../auth';
import { sha256 } from '../../auth/hash';
import { bankUsers, sampleBankCustomers as customers } from '../../db/schema/bank';
import { OK, okSchema, type Routes } from '../../http/routes';
import { sendPage } from '../page';
import { CONNECT_PATH } from './sampleBank';
import { SAMPLE_ACCOUNTS } from './script';

const querystring = z.object({ state: z.string().max(100).default('') });

const CONNECT_FORM = `
<p>This is a pretend bank for trying Teen Budget Planner. There’s no real money here, and no password to type.</p>
<ul>${SAMPLE_ACCOUNTS.map((account) => `<li>${accountTitle(account)}</li>`).join('')}</ul>
<form method="post"><button>Connect</button></form>
<p>The app will see these accounts’ balances and transactions. It can’t move money.</p>`;

const sendExpired = (reply: FastifyReply): FastifyReply =>
  sendPage(reply.code(410), 'This page has expired', '<p>Close it, and tap Link bank in the app again.</p>');

export const sampleBankRoutes: Routes = async (app, { services }) => {
  const { db } = services;
  const isSession = (state: string) =>
    and(eq(customers.sessionHash, sha256(state)), gt(customers.sessionExpiresAt, services.now()));

  async function sessionOf(state: string) {
    const [session] = await db
      .select({
        returnUrl: customers.returnUrl,
        start: customers.firstConnectedOn,
        timeZone: bankUsers.timeZone,
      })
      .from(customers)
      .innerJoin(bankUsers, eq(bankUsers.userId, customers.userId))
      .where(isSession(state));
    return session;
  }

  // The connect form has no fields to read.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, _body, done) => done(null),
  );

  app.get(
    CONNECT_PATH,
    { schema: { summary: 'The sample bank’s connect page (local mode only)', security: [], querystring } },
    async ({ query }, reply) =>
      (await sessionOf(query.state)) ? sendPage(reply, 'Sample Bank', CONNECT_FORM) : sendExpired(reply),
  );

  app.post(
    CONNECT_PATH,
    { schema: { summary: 'Share the sample bank’s accounts (local mode only)', security: [], querystring } },
    async ({ query }, reply) => {
      const session = await sessionOf(query.state);
      if (!session?.returnUrl) return sendExpired(reply);
      await db
        .update(customers)
        .set({
          firstConnectedOn: session.start ?? dayIn(session.timeZone, services.now()),
          sharedAccounts: SAMPLE_ACCOUNTS.map(({ accountId }) => accountId),
          behaviour: 'normal',
          sessionHash: null,
        })
        .where(isSession(query.state));
      return reply.redirect(session.returnUrl, 303);
    },
  );

  app.post(
    '/api/sample-bank/behaviour',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Make the sample bank refuse, stall or need a new sign-in (local mode only)',
        body: z.object({ behaviour: z.enum(SAMPLE_BEHAVIOURS) }),
        response: { 200: okSchema },
      },
    },
    async ({ userId, body }) => {
      await db.update(customers).set({ behaviour: body.behaviour }).where(eq(customers.userId, userId));
      return OK;
    },
  );
};
