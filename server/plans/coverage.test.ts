import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { todosOf } from '@/core/whole/todos/todos';
import { profiles } from '../db/schema/budget';
import { link, member } from '../family/testing/family';
import { liveRows } from '../sync/readChanges';
import { startTestServer } from '../testing';
import { grantPlan } from './testing/grantPlan';
import { planOf } from './testing/planOf';

let server, mom, dad, teen, momsLink;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-01T12:00:00Z');
  mom = await member(server, 'parent', 'Mom');
  dad = await member(server, 'parent', 'Dad');
  teen = await member(server, 'teen', 'Maya');
  momsLink = await link(teen, mom);
  await link(teen, dad);
});

const buy = (who, plan) => who.post('/api/test-store/purchases', { plan, answer: 'approve' });
const plan = (who) => planOf(server, who);

test('Family covers a linked teen and Solo does not; the teen keeps their own trial', async () => {
  await buy(mom, 'solo');
  expect(await plan(teen)).toMatchObject({ premium: false, active: false });
  await buy(mom, 'family');
  expect(await plan(teen)).toMatchObject({
    premium: true,
    active: true,
    trialUsed: false,
    coveredBy: [{ name: 'Mom' }],
  });
  await mom.post('/api/test-store/actions', { action: 'refund' });
  expect(await plan(teen)).toMatchObject({ premium: false, active: false, coverEndedAt: expect.any(String) });
});

test('the other parent is not covered, and learns that the teen is but not by whom', async () => {
  await buy(mom, 'family');
  expect(await plan(dad)).toMatchObject({
    premium: false,
    teens: [{ name: 'Maya', coveredElsewhere: true }],
  });
  expect((await dad.post('/sync', { cursor: 0, commands: [] })).body).not.toMatch(
    new RegExp(`Mom|${mom.userId}`),
  );

  await mom.delete(momsLink);
  expect((await plan(dad)).teens).toMatchObject([{ coveredElsewhere: false }]);
  expect((await plan(teen)).premium).toBe(false);
});

test('cover lasts while any parent’s plan does, and ends with no notification', async () => {
  await grantPlan(server, mom.userId, 'family', { days: 5 });
  await grantPlan(server, dad.userId, 'family', { days: 10 });
  server.clock.set('2027-01-06T12:00:00Z');
  expect(await plan(teen)).toMatchObject({ premium: true, coveredBy: [{ name: 'Dad' }] });
  server.clock.set('2027-01-11T12:00:00Z');
  expect(await plan(teen)).toMatchObject({ premium: false, active: false });
});

test('two parents who buy at the same moment both show on the teen’s plan', async () => {
  await Promise.all([buy(mom, 'family'), buy(dad, 'family')]);
  expect((await plan(teen)).coveredBy).toHaveLength(2);
});

test('a teen who links while the parent buys is covered', async () => {
  const sibling = await member(server, 'teen', 'Sam');
  await Promise.all([link(sibling, mom), buy(mom, 'family')]);
  expect(await plan(sibling)).toMatchObject({ premium: true, active: true });
});

test('a refresh picks up a parent’s new name', async () => {
  await buy(mom, 'family');
  await server.services.db
    .update(profiles)
    .set({ displayName: 'Ana' })
    .where(eq(profiles.userId, mom.userId));
  await teen.post('/api/plans/refresh', {});
  expect((await plan(teen)).coveredBy).toMatchObject([{ name: 'Ana' }]);
});

test.each(['cancel', 'failRenewal', 'solo'])(
  'after a parent’s %s, the teen learns when cover ends',
  async (step) => {
    await buy(mom, 'family');
    expect((await plan(teen)).coverEndsAt).toBeNull();
    await (step === 'solo' ? buy(mom, 'solo') : mom.post('/api/test-store/actions', { action: step }));
    const endsOn = step === 'failRenewal' ? '01-17' : '01-31';
    expect((await plan(teen)).coverEndsAt).toBe(`2027-${endsOn}T12:00:00.000Z`);
  },
);

/** What Home says of asking a parent to pay. */
async function cardsOf({ userId }) {
  const ledger = ledgerOf(await liveRows(server.services.db, userId));
  return todosOf(ledger, '2027-01-02').flatMap(({ kind, name, news }) => {
    if (kind === 'askToPay') return `${name} asks`;
    return news && news.kind !== 'joined' ? `${news.fromName} ${news.kind}` : [];
  });
}

test('a request to pay reaches that parent alone, and the teen hears each answer', async () => {
  const ask = `${momsLink}/ask-to-pay`;
  const asked = async () =>
    (await teen.get('/api/family')).json().parents.filter(({ isAskedToPay }) => isAskedToPay);
  expect((await mom.post(ask)).statusCode).toBe(404);
  await teen.post(ask);
  expect([await cardsOf(mom), await cardsOf(dad)]).toEqual([['Maya asks'], []]);
  expect(await asked()).toMatchObject([{ name: 'Mom' }]);

  expect((await dad.delete(ask)).statusCode).toBe(404);
  await mom.delete(ask);
  expect([await cardsOf(mom), await cardsOf(teen), await asked()]).toEqual([[], ['Mom declinedToPay'], []]);

  await teen.post(ask);
  await buy(dad, 'family');
  expect([await cardsOf(mom), await cardsOf(teen), await asked()]).toEqual([[], ['Dad covered'], []]);
  expect((await teen.post(ask)).statusCode).toBe(409);
  await dad.post('/api/test-store/actions', { action: 'expire' });
  expect([await cardsOf(mom), await cardsOf(teen)]).toEqual([[], []]);
});

test('a teen who buys their own plan has stopped asking', async () => {
  await teen.post(`${momsLink}/ask-to-pay`);
  await buy(teen, 'solo');
  expect(await cardsOf(mom)).toEqual([]);
});
