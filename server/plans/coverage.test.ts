import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { users } from '../db/schema/accounts';
import { startTestServer } from '../testing';
import { grantPlan } from './testing/grantPlan';
import { planOf } from './testing/planOf';

// Who is linked to whom is given here; making and ending links has tests of its own.
const family = vi.hoisted(() => ({ parents: [], teen: null }));
vi.mock('./family', () => ({
  activeParentsOf: async (_, id) => (id === family.teen.id ? family.parents : []),
  activeTeensOf: async (_, id) => (family.parents.some((parent) => parent.id === id) ? [family.teen] : []),
}));

let server, mom, dad, teen;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-01-01T12:00:00Z');
  [mom, dad, teen] = [await server.signIn(), await server.signIn(), await server.signIn()];
  family.teen = { id: teen.userId, displayName: 'Maya' };
  family.parents = [
    { id: mom.userId, displayName: 'Mom' },
    { id: dad.userId, displayName: 'Dad' },
  ];
});

const buy = (who, plan) => who.post('/test-store/purchases', { plan, answer: 'approve' });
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
  await mom.post('/test-store/actions', { action: 'refund' });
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

  family.parents.shift();
  await server.services.db.delete(users).where(eq(users.id, mom.userId));
  await dad.post('/plans/refresh', {});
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
