import { expect, test } from 'vitest';
import { paybackOf } from './payback';
import { tabBudget } from './testing/tabBudget';

test.each([
  ['spend', 'nowhere', { spend: 1_000 }],
  ['nowhere', 'save', { save: 500 }],
  ['split', 'save', { save: 500, spend: 1_000 }],
  ['nowhere', 'nowhere', {}],
])('$10 owed, $20 repaid to %s and then $5 to %s, takes back %j', (first, second, taken) => {
  const budget = tabBudget();
  budget.lend(1_000);
  budget.repay(2_000, first);
  budget.repay(500, second);
  const { expenses } = paybackOf(budget.ledger, budget.tab());
  expect(Object.fromEntries(expenses.map(({ bucket, amountCents }) => [bucket, amountCents]))).toEqual(taken);
});

test('two devices pay back once between them, and it can be done again after an undo', () => {
  const budget = tabBudget();
  budget.repay(500);
  const nextId = () => paybackOf(budget.ledger, budget.tab()).itemId;
  const ids = [nextId(), nextId()];
  for (const id of ids) budget.lend(500, { id });
  expect(budget.tab().state).toBe('settled');

  budget.run('tabItem.delete', { id: ids[0] });
  budget.lend(500, { id: nextId() });
  expect(budget.tab().state).toBe('settled');
});
