import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { grantPlan } from '../plans/testing/grantPlan';
import * as push from '../push/notifier';
import { startTestServer } from '../testing/server';
import * as providers from './providerFor';
import { unlinkAllBanks } from './unlink';

// Still March 1 in Los Angeles.
const NOW = '2026-03-02T03:00:00Z';
const timeZone = 'America/Los_Angeles';

let server;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
afterAll(() => server.close());
afterEach(() => {
  vi.restoreAllMocks();
  server.clock.set(NOW);
  delete server.services.config.env.BANK_TIMEOUT_MS;
});

const startLink = (user, body = {}) => user.post('/api/bank/link', { timeZone, returnTo: 'app', ...body });
const connect = async (user, body = {}) => server.anonymous.post((await startLink(user, body)).json().url);
const sync = async (user) => (await user.post('/api/bank/sync', { timeZone })).json();
const behave = (user, behaviour) => user.post('/api/sample-bank/behaviour', { behaviour });
const pull = async (user) => (await user.post('/sync', { cursor: 0, commands: [] })).json().changes;
const rows = async (user, table) => ledgerOf(await pull(user)).all(table);
const spent = async (user) =>
  (await rows(user, 'transactions')).map((row) => row.amountCents).sort((a, b) => a - b);

async function connectedUser(plan = {}) {
  const user = await server.signIn();
  await grantPlan(server, user.userId, 'solo', plan);
  await connect(user);
  return user;
}

async function linkedUser(plan = {}) {
  const user = await connectedUser(plan);
  expect(await sync(user)).toEqual({ ok: true, accounts: 2 });
  return user;
}

/** Puts some calls of the test's own in front of the sample bank's. */
function alterBank(alter) {
  const sample = providers.providerFor(server.services);
  vi.spyOn(providers, 'providerFor').mockReturnValue({
    ...sample,
    bankOf: (user) => ({ ...sample.bankOf(user), ...alter(sample.bankOf(user)) }),
  });
}

test('linking and syncing need a sign-in and a plan', async () => {
  const user = await server.signIn();
  expect((await startLink(server.anonymous)).statusCode).toBe(401);
  expect((await startLink(user)).statusCode).toBe(402);
  expect((await user.post('/api/bank/sync', { timeZone })).statusCode).toBe(402);
  await grantPlan(server, user.userId);
  expect((await startLink(user, { timeZone: 'Mars/Olympus' })).json()).toMatchObject({ field: 'timeZone' });
});

test('the connect page works once, for half an hour, and links nothing until it is answered', async () => {
  const user = await server.signIn();
  await grantPlan(server, user.userId);
  const late = (await startLink(user)).json().url;
  expect((await server.anonymous.get(late)).body).toContain('pretend bank');
  expect(await sync(user)).toEqual({ ok: true, accounts: 0 });
  server.clock.advance(30 * 60_000);
  expect((await server.anonymous.post(late)).statusCode).toBe(410);

  const { url } = (await startLink(user)).json();
  expect((await server.anonymous.post(url)).headers.location).toBe('teenbudget://bank');
  expect((await server.anonymous.post(url)).statusCode).toBe(410);
});

test('checks 8 and 9: syncs at the same moment import once, on the user’s own day, with one push', async () => {
  const send = vi.fn();
  vi.spyOn(push, 'notifierFor').mockReturnValue({ send });
  const user = await connectedUser();
  await Promise.all([sync(user), sync(user), sync(user)]);

  expect(await spent(user)).toEqual([645, 1240]);
  expect(await rows(user, 'incomes')).toMatchObject([
    { date: '2026-03-01', status: 'pending_split', source: 'Corner Market' },
  ]);
  expect(await rows(user, 'detectedSubscriptions')).toMatchObject([{ amountCents: 999, state: 'new' }]);
  expect(send.mock.calls).toMatchObject([[user.userId, { kind: 'paycheck_found' }]]);
  expect(JSON.stringify(await pull(user))).not.toMatch(/cursor|sample-checking/);
});

test('the periodic job posts the pending charge, and passes over a lapsed plan, whose data stays', async () => {
  const [paying, lapsed] = [await linkedUser(), await linkedUser({ days: 1 })];
  server.clock.advance(millisecondsInDay + 1);
  await server.runJob('bank-sync');
  expect(await spent(paying)).toEqual([325, 645, 1440]);
  expect(await spent(lapsed)).toEqual([645, 1240]);
  expect((await lapsed.post('/api/bank/sync', { timeZone })).statusCode).toBe(402);

  const [{ id: accountId }] = await rows(lapsed, 'bankAccounts');
  expect((await lapsed.post('/api/bank/unlink', { accountId })).statusCode).toBe(200);
});

test.each([
  ['refuse', { status: 'active', problem: 'refused' }],
  ['stall', { status: 'active', problem: 'slow' }],
  ['needs_reauth', { status: 'needs_reauth', problem: null }],
])('a bank set to %s keeps the last figures, and catches up afterwards', async (behaviour, trouble) => {
  const user = await linkedUser();
  const before = await rows(user, 'bankAccounts');
  server.clock.advance(millisecondsInDay);
  await behave(user, behaviour);
  if (behaviour === 'stall') server.services.config.env.BANK_TIMEOUT_MS = '20';
  expect(await sync(user)).toEqual({ ok: false, accounts: 2 });
  expect(new Set(await rows(user, 'bankAccounts'))).toEqual(
    new Set(before.map((account) => ({ ...account, ...trouble }))),
  );
  expect(await spent(user)).toEqual([645, 1240]);

  delete server.services.config.env.BANK_TIMEOUT_MS;
  await connect(user, { accountId: before[0].id });
  expect(await sync(user)).toEqual({ ok: true, accounts: 2 });
  expect(await spent(user)).toEqual([325, 645, 1440]);
  expect(await rows(user, 'bankAccounts')).toMatchObject(Array(2).fill({ status: 'active', problem: null }));
});

test('unlinking keeps what was imported, and linking again imports nothing twice', async () => {
  const [user, stranger] = [await linkedUser(), await server.signIn()];
  const checking = async () => (await rows(user, 'bankAccounts')).find(({ type }) => type === 'checking');
  const { id: accountId } = await checking();
  await stranger.post('/api/bank/unlink', { accountId });
  expect((await checking()).status).toBe('active');

  await user.post('/api/bank/unlink', { accountId });
  expect(await sync(user)).toEqual({ ok: true, accounts: 1 });
  expect((await checking()).status).toBe('unlinked');
  await connect(user);
  expect(await sync(user)).toEqual({ ok: true, accounts: 2 });
  expect([await spent(user), (await rows(user, 'incomes')).length]).toEqual([[645, 1240], 1]);
});

test('reconnecting does not link again an account that was unlinked', async () => {
  const user = await linkedUser();
  const [kept, unlinked] = await rows(user, 'bankAccounts');
  await user.post('/api/bank/unlink', { accountId: unlinked.id });
  await connect(user, { accountId: kept.id });
  expect(await sync(user)).toEqual({ ok: true, accounts: 1 });
  await connect(user);
  expect(await sync(user)).toEqual({ ok: true, accounts: 2 });
});

test('a sync that is under way does not bring back an unlinked account', async () => {
  const user = await linkedUser();
  alterBank((bank) => ({
    async listAccounts() {
      const accounts = await bank.listAccounts();
      await unlinkAllBanks(server.services, user.userId);
      return accounts;
    },
  }));
  expect((await sync(user)).accounts).toBe(0);
  vi.restoreAllMocks();
  expect((await sync(user)).accounts).toBe(0);
});

test('a bank that cannot be told refuses an unlink, but does not hold up account deletion', async () => {
  const user = await linkedUser();
  alterBank(() => ({ unlink: () => Promise.reject(new Error('down')) }));
  const [{ id: accountId }] = await rows(user, 'bankAccounts');
  expect((await user.post('/api/bank/unlink', { accountId })).statusCode).toBe(424);
  await unlinkAllBanks(server.services, user.userId);
  expect(await rows(user, 'bankAccounts')).toMatchObject(Array(2).fill({ status: 'unlinked' }));
});

test('untidy text from a bank is cleaned and capped', async () => {
  const user = await connectedUser();
  const text = `A\u0000\ud83d${'B'.repeat(5000)}`;
  alterBank((bank) => ({
    listAccounts: async () => [{ ...(await bank.listAccounts())[0], bankName: text, mask: 'xxxx-123456' }],
    syncTransactions: async () => ({
      transactions: [{ bankTxnId: 'one', amountCents: -100, date: '2026-03-01', descriptor: text }],
      removedTxnIds: [text],
      cursor: 'next',
      hasMore: false,
    }),
  }));
  expect((await sync(user)).ok).toBe(true);
  expect(await rows(user, 'bankAccounts')).toMatchObject([{ bankName: `A ${'B'.repeat(78)}`, mask: '3456' }]);
  expect((await rows(user, 'transactions'))[0].merchant).toHaveLength(80);
});

test('production has no sample bank, and says that there is none to link', async () => {
  const production = await startTestServer({ env: { NODE_ENV: 'production' } });
  try {
    const user = await production.signIn();
    await grantPlan(production, user.userId);
    expect((await user.get('/api/bank')).json().provider).toBe('none');
    expect((await startLink(user)).json().message).toMatch(/isn’t available yet/);
    expect((await user.get('/api/sample-bank/connect')).statusCode).toBe(404);
    expect((await behave(user, 'refuse')).statusCode).toBe(404);
  } finally {
    await production.close();
  }
});
