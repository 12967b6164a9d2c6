import { describe, expect, test } from 'vitest';
import { PRESET_SPLITS } from '@/core/features/buckets/split';
import { recentIncomes } from '@/core/features/income/incomes';
import { allTabs, tabTotals } from './tabs';
import { tabBudget } from './testing/tabBudget';

const split = PRESET_SPLITS.balanced;
const EMPTY = { spend: 0, save: 0, invest: 0, goals: 0 };

test('net owed is items less repayments: empty, owing, settled, then overpaid', () => {
  const budget = tabBudget();
  expect(budget.tab().state).toBe('empty');
  [1_200, 850, 450].forEach((cents) => budget.lend(cents));
  budget.repay(1_000);
  expect(budget.tab()).toMatchObject({ netCents: 1_500, state: 'owes' });

  budget.today = '2027-01-12';
  budget.repay(1_500);

  budget.repay(300);
  budget.lend(700, { personId: budget.ana });
  expect(budget.tab()).toMatchObject({ netCents: -300, openCents: 300, state: 'youOwe' });
  expect(tabTotals(budget.ledger)).toEqual({ owedCents: 700, debtorCount: 1, youOweCents: 300 });
});

test('deleting a person hides their tab, keeps the money they repaid, and can be undone', () => {
  const budget = tabBudget();
  budget.lend(2_000);
  budget.repay(500, 'spend');
  budget.run('person.delete', { id: budget.sam });
  expect(allTabs(budget.ledger).map(({ person }) => person.name)).toEqual(['Ana']);
  expect(budget.balances().spend).toBe(500);
  budget.run('person.restore', { id: budget.sam });
  expect(budget.tab().netCents).toBe(1_500);
});

test('items and repayments cannot be dated in the future', () => {
  const budget = tabBudget();
  expect(() => budget.lend(100, { date: '2027-01-09' })).toThrow('in the future');
  expect(() => budget.repay(100, 'split', { date: '2027-01-09' })).toThrow('in the future');
});

describe('a repayment', () => {
  test.each([
    ['nowhere', EMPTY],
    ['goals', { ...EMPTY, goals: 2_000 }],
    ['split', { spend: 1_000, save: 400, invest: 300, goals: 300 }],
  ])('sent to %s', (destination, balances) => {
    const budget = tabBudget();
    const id = budget.repay(2_000, destination);
    expect(budget.balances()).toEqual(balances);
    expect(budget.ledger.get('repayments', id).routedToBuckets).toBe(destination !== 'nowhere');
    expect(budget.ledger.all('incomes').filter(({ kind }) => kind !== 'refund')).toEqual([]);
  });

  test('is not offered again as Extra Money, which would miss the tab', () => {
    const budget = tabBudget();
    budget.earn(6_000, { kind: 'side_gig', source: 'Mowing' });
    budget.repay(2_000, 'split');
    expect(recentIncomes(budget.ledger, 2).map(({ source }) => source)).toEqual(['Mowing']);
  });

  test('keeps its income in step through edits, a delete and an undo', () => {
    const budget = tabBudget();
    const id = budget.repay(2_000, 'split');
    budget.run('repayment.edit', { id, amountCents: 4_000, date: '2027-01-07', split: PRESET_SPLITS.saver });
    expect(budget.balances()).toEqual({ spend: 2_000, save: 800, invest: 600, goals: 600 });
    expect(budget.ledger.get('incomes', id).date).toBe('2027-01-07');

    budget.run('repayment.edit', { id, destination: 'nowhere', amountCents: 1_000, split });
    expect([budget.balances(), budget.ledger.all('allocations')]).toEqual([EMPTY, []]);
    budget.run('repayment.edit', { id, destination: 'save', split });
    expect(budget.ledger.all('allocations').filter(({ amountCents }) => amountCents > 0)).toMatchObject([
      { bucket: 'save', amountCents: 1_000 },
    ]);

    budget.run('repayment.delete', { id });
    expect([budget.balances(), budget.tab().repaidCents]).toEqual([EMPTY, 0]);
    budget.run('repayment.restore', { id });
    expect([budget.balances().save, budget.tab().repaidCents]).toEqual([1_000, 1_000]);
  });

  test('does not bring back an income that the user deleted', () => {
    const budget = tabBudget();
    const id = budget.repay(2_000, 'split');
    budget.run('income.delete', { id });
    budget.run('repayment.edit', { id, amountCents: 2_500, split });
    budget.run('repayment.delete', { id });
    budget.run('repayment.restore', { id });
    expect([budget.balances(), budget.tab().repaidCents]).toEqual([EMPTY, 2_500]);
  });

  test('follows an edit of its income', () => {
    const budget = tabBudget();
    const id = budget.repay(2_000, 'spend');
    budget.run('income.edit', { id, amountCents: 1_800 });
    expect(budget.tab().repaidCents).toBe(1_800);
  });
});
