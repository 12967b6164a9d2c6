import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { commands } from '@/core/whole/commands/registry';
import { FAULT } from '@/core/whole/commands/runCommand';
import { users } from '../db/schema/accounts';
import { startTestServer } from '../testing';
import { testDatabaseUrl } from '../testing/database';
import { lockUser } from './lockUser';
import { liveRows } from './readChanges';
import { runCommands } from './runCommands';
import { expense, paycheck } from './testing/testDevice';

const NOW = '2027-01-08T12:00:00.000Z';
let server, db, ana, ben, cal, transactions;

beforeAll(async () => {
  server = await startTestServer({ now: NOW });
  ({ db } = server.services);
});
afterAll(() => server.close());
beforeEach(async () => {
  [ana, ben, cal] = (await db.insert(users).values([{}, {}, {}]).returning()).map(({ id }) => id);
  transactions = vi.spyOn(db, 'transaction');
});
afterEach(() => vi.restoreAllMocks());

const command = (name, args) => ({ id: randomUUID(), name, args, at: NOW, day: '2027-01-08' });
const spend = (...args) => command('expense.add', expense(...args));

/** Answers each command's refusal. */
async function send(userId, ...list) {
  const { outcomes } = await runCommands(db, { userId, commands: list, now: new Date(NOW), onFault() {} });
  return outcomes.map(({ refusal }) => refusal);
}

const spent = async (userId) =>
  (await liveRows(db, userId, ['transactions'])).map(({ row }) => row.amountCents);
const rowCount = async (userId) => (await db.select().from(users).where(eq(users.id, userId)))[0].rowCount;

it('users who arrive together share a transaction, and each gets only their own rows', async () => {
  const id = randomUUID();
  await Promise.all([
    send(ana, spend(1, { id })),
    send(ben, spend(2, { id })),
    send(cal, command('income.log', paycheck())),
  ]);
  const edit = command('expense.edit', { id, amountCents: 9 });
  const refusals = await Promise.all([
    send(ana, edit),
    send(ben, command('expense.edit', { id, merchant: 'Deli' })),
    send(cal, edit),
  ]);

  expect(transactions).toHaveBeenCalledTimes(2);
  expect(refusals).toEqual([[null], [null], [{ field: null, message: 'That expense was deleted.' }]]);
  expect(await Promise.all([ana, ben, cal].map(spent))).toEqual([[9], [2], []]);
  expect(await Promise.all([ana, ben, cal].map(rowCount))).toEqual([1, 1, 5]);
});

it('requests that arrive together are each answered for their own token', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const sync = (user, cents) => user.post('/sync', { cursor: 0, commands: [spend(cents)] });
  const stranger = server.app.inject({
    method: 'POST',
    url: '/sync',
    headers: { authorization: 'Bearer none' },
  });
  const answers = await Promise.all([stranger, sync(first, 1), sync(second, 2)]);
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([401, 200, 200]);
  expect([await spent(first.userId), await spent(second.userId)]).toEqual([[1], [2]]);
});

it('a row that the database rejects is refused to its owner alone', async () => {
  const { run } = commands['income.log'];
  vi.spyOn(commands['income.log'], 'run').mockImplementation((args, budget) =>
    run({ ...args, amountCents: -5 }, budget),
  );
  const refusals = await Promise.all([
    send(ana, spend(1)),
    send(ben, command('income.log', paycheck())),
    send(cal, spend(3)),
  ]);
  expect(refusals).toEqual([[null], [FAULT], [null]]);
  expect(await Promise.all([ana, ben, cal].map(spent))).toEqual([[1], [], [3]]);
});

it('an account that was just deleted fails no other', async () => {
  const [gone, saved] = await Promise.allSettled([send(randomUUID(), spend(1)), send(ben, spend(2))]);
  expect([gone.reason.status, saved.value, await spent(ben)]).toEqual([401, [null], [2]]);
});

it('two requests of one user take turns', async () => {
  const twice = spend(1);
  await Promise.all([send(ana, twice), send(ana, twice, spend(2)), send(ben, spend(3))]);
  expect([(await spent(ana)).sort(), await rowCount(ana), await spent(ben)]).toEqual([[1, 2], 2, [3]]);
});

it('a user who needs more than their part of the rows still has the whole limit', async () => {
  const crowd = await db.insert(users).values(Array(31).fill({})).returning();
  await send(ana, ...Array.from({ length: 700 }, () => spend(1)));
  vi.spyOn(commands['income.log'], 'run').mockImplementation((_, budget) =>
    budget.where('transactions', 'date', '2027-01-08'),
  );
  const refusals = await Promise.all([
    send(ana, command('income.log', paycheck())),
    ...crowd.map(({ id }) => send(id, spend(2))),
  ]);
  expect(refusals.flat()).toEqual(Array(32).fill(null));
});

it.runIf(testDatabaseUrl)('a user whose lock is taken holds up no other', async () => {
  let waiting;
  await db.transaction(async (tx) => {
    await lockUser(tx, ana);
    waiting = send(ana, spend(1));
    expect(await send(ben, spend(2))).toEqual([null]);
    expect([await spent(ana), await spent(ben)]).toEqual([[], [2]]);
  });
  expect([await waiting, await spent(ana)]).toEqual([[null], [1]]);
});
