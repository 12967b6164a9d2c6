import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { yearlySaving } from '@/core/features/plans/choices';
import { startAppleServer } from '@/server/plans/testing/appleServer';
import { planOf } from '@/server/plans/testing/planOf';
import { startPlayServer } from '@/server/plans/testing/playServer';
import { liveRows } from '@/server/sync/readChanges';
import { startTestServer } from '@/server/testing';
import { createBilling } from './createBilling';
import { appStorefront, playStorefront } from './phoneStorefronts';
import { scriptedAppStore, scriptedPlay } from './testing/scriptedBridges';
import { testStorefront, useTestSheet } from './testStorefront';

// The app's billing code against the real server. Only the phone around it is replaced.

const phone = vi.hoisted(() => ({}));
vi.mock('@/src/api/http', () => ({ http: { request: (config) => phone.request(config) } }));
vi.mock('@/src/api/deviceName', () => ({ deviceName: 'Phone' }));
vi.mock('@/src/store/session', () => ({
  useSession: { getState: () => ({ session: { user: { id: phone.user.userId } } }) },
}));
vi.mock('@/src/store/budget', () => ({ syncNow: () => phone.sync(), useBudget: { getState: () => phone } }));
vi.mock('@/src/platform/deviceStorage', () => ({
  deviceStorage: {
    set: async (key, value) => void (phone.stored = [[key, value]]),
    entries: async () => phone.stored,
  },
}));

const DAY = 86_400_000;
const folder = mkdtempSync(join(tmpdir(), 'billing-'));
let server, apple, play, user, stopWatching;

beforeAll(async () => {
  [apple, play] = await Promise.all([startAppleServer(folder), startPlayServer(folder)]);
  server = await startTestServer({ env: { ...play.env, ...apple.env }, now: new Date() });
});
afterAll(async () => {
  await Promise.all([server.close(), play.close(), apple.close()]);
  rmSync(folder, { recursive: true });
});
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  server.clock.set(new Date());
  user = await server.signIn();
});
afterEach(() => {
  stopWatching();
  vi.useRealTimers();
});

/** Starts the app, which forgets whatever it held in memory. `unreachable` matches the calls that get no answer. */
async function launch(storefront, who = user) {
  stopWatching?.();
  Object.assign(phone, {
    user: who,
    stored: [],
    unreachable: null,
    async request({ method, url, data }) {
      if (phone.unreachable?.test(url)) throw new Error('Network Error');
      const answer = await who[method](url, data);
      const response = { status: answer.statusCode, data: answer.json() };
      if (response.status >= 400) throw Object.assign(new Error('Refused'), { response });
      return response;
    },
    sync: async () => void (phone.ledger = ledgerOf(await liveRows(server.services.db, who.userId))),
  });
  await phone.sync();
  const billing = createBilling([storefront]);
  stopWatching = billing.watch();
  return billing;
}

const plan = (who = user) => planOf(server, who);
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });

const STORES = {
  'the test store'() {
    const store = {
      answer: 'approve',
      held: [],
      storefront: () => testStorefront,
      approve: () => user.post('/api/test-store/actions', { action: 'approve' }),
      announce() {},
    };
    onTestFinished(useTestSheet.subscribe(({ open }) => open?.answer(store.answer)));
    return store;
  },
  'the App Store'() {
    const store = scriptedAppStore(apple.signer, server.clock);
    return Object.assign(store, { storefront: () => appStorefront(store.bridge()) });
  },
  'Google Play'() {
    const store = scriptedPlay(play, server.clock);
    return Object.assign(store, { storefront: () => playStorefront(store.bridge()) });
  },
};

describe.each(Object.keys(STORES))('with %s', (name) => {
  let store, billing;
  const unfinished = () => store.held.filter(({ isFinished }) => !isFinished);
  const expectDelivered = () =>
    eventually(async () => {
      expect(await plan()).toMatchObject({ plan: 'solo', premium: true, waitingFor: null });
      expect(unfinished()).toEqual([]);
    });
  beforeEach(async () => {
    store = STORES[name]();
    billing = await launch(store.storefront());
  });

  test('four products are offered with a trial, which is offered once', async () => {
    const { offers } = await billing.getPlans();
    expect(offers.map(({ plan, period, price, trialDays }) => [plan, period, price, trialDays])).toEqual([
      ['solo', 'month', '$3.99', 30],
      ['solo', 'year', '$29.99', 30],
      ['family', 'month', '$6.99', 30],
      ['family', 'year', '$49.99', 30],
    ]);
    expect([yearlySaving(offers, 'solo'), yearlySaving(offers, 'family')]).toEqual([37, 40]);

    expect(await billing.purchase('solo', 'year')).toBe('purchased');
    await expectDelivered();
    expect(await plan()).toMatchObject({
      state: 'trial',
      subscription: { period: 'year', renewsEvery: 'year' },
    });
    expect((await billing.getPlans()).offers.filter(({ trialDays }) => trialDays)).toEqual([]);
  });

  test('a cancelled or failed purchase changes nothing', async () => {
    store.answer = 'cancel';
    expect(await billing.purchase('solo')).toBe('cancelled');
    store.answer = 'fail';
    await expect(billing.purchase('solo')).rejects.toThrow(/didn’t go through|couldn’t finish/);
    expect(await plan()).toMatchObject({ state: 'free', premium: false });
  });

  test('killed between paying and verifying, the plan starts at the next launch', async () => {
    phone.unreachable = /plans\/receipts/;
    expect(await billing.purchase('solo')).toBe('unconfirmed');
    expect(unfinished()).toEqual(store.held);
    await launch(store.storefront());
    await expectDelivered();
  });

  test('offline nothing is sold, and a purchase cut off by it is sent once the server answers', async () => {
    phone.unreachable = /./;
    await expect(billing.getPlans()).rejects.toThrow('Offline — try again');
    await expect(billing.purchase('solo')).rejects.toThrow('Offline — try again');
    expect(store.held).toEqual([]);

    phone.unreachable = /plans\/receipts/;
    await billing.purchase('solo');
    phone.unreachable = null;
    vi.advanceTimersByTime(15_000);
    await expectDelivered();
  });

  test.each(['open', 'closed'])(
    'approved days later with the app %s, the plan starts by itself',
    async (app) => {
      store.answer = 'ask';
      expect(await billing.purchase('solo')).toBe('pending');
      expect(await plan()).toMatchObject({ state: 'pending', premium: false });
      server.clock.advance(3 * DAY);
      expect(await plan()).toMatchObject({ closedRequest: { plan: 'solo' }, premium: false });

      const purchase = await store.approve();
      if (app === 'open') store.announce(purchase);
      else await launch(store.storefront());
      await expectDelivered();
      expect((await plan()).closedRequest).toBeNull();
    },
  );

  test('a purchase that the server never heard of is restored on another device', async () => {
    expect(await billing.restore()).toBe('none');
    phone.unreachable = /plans\/receipts/;
    await billing.purchase('solo');
    const tablet = await launch({ ...store.storefront(), watch: undefined }, await server.signIn(user.email));
    expect(await tablet.restore()).toBe('restored');
    await expectDelivered();
  });

  test('another account on the same device cannot restore it', async () => {
    await billing.purchase('solo');
    const [{ stored }, other] = [phone, await server.signIn()];
    const sameDevice = await launch(store.storefront(), other);
    phone.stored = stored;
    await expect(sameDevice.restore()).rejects.toThrow('belongs to another account');
    expect((await plan(other)).premium).toBe(false);
  });

  test('Solo to Family starts at once, and is paid for', async () => {
    await billing.purchase('solo');
    server.clock.advance(1000);
    expect(await billing.purchase('family', 'year')).toBe('purchased');
    expect(await plan()).toMatchObject({ plan: 'family', state: 'active', subscription: { period: 'year' } });
  });
});

test.each([
  ['solo', 'family', 'month', false],
  ['solo', 'solo', 'year', true],
  ['family', 'solo', 'month', true],
])(
  'Google Play is told what %s to %s by the %s replaces, and when',
  async (from, to, period, waitsForRenewal) => {
    const store = STORES['Google Play']();
    const billing = await launch(store.storefront());
    await billing.purchase(from);
    const [{ proof }] = store.held;
    await billing.purchase(to, period);
    expect(store.orders[1]).toMatchObject({ replaces: proof, waitsForRenewal, offerToken: 'plain' });
  },
);

test('an account that has had its trial pays from the first day on a new Apple Account', async () => {
  await user.post('/api/test-store/purchases', { plan: 'solo', answer: 'approve' });
  await user.post('/api/test-store/actions', { action: 'expire' });
  const store = STORES['the App Store']();
  expect(await (await launch(store.storefront())).purchase('solo')).toBe('purchased');
  expect((await plan()).state).toBe('active');
  const { payload } = await jwtVerify(store.orders[0].noTrialSignature, apple.purchaseKey, {
    audience: 'introductory-offer-eligibility',
    issuer: 'issuer',
  });
  expect(payload).toMatchObject({ productId: 'solo_monthly', allowIntroductoryOffer: false });
});
