import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Id } from '@/core/basics/ids';
import { formatMoney } from '@/core/basics/money/formatMoney';
import { PRODUCTS } from '@/core/features/plans/products';
import {
  periodField,
  planField,
  testStoreAccountSchema,
  testStoreActionSchema,
  testStoreReceiptSchema,
} from '@/core/features/plans/protocol';
import {
  actionsFor,
  applyAction,
  buy,
  type Buyer,
  mayHaveTrial,
  TEST_PRICES,
  TEST_TRIAL_DAYS,
} from '@/core/features/plans/testStore';
import { requireUser } from '../../auth';
import { sha256 } from '../../auth/hash';
import { users } from '../../db/schema/accounts';
import { testStoreShoppers } from '../../db/schema/plans';
import { HttpError } from '../../http/errors';
import { OK, okSchema } from '../../http/routes';
import type { Services } from '../../services';
import { trialUsedBy } from '../access';
import { keyOf, ownershipOf } from '../recordNews';
import { noteDeclined } from '../requests';
import { TEST_ENVIRONMENT } from './appleFormat';
import type { TestStore } from './testStore';

export const testStoreRoutes: FastifyPluginAsyncZod<{ services: Services; store: TestStore }> = async (
  app,
  { services, store },
) => {
  const { db } = services;
  app.addHook('onRequest', requireUser);
  services.jobs.every('test-store-renewals', '* * * * *', store.renewAllDue);

  /** A store account goes by e-mail address, so like a real one it outlives the app account. */
  async function customer(id: Id): Promise<Buyer & { key: string }> {
    const [user] = await db.select().from(users).where(eq(users.id, id));
    return { id, key: sha256(user?.email ?? id), trialUsed: await trialUsedBy(db, id) };
  }

  app.get(
    '/api/test-store/account',
    {
      schema: {
        summary: 'The test store’s prices, and what can happen next (local mode only)',
        response: { 200: testStoreAccountSchema },
      },
    },
    async ({ userId }) => {
      const buyer = await customer(userId);
      const { shopper } = await store.visit(buyer.key);
      const trialDays = mayHaveTrial(shopper, buyer) ? TEST_TRIAL_DAYS : null;
      return {
        offers: PRODUCTS.map((product) => {
          const cents = TEST_PRICES[product.plan][product.period];
          return { ...product, price: formatMoney(cents), micros: cents * 10_000, trialDays };
        }),
        actions: actionsFor(shopper, services.now().toISOString()),
      };
    },
  );

  app.post(
    '/api/test-store/purchases',
    {
      schema: {
        summary: 'Answer the test store’s purchase sheet (local mode only)',
        body: z.object({
          plan: planField,
          period: periodField.default('month'),
          answer: z.enum(['approve', 'fail', 'ask']),
        }),
        response: { 200: z.object({ signed: testStoreReceiptSchema.nullable() }) },
      },
    },
    async ({ userId, body: { plan, period, answer } }) => {
      if (answer === 'fail')
        throw new HttpError(402, 'The payment didn’t go through. Your plan hasn’t changed.');
      const buyer = await customer(userId);
      const { signed } = await store.visit(buyer.key, (shopper, now) =>
        answer === 'ask'
          ? { ...shopper, asking: plan, askingEvery: period }
          : buy(shopper, { plan, period }, buyer, now),
      );
      return { signed: answer === 'ask' ? null : signed };
    },
  );

  app.post(
    '/api/test-store/receipts',
    {
      schema: {
        summary:
          'The caller’s test receipt, or else that of the last purchase on their device (local mode only)',
        body: z.object({ lastOnDevice: z.uuid().optional() }),
        response: { 200: z.object({ signed: testStoreReceiptSchema.nullable() }) },
      },
    },
    async ({ userId, body: { lastOnDevice } }) => {
      const { key } = await customer(userId);
      const own = await store.visit(key);
      if (own.signed || !lastOnDevice) return own;
      const [other] = await db.select().from(testStoreShoppers).where(eq(testStoreShoppers.id, lastOnDevice));
      if (!other?.shopper.subscription) return own;
      if (await ownershipOf(db, keyOf('test', `${TEST_ENVIRONMENT}:${other.id}`)))
        return store.visit(other.key);
      // Its account was deleted, so the caller becomes the one who can cancel or change it.
      await db.transaction(async (tx) => {
        await tx.delete(testStoreShoppers).where(eq(testStoreShoppers.key, key));
        await tx.update(testStoreShoppers).set({ key }).where(eq(testStoreShoppers.id, other.id));
      });
      return store.visit(key);
    },
  );

  app.post(
    '/api/test-store/actions',
    {
      schema: {
        summary: 'Cancel, renew, refund or otherwise change a test subscription (local mode only)',
        body: z.object({ action: testStoreActionSchema }),
        response: { 200: okSchema },
      },
    },
    async ({ userId, body: { action } }) => {
      const buyer = await customer(userId);
      await store.visit(buyer.key, (shopper, now) => {
        if (!actionsFor(shopper, now).includes(action))
          throw new HttpError(409, 'The plan has changed, so that can’t happen now.');
        return applyAction(shopper, action, buyer, now);
      });
      if (action === 'decline') await noteDeclined(services, userId);
      return OK;
    },
  );
};
