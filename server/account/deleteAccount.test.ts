import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { testBudget } from '@/core/testing/testBudget';
import { sha256 } from '../auth/hash';
import * as providers from '../bank/providerFor';
import { rowsByTable } from '../db/testing/catalogue';
import { startTestServer } from '../testing/server';
import { fullAccount } from './testing/fullAccount';

/** The tables that do not cascade from an account, and why each may outlive it. */
const EXEMPT = {
  'drizzle.__drizzle_migrations': 'the list of applied migrations',
  annual_limits: 'the Roth IRA limits, the same for everyone',
  attempt_counters: 'counts under hashed keys, which expire, so that deleting resets no limit',
  deleted_sessions: 'hashes of its tokens, which name no one, so that its devices can be told',
  review_sign_ins: 'the operator’s sign-in for store review, which outlasts its sample account',
  sign_in_codes: 'kept by a hash of the address, and deleted with the account by that hash',
  store_checks: 'how far each store’s records have been read, the same for everyone',
  store_subscriptions: 'a store’s report under a hashed key, so that a refund or a used trial is remembered',
  test_store_shoppers: 'the test store’s own books, which it keeps as a real store would (local mode only)',
  test_store_signers: 'the test store’s signing key (local mode only)',
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const everything = () => rowsByTable(server.services.db);
// The test store stands in for Apple, so it alone may still know the buyer.
const tablesWith = (tables, text) =>
  Object.keys(tables).filter((name) => name !== 'test_store_shoppers' && tables[name].join().includes(text));
const rowsWith = (tables, text) =>
  Object.values(tables).flatMap((rows) => rows.filter((row) => row.includes(text)));
const sync = (user, commands = []) => user.post('/sync', { format: ROW_FORMAT, cursor: 0, commands });
const ledger = async (user) => ledgerOf((await sync(user)).json().changes);

function watchUnlinks(unlink) {
  const sample = providers.providerFor(server.services);
  vi.spyOn(providers, 'providerFor').mockReturnValue({
    ...sample,
    bankOf: (user) => ({ ...sample.bankOf(user), unlink }),
  });
  return unlink;
}

test('a deleted account leaves no row in any table, and no one else loses one', async () => {
  const { teen, parent } = await fullAccount(server);
  const stranger = (await fullAccount(server)).teen;
  await server.anonymous.post('/auth/code', { email: teen.email });
  const before = await everything();
  const mustHoldRows = Object.keys(before).filter((name) => !(name in EXEMPT));
  expect(tablesWith(before, teen.userId), 'fill a new table in fullAccount, or say why it is exempt').toEqual(
    expect.arrayContaining(mustHoldRows),
  );
  expect(Object.keys(before)).toEqual(expect.arrayContaining(Object.keys(EXEMPT)));
  const unlink = watchUnlinks(vi.fn(async () => {}));

  expect((await teen.delete('/api/account')).statusCode).toBe(200);

  const after = await everything();
  expect(unlink).toHaveBeenCalledTimes(2);
  for (const trace of [teen.userId, teen.email, sha256(teen.email)])
    expect(tablesWith(after, trace)).toEqual([]);
  expect(rowsWith(after, stranger.userId)).toEqual(rowsWith(before, stranger.userId));
  expect((await parent.get('/api/family')).json().teens).toEqual([]);
});

test('a deleted parent leaves no name or message, and their teen keeps the budget and the split', async () => {
  const { teen, parent } = await fullAccount(server, { parentName: 'Wilhelmina' });
  const before = await ledger(teen);
  expect(before.all('encouragements')).toHaveLength(1);

  await parent.delete('/api/account');

  const [tables, after] = [await everything(), await ledger(teen)];
  for (const trace of [parent.userId, parent.email, 'Wilhelmina'])
    expect(tablesWith(tables, trace)).toEqual([]);
  expect(rowsWith(tables, teen.userId).join()).not.toContain('Proud of you');
  expect(after.all('incomes')).toEqual(before.all('incomes'));
  expect(after.all('splitSettings')).toMatchObject([{ spendPct: 40, savePct: 30 }]);
});

test('a bank that is down does not hold it up', async () => {
  const { teen } = await fullAccount(server);
  watchUnlinks(() => Promise.reject(new Error('The bank is down.')));
  expect((await teen.delete('/api/account')).statusCode).toBe(200);
  expect(tablesWith(await everything(), teen.userId)).toEqual([]);
});

test('every sign-in ends, and an old outbox brings nothing back, even after signing up again', async () => {
  const phone = await server.signIn();
  const oldTablet = await server.signIn(phone.email);
  const outbox = testBudget();
  outbox.earn(50_000);
  expect((await server.anonymous.delete('/api/account')).statusCode).toBe(401);

  await phone.delete('/api/account');
  expect((await phone.delete('/api/account')).statusCode).toBe(401);
  expect((await sync(oldTablet, outbox.history)).statusCode).toBe(401);

  const again = await server.signIn(phone.email);
  expect(again.userId).not.toBe(phone.userId);
  expect((await sync(oldTablet, outbox.history)).statusCode).toBe(401);
  expect((await sync(again)).json().changes).toEqual([]);
});

test('syncs and a second deletion that race it leave nothing behind', async () => {
  const user = await server.signIn();
  const budget = testBudget();
  budget.earn(50_000);
  const answers = await Promise.all(
    [0, 1].flatMap(() => [
      sync(user, budget.history),
      user.delete('/api/account'),
      sync(user, budget.history),
    ]),
  );
  for (const { statusCode } of answers) expect([200, 401]).toContain(statusCode);
  expect(tablesWith(await everything(), user.userId)).toEqual([]);
});
