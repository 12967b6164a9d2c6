import { expect, test } from 'vitest';
import { linkedBudget } from '@/core/features/bank/testing/linkedBudget';
import { trialWorth } from './worth';

test('a trial is credited with what the bank found, and not with what the user typed or deleted', () => {
  const budget = linkedBudget();
  const trial = { startedAt: new Date(`${budget.today}T12:00`).toISOString() };
  expect(trialWorth(budget.ledger, trial)).toEqual([]);

  budget.spend(1247, { merchant: 'Taco Loco' });
  budget.receive([
    ...[62, 31, 1].map((daysAgo) => budget.debit(999, { descriptor: 'SPOTIFY', daysAgo })),
    ...[28, 14, 0].map((daysAgo) => budget.credit(50000, { daysAgo })),
    budget.debit(1247),
    ...[611, 2233, 3344].map((cents) => budget.debit(cents, { descriptor: `SHOP ${'ABCDEFG'[cents % 7]}` })),
  ]);
  budget.run('expense.delete', {
    id: budget.all('transactions').find(({ amountCents }) => amountCents === 611).id,
  });
  expect(trialWorth(budget.ledger, trial)).toEqual([
    '2 purchases logged',
    '1 paycheck found',
    '1 subscription found',
  ]);
});
