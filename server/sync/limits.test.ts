import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { nameId } from '@/core/basics/ids';
import * as limits from '@/core/basics/sync/limits';
import { addDays, dateOf } from '@/core/basics/time/day';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { divideEqually } from '@/core/features/tabs/shares';
import { commands } from '@/core/whole/commands/registry';
import { users } from '../db/schema/accounts';
import { commandOutcomes, syncPoints } from '../db/schema/outcomes';
import { startTestServer } from '../testing';
import { changeBudget } from './changeBudget';
import { OUTCOME_DAYS } from './prune';
import { expense, testDevice } from './testing/testDevice';

// Small enough to reach quickly.
vi.mock('@/core/basics/sync/limits', async (original) => ({
  ...(await original()),
  COMMANDS_PER_MINUTE: 1_000,
  ROWS_READ_PER_COMMAND: 3_000,
}));

const TODAY = '2027-01-08';
const logged = [];
let server, db, user, phone;
beforeAll(async () => {
  server = await startTestServer({
    env: { LOG_LEVEL: 'info' },
    logStream: { write: (line) => logged.push(line) },
  });
  db = server.services.db;
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

beforeEach(async () => {
  server.clock.set(dateOf(TODAY));
  user = await server.signIn();
  phone = await testDevice(user, { now: server.clock.now });
  await phone.sync();
});

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const commandOf = (name, args, day = TODAY) => ({
  id: randomUUID(),
  name,
  args,
  day,
  at: `${day}T12:00:00.000Z`,
});
const send = (sent, cursor = 0) => user.post('/sync', { cursor, commands: sent });
const refusalsOf = async (sent) =>
  (await send(sent)).json().outcomes.map(({ refusal }) => refusal?.message ?? null);
const rowCount = async () => (await db.select().from(users).where(eq(users.id, user.userId)))[0].rowCount;
const putExpenses = (count) => (context) =>
  times(count, (index) =>
    context.put('transactions', newTransaction(context, expense(5, { id: nameId(index) }))),
  );

it('past the commands a minute, entries stay on the device and go a minute later', async () => {
  const repeated = Array(limits.COMMANDS_PER_SYNC).fill(commandOf('unknown', {}));
  for (let sent = 0; sent < limits.COMMANDS_PER_MINUTE; sent += repeated.length) await send(repeated);
  await phone.spend(1);
  await expect(phone.sync()).rejects.toThrow('the limit is 1,000 a minute');
  expect((await (await server.signIn()).post('/sync', { cursor: 0, commands: repeated })).statusCode).toBe(
    200,
  );

  expect(phone.state.unsent).toHaveLength(1);
  server.clock.advance(60_000);
  await phone.sync();
  expect([phone.spent(), phone.state.unsent]).toEqual([[1], []]);
});

it('pulls wait their turn, up to the limit at once', async () => {
  await phone.spend(1).then(phone.sync);
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { transaction } = db;
  const writing = vi
    .spyOn(db, 'transaction')
    .mockImplementation((work) => held.then(() => transaction.call(db, work)));
  const write = send([commandOf('expense.add', expense(2))]).then((answer) => answer);
  await vi.waitFor(() => expect(writing).toHaveBeenCalled());

  const pulls = times(limits.SYNCS_AT_ONCE, () => send([]).then((answer) => answer));
  const refused = await Promise.race(pulls);
  expect([refused.statusCode, refused.json().message]).toEqual([
    429,
    expect.stringContaining('the limit is 120'),
  ]);
  release();
  const served = (await Promise.all([write, ...pulls])).filter(({ statusCode }) => statusCode === 200);
  expect(served.map((answer) => answer.json().changes.length)).toEqual(Array(limits.SYNCS_AT_ONCE).fill(2));
});

it('a full account refuses a new row, with its input kept, and still takes an edit', async () => {
  const first = expense(1);
  await phone.run('expense.add', first).then(phone.sync);
  await phone.run('expense.edit', { id: first.id, amountCents: 2 }).then(phone.sync);
  expect(await rowCount()).toBe(1);
  await db.update(users).set({ rowCount: limits.ROWS_PER_USER }).where(eq(users.id, user.userId));

  await phone.spend(9);
  await phone.run('expense.edit', { id: first.id, amountCents: 3 }).then(phone.sync);
  expect(phone.spent()).toEqual([3]);
  expect(phone.state.refused).toMatchObject([
    { command: { args: { amountCents: 9 } }, refusal: { message: expect.stringContaining('500,000') } },
  ]);
});

it.each([
  ['writes', '2,000', putExpenses(limits.ROWS_WRITTEN_PER_COMMAND + 1)],
  ['reads', '3,000', (context) => context.where('transactions', 'date', TODAY)],
])('a command that %s too many rows is refused alone', async (_, limit, rules) => {
  const occasion = { userId: user.userId, at: `${TODAY}T12:00:00.000Z`, today: TODAY };
  await db.transaction((tx) => changeBudget(tx, occasion, putExpenses(limits.ROWS_READ_PER_COMMAND + 1)));
  vi.spyOn(commands['family.markRead'], 'run').mockImplementation((_args, context) => rules(context));
  const person = (name) => commandOf('person.add', { id: randomUUID(), name });
  const sent = [person('Ana'), commandOf('family.markRead', { id: randomUUID() }), person('Sam')];
  expect(await refusalsOf(sent)).toEqual([null, expect.stringContaining(`The limit is ${limit}.`), null]);
});

it('arguments are measured before they are checked', async () => {
  const sent = [{ merchant: 'x'.repeat(50_001) }, { lines: Array(5_001).fill(0) }].map((args) =>
    commandOf('expense.add', args),
  );
  expect(await refusalsOf(sent)).toEqual([
    expect.stringContaining('50 KB'),
    expect.stringContaining('5,000 values'),
  ]);
});

it('a batch that writes many rows is saved in several writes, and edits dated 2099 write none', async () => {
  const people = times(50, () => randomUUID());
  const bill = { id: randomUUID(), name: 'Rent', dayOfMonth: 1, ...divideEqually(102_000, people) };
  const start = '2022-01-08';
  await send([
    ...people.map((id) => commandOf('person.add', { id, name: id }, start)),
    commandOf('roommateBill.add', bill, start),
  ]);
  const before = await rowCount();
  const refusals = await refusalsOf(times(200, () => commandOf('roommateBill.edit', bill, '2099-12-31')));
  expect([refusals.includes(null), await rowCount()]).toEqual([false, before]);

  expect(await refusalsOf(times(3, () => commandOf('roommateBill.catchUp', { id: bill.id })))).toEqual([
    null,
    null,
    null,
  ]);
  expect(await rowCount()).toBe(before + 60 * people.length);
  expect(await db.$count(syncPoints, eq(syncPoints.userId, user.userId))).toBeGreaterThan(2);
});

it('pruning empties old bookkeeping, and no old outbox counts twice or is lost', async () => {
  const added = expense(1);
  const edit = commandOf('expense.edit', { id: added.id, amountCents: 2 });
  await send([
    commandOf('expense.add', added),
    edit,
    commandOf('expense.edit', { id: added.id, amountCents: 3 }),
  ]);
  await phone.sync();
  const neverSent = commandOf('expense.add', expense(7), addDays(TODAY, 1));
  const kept = (table) => db.$count(table, eq(table.userId, user.userId));

  server.clock.set(dateOf(addDays(TODAY, OUTCOME_DAYS - 1)));
  await server.runJob('prune-sync');
  expect([await kept(syncPoints), await kept(commandOutcomes), await refusalsOf([edit])]).toEqual([
    0,
    3,
    [null],
  ]);

  server.clock.set(dateOf(addDays(TODAY, OUTCOME_DAYS + 1)));
  await server.runJob('prune-sync');
  expect(await kept(commandOutcomes)).toBe(0);
  expect(await refusalsOf([edit, neverSent])).toEqual([expect.stringContaining('may have been saved'), null]);
  await phone.sync();
  expect([phone.spent(), phone.state.loss]).toEqual([[3, 7], null]);
});

it('logs a sync that does something, and no idle poll', async () => {
  logged.length = 0;
  await phone.spend(1).then(phone.sync);
  await phone.sync();
  await phone.sync();
  expect(logged.map((line) => JSON.parse(line))).toMatchObject([
    { req: { url: '/sync' }, res: { statusCode: 200 } },
  ]);
});
