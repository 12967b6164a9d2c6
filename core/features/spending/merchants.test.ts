import { expect, it } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { rememberedCategory, suggestMerchants } from './merchants';

it('suggests the most visited first, counting every spelling, as last spelled', () => {
  const budget = testBudget();
  const visit = (merchant, fields) => budget.spend(500, { merchant, ...fields });
  const suggested = () => suggestMerchants(budget.ledger, 'ta');
  for (const merchant of ['Target', 'Target', 'taco truck']) visit(merchant);
  expect(suggested()).toEqual(['Target', 'taco truck']);

  visit('TACO TRUCK', { date: '2027-01-02', category: 'other' });
  const last = visit('Taco Truck', { category: 'fun' });
  expect(suggested()).toEqual(['Taco Truck', 'Target']);
  expect(rememberedCategory(budget.ledger, 'taco truck')).toBe('fun');

  budget.run('expense.delete', { id: last });
  expect(suggested()).toContain('taco truck');
  expect(rememberedCategory(budget.ledger, 'taco truck')).toBe('food');
});
