import { expect, test } from 'vitest';
import { safeAfterSpending } from '@/core/features/period/safeAfterSpending';
import { sharesOfCharge } from '@/core/features/tabs/items';
import { divideEqually } from '@/core/features/tabs/shares';
import { paymentId } from './payments';
import { withBill } from './testing/withBill';

test.each([
  [{}, ' phone ', 4_000, true],
  [{}, 'Phone bill', 4_200, true],
  [{}, 'Phone bill', 4_201, false],
  [{}, 'Phone case', 1_200, false],
  [{ name: 'Amazon Prime' }, 'amazon', 4_000, false],
  [{ matchMerchant: 'CELLCO' }, 'Cellco', 4_000, true],
  [{}, 'Headphones', 4_100, undefined],
  [{}, 'Headphones', 4_000, false],
  [{}, '', 4_000, false],
  [{ dueDay: 28 }, 'Phone', 4_000, undefined],
])('a bill %j, typed as %j for %i cents, is likely: %s', (fields, merchant, amountCents, isLikely) => {
  expect(withBill(fields).named(merchant, amountCents)?.isLikely).toBe(isLikely);
});

test('the exact rent on rent day is the rent, under any name', () => {
  const { budget, named } = withBill({ name: 'Rent', amountCents: 85_000 });
  expect(named('Landlord', 85_000).isLikely).toBe(false);
  budget.today = '2027-01-15';
  expect(named('Landlord', 85_000).isLikely).toBe(true);
});

test('a bill that is set aside is offered however far off it is due', () => {
  const { named } = withBill({ dueDay: 5 }, { payFrequency: 'monthly' });
  expect(named('Phone', 4_000)).toMatchObject({ dueOn: '2027-02-05', isLikely: false });
});

test('last month’s payment, or one that is entered already, is not taken for the next one due', () => {
  const { budget, due, named } = withBill();
  expect(named('Phone', 4_000, '2026-12-15').isLikely).toBe(false);
  budget.today = '2027-02-15';
  expect(named('Phone', 4_000).isLikely).toBe(true);
  budget.run('bill.pay', { ...due, dueOn: '2027-02-15' });
  expect(named('Phone', 4_000)).toMatchObject({ dueOn: '2027-01-15', isLikely: false });
});

test('a split follows the typed expense that takes the place of Mark paid’s', () => {
  const { budget, due } = withBill();
  budget.run('bill.pay', due);
  const sam = budget.run('person.add', { id: budget.newId(), name: 'Sam' });
  const what = { id: budget.newId(), description: 'Phone', date: budget.today };
  const sourceTxnId = paymentId(budget.ledger.get('bills', due.billId), due.dueOn);
  budget.run('expense.split', { ...what, sourceTxnId, ...divideEqually(4_000, [sam]) });
  const transactionId = budget.spend(4_000);
  budget.run('bill.payWithExpense', { ...due, transactionId });
  expect(sharesOfCharge(budget.ledger, transactionId)).toHaveLength(1);
});

test('an expense that pays a bill counts once, at the amount typed, as its preview said', () => {
  const { budget, due, named } = withBill();
  const expense = { amountCents: 4_150, bucket: 'spend', date: budget.today };
  expect(safeAfterSpending(budget.ledger, budget.today, expense, named('Phone', 4_150))).toBe(20_850);

  const transactionId = budget.spend(4_150, { merchant: 'Phone' });
  budget.run('bill.payWithExpense', { ...due, transactionId });
  expect(budget.safe()).toMatchObject({ cents: 20_850, billsCents: 0 });
  expect(named('Phone', 4_150)).toBeUndefined();

  budget.run('expense.delete', { id: transactionId });
  expect(budget.safe()).toMatchObject({ cents: 21_000, billsCents: 4_000 });
});

test.each(['before', 'after'])(
  'Mark paid on another device, %s the typed expense, adds no second one',
  (when) => {
    const { budget, due } = withBill();
    if (when === 'before') budget.run('bill.pay', due);
    budget.run('bill.payWithExpense', { ...due, transactionId: budget.spend(4_150) });
    budget.run('bill.pay', due);
    expect(budget.ledger.all('transactions')).toMatchObject([{ amountCents: 4_150 }]);
    expect(budget.safe().cents).toBe(20_850);
  },
);

test('one expense pays one due date, and stays when that is marked unpaid', () => {
  const { budget, due } = withBill();
  const transactionId = budget.spend(4_000);
  budget.run('bill.payWithExpense', { ...due, transactionId });
  budget.run('bill.payWithExpense', { ...due, dueOn: '2027-02-15', transactionId });
  expect(budget.ledger.all('billPayments')).toHaveLength(1);

  budget.run('bill.reopen', due);
  expect(budget.safe()).toMatchObject({ cents: 17_000, billsCents: 4_000 });
});
