import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { frequentPurchases } from './frequent';
import { suggestMerchants } from './merchants';
import { expenseTitle } from './records';

test('purchases that were repeated lately at one price are offered, the most frequent first', () => {
  const budget = testBudget();
  const buy = (times, cents, fields) => Array.from({ length: times }, () => budget.spend(cents, fields));
  buy(2, 545, { merchant: 'Boba Barn' });
  buy(3, 275, { merchant: '', category: 'transport' });
  buy(1, 600, { merchant: 'Boba Barn' });
  buy(4, 100, { merchant: '', category: 'other' });
  buy(4, 999, { merchant: 'Tunebox', category: 'bills' });
  buy(4, 800, { merchant: 'Old habit', date: '2026-11-01' });
  const offered = frequentPurchases(budget.ledger, budget.today);
  expect(offered.map((each) => [expenseTitle(each), each.amountCents])).toEqual([
    ['Transport', 275],
    ['Boba Barn', 545],
  ]);
  expect(suggestMerchants(budget.ledger, '')).not.toContain('');
});
