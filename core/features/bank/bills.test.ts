import { describe, expect, test } from 'vitest';
import { expenseForBill } from '@/core/features/spending/loggedAlready';
import { bankRowOf } from './figures';
import { paidBudget } from './testing/paidBudget';

const DUE = '2027-01-10';

function withBills(amountCents, ...names) {
  const bank = paidBudget();
  const ids = names.map((name) =>
    bank.run('bill.add', { id: bank.newId(), name, amountCents, dueDay: 10, recurring: true }),
  );
  const paid = () => names.filter((_, at) => bank.ledger.get('bills', ids[at]).lastPaidOn);
  return { bank, ids, paid, due: { billId: ids[0], dueOn: DUE } };
}

describe('two bills of one price', () => {
  test.each([[999], [1247]])('at %i, the named one is paid though the other was marked paid', (cents) => {
    const { bank, due, paid } = withBills(cents, 'Tunebox', 'Flixly');
    bank.run('bill.pay', due);
    bank.charge(cents, 'FLIXLY.COM');
    expect([paid(), bank.spent(), bank.questions()]).toEqual([['Tunebox', 'Flixly'], [cents, cents], []]);
  });

  test('a charge that is separated from one tries the other', () => {
    const { bank, due, paid } = withBills(1247, 'Tunebox');
    bank.run('bill.pay', due);
    bank.charge(1247, 'FLIXLY.COM');
    bank.run('bill.add', {
      id: bank.newId(),
      name: 'Flixly',
      amountCents: 1247,
      dueDay: 10,
      recurring: true,
    });
    bank.run('bank.separate', { id: bank.all('bankRows')[0].id });
    expect([paid(), bank.all('billPayments').length, bank.safe().cents]).toEqual([
      ['Tunebox'],
      2,
      25000 - 2 * 1247,
    ]);
  });
});

describe('a $9.99 bill charged at $11.99', () => {
  test.each([
    ['new_price', 23801, 1199, ['Tunebox']],
    ['paid', 23801, 999, ['Tunebox']],
    ['no', 22802, 999, []],
  ])('counts once while it is asked about, and "%s" leaves %i', (answer, safe, price, paidBills) => {
    const { bank, due, paid } = withBills(999, 'Tunebox');
    bank.charge(1199, 'TUNEBOX.COM');
    expect([bank.safe().cents, paid()]).toEqual([23801, []]);
    const [{ kind, row }] = bank.questions();
    expect(kind).toBe('bill');
    bank.run('bank.answerBill', { id: row.id, ...due, answer });
    expect([bank.safe().cents, bank.all('bills')[0].amountCents, paid(), bank.questions()]).toEqual([
      safe,
      price,
      paidBills,
      [],
    ]);
  });

  test('still counts once after the next payday', () => {
    const { bank } = withBills(999, 'Tunebox');
    bank.charge(1199, 'TUNEBOX.COM');
    bank.wait(14);
    bank.earn(50000, { leftoverChoice: 'save' });
    expect([bank.safe().cents, bank.balances().save]).toEqual([25000, 20000 + 23801]);
  });

  test('more than half above it, it is another purchase', () => {
    const { bank } = withBills(999, 'Tunebox');
    bank.charge(1599, 'TUNEBOX.COM');
    expect([bank.safe().cents, bank.questions()]).toEqual([25000 - 999 - 1599, []]);
  });
});

test('a bill’s amount under another name is asked about once, and the name is learned', () => {
  const { bank, due } = withBills(8500, 'Rent');
  bank.charge(8500, 'OAK PROPERTIES');
  bank.run('bank.answerBill', { id: bank.questions()[0].row.id, ...due, answer: 'paid' });
  expect(bank.safe().cents).toBe(16500);
  bank.wait(31);
  bank.charge(8500, 'OAK PROPERTIES');
  expect([bank.all('billPayments').length, bank.questions()]).toEqual([2, []]);
});

test('a bill marked unpaid is not taken for its charge again', () => {
  const { bank, due } = withBills(999, 'Tunebox');
  bank.charge(999, 'TUNEBOX.COM');
  bank.run('bill.reopen', due);
  expect([bank.safe().cents, bank.questions()]).toEqual([25000 - 2 * 999, []]);
});

test('an expense that pays a bill is one command, and joins the bank’s charge', () => {
  const { bank, due, paid } = withBills(8500, 'Rent');
  bank.charge(8500, 'OAK PROPERTIES');
  const id = bank.spend(8500, { merchant: 'Oak Properties', pays: due });
  expect([bank.safe().cents, paid(), bankRowOf(bank.ledger, id).outcome]).toEqual([
    16500,
    ['Rent'],
    'joined',
  ]);
});

test.each([
  ['Landlord', 8500, true],
  ['', 8500, true],
  ['Rent for January', 9000, true],
  ['Landlord', 8550, false],
  ['Groceries', 4000, false],
])('Mark paid offers "%s" for %i, typed a week before: %s', (merchant, cents, isOffered) => {
  const { bank } = withBills(8500, 'Rent');
  const id = bank.spend(cents, { merchant });
  bank.wait(7);
  expect(expenseForBill(bank.ledger, bank.all('bills')[0], DUE, bank.today)?.id).toBe(
    isOffered ? id : undefined,
  );
});

test('a charge that was turned down at Mark paid is not asked about again', () => {
  const { bank, due } = withBills(8500, 'Rent');
  bank.charge(8500, 'SHOE BARN');
  bank.run('bill.pay', { ...due, notExpenseId: bank.all('transactions')[0].id });
  expect([bank.spent(), bank.questions()]).toEqual([[8500, 8500], []]);
});
