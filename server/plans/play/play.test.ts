import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { daysAfter } from '@/core/features/plans/lifecycle';
import { startTestServer } from '../../testing';
import { planSettings } from '../settings';
import { planOf } from '../testing/planOf';
import { startPlayServer } from '../testing/playServer';

const day = (count) => daysAfter('2027-01-01T00:00:00.000Z', count);
const PATH = '/api/plans/notifications/play';
const folder = mkdtempSync(join(tmpdir(), 'play-'));
let play, server, user, token;

beforeAll(async () => {
  play = await startPlayServer(folder);
  server = await startTestServer({ env: { ...play.env, LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  await Promise.all([server.close(), play.close()]);
  rmSync(folder, { recursive: true });
});
beforeEach(async () => {
  server.clock.set(day(0));
  play.failing = null;
  user = await server.signIn();
  token = randomUUID();
});

function sell(state, item = {}, rest = {}) {
  play.purchases.set(token, {
    startTime: '2027-01-01T00:00:00Z',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId },
    ...play.purchases.get(token),
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      {
        productId: 'solo_monthly',
        expiryTime: day(30),
        autoRenewingPlan: { autoRenewEnabled: true },
        ...item,
      },
    ],
    ...rest,
  });
}
const redeem = (who = user, purchaseToken = token) =>
  who.post('/api/plans/receipts', { store: 'play', purchaseToken });
async function notify(notificationType = 2, claims = {}) {
  const sender = await play.pushToken({ aud: server.services.config.publicUrl + PATH, ...claims });
  const news = {
    packageName: 'app.teenbudgetplanner',
    subscriptionNotification: { notificationType, purchaseToken: token },
  };
  return server.withToken(sender).post(PATH, { message: { data: btoa(JSON.stringify(news)) } });
}
const acknowledgements = () => play.acknowledged.filter((one) => one === token).length;
const plan = () => planOf(server, user);

test('a purchase is read, granted, then acknowledged once', async () => {
  sell('ACTIVE', { offerPhase: { freeTrial: {} } });
  expect((await redeem()).json()).toEqual({ outcome: 'active' });
  await redeem();
  expect(await plan()).toMatchObject({ state: 'trial', premium: true, trialUsed: true });
  expect(acknowledgements()).toBe(1);
});

test('a pending purchase is neither granted nor acknowledged until it goes through', async () => {
  sell('PENDING', { expiryTime: undefined }, { startTime: undefined });
  expect((await redeem()).json()).toEqual({ outcome: 'pending' });
  expect(await plan()).toMatchObject({ state: 'pending', premium: false });
  expect(acknowledgements()).toBe(0);

  sell('ACTIVE', {}, { startTime: day(0) });
  await notify(4);
  expect(await plan()).toMatchObject({ state: 'active', premium: true, waitingFor: null });
  expect(acknowledgements()).toBe(1);
});

test.each([
  ['CANCELED', { autoRenewingPlan: {} }, 10, 'cancelled', true],
  ['IN_GRACE_PERIOD', { expiryTime: day(37) }, 31, 'grace', true],
  ['ON_HOLD', {}, 38, 'retry', false],
  ['PAUSED', {}, 30, 'expired', false],
  ['EXPIRED', {}, 30, 'expired', false],
  ['SOMETHING_NEW', {}, 10, 'expired', false],
])('%s is followed, and hearing it again changes nothing', async (playState, item, on, state, premium) => {
  sell('ACTIVE');
  await redeem();
  server.clock.set(day(on));
  sell(playState, item);
  await notify();
  const first = await plan();
  expect(first).toMatchObject({ state, premium });
  server.clock.set(day(on + 1));
  await notify(4);
  expect(await plan()).toEqual(first);
});

test('a pending purchase that a parent declines is news', async () => {
  sell('PENDING', { expiryTime: undefined }, { startTime: undefined });
  await redeem();
  sell('PENDING_PURCHASE_CANCELED', { expiryTime: undefined });
  await notify(20);
  expect(await plan()).toMatchObject({ state: 'free', closedRequest: { isDeclined: true } });
});

test.each(['account', 'token'])(
  'bought again in the Play Store, it finds its owner by the old %s',
  async (by) => {
    sell('EXPIRED', { expiryTime: day(0) });
    await redeem();
    const outOfAppPurchaseContext =
      by === 'token'
        ? { expiredPurchaseToken: token }
        : { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId } };
    token = randomUUID();
    sell(
      'ACTIVE',
      { productId: 'solo_yearly' },
      { externalAccountIdentifiers: undefined, outOfAppPurchaseContext },
    );
    await notify(4);
    expect(await plan()).toMatchObject({ state: 'active', premium: true, subscription: { period: 'year' } });
    expect(acknowledgements()).toBe(1);
  },
);

test('a refund ends the plan, and a later restore still calls it a refund', async () => {
  sell('ACTIVE');
  await redeem();
  server.clock.set(day(3));
  sell('EXPIRED', { expiryTime: day(3) });
  await notify(12);
  expect((await redeem()).json()).toEqual({ outcome: 'ended' });
  expect(await plan()).toMatchObject({ state: 'refunded', premium: false });
});

test('a replaced token is worth nothing, and Family to Solo waits for the renewal', async () => {
  sell('ACTIVE', { productId: 'family_monthly', expiryTime: day(90) });
  await redeem();
  const oldToken = token;
  token = randomUUID();
  const lineItems = [
    { productId: 'solo_monthly', autoRenewingPlan: { autoRenewEnabled: true } },
    {
      productId: 'family_monthly',
      expiryTime: day(30),
      deferredItemReplacement: { productId: 'solo_monthly' },
    },
  ];
  sell('ACTIVE', {}, { lineItems, linkedPurchaseToken: oldToken, externalAccountIdentifiers: undefined });
  await notify(4);
  expect((await redeem(user, oldToken)).json()).toEqual({ outcome: 'ended' });
  expect((await plan()).subscription).toMatchObject({ plan: 'family', renewsAs: 'solo', expiresAt: day(30) });
});

test('unknown, test, other products’ and other accounts’ tokens grant nothing', async () => {
  expect((await redeem()).statusCode).toBe(400);
  expect((await redeem(user, '../other')).statusCode).toBe(400);
  sell('ACTIVE', { productId: 'coins' });
  expect((await redeem()).statusCode).toBe(400);
  sell('ACTIVE', {}, { testPurchase: {} });
  expect((await redeem()).statusCode).toBe(400);
  expect((await plan()).premium).toBe(false);

  sell('ACTIVE', {}, { testPurchase: undefined });
  const other = await server.signIn();
  expect((await redeem(other)).statusCode).toBe(409);
  expect((await planOf(server, other)).premium).toBe(false);
});

test('when Google fails, the notification is refused so that it comes again', async () => {
  sell('ACTIVE');
  play.failing = 'subscriptionsv2';
  expect((await notify()).statusCode).toBe(502);
  expect((await plan()).premium).toBe(false);
  play.failing = ':acknowledge';
  expect((await notify()).statusCode).toBe(502);
  expect((await plan()).premium).toBe(true);
  play.failing = null;
  expect((await notify()).statusCode).toBe(200);
  expect(acknowledgements()).toBe(1);
});

test.each([
  { email: 'other@example.com' },
  { aud: 'elsewhere' },
  { iss: 'other' },
  { exp: 1 },
  { email_verified: false },
])('a push signed with %j is refused', async (claims) => {
  sell('ACTIVE');
  expect((await notify(4, claims)).statusCode).toBe(401);
  expect((await plan()).premium).toBe(false);
});

test('refunds and a renewal whose notifications were lost are found within the hour, also after an outage', async () => {
  const buyers = [];
  for (let count = 0; count < 3; count += 1) {
    [user, token] = [await server.signIn(), randomUUID()];
    buyers.push([user, token]);
    sell('ACTIVE');
    await redeem();
  }
  await server.runJob('check-play');
  for ([user, token] of buyers.slice(0, 2)) {
    sell('EXPIRED', { expiryTime: day(5) });
    play.voided.push({ token, at: Date.parse(day(5)) });
  }
  server.clock.set(day(6));
  play.failing = 'voidedpurchases';
  await expect(server.runJob('check-play')).rejects.toThrow();
  play.failing = null;
  server.clock.set(day(8));
  await server.runJob('check-play');
  for ([user] of buyers.slice(0, 2))
    expect(await plan()).toMatchObject({ state: 'refunded', premium: false });

  [user, token] = buyers[2];
  sell('ACTIVE', { expiryTime: day(60) });
  server.clock.set(day(30.04));
  await server.runJob('check-play');
  expect(await plan()).toMatchObject({ state: 'active', premium: true });
});

test('half-made store settings stop the server, and are named', () => {
  expect(() => planSettings({ ...play.env, PLAY_PUSH_ACCOUNT: '' })).toThrow(/PLAY_PUSH_ACCOUNT: needed/);
  expect(() => planSettings({ APP_STORE_ROOT_CERT: play.env.PLAY_SERVICE_ACCOUNT })).toThrow(
    /APP_STORE_ROOT_CERT: expected the path of a certificate/,
  );
});
