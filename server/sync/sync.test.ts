import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { COMMANDS_PER_SYNC } from '@/core/basics/sync/limits';
import { testBudget } from '@/core/testing/testBudget';
import { upgradeRow } from '@/core/whole/sync/upgradeRow';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => void (server = await startTestServer({ now: '2027-01-08T18:00:00Z' })));
afterAll(() => server.close());

const sync = async (user, commands = [], cursor = 0) =>
  (await user.post('/sync', { cursor, commands })).json();
const safeIn = ({ changes }) => safeToSpend(ledgerOf(changes), '2027-01-08').cents;
const rowsOf = (ledger, table) => [...ledger.all(table)].sort((a, b) => a.id.localeCompare(b.id));

function payday() {
  const budget = testBudget();
  const incomeId = budget.earn(50000, { source: `Joe's "Café" \\ 🍦` });
  budget.run('move.check', { incomeId, bucket: 'save', moved: true });
  return { budget, expenseId: budget.spend(1250) };
}

it('gives a second device exactly the rows that the first one made', async () => {
  const { budget } = payday();
  const user = await server.signIn();
  await sync(user, budget.history);
  const pulled = ledgerOf((await sync(user)).changes);
  for (const table of ['incomes', 'allocations', 'transactions']) {
    expect(rowsOf(pulled, table)).toEqual(rowsOf(budget.ledger, table));
  }
});

it('gives a repeated command its first outcome and no second effect', async () => {
  const { budget, expenseId } = payday();
  budget.run('expense.edit', { id: expenseId, amountCents: 2000 });
  const firstEdit = budget.history.at(-1);
  budget.run('expense.edit', { id: expenseId, amountCents: 3000 });
  const user = await server.signIn();
  const { cursor } = await sync(user, [...budget.history, firstEdit]);

  expect(await sync(user, [firstEdit], cursor)).toMatchObject({
    outcomes: [{ id: firstEdit.id, refusal: null }],
    changes: [],
    cursor,
  });
  expect(safeIn(await sync(user))).toBe(22000);
});

it('runs the same outbox once when it arrives several times at once', async () => {
  const user = await server.signIn();
  const { history } = payday().budget;
  const answers = await Promise.all([1, 2, 3, 4].map(() => sync(user, history)));
  expect(new Set(answers.map(({ cursor }) => cursor)).size).toBe(1);
  expect(answers.map(safeIn)).toEqual([23750, 23750, 23750, 23750]);
});

it('refuses one command, names its field, and runs the rest', async () => {
  const { history } = payday().budget;
  const expense = history.at(-1);
  const bad = [
    { ...expense, id: randomUUID(), args: { ...expense.args, id: randomUUID(), date: '2027-01-09' } },
    { ...expense, id: randomUUID(), name: 'plan.set' },
  ];
  const answer = await sync(await server.signIn(), [...bad, ...history]);
  expect(answer.outcomes.slice(0, 3).map(({ refusal }) => refusal)).toEqual([
    { field: 'date', message: expect.stringContaining('future') },
    { field: null, message: expect.any(String) },
    null,
  ]);
  expect(safeIn(answer)).toBe(23750);
});

it('sends a delete as a tombstone, and only what changed', async () => {
  const { budget, expenseId } = payday();
  const user = await server.signIn();
  const { cursor } = await sync(user, budget.history);
  budget.run('expense.delete', { id: expenseId });
  await sync(user, budget.history.slice(-1));
  expect((await sync(user, [], cursor)).changes).toMatchObject([
    { table: 'transactions', row: { id: expenseId }, deleted: true },
  ]);
});

it("cannot reach another user's row by its id", async () => {
  const { budget, expenseId } = payday();
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  await sync(owner, budget.history);
  budget.run('expense.edit', { id: expenseId, amountCents: 1 });
  budget.run('expense.delete', { id: expenseId });
  expect((await sync(stranger, budget.history.slice(-2))).changes).toEqual([]);
  expect(safeIn(await sync(owner))).toBe(23750);
});

it('needs a session, and names its limit on commands', async () => {
  expect((await server.anonymous.post('/sync', { cursor: 0, commands: [] })).statusCode).toBe(401);
  const commands = Array(COMMANDS_PER_SYNC + 1).fill('not even a command');
  const answer = await (await server.signIn()).post('/sync', { cursor: 0, commands });
  expect([answer.statusCode, answer.json().message]).toEqual([400, 'Send at most 200 commands at a time.']);
});

it('opens a fresh sample account each time', async () => {
  const open = async () => (await server.anonymous.post('/auth/sample', { day: '2027-01-08' })).json();
  const [first, second] = [await open(), await open()];
  expect(first.user).toEqual({ id: expect.any(String), email: null, isSample: true });
  expect(second.user.id).not.toBe(first.user.id);
  expect(safeIn(await sync(server.withToken(second.token)))).toBeGreaterThan(0);
});

it('asks an app of the first format to update, once its budget holds something that it would misread', async () => {
  const { budget } = payday();
  const user = await server.signIn();
  const notesIn = ({ changes }) => changes.filter(({ table }) => table === 'encouragements');
  const before = await sync(user, budget.history);
  expect(notesIn(before)).toEqual([]);

  const bill = { id: budget.newId(), name: 'Bus', amountCents: 900, recurring: true };
  budget.run('bill.add', { ...bill, every: 'week', dueOn: '2027-01-11' });
  const updated = await user.post('/sync', { format: 2, cursor: 0, commands: budget.history });
  expect(notesIn(updated.json())).toEqual([]);
  const [note] = notesIn(await sync(user, [], before.cursor));
  expect(note.row).toMatchObject({ read: false, message: expect.stringContaining('update the app') });
  expect(upgradeRow(note).deleted).toBe(true);
});

it('refuses such an app the outline that it asks for first, after which it pulls', async () => {
  const user = await server.signIn();
  await sync(user, payday().budget.history);
  expect((await user.get('/sync/outline')).statusCode).toBe(404);
  expect(safeIn(await sync(user))).toBe(23_750);
});

it('gives such an app a schedule that it can draw beside the note', async () => {
  const { changes } = await sync(await server.signIn(), testBudget({ payFrequency: 'varies' }).history);
  const ledger = ledgerOf(changes);
  expect([ledger.all('splitSettings')[0].payFrequency, ledger.all('encouragements').length]).toEqual([
    'biweekly',
    1,
  ]);
});
