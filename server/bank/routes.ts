import { millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { APP_RETURN_URL } from '@/core/features/bank/returnUrl';
import {
  bankOfferSchema,
  linkRequestSchema,
  NO_BANK_MESSAGE,
  syncRequestSchema,
} from '@/core/features/bank/schemas';
import { idField } from '@/core/basics/commands/fields';
import { limitAttempts, requireUser } from '../auth';
import { parseSettings } from '../config';
import { bankUsers } from '../db/schema/bank';
import { HttpError } from '../http/errors';
import { OK, okSchema, type Routes } from '../http/routes';
import { hasPremium } from '../plans/access';
import { linksOf, startLinking } from './accounts';
import { bankSettingsSchema, openConnection } from './connection';
import { sendPage } from './page';
import { providerFor } from './providerFor';
import { sampleBankRoutes } from './sample/routes';
import { sampleBehaviourOf } from './sample/sampleBank';
import { syncBank } from './syncBank';
import { scheduleBankSync } from './syncEveryone';
import { unlinkAccount } from './unlink';

const DONE_PATH = '/api/bank/done';
const CALLS_A_MINUTE = 20;

export const bankRoutes: Routes = async (app, { services }) => {
  const { config, db } = services;
  // A wrong setting stops the server at start-up, not at the first sync.
  parseSettings(bankSettingsSchema, config.env);
  scheduleBankSync(services, app.log);
  if (config.mode === 'local') await app.register(sampleBankRoutes, { services });

  async function requirePlan({ userId }: FastifyRequest): Promise<void> {
    if (!providerFor(services)) throw new HttpError(404, NO_BANK_MESSAGE);
    if (!(await hasPremium(db, userId, services.now()))) {
      throw new HttpError(402, 'Bank linking needs a Solo or Family plan.');
    }
    await limitAttempts(services, `bank:${userId}`, CALLS_A_MINUTE, millisecondsInMinute);
  }

  const bankIsDown = (request: FastifyRequest) => (err: unknown) => {
    request.log.warn({ err }, 'bank call failed');
    throw new HttpError(424, 'Your bank isn’t answering. Try again in a little while.');
  };

  app.get(
    '/api/bank',
    {
      onRequest: requireUser,
      schema: { summary: 'Which kind of bank can be linked here', response: { 200: bankOfferSchema } },
    },
    async ({ userId }) => {
      const provider = providerFor(services);
      if (!provider?.isSample)
        return { provider: provider ? 'real' : 'none', sampleBehaviour: null } as const;
      return { provider: 'sample', sampleBehaviour: await sampleBehaviourOf(services, userId) } as const;
    },
  );

  app.post(
    '/api/bank/link',
    {
      onRequest: [requireUser, requirePlan],
      schema: {
        summary: 'Get the page on which to link or reconnect a bank (needs a plan)',
        body: linkRequestSchema,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      const { userId } = request;
      const { timeZone, returnTo, accountId } = request.body;
      const [link] = accountId ? await linksOf(db, userId, accountId) : [];
      if (accountId && !link) throw new HttpError(404, 'That account isn’t linked any more.');
      await startLinking(services, userId, timeZone, !!link);

      // A local server has as many addresses as networks, and the sample bank is on the same one.
      const doneUrl = providerFor(services)?.isSample ? DONE_PATH : config.publicUrl + DONE_PATH;
      const { bank } = (await openConnection(services, userId))!;
      return bank
        .createLinkSession({
          returnUrl: returnTo === 'app' ? APP_RETURN_URL : doneUrl,
          reconnectAccountId: link?.providerAccountId,
        })
        .catch(bankIsDown(request));
    },
  );

  app.get(
    DONE_PATH,
    { schema: { summary: 'The page that ends linking in a browser', security: [] } },
    (_request, reply) =>
      sendPage(reply, 'All done', '<p>Close this window to go back to Teen Budget Planner.</p>', {
        closes: true,
      }),
  );

  app.post(
    '/api/bank/sync',
    {
      onRequest: [requireUser, requirePlan],
      schema: {
        summary: 'Pick up newly linked accounts and import what is new (needs a plan)',
        body: syncRequestSchema,
        response: { 200: z.object({ ok: z.boolean(), accounts: z.int() }) },
      },
    },
    async ({ userId, body, log }) => {
      await db.update(bankUsers).set({ timeZone: body.timeZone }).where(eq(bankUsers.userId, userId));
      const ok = await syncBank(services, userId, log);
      return { ok, accounts: (await linksOf(db, userId)).length };
    },
  );

  app.post(
    '/api/bank/unlink',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Unlink an account, keeping what was imported',
        body: z.object({ accountId: idField }),
        response: { 200: okSchema },
      },
    },
    async (request) => {
      await unlinkAccount(services, request.userId, request.body.accountId).catch(bankIsDown(request));
      return OK;
    },
  );
};
