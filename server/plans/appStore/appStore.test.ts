import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { users } from '../../db/schema/accounts';
import { member } from '../../family/testing/family';
import { startTestServer } from '../../testing';
import { liveRows } from '../../sync/readChanges';
import { planSettings } from '../settings';
import { startAppleServer } from '../testing/appleServer';
import { planOf } from '../testing/planOf';
import { createSigner, sign } from '../testStore/signer';
import { createIssuer, openSigned } from './signedData';

const day = (count) => Date.UTC(2027, 0, 1 + count);
const APP = { bundleId: 'app.teenbudgetplanner', environment: 'Production', appAppleId: 1234 };
const TRIAL = { offerType: 1, offerDiscountType: 'FREE_TRIAL' };
const folder = mkdtempSync(join(tmpdir(), 'app-store-'));
let store, apple, server, user, originalTransactionId;

beforeAll(async () => {
  store = await startAppleServer(folder);
  apple = store.signer;
  server = await startTestServer({ env: { ...store.env, LOG_LEVEL: 'silent' } });
});
afterAll(async () => {
  await Promise.all([server.close(), store.close()]);
  rmSync(folder, { recursive: true });
});
beforeEach(async () => {
  travel(0);
  user = await server.signIn();
  originalTransactionId = randomUUID();
});

const travel = (count) => server.clock.set(new Date(day(count)));
const signed = (fields, signer = apple) =>
  sign(signer, { ...APP, originalTransactionId, signedDate: server.clock.now().getTime(), ...fields });
const sale = (fields = {}, signer = apple) =>
  signed(
    {
      productId: 'solo_monthly',
      purchaseDate: day(0),
      expiresDate: day(30),
      appAccountToken: user.userId,
      ...fields,
    },
    signer,
  );
const redeem = async (transaction, who = user) =>
  who.post('/api/plans/receipts', { store: 'app_store', signedTransaction: await transaction });
const notification = async (notificationType, fields = {}, renewal = {}) =>
  signed({
    notificationType,
    notificationUUID: randomUUID(),
    data: {
      ...APP,
      signedTransactionInfo: await sale(fields),
      signedRenewalInfo: await signed({ autoRenewStatus: 1, ...renewal }),
    },
  });
const deliver = async (payload) =>
  server.anonymous.post('/api/plans/notifications/app-store', { signedPayload: await payload });
const plan = (who = user) => planOf(server, who);
const isUser = () => eq(users.id, user.userId);

test('a receipt sets the plan and its end on the account, and access stops then with no notification', async () => {
  expect((await redeem(sale())).json()).toEqual({ outcome: 'active' });
  const [account] = await server.services.db.select().from(users).where(isUser());
  expect(account).toMatchObject({ plan: 'solo', planExpiresAt: new Date(day(30)) });
  server.clock.set(new Date(day(30) - 1));
  expect(await plan()).toMatchObject({ state: 'active', premium: true });
  travel(30);
  expect(await plan()).toMatchObject({ state: 'unchecked', premium: false });
  await user.post('/api/plans/refresh', {});
  expect(await plan()).toMatchObject({ state: 'expired', active: false });
});

describe('grants nothing for', () => {
  const withPart = async (index, part) => (await sale()).split('.').with(index, part).join('.');
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  test.each([
    ['text that is no receipt', async () => 'hello'],
    ['an edited payload', async () => withPart(1, (await sale({ expiresDate: day(900) })).split('.')[1])],
    [
      'no signature',
      async () => `${encode({ alg: 'none', x5c: apple.chain })}.${(await sale()).split('.')[1]}.`,
    ],
    ['another root', async () => sale({}, await createSigner())],
    [
      'the real chain with another key',
      async () => sale({}, { ...(await createSigner()), chain: apple.chain }),
    ],
    [
      'a stranger’s certificate under the real authority',
      async () => {
        const { chain, privateKey } = await createSigner();
        return sale({}, { privateKey, chain: apple.chain.with(0, chain[0]) });
      },
    ],
    ['a short chain', () => sale({}, { ...apple, chain: apple.chain.slice(0, 2) })],
    ['another app', () => sale({ bundleId: 'com.example.other' })],
    ['the sandbox', () => sale({ environment: 'Sandbox' })],
    ['an environment that Apple does not sign', () => sale({ environment: 'LocalTesting' })],
    ['another product', () => sale({ productId: 'coins' })],
  ])('%s', async (_, make) => {
    expect((await redeem(make())).statusCode).toBe(400);
    expect(await plan()).toMatchObject({ state: 'free', premium: false });
  });

  test.each([{ expiresDate: day(0) }, { revocationDate: day(0) }, { isUpgraded: true }])(
    '%j',
    async (fields) => {
      expect((await redeem(sale(fields))).json()).toEqual({ outcome: 'ended' });
      expect((await plan()).premium).toBe(false);
    },
  );

  test.each([
    { signerOid: '1.2.3' },
    { authorityOid: '1.2.3' },
    { authorityMaySign: false },
    { notAfter: new Date(day(-1)) },
  ])('a chain to a trusted root with %j', async (fault) => {
    const signer = await createSigner(fault);
    const root = Buffer.from(signer.chain[2], 'base64');
    const issuer = createIssuer({
      ...APP,
      root,
      appId: 1234,
      environments: ['Production'],
      checksOnline: false,
    });
    await expect(openSigned('Transaction', await sale({}, signer), [issuer], z.object({}))).rejects.toThrow(
      'couldn’t confirm',
    );
  });

  test('renewal details from another subscription', async () => {
    const grace = {
      originalTransactionId: 'other',
      isInBillingRetryPeriod: true,
      gracePeriodExpiresDate: day(99),
    };
    expect((await deliver(notification('DID_FAIL_TO_RENEW', {}, grace))).statusCode).toBe(400);
    expect((await plan()).premium).toBe(false);
  });

  test('a request to a parent, or a sync command', async () => {
    await user.post('/api/plans/requests', { plan: 'family' });
    const command = {
      id: randomUUID(),
      name: 'setPlan',
      args: { plan: 'family' },
      at: new Date(day(0)),
      day: '2027-01-01',
    };
    await user.post('/sync', { cursor: 0, commands: [command] });
    expect(await plan()).toMatchObject({ state: 'pending', premium: false });
  });
});

test.each([
  ['the signer’s certificate is revoked', { revoked: 2 }, 400],
  ['its authority’s is', { revoked: 1 }, 400],
  ['Apple cannot be asked', { isDown: true }, 503],
])('a receipt grants nothing when %s', async (_, fault, status) => {
  // The verifier remembers a good chain for 15 minutes.
  const fresh = await startTestServer({ env: { ...store.env, LOG_LEVEL: 'silent' } });
  onTestFinished(() => (Object.assign(store, { revoked: null, isDown: false }), fresh.close()));
  user = await fresh.signIn();
  Object.assign(store, fault);
  expect((await redeem(sale())).statusCode).toBe(status);
  expect((await planOf(fresh, user)).premium).toBe(false);
  Object.assign(store, { revoked: null, isDown: false });
  expect((await redeem(sale())).json()).toEqual({ outcome: 'active' });
});

test('a refund whose notification was lost is found within the hour, also after an outage', async () => {
  await redeem(sale());
  await server.runJob('check-app-store');
  travel(3);
  for (const fields of [{ productId: 'coins' }, { revocationDate: day(3) }])
    store.history.push({ at: day(3), signedPayload: await notification('REFUND', fields) });
  travel(4);
  store.isDown = true;
  await expect(server.runJob('check-app-store')).rejects.toThrow();
  store.isDown = false;
  expect((await plan()).premium).toBe(true);
  travel(6);
  await server.runJob('check-app-store');
  expect(await plan()).toMatchObject({ state: 'refunded', premium: false });
});

test.each(['APP_STORE_APP_ID', 'APP_STORE_PURCHASE_KEY'])('the server does not start without %s', (name) => {
  expect(() => planSettings({ ...store.env, [name]: '' })).toThrow(`${name}: needed`);
});

test('notifications carry a plan through its life, and hearing them again backwards changes nothing', async () => {
  const second = { purchaseDate: day(30), expiresDate: day(60) };
  const third = { purchaseDate: day(80), expiresDate: day(110), productId: 'family_monthly' };
  const retry = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(76) };
  const heard = [];
  for (const [on, type, fields, renewal, state, premium] of [
    [0, 'SUBSCRIBED', TRIAL, {}, 'trial', true],
    [30, 'DID_RENEW', second, {}, 'active', true],
    [35, 'DID_CHANGE_RENEWAL_STATUS', second, { autoRenewStatus: 0 }, 'cancelled', true],
    [36, 'DID_CHANGE_RENEWAL_STATUS', second, {}, 'active', true],
    [60, 'DID_FAIL_TO_RENEW', second, retry, 'grace', true],
    [76, 'GRACE_PERIOD_EXPIRED', second, retry, 'retry', false],
    [80, 'DID_RENEW', third, {}, 'active', true],
    [81, 'REFUND', { ...second, revocationDate: day(81) }, {}, 'active', true],
    [82, 'REFUND', { ...third, revocationDate: day(82) }, {}, 'refunded', false],
    [83, 'REFUND_REVERSED', third, {}, 'active', true],
    [110, 'EXPIRED', third, { autoRenewStatus: 0 }, 'expired', false],
  ]) {
    travel(on);
    heard.unshift(await notification(type, fields, renewal));
    expect((await deliver(heard[0])).statusCode).toBe(200);
    const current = await plan();
    expect(current, `${type} on day ${on}`).toMatchObject({ state, premium });
    for (const payload of heard.slice(0, 3)) await deliver(payload);
    expect(await plan()).toEqual(current);
  }
});

test('cancelling in the grace period keeps the access that was shown', async () => {
  travel(30);
  const grace = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(46) };
  await deliver(notification('DID_FAIL_TO_RENEW', {}, grace));
  travel(32);
  await deliver(notification('EXPIRED', {}, { autoRenewStatus: 0 }));
  expect(await plan()).toMatchObject({ state: 'cancelled', premium: true });
  travel(46);
  expect(await plan()).toMatchObject({ state: 'expired', premium: false });
});

test('a withdrawn consent signs the child out and unlinks their bank, once', async () => {
  const download = () =>
    sign(apple, {
      ...APP,
      receiptType: 'Production',
      appTransactionId: user.userId,
      receiptCreationDate: day(0),
    });
  const open = async (who) => who.post('/api/plans/downloads', { signedDownload: await download() });
  const linkedBanks = async (who) =>
    (await liveRows(server.services.db, who.userId, ['bankAccounts'])).filter(
      ({ row }) => row.status !== 'unlinked',
    );
  user = await member(server, 'teen');
  const parent = await member(server, 'parent');
  await redeem(sale());
  const timeZone = 'UTC';
  await server.anonymous.post((await user.post('/api/bank/link', { timeZone, returnTo: 'app' })).json().url);
  await user.post('/api/bank/sync', { timeZone });
  expect(await linkedBanks(user)).not.toEqual([]);
  for (const who of [user, parent]) await open(who);

  travel(1);
  const appData = { ...APP, signedAppTransactionInfo: await download() };
  const withdrawal = await signed({ notificationType: 'RESCIND_CONSENT', appData });
  expect((await deliver(withdrawal)).statusCode).toBe(200);
  expect((await user.get('/api/family')).statusCode).toBe(401);
  expect((await parent.get('/api/family')).statusCode).toBe(200);
  expect(await linkedBanks(user)).toEqual([]);

  travel(2);
  const back = await server.signIn(user.email);
  await open(back);
  await deliver(withdrawal);
  expect((await back.get('/api/family')).statusCode).toBe(200);
});

test('a notification about no purchase is accepted', async () => {
  expect((await deliver(signed({ notificationType: 'TEST', data: APP }))).statusCode).toBe(200);
});

test('a receipt belongs to its buyer, even when someone else shows it first', async () => {
  const other = await server.signIn();
  const answer = await redeem(sale(), other);
  expect([answer.statusCode, answer.json().message]).toEqual([
    409,
    expect.stringContaining('another account'),
  ]);
  expect([(await plan(other)).premium, (await plan()).premium]).toEqual([false, true]);
});

test('of two accounts that show an unmarked receipt at once, one gets it', async () => {
  const receipt = await sale({ appAccountToken: undefined });
  const answers = await Promise.all([redeem(receipt), redeem(receipt, await server.signIn())]);
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test('a subscription bought again from another account moves to it, and the old receipt cannot take it back', async () => {
  const old = await sale();
  await redeem(old);
  travel(40);
  const other = await server.signIn();
  await redeem(sale({ purchaseDate: day(40), expiresDate: day(70), appAccountToken: other.userId }), other);
  expect((await redeem(old)).statusCode).toBe(409);
  expect([(await plan(other)).premium, (await plan()).premium]).toEqual([true, false]);
});

test('a refund outlives the account, so the first receipt cannot be used again', async () => {
  const receipt = await sale();
  await redeem(receipt);
  await server.services.db.delete(users).where(isUser());
  travel(1);
  await deliver(notification('REFUND', { revocationDate: day(1) }));
  expect((await redeem(receipt, await server.signIn())).json()).toEqual({ outcome: 'ended' });
});

test.each(['account', 'subscription'])(
  'a second trial for one %s gives nothing until it is paid for',
  async (same) => {
    await redeem(sale(TRIAL));
    travel(40);
    if (same === 'account') originalTransactionId = randomUUID();
    else user = await server.signIn();
    expect((await redeem(sale({ ...TRIAL, purchaseDate: day(40), expiresDate: day(70) }))).statusCode).toBe(
      409,
    );
    expect((await plan()).premium).toBe(false);
    travel(70);
    await deliver(notification('DID_RENEW', { purchaseDate: day(70), expiresDate: day(100) }));
    expect(await plan()).toMatchObject({ state: 'active', premium: true });
  },
);
