import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import {
  planField,
  type Receipt,
  receiptAnswerSchema,
  type ReceiptOutcome,
  receiptSchema,
  shopSchema,
  signedField,
} from '@/core/features/plans/protocol';
import { STORES } from '@/core/features/plans/records';
import { limitAttempts, requireUser } from '../auth';
import { HttpError } from '../http/errors';
import { OK, okSchema, type Routes } from '../http/routes';
import { providerFor } from '../bank/providerFor';
import { askRoutes } from './askRoutes';
import { checkHourly } from './checkHourly';
import { refreshCoverage } from './coverage';
import { checkNotifications } from './appStore/notifications';
import { readReceipt } from './appStore/receipts';
import { appStoreRoutes } from './appStore/routes';
import { createIssuer, type Issuer, notGenuine } from './appStore/signedData';
import { createPlay, PLAY_NOTIFICATIONS_PATH, PLAY_REACH_DAYS } from './play/play';
import { type Recorded, recordNews } from './recordNews';
import { noteRequest } from './requests';
import { planSettings } from './settings';
import { forgetTestPlans } from './testStore/forgetTestPlans';
import { testStoreRoutes } from './testStore/routes';
import { createTestStore } from './testStore/testStore';

const RECEIPTS_AN_HOUR = 120;

function outcomeFor(userId: Id, { ownerId, verdict }: Recorded): ReceiptOutcome {
  if (ownerId !== userId)
    throw new HttpError(409, 'That plan belongs to another account. Sign in to that account to use it.');
  if (verdict !== 'repeatTrial') return verdict;
  throw new HttpError(
    409,
    'You’ve had your free trial, so this plan starts with its first payment. Cancel in the store before then to pay nothing.',
  );
}

export const planRoutes: Routes = async (app, { services }) => {
  const settings = planSettings(services.config.env);
  const play = settings.PLAY_SERVICE_ACCOUNT && createPlay(services, settings.PLAY_SERVICE_ACCOUNT, settings);
  const appStore =
    settings.APP_STORE_ROOT_CERT &&
    createIssuer({
      store: 'app_store',
      root: settings.APP_STORE_ROOT_CERT.raw,
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appId: settings.APP_STORE_APP_ID,
      environments: settings.APP_STORE_SANDBOX ? ['Production', 'Sandbox'] : ['Production'],
      checksOnline: true,
    });
  if (appStore) checkNotifications(services, settings, appStore, app.log);
  if (play) checkHourly(services, 'check-play', PLAY_REACH_DAYS, play.check);
  const testStore = services.config.mode === 'local' ? createTestStore(services) : undefined;
  if (testStore) await app.register(testStoreRoutes, { services, store: testStore });
  else await forgetTestPlans(services);

  const issuers = async (): Promise<Issuer[]> =>
    [appStore, await testStore?.issuer()].filter((issuer) => issuer !== undefined);
  await app.register(appStoreRoutes, { services, settings, issuers });
  await app.register(askRoutes, { services });

  async function redeem(receipt: Receipt, userId: Id): Promise<ReceiptOutcome> {
    if (receipt.store === 'app_store') {
      const news = await readReceipt(await issuers(), receipt.signedTransaction, receipt.signedRenewalInfo);
      return outcomeFor(userId, await recordNews(services, news, userId));
    }
    if (!play) throw new HttpError(400, 'This server isn’t connected to Google Play.');
    const recorded = await play.redeem(receipt.purchaseToken, userId);
    if (!recorded) throw notGenuine();
    return recorded === 'pending' ? recorded : outcomeFor(userId, recorded);
  }

  app.get(
    '/api/plans/shop',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Whether there is anything to sell, and through which stores',
        response: { 200: shopSchema },
      },
    },
    async () => ({
      hasBank: providerFor(services) !== null,
      stores: STORES.filter((store) => ({ app_store: appStore, play, test: testStore })[store]),
    }),
  );

  app.post(
    '/api/plans/receipts',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Verify a store receipt, and set the plan from it',
        body: receiptSchema,
        response: { 200: receiptAnswerSchema },
      },
    },
    async ({ userId, body }) => {
      await limitAttempts(services, `receipts:${userId}`, RECEIPTS_AN_HOUR, millisecondsInHour);
      return { outcome: await redeem(body, userId) };
    },
  );

  app.post(
    '/api/plans/requests',
    {
      onRequest: requireUser,
      schema: {
        summary: 'Note that a purchase waits for a parent’s approval; this grants nothing',
        body: z.object({ plan: planField }),
        response: { 200: okSchema },
      },
    },
    ({ userId, body }) => noteRequest(services, userId, body.plan).then(() => OK),
  );

  app.post(
    '/api/plans/refresh',
    {
      onRequest: requireUser,
      schema: { summary: 'Work out the caller’s plan row again', response: { 200: okSchema } },
    },
    ({ userId }) =>
      services.db.transaction((tx) => refreshCoverage(tx, userId, services.now())).then(() => OK),
  );

  if (!play) return;
  app.post(
    PLAY_NOTIFICATIONS_PATH,
    {
      onRequest: (request) => play.checkSender(request.headers.authorization),
      schema: {
        summary: 'Google Play real-time developer notifications, pushed by Pub/Sub',
        security: [],
        body: z.object({ message: z.object({ data: signedField }) }),
        response: { 200: okSchema },
      },
    },
    ({ body }) => play.hear(body.message.data).then(() => OK),
  );
};
