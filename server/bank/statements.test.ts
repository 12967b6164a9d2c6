import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../testing/server';
import { userWithScriptedBank } from './testing/scriptedBank';

// What the sample bank cannot show.

const NOW = '2027-01-08T18:00:00Z';

let server;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
afterAll(() => server.close());
afterEach(() => {
  vi.restoreAllMocks();
  server.clock.set(NOW);
});

const wait = (days) => server.clock.advance(days * millisecondsInDay);
const spent = async (user) =>
  (await user.all('transactions')).map((row) => row.amountCents).sort((a, b) => a - b);

async function linked(history = () => {}) {
  const user = await userWithScriptedBank(server);
  history(user);
  await user.link();
  expect(await user.sync()).toEqual({ ok: true, accounts: 1 });
  return user;
}

test.each([
  [7, 'week'],
  [365, 'year'],
])(
  'a subscription every %i days is found, kept as a bill each %s, and paid by its next charge',
  async (days, every) => {
    const user = await linked(({ charge }) =>
      [3, 2, 1].map((count) => charge(499, 'TUNEBOX.COM', { daysAgo: count * days - 2 })),
    );
    const [{ id, intervalDays }] = await user.all('detectedSubscriptions');
    expect(intervalDays).toBe(days);
    await user.run('bank.answerSubscription', { id, state: 'kept' });
    expect([await user.all('bills'), await user.safe()]).toMatchObject([
      [{ every, firstDueOn: '2027-01-10' }],
      25000 - (days === 7 ? 998 : 499),
    ]);

    const before = await user.safe();
    wait(2);
    user.charge(499, 'TUNEBOX.COM');
    await user.sync();
    expect([await user.all('bills'), await user.safe()]).toMatchObject([
      [{ lastPaidOn: '2027-01-10' }],
      before,
    ]);
  },
);

test('a changed price counts once and is asked about, and the next charge at it pays the bill', async () => {
  const user = await linked();
  const billId = user.newId();
  await user.run('bill.add', { id: billId, name: 'Tunebox', amountCents: 999, dueDay: 9, recurring: true });
  user.charge(1199, 'TUNEBOX.COM');
  await user.sync();
  const [{ row, dueOn }] = await user.questions();
  expect(await user.safe()).toBe(23801);
  await user.run('bank.answerBill', { id: row.id, billId, dueOn, answer: 'new_price' });
  expect(await user.safe()).toBe(23801);

  wait(31);
  user.charge(1199, 'TUNEBOX.COM');
  await user.sync();
  expect([(await user.all('billPayments')).length, await user.questions()]).toEqual([2, []]);
});

test('a withdrawn charge goes, and leaves a typed expense and a bill as they were', async () => {
  const user = await linked();
  const expense = { merchant: 'Taco Loco', date: '2027-01-08', bucket: 'spend', category: 'food' };
  await user.run('expense.add', { id: user.newId(), amountCents: 1800, ...expense });
  await user.run('bill.add', {
    id: user.newId(),
    name: 'Tunebox',
    amountCents: 999,
    dueDay: 9,
    recurring: true,
  });
  const ids = [
    user.charge(2160, 'TST* TACO LOCO'),
    user.charge(999, 'TUNEBOX.COM'),
    user.charge(5000, 'SHELL OIL', { pending: true }),
  ];
  await user.sync();
  expect(await spent(user)).toEqual([999, 2160, 5000]);

  user.bank.events.push(...ids.map((removed) => ({ removed })));
  await user.sync();
  expect([await spent(user), await user.safe()]).toEqual([[1800], 25000 - 1800 - 999]);
  expect(await user.all('bills')).toMatchObject([{ lastPaidOn: null }]);
});

test('an unlink that the bank refuses leaves the account linked and syncing', async () => {
  const user = await linked();
  const [{ id: accountId }] = await user.all('bankAccounts');
  user.bank.refusesUnlink = true;
  expect((await user.post('/api/bank/unlink', { accountId })).statusCode).toBe(424);
  user.charge(645, 'BOBA BARN');
  expect(await user.sync()).toEqual({ ok: true, accounts: 1 });
  expect(await spent(user)).toEqual([645]);
});

test.each([['a'], ['b']])(
  'linking again after a week fills the gap and adds nothing twice, with ids "%s"',
  async (idPrefix) => {
    const user = await linked(({ charge }) => [
      charge(100, 'OLD SHOP', { daysAgo: 2 }),
      charge(275, 'METRO'),
      charge(275, 'METRO'),
    ]);
    const hold = user.charge(1240, 'TACO LOCO', { pending: true });
    await user.sync();
    await user.post('/api/bank/unlink', { accountId: (await user.all('bankAccounts'))[0].id });
    wait(1);
    user.charge(1440, 'TACO LOCO', { replacesTxnId: hold });
    user.charge(275, 'METRO');
    wait(6);
    user.bank.idPrefix = idPrefix;
    await user.link();
    await user.sync();
    expect(await spent(user)).toEqual([275, 275, 275, 1440]);
  },
);

test('a link that the app never finished is picked up by the job, from the day it was made', async () => {
  const user = await userWithScriptedBank(server);
  await user.link();
  user.charge(645, 'BOBA BARN');
  wait(1);
  await server.runJob('bank-sync');
  expect(await spent(user)).toEqual([645]);
});

test('payday moves to another bank and a broker are checked off', async () => {
  const user = await linked(({ charge }) => [
    charge(10000, 'ALLY BANK $TRANSFER'),
    charge(7500, 'ROBINHOOD DEBITS'),
  ]);
  const moved = (await user.all('allocations')).filter((share) => share.moved).map(({ bucket }) => bucket);
  expect([await user.safe(), moved.sort()]).toEqual([25000, ['invest', 'save']]);
});

test('a Goals move that the bank checks adds only what was not added by hand', async () => {
  const user = await linked();
  const goal = { name: 'Bike', icon: 'star', targetDate: null, startingCents: 0, startingSource: 'bucket' };
  const goalId = user.newId();
  await user.run('goal.add', { id: goalId, targetCents: 30000, ...goal });
  await user.run('goal.contribute', { id: user.newId(), goalId, amountCents: 5000, date: '2027-01-08' });
  user.charge(7500, 'TRANSFER TO SAVINGS');
  await user.sync();
  expect((await user.all('goalContributions')).map(({ amountCents }) => amountCents).sort()).toEqual([
    2500, 5000,
  ]);
});
