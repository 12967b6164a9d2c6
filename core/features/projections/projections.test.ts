import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { goalBudget } from '@/core/features/goals/testing/goalBudget';
import { projections } from './projections';

const outlook = (budget) => projections(budget.ledger, budget.today);

test('year end is the balance plus the 60-day average for each day left', () => {
  const budget = testBudget({ today: '2027-09-22' });
  budget.earn(50_000, { date: '2027-07-24' });
  budget.earn(30_000, { date: '2027-07-25' });
  // Save holds 160. Only the 60 from Jul 25 is recent, and 100 days are left.
  expect(outlook(budget).buckets.save).toMatchObject({
    currentCents: 16_000,
    dailyCents: 100,
    yearEndCents: 26_000,
  });
  const { history } = outlook(budget).buckets.save;
  expect([history[0], history.at(-2), history.at(-1)]).toEqual([0, 16_000, 16_000]);
});

test('spending lowers the average, which can be negative', () => {
  const budget = testBudget({ today: '2027-12-01' });
  budget.earn(100_000, { date: '2027-03-01' });
  budget.spend(6_000, { bucket: 'save' });
  expect(outlook(budget).buckets.save).toMatchObject({ dailyCents: -100, yearEndCents: 11_000 });
});

test('a starting balance is held but sets no pace', () => {
  const budget = testBudget();
  budget.run('bucket.setStartingBalance', { bucket: 'save', amountCents: 500_000 });
  expect(outlook(budget).buckets.save).toMatchObject({ dailyCents: 0, yearEndCents: 500_000 });
});

test('on December 31 the projection is the balance, and a day later it looks a year ahead', () => {
  const budget = testBudget({ today: '2027-12-31' });
  budget.earn(60_000);
  expect(outlook(budget)).toMatchObject({ totalYearEndCents: 60_000, todayShare: 1 });
  budget.today = '2028-01-01';
  expect(outlook(budget)).toMatchObject({ yearEnd: '2028-12-31', totalYearEndCents: 425_000 });
});

test('buying a goal lowers where a projection starts, and not its slope, even once the goal is deleted', () => {
  const budget = goalBudget();
  const id = budget.addGoal(15_000, { startingCents: 14_000, startingSource: 'outside' });
  budget.run('bucket.setStartingBalance', { bucket: 'goals', amountCents: 3_000 });
  budget.contribute(id, 1_000);
  budget.buy(id, 15_000);
  const level = { currentCents: 2_000, dailyCents: 0, yearEndCents: 2_000 };
  expect(projections(budget.ledger, budget.today).buckets.goals).toMatchObject(level);
  budget.run('goal.delete', { id });
  expect(projections(budget.ledger, budget.today).buckets.goals).toMatchObject(level);
});
