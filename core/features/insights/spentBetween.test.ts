import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { categoryTotals, spentBetween } from './spentBetween';

test('category totals hold both end days, and only what left Spend', () => {
  const budget = testBudget({ today: '2027-01-22' });
  budget.spend(100, { date: '2027-01-07' });
  budget.spend(500, { date: '2027-01-08' });
  budget.spend(700, { date: '2027-01-21' });
  budget.spend(2000, { date: '2027-01-12', category: 'fun' });
  budget.spend(9000, { date: '2027-01-12', category: 'fun', bucket: 'save' });
  budget.spend(300, { date: '2027-01-22' });

  expect(categoryTotals(spentBetween(budget.ledger, '2027-01-08', '2027-01-21'))).toEqual([
    { category: 'fun', cents: 2000, count: 1 },
    { category: 'food', cents: 1200, count: 2 },
  ]);
  expect(spentBetween(budget.ledger, '2027-01-22', '2027-01-08')).toEqual([]);
});

test('pay from before a starting balance leaves no spending behind', () => {
  const budget = testBudget();
  budget.run('bucket.setStartingBalance', { bucket: 'spend', amountCents: 8300 });
  budget.earn(50000, { date: '2027-01-01' });
  expect(budget.ledger.all('transactions')).toHaveLength(1);
  expect(spentBetween(budget.ledger, '2027-01-01', '2027-01-08')).toEqual([]);
});
