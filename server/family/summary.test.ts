import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { addDays } from '@/core/basics/time/day';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { teenSummarySchema } from '@/core/features/family/api';
import { noPast } from '@/core/features/family/past';
import { extrasToShare } from '@/core/features/family/sharedTotals';
import { summaryFor } from '@/core/features/family/summary';
import { seededRandom } from '@/core/testing/seededRandom';
import * as readChanges from '../sync/readChanges';
import { startTestServer } from '../testing';
import { link, member } from './testing/family';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** A teen with a goal, and a way to move both their day and the server's. */
async function teenFrom(day) {
  server.clock.set(`${day}T15:00:00Z`);
  const [teen, parent] = [await member(server, 'teen', 'Maya'), await member(server, 'parent', 'Dana')];
  const { budget } = teen;
  const goalId = budget.run('goal.add', {
    id: budget.newId(),
    name: 'Car',
    targetCents: 200_000,
    startingCents: 0,
    startingSource: 'bucket',
    targetDate: null,
    icon: 'car',
  });
  const checkAll = (incomeId) =>
    budget.attempt('moves.check', { moves: BUCKETS.map((bucket) => ({ incomeId, bucket })), moved: true });
  function pass(days) {
    budget.today = addDays(budget.today, days);
    server.clock.set(`${budget.today}T15:00:00Z`);
  }
  return { teen, parent, budget, goalId, checkAll, pass };
}

it.each([
  ['America/New_York', '2027-01-16T05:00:00Z'],
  ['America/Los_Angeles', '2027-01-16T08:00:00Z'],
  ['Pacific/Guam', '2027-01-15T14:00:00Z'],
])('a parent sees a streak reset at the teen’s own midnight, in %s', async (zone, midnight) => {
  const { teen, parent, budget, checkAll, pass } = await teenFrom('2027-01-01');
  checkAll(budget.earn(10_000));
  pass(7);
  budget.earn(10_000);
  await teen.push();
  const url = await link(teen, parent);
  for (const given of [zone, 'Mars/Olympus', 'x'.repeat(5_000)])
    expect((await server.withToken(teen.token, { 'x-time-zone': given }).get('/api/family')).statusCode).toBe(
      200,
    );

  const abroad = server.withToken(parent.token, { 'x-time-zone': 'Asia/Tokyo' });
  server.clock.set(new Date(Date.parse(midnight) - 1));
  expect((await abroad.get(`${url}/summary`)).json().streak).toEqual({ current: 1, best: 1 });
  server.clock.set(midnight);
  expect((await abroad.get(`${url}/summary`)).json().streak).toEqual({ current: 0, best: 1 });
});

it('reads no more rows after a year than after four months, on a new day, after pay and in a new month', async () => {
  async function rowsRead(paydays) {
    const { teen, parent, budget, checkAll, pass } = await teenFrom(addDays('2027-01-20', -14 * paydays));
    for (let paid = 0; paid < paydays; paid += 1) {
      checkAll(budget.earn(10_000));
      budget.earn(1_000, { kind: 'gift' });
      pass(14);
    }
    await teen.push();
    const url = await link(teen, parent);
    const reads = [vi.spyOn(readChanges, 'rowsWhere'), vi.spyOn(readChanges, 'liveRows')];
    onTestFinished(() => reads.forEach((spy) => spy.mockRestore()));
    const counts = [];
    for (const step of [
      () => pass(1),
      () => (checkAll(budget.earn(10_000)), teen.push()),
      () => (pass(14), server.runJob('family-summaries')),
    ]) {
      await step();
      reads.forEach((spy) => spy.mockClear());
      await parent.get(`${url}/summary`);
      counts.push(reads.flatMap(({ mock }) => mock.settledResults.flatMap(({ value }) => value)).length);
    }
    return counts;
  }
  expect(await rowsRead(26)).toEqual(await rowsRead(8));
});

it('a cheered milestone stays cheered behind 50 later notes', async () => {
  const { teen, parent, budget, checkAll, pass } = await teenFrom('2027-01-01');
  checkAll(budget.earn(10_000));
  await teen.push();
  const url = await link(teen, parent);
  const [{ id, cheer }] = (await parent.get(`${url}/summary`)).json().milestones;
  await parent.post(`${url}/encouragements`, { id, message: cheer });
  pass(2);
  for (let sent = 0; sent < 50; sent += 1)
    await parent.post(`${url}/encouragements`, { id: randomUUID(), message: 'Hi' });
  const { milestones, sent } = (await parent.get(`${url}/summary`)).json();
  expect([milestones, sent.map(({ message }) => message)]).toEqual([[], Array(50).fill('Hi')]);
});

it.each([1, 2, 3, 4])('always equals one worked out from the whole history (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const { teen, parent, budget, goalId, checkAll, pass } = await teenFrom('2026-01-05');
  const url = await link(teen, parent);
  const incomes = [budget.earn(10_000)];
  const someDay = () => addDays(budget.today, -random.pick([0, 0, 3, 40, 70, 150]));
  const change = (name, fields) => budget.attempt(name, { id: random.pick(incomes), ...fields });
  const deposits = [random.id()];
  const steps = [
    () => (incomes.push(budget.earn(random.int(100, 50_000))), checkAll(incomes.at(-1))),
    () => (incomes.push(budget.earn(random.int(100, 50_000))), checkAll(incomes.at(-1))),
    () => incomes.push(budget.earn(5_000, { kind: random.pick(['gift', 'paycheck']), date: someDay() })),
    () => checkAll(random.pick(incomes)),
    () => budget.attempt('move.check', { incomeId: random.pick(incomes), bucket: 'goals', moved: false }),
    () => change('income.edit', { date: someDay() }),
    () => change('income.edit', { amountCents: random.int(100, 50_000) }),
    () => change('income.edit', { kind: random.pick(['gift', 'paycheck']) }),
    () => change(random.pick(['income.delete', 'income.restore'])),
    () => {
      deposits.push(random.id());
      budget.run('goal.contribute', { id: deposits.at(-1), goalId, amountCents: 10_000, date: someDay() });
    },
    () => budget.attempt('goalContribution.edit', { id: random.pick(deposits), date: someDay() }),
    () => budget.attempt('goalContribution.delete', { id: random.pick(deposits) }),
  ];
  let [month, extras] = [budget.today.slice(0, 7), {}];
  for (let step = 0; step < 70; step += 1) {
    pass(random.pick([0, 1, 2, 14]));
    random.pick(steps)();
    await teen.push();
    const ledger = ledgerOf(await readChanges.liveRows(server.services.db, teen.userId));
    if (month !== budget.today.slice(0, 7))
      [month, extras] = [budget.today.slice(0, 7), extrasToShare(ledger, budget.today)];
    const whole = { name: 'Maya', ...summaryFor(ledger, parent.userId, budget.today, noPast(extras)) };
    expect((await parent.get(`${url}/summary`)).json()).toEqual(teenSummarySchema.parse(whole));
  }
});
