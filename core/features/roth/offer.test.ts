import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { rothOfferFor } from './offer';
import { earningsIn } from './rothYear';

test('a checked Invest move offers a contribution once, and Invest follows it', () => {
  const budget = testBudget();
  const incomeId = budget.earn(50_000);
  const investAfter = (name, args) => (budget.run(name, args), budget.balances().invest);
  expect(rothOfferFor(budget.ledger, incomeId)).toBeUndefined();
  budget.run('move.check', { incomeId, bucket: 'invest', moved: true });
  const offer = rothOfferFor(budget.ledger, incomeId);
  const { id } = offer;

  expect(investAfter('roth.add', { ...offer, taxYear: 2027, fromInvest: true })).toBe(0);
  expect(investAfter('roth.edit', { id, amountCents: 5_000 })).toBe(2_500);
  expect(rothOfferFor(budget.ledger, incomeId)).toBeUndefined();
  expect(investAfter('roth.delete', { id })).toBe(7_500);
  expect(investAfter('roth.restore', { id })).toBe(2_500);
  expect(investAfter('roth.edit', { id, fromInvest: false })).toBe(7_500);
  expect(budget.safe().cents).toBe(25_000);
});

test('a contribution from elsewhere changes no bucket', () => {
  const budget = testBudget();
  budget.run('roth.add', { id: budget.newId(), amountCents: 5_000, date: budget.today, taxYear: 2027 });
  expect(budget.balances().invest).toBe(0);
});

test('an allowance is not earned income, and neither it nor a gift is offered to a Roth IRA', () => {
  const budget = testBudget();
  const incomes = [
    budget.earn(2_000, { source: 'Weekly allowance' }),
    budget.earn(5_000, { kind: 'gift' }),
    budget.earn(3_000, { kind: 'side_gig' }),
  ];
  for (const incomeId of incomes) budget.run('move.check', { incomeId, bucket: 'invest', moved: true });
  expect(incomes.map((id) => rothOfferFor(budget.ledger, id)?.amountCents)).toEqual([
    undefined,
    undefined,
    450,
  ]);
  expect(earningsIn(budget.ledger, 2027).earnedCents).toBe(3_000);
});
