import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { profiles } from '../db/schema/budget';
import { link, member } from '../family/testing/family';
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
  expect(await plan(teen)).toMatchObject({ premium: false, active: false });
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
