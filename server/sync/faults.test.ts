import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { commands } from '@/core/whole/commands/registry';
import { FAULT } from '@/core/whole/commands/runCommand';
import { nameId } from '@/core/basics/ids';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { ROWS_PER_PULL } from '@/core/basics/sync/limits';
import { seal, unseal } from '@/src/sync/seal';
import { memoryStorage } from '@/src/sync/testing/memoryStorage';
import { startTestServer } from '../testing';
import { changeBudget } from './changeBudget';
import { expense, paycheck, testDevice } from './testing/testDevice';

let server, user, phone;
beforeAll(
  async () =>
    void (server = await startTestServer({ now: '2027-01-08T12:00:00Z', env: { LOG_LEVEL: 'silent' } })),
);
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

/** Each test starts with a phone that has synced an expense of 1 cent. */
beforeEach(async () => {
  user = await server.signIn();
  phone = await testDevice(user);
  await phone.spend(1);
  await phone.sync();
});

describe('a faulty command', () => {
  const { run } = commands['income.log'];
  it.each([
    ['throws', () => null.length],
    ['breaks a constraint', (args, budget) => run({ ...args, amountCents: -5 }, budget)],
    ['looks up a bad id', (_, budget) => budget.get('incomes', 'not an id')],
  ])('that %s is refused alone, with its input kept', async (_, faultyRun) => {
    const input = paycheck();
    await phone.spend(2);
    await phone.run('income.log', input);
    await phone.spend(3);
    vi.spyOn(commands['income.log'], 'run').mockImplementation(faultyRun);

    const restarted = await phone.restarted();
    expect(restarted.spent()).toEqual([1, 2, 3]);
    await restarted.sync();
    expect((await phone.restarted()).state).toMatchObject({
      unsent: [],
      refused: [{ command: { args: input }, refusal: FAULT }],
    });
    expect(restarted.spent()).toEqual([1, 2, 3]);
  });
});

describe('the network', () => {
  it.each([
    ['a sign-in page', () => '<html>Welcome to the café</html>'],
    ['other JSON', () => ({ ok: true })],
    ['an answer with no outcomes', (real) => ({ ...real, outcomes: [] })],
    ['an answer with a broken row', (real) => ({ ...real, changes: [{ table: 'incomes' }] })],
    ['pages that never end', (real) => ({ ...real, cursor: real.since, more: true })],
  ])('giving %s counts as offline', async (_, alter) => {
    const send = async (request, post) => alter(await post(request));
    const device = await testDevice(user, { stored: phone.stored, send });
    await device.spend(2);
    await expect(device.sync()).rejects.toThrow('Offline');
    expect(device.state.unsent).toHaveLength(1);
    const online = await phone.restarted();
    await online.sync();
    expect([online.spent(), online.state.unsent]).toEqual([[1, 2], []]);
  });
});

describe('storage', () => {
  it.each([
    ['is cut short', (text) => text.slice(0, -20)],
    ['has another amount', (text) => text.replace('\n[[1]]\n', '\n[[7]]\n')],
    ['is from a later release', (text) => seal(unseal(text).replace(/"format":\d+/, '"format":99'))],
  ])('whose cache %s is pulled again, and the outbox kept', async (_, damage) => {
    await phone.spend(2);
    for (const key of phone.keysIn('rows')) phone.stored.set(key, damage(phone.stored.get(key)));
    const restarted = await phone.restarted();
    expect(restarted.state).toMatchObject({ ready: false, unsent: [{}] });
    await restarted.sync();
    expect((await phone.restarted()).spent()).toEqual([1, 2]);
  });

  it('shows a damaged outbox entry as refused, and sends the rest', async () => {
    for (const cents of [2, 3, 4]) await phone.spend(cents);
    const [first, second] = phone.keysIn('outbox');
    phone.stored.set(first, '{"order":1,"comm');
    phone.stored.set(second, phone.stored.get(second).replace('"day":"2027', '"day":"x'));
    const restarted = await phone.restarted();
    await restarted.sync();
    expect(restarted.spent()).toEqual([1, 4]);
    const { refused } = restarted.state;
    expect(refused.map(({ command }) => command.args.amountCents).sort()).toEqual([3, undefined]);
    for (const { command } of refused) await restarted.discardRefused(command.id);
    expect(phone.keysIn('outbox')).toEqual([]);
  });

  it('that is full refuses a save, and still drains the outbox', async () => {
    await phone.spend(2);
    const storage = memoryStorage(
      phone.stored,
      (kind) => kind === 'set' && Promise.reject(new Error('Full')),
    );
    const device = await testDevice(user, { storage });
    await expect(device.spend(3)).rejects.toThrow('Not saved');
    await device.sync();
    expect([device.spent(), device.state.unsent]).toEqual([[1, 2], []]);
    // No rows that are out of date stay behind to give a wrong figure.
    expect([...phone.keysIn('rows'), ...phone.keysIn('outbox')]).toEqual([]);
  });

  it('that is blocked still shows the budget, and keeps the order of entries when it is back', async () => {
    const edited = expense(2);
    await phone.run('expense.add', edited);
    let isBlocked = true;
    const storage = Object.fromEntries(
      Object.entries(memoryStorage(phone.stored)).map(([name, call]) => [
        name,
        (...args) => (isBlocked ? Promise.reject(new Error('Blocked')) : call(...args)),
      ]),
    );
    const device = await testDevice(user, { storage });
    await device.sync();
    expect(device.spent()).toEqual([1]);
    await expect(device.spend(9)).rejects.toThrow('Not saved');
    isBlocked = false;
    await device.run('expense.edit', { id: edited.id, amountCents: 3 });
    await device.sync();
    expect([device.spent(), device.state.refused]).toEqual([[1, 3], []]);
  });

  it('keeps no page that another covers, after two tabs wrote', async () => {
    const tabs = [phone, await phone.restarted()];
    for (const [index, tab] of [...tabs, ...tabs].entries()) {
      await tab.spend(index + 2);
      await tab.sync();
    }
    expect((await phone.restarted()).spent()).toEqual([1, 2, 3, 4, 5]);
    expect(phone.keysIn('rows')).toHaveLength(2);
  });
});

describe('limits', () => {
  it.each([
    ['count', 450, 0, [200, 200, 50]],
    ['bytes', 30, 45_000, [11, 11, 8]],
  ])('an outbox larger than one sync by %s drains', async (_, count, padding, batches) => {
    for (let made = 0; made < count; made += 1) await phone.spend(2, { unknownField: ' '.repeat(padding) });
    await phone.sync();
    expect(phone.requests.slice(2).map((request) => request.commands.length)).toEqual(batches);
    expect((await phone.restarted()).spent()).toHaveLength(count + 1);
    expect(phone.keysIn('outbox')).toEqual([]);
  });

  it('a command too large to send is refused before it is saved', async () => {
    await expect(phone.spend(2, { merchant: `Tacos${' '.repeat(2 ** 20)}` })).rejects.toThrow(
      'limit is 50 KB',
    );
    expect(phone.keysIn('outbox')).toEqual([]);
  });

  it('a history of several pages shows only when whole, with an edit made between them', async () => {
    const occasion = { userId: user.userId, at: '2027-01-08T12:00:00.000Z', today: '2027-01-08' };
    await server.services.db.transaction((tx) =>
      changeBudget(tx, occasion, (budget) => {
        for (let index = 0; index < ROWS_PER_PULL; index += 1) {
          budget.put('transactions', newTransaction(budget, expense(5, { id: nameId(index) })));
        }
      }),
    );
    await phone.spend(2);
    await phone.sync();

    const tablet = await testDevice(user, {
      async send(request, post) {
        expect(tablet.state.ready).toBe(false);
        if (request.cursor > 0)
          await phone.run('expense.edit', { id: nameId(0), amountCents: 3 }).then(phone.sync);
        return post(request);
      },
    });
    await tablet.sync();
    expect(tablet.requests).toHaveLength(2);
    const spent = (await tablet.restarted()).spent();
    expect([spent.length, ...spent.slice(0, 4)]).toEqual([ROWS_PER_PULL + 2, 1, 2, 3, 5]);
  });
});
