import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildApp } from '../../app';
import { users } from '../../db/schema/accounts';
import { startTestServer } from '../../testing';
import { planOf } from '../testing/planOf';

let server, user;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  travel('01-01');
  user = await server.signIn();
});

const at = (date) => `2027-${date}T12:00:00.000Z`;
const travel = (date) => server.clock.set(at(date));
const buy = async (plan, answer = 'approve', who = user) =>
  (await who.post('/api/test-store/purchases', { plan, answer })).json();
const act = (action, who = user) => who.post('/api/test-store/actions', { action });
const offers = async (who = user) => (await who.get('/api/test-store/account')).json().offers;
const plan = (who = user) => planOf(server, who);
async function restore(who, lastOnDevice) {
  const { signed } = (await who.post('/api/test-store/receipts', { lastOnDevice })).json();
  return who.post('/api/plans/receipts', signed.receipt);
}
async function passTimeTo(date) {
  travel(date);
  await server.runJob('test-store-renewals');
}

/** Another server process on the same database. */
async function secondProcess(mode) {
  const { services } = server;
  const app = await buildApp({
    ...services,
    config: { ...services.config, mode },
    jobs: { every() {}, everyInParts() {} },
  });
  const headers = { authorization: `Bearer ${user.token}` };
  return {
    post: (url, payload) => app.inject({ method: 'POST', url, payload, headers }),
    close: () => app.close(),
  };
}

test('a 30-day trial turns into a paid month, and is offered once', async () => {
  expect((await offers()).map(({ trialDays }) => trialDays)).toEqual([30, 30, 30, 30]);
  await buy('solo');
  expect(await plan()).toMatchObject({
    state: 'trial',
    premium: true,
    subscription: { expiresAt: at('01-31') },
  });
  await passTimeTo('01-31');
  expect(await plan()).toMatchObject({
    state: 'active',
    premium: true,
    subscription: { expiresAt: at('02-28') },
  });
  await act('expire');
  expect((await offers()).map(({ trialDays }) => trialDays)).toEqual([null, null, null, null]);
  await buy('family');
  expect(await plan()).toMatchObject({ state: 'active', plan: 'family' });
});

test('Solo to Family is at once, and Family to Solo at the renewal', async () => {
  await buy('solo');
  travel('01-10');
  await buy('family');
  expect(await plan()).toMatchObject({ state: 'active', plan: 'family' });
  await buy('solo');
  await passTimeTo('02-09');
  expect(await plan()).toMatchObject({ plan: 'family', subscription: { renewsAs: 'solo' } });
  await passTimeTo('02-10');
  expect(await plan()).toMatchObject({ state: 'active', plan: 'solo' });
});

test('a cancelled plan runs to its end and is not renewed', async () => {
  await buy('solo');
  await act('cancel');
  await passTimeTo('01-30');
  expect(await plan()).toMatchObject({ state: 'cancelled', premium: true });
  await passTimeTo('01-31');
  expect(await plan()).toMatchObject({ state: 'expired', premium: false });
  expect((await act('resume')).statusCode).toBe(409);
});

test('monthly turns yearly at the renewal, and then runs for a year', async () => {
  await buy('solo');
  await user.post('/api/test-store/purchases', { plan: 'solo', period: 'year', answer: 'approve' });
  expect((await plan()).subscription).toMatchObject({ period: 'month', renewsEvery: 'year' });
  await passTimeTo('01-31');
  expect((await plan()).subscription).toMatchObject({
    period: 'year',
    expiresAt: '2028-01-31T12:00:00.000Z',
  });
});

test('a cancelled trial has nothing to refund', async () => {
  await buy('solo');
  await act('cancel');
  expect((await user.get('/api/test-store/account')).json().actions).toEqual(['resume', 'expire']);
});

test('the panel reaches every state', async () => {
  await buy('solo', 'ask');
  expect((await plan()).state).toBe('free');
  await user.post('/api/plans/requests', { plan: 'solo' });
  expect(await plan()).toMatchObject({ state: 'pending', premium: false });
  for (const [action, state, premium] of [
    ['approve', 'trial', true],
    ['nearEnd', 'trial', true],
    ['renew', 'active', true],
    ['cancel', 'cancelled', true],
    ['resume', 'active', true],
    ['failRenewal', 'grace', true],
    ['endGrace', 'retry', false],
    ['renew', 'active', true],
    ['refund', 'refunded', false],
  ]) {
    await act(action);
    expect(await plan(), action).toMatchObject({ state, premium, trialEndsSoon: action === 'nearEnd' });
  }
});

test('a failed payment or a declined request leaves the plan as it was', async () => {
  await buy('solo');
  const { subscription } = await plan();
  expect((await buy('family', 'fail')).message).toContain('didn’t go through');
  await buy('family', 'ask');
  await user.post('/api/plans/requests', { plan: 'family' });
  await act('decline');
  expect(await plan()).toMatchObject({ subscription, waitingFor: null, closedRequest: { isDeclined: true } });
});

test.each(['the same', 'another'])(
  'after deletion, %s address restores the plan but gets no new trial',
  async (address) => {
    const { signed } = await buy('solo');
    expect((await restore(await server.signIn(), signed.id)).statusCode).toBe(409);
    await server.services.db.delete(users).where(eq(users.id, user.userId));

    travel('01-20');
    const again = await server.signIn(address === 'another' ? undefined : user.email);
    expect((await restore(again, signed.id)).json()).toEqual({ outcome: 'active' });
    expect(await plan(again)).toMatchObject({
      state: 'trial',
      trialUsed: true,
      subscription: { expiresAt: at('01-31') },
    });
    await act('expire', again);
    await buy('solo', 'approve', again);
    expect((await plan(again)).state).toBe('active');
  },
);

test('another local process trusts the same key; production trusts nothing of the test store', async () => {
  const { signed } = await buy('solo');
  const local = await secondProcess('local');
  expect((await local.post('/api/plans/receipts', signed.receipt)).json()).toEqual({ outcome: 'active' });

  const production = await secondProcess('production');
  expect((await production.post('/api/plans/receipts', signed.receipt)).statusCode).toBe(400);
  expect(
    (await production.post('/api/test-store/purchases', { plan: 'solo', answer: 'approve' })).statusCode,
  ).toBe(404);
  expect(await plan()).toMatchObject({ state: 'free', premium: false });
  await Promise.all([local.close(), production.close()]);
});
