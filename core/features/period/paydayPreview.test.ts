import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { paydayPreview } from './paydayPreview';

test.each([
  ['2027-01-08', { missed: null, next: null, keepable: null }],
  ['2027-01-21', { missed: null, next: '2027-02-04', keepable: '2027-01-22' }],
  ['2027-01-22', { missed: null, next: '2027-02-05', keepable: null }],
  ['2027-01-25', { missed: '2027-01-22', next: '2027-02-08', keepable: null }],
])('paid on Jan 8, another paycheck on %s', (day, preview) => {
  const budget = testBudget();
  budget.earn(50_000);
  expect(paydayPreview(budget.ledger, day, day)).toEqual(preview);
});

test('a paycheck that is deleted and logged again is told the payday that was set for it', () => {
  const budget = testBudget();
  const id = budget.earn(50_000);
  budget.run('period.correctPayday', { lastPaidOn: budget.today, date: '2027-01-15' });
  budget.run('income.delete', { id });
  const { next } = paydayPreview(budget.ledger, budget.today, budget.today);
  budget.earn(50_000);
  expect([next, budget.safe().nextPayday]).toEqual(['2027-01-15', '2027-01-15']);
});
