import { expect, test } from 'vitest';
import { bucketThatPaid } from './bucketThatPaid';
import { divideEqually } from './shares';
import { tabBudget } from './testing/tabBudget';

const bucketFor = (budget) => bucketThatPaid(budget.ledger, budget.tab().person);

function splitFrom(budget, bucket, cents) {
  const id = budget.spend(cents, { bucket });
  const what = { id, sourceTxnId: id, description: 'Tickets', date: budget.today };
  budget.run('expense.split', { ...what, ...divideEqually(cents, [budget.sam]) });
}

const addBill = (budget, amountCents, name = 'Internet') =>
  budget.run('bill.add', { id: budget.newId(), name, amountCents, dueDay: 8, recurring: true });

test('a split charge was paid by its bucket, and a plain item by none', () => {
  const budget = tabBudget();
  budget.lend(500);
  expect(bucketFor(budget)).toBeUndefined();
  splitFrom(budget, 'goals', 3_000);
  expect(bucketFor(budget)).toBe('goals');
});

test('a roommate’s share was paid by Spend only if the whole of it is a bill', () => {
  const budget = tabBudget();
  budget.shareMonthly(8, { setAside: false });
  addBill(budget, 2_000, 'Internet share');
  addBill(budget, 6_000, 'Phone');
  expect(bucketFor(budget)).toBeUndefined();
  addBill(budget, 6_000);
  expect(bucketFor(budget)).toBe('spend');
});

test('a small charge from Save does not draw the rent there, and counts once the rent is repaid', () => {
  const budget = tabBudget();
  addBill(budget, 6_000);
  budget.shareMonthly(8);
  splitFrom(budget, 'save', 1_000);
  expect(bucketFor(budget)).toBe('spend');
  budget.repay(2_000, 'spend');
  expect(bucketFor(budget)).toBe('save');
});
