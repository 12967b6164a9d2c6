import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { openChecklists } from '@/core/features/game/moves';
import { allTabs } from '@/core/features/tabs/tabs';
import { bankRowOf, debtorIn } from './figures';
import { linkedBudget } from './testing/linkedBudget';

const split = PRESET_SPLITS.balanced;

function withFoundPaycheck() {
  const bank = linkedBudget();
  bank.receive([bank.credit(50000, { daysAgo: 14 }), bank.credit(50000)]);
  return { bank, id: bank.waiting()[0].id };
}

describe('paycheck detection', () => {
  test.each([
    [5000, 14, 1],
    [4999, 14, 0],
    [5000, 5, 0],
    [5000, 6, 1],
    [5000, 35, 1],
    [5000, 36, 0],
  ])('%i cents, %i days after the last, finds %i', (cents, daysAgo, found) => {
    const bank = linkedBudget();
    expect(bank.receive([bank.credit(cents), bank.credit(cents, { daysAgo })])).toBe(found);
    expect(bank.all('incomes').map(({ status }) => status)).toEqual(found ? ['pending_split'] : []);
    expect(bank.waiting()).toHaveLength(1);
  });

  test('one credit is not enough, nor are two from different payers', () => {
    const bank = linkedBudget();
    expect(
      bank.receive([bank.credit(50000, { daysAgo: 14, descriptor: 'OTHER JOB' }), bank.credit(50000)]),
    ).toBe(0);
  });

  test('history fills no checklist, and a found paycheck counts only once it is split', () => {
    const { bank, id } = withFoundPaycheck();
    expect([bank.safe().cents, openChecklists(bank.ledger, bank.today).length]).toEqual([0, 0]);
    bank.run('bank.placeDeposit', { id, kind: 'paycheck', split });
    bank.run('bank.placeDeposit', { id, kind: 'gift', split: PRESET_SPLITS.saver });
    expect(bank.balances()).toEqual({ spend: 25000, save: 10000, invest: 7500, goals: 7500 });
    expect(openChecklists(bank.ledger, bank.today)).toHaveLength(1);
    expect(bank.waiting()).toEqual([]);
  });

  test('the split carries the answer for what was left over', () => {
    const { bank, id } = withFoundPaycheck();
    bank.earn(40000, { date: '2026-12-25' });
    bank.run('bank.placeDeposit', { id, kind: 'paycheck', split, leftoverChoice: 'spend' });
    expect(bank.safe().cents).toBe(45000);
  });

  test('"Not a paycheck" sticks until the user calls one a paycheck', () => {
    const { bank, id } = withFoundPaycheck();
    bank.run('bank.notPaycheck', { id });
    bank.wait(14);
    expect(bank.receive([bank.credit(50000)])).toBe(0);
    expect([bank.all('incomes').length, bank.waiting().length]).toEqual([0, 2]);

    bank.run('bank.placeDeposit', { id, kind: 'paycheck', split });
    expect(bank.balances().spend).toBe(25000);
    bank.wait(14);
    expect(bank.receive([bank.credit(50000)])).toBe(1);
  });

  test('a pending deposit waits until it posts', () => {
    const bank = linkedBudget();
    const deposit = bank.credit(50000);
    bank.receive([{ ...deposit, pending: true }]);
    expect(bank.waiting()).toEqual([]);
    bank.receive([deposit]);
    expect(bank.waiting()).toHaveLength(1);
  });
});

describe('money that the user also logged', () => {
  test.each([
    [3, 0],
    [4, 1],
  ])('logged %i days before leaves %i waiting', (days, waiting) => {
    const bank = linkedBudget();
    bank.earn(50000, { source: 'Corner Market' });
    bank.wait(days);
    bank.receive([bank.credit(50000, { daysAgo: 14 }), bank.credit(50000)]);
    expect(bank.waiting()).toHaveLength(waiting);
    expect(bank.balances().spend).toBe(25000);
  });

  test('logged after the import, it can be joined and separated', () => {
    const { bank, id } = withFoundPaycheck();
    const logged = bank.earn(50000);
    bank.run('bank.joinDeposit', { id });
    expect(bank.all('incomes').map((income) => income.id)).toEqual([logged]);
    expect(bankRowOf(bank.ledger, logged)?.outcome).toBe('joined');

    bank.run('bank.separate', { id });
    bank.run('bank.placeDeposit', { id, kind: 'paycheck', split });
    expect(bankRowOf(bank.ledger, logged)).toBeUndefined();
    expect(bank.balances().spend).toBe(50000);
  });
});

describe('other deposits', () => {
  test.each([
    ['refund', 2000],
    ['gift', 1000],
  ])('a %s puts %i in Spend', (kind, spend) => {
    const bank = linkedBudget();
    bank.receive([bank.credit(2000)]);
    bank.run('bank.placeDeposit', { id: bank.waiting()[0].id, kind, split });
    expect(bank.safe().cents).toBe(spend);
  });

  test('one from someone who owes the user can be their repayment', () => {
    const bank = linkedBudget();
    const personId = bank.run('person.add', { id: bank.newId(), name: 'Jordan' });
    bank.receive([bank.credit(1500, { descriptor: 'ZELLE FROM JORDAN LEE REF # PP01QX' })]);
    const [row] = bank.waiting();
    expect(debtorIn(bank.ledger, row)).toBeUndefined();

    const item = { personId, description: 'Pizza', amountCents: 2000, date: bank.today };
    bank.run('tabItem.add', { id: bank.newId(), ...item });
    expect(debtorIn(bank.ledger, row)?.id).toBe(personId);
    bank.run('bank.placeRepayment', { id: row.id, personId, bucket: 'spend', split });
    bank.run('bank.placeRepayment', { id: row.id, personId, bucket: 'spend', split });
    expect([bank.safe().cents, allTabs(bank.ledger)[0].netCents, bank.waiting()]).toEqual([1500, 500, []]);
  });

  test('one that is left out stays out when sent again, and can be brought back', () => {
    const bank = linkedBudget();
    const deposit = bank.credit(2000);
    bank.receive([deposit]);
    const { id } = bank.waiting()[0];
    bank.run('bank.leaveOut', { id, leftOut: true });
    bank.receive([deposit]);
    expect(bank.waiting()).toEqual([]);
    bank.run('bank.leaveOut', { id, leftOut: false });
    expect(bank.waiting()).toHaveLength(1);
  });

  test('one that the bank takes back leaves the buckets', () => {
    const { bank, id } = withFoundPaycheck();
    bank.run('bank.placeDeposit', { id, kind: 'paycheck', split });
    bank.receive([], { removedTxnIds: [bank.ledger.get('bankRows', id).bankTxnId] });
    expect([bank.balances().save, bank.all('allocations').length]).toEqual([0, 0]);
  });
});

test('a friend who repays every month is not taken for an employer', () => {
  const bank = linkedBudget();
  const personId = bank.run('person.add', { id: bank.newId(), name: 'Alex' });
  const zelle = () => bank.receive([bank.credit(70000, { descriptor: 'ZELLE FROM ALEX RIVERA' })]);
  zelle();
  const split = { spend: 50, save: 20, invest: 15, goals: 15 };
  bank.run('bank.placeRepayment', { id: bank.waiting()[0].id, personId, bucket: 'spend', split });
  bank.wait(30);
  expect([zelle(), bank.waiting().length]).toEqual([0, 1]);
});
