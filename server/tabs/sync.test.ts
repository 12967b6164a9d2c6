import { afterAll, beforeAll, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { divideEqually } from '@/core/features/tabs/shares';
import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => void (server = await startTestServer({ now: '2027-06-01T12:00:00Z' })));
afterAll(() => server.close());

test('the database ends with the same bills and tabs as the phone', async () => {
  const phone = tabBudget();
  const bill = { id: phone.newId(), name: 'Trip', amountCents: 900, recurring: false, dueOn: '2027-01-31' };
  phone.run('bill.add', bill);
  for (const name of ['bill.pay', 'bill.reopen', 'bill.skip'])
    phone.run(name, { billId: bill.id, dueOn: bill.dueOn });
  phone.run('ownHandle.set', { app: 'venmo', handle: '@Maya-R' });
  const charge = phone.spend(1_000);
  const division = divideEqually(1_000, [phone.sam, phone.ana]);
  phone.run('expense.split', {
    id: charge,
    sourceTxnId: charge,
    description: 'Tacos',
    date: phone.today,
    ...division,
  });
  const repayment = phone.repay(200, 'split');
  phone.run('repayment.edit', { id: repayment, destination: 'spend', split: PRESET_SPLITS.balanced });
  const monthly = phone.shareMonthly(31);
  phone.today = '2027-06-01';
  phone.run('roommateBill.catchUp', { id: monthly });
  phone.today = '2027-03-15';
  phone.run('roommateBill.edit', { id: monthly, ...divideEqually(5_001, [phone.sam]) });

  const user = await server.signIn();
  for (const command of phone.history) {
    const { outcomes } = (await user.post('/sync', { cursor: 0, commands: [command] })).json();
    expect(outcomes).toEqual([{ id: command.id, refusal: null }]);
  }

  const stored = ledgerOf((await user.post('/sync', { cursor: 0, commands: [] })).json().changes);
  const tables = ['bills', 'billPayments', 'people', 'tabItems', 'repayments', 'recurringSplits', 'incomes'];
  for (const table of tables) expect(new Set(stored.all(table))).toEqual(new Set(phone.ledger.all(table)));
  expect(stored.all('tabItems')).toHaveLength(9);
  expect(stored.all('ownHandles')).toEqual([{ id: user.userId, venmo: 'maya-r', cashapp: null }]);
});
