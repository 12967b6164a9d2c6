import { expect, it } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { testBudget } from '@/core/testing/testBudget';
import { movedCents } from './moved';

const paycheck = (budget, fields) => ({
  id: budget.newId(),
  amountCents: 50000,
  date: budget.today,
  kind: 'paycheck',
  source: '',
  split: PRESET_SPLITS.balanced,
  ...fields,
});

it.each([
  [{ amountCents: 0 }, 'amountCents', /more than \$0/],
  [{ amountCents: 100_000_001 }, 'amountCents', /1,000,000/],
  [{ date: '2027-01-09' }, 'date', /future/],
  [{ date: '2026-02-30' }, 'date', /Pick a date/],
  [{ source: 'x'.repeat(81) }, 'source', /80 characters/],
  [{ split: { spend: 45, save: 20, invest: 15, goals: 15 } }, 'split', /must total 100/],
])('refuses %j beside its field', (fields, field, message) => {
  const budget = testBudget();
  expect(budget.attempt('income.log', paycheck(budget, fields))).toEqual({
    field,
    message: expect.stringMatching(message),
  });
  expect(budget.ledger.all('incomes')).toEqual([]);
});

it('writes an id once, even after it was deleted', () => {
  const budget = testBudget();
  const args = paycheck(budget, {});
  budget.run('income.log', args);
  budget.run('income.log', args);
  expect(budget.safe().cents).toBe(25000);
  budget.run('income.delete', args);
  budget.run('income.log', args);
  expect(budget.safe().cents).toBe(0);
  budget.run('income.restore', args);
  expect(budget.safe().cents).toBe(25000);
});

it('keeps its own percentages and checks through a new split and an edit', () => {
  const budget = testBudget();
  const id = budget.earn(50000);
  budget.run('move.check', { incomeId: id, bucket: 'save', moved: true });
  budget.run('split.set', { split: PRESET_SPLITS.saver });
  budget.run('income.edit', { id, amountCents: 60000 });
  expect(budget.balances()).toEqual({ spend: 30000, save: 12000, invest: 9000, goals: 9000 });
  expect(budget.ledger.all('allocations').filter(movedCents)).toMatchObject([
    { bucket: 'save', amountCents: 12000, earlierCents: 10000 },
  ]);
});

it('returns a refund whole to one bucket, and splits it again when it stops being a refund', () => {
  const budget = testBudget();
  const id = budget.earn(2000, { kind: 'refund', returnedTo: 'goals' });
  expect(budget.balances()).toEqual({ spend: 0, save: 0, invest: 0, goals: 2000 });
  budget.run('income.edit', { id, kind: 'gift' });
  expect(budget.balances()).toEqual({ spend: 1000, save: 400, invest: 300, goals: 300 });
});

it('cleans pasted text', () => {
  const budget = testBudget();
  const id = budget.earn(100, { source: ' Sunny\u0000\n Scoops 🍦\ud83c ' });
  expect(budget.ledger.get('incomes', id).source).toBe('Sunny Scoops 🍦');
});
