import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { PUBLISHED_LIMITS } from './limits';
import { overWith, rothYear } from './rothYear';

const year = (budget, taxYear = 2027) => rothYear(budget.ledger, PUBLISHED_LIMITS, taxYear);
const entry = (budget, amountCents, fields = {}) => ({
  id: budget.newId(),
  amountCents,
  date: budget.today,
  taxYear: 2027,
  ...fields,
});

test('earned income is that year’s paychecks and side gigs', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.earn(6_000, { kind: 'side_gig' });
  budget.earn(5_000, { kind: 'gift' });
  budget.earn(2_000, { kind: 'refund' });
  budget.earn(40_000, { date: '2026-12-31' });
  budget.run('bucket.setStartingBalance', { bucket: 'invest', amountCents: 90_000 });
  budget.run('roth.add', entry(budget, 14_000));
  expect(year(budget)).toMatchObject({
    earnedCents: 56_000,
    capCents: 56_000,
    roomCents: 42_000,
    share: 0.25,
  });
  expect(year(budget, 2026)).toMatchObject({ earnedCents: 40_000, contributedCents: 0 });
});

test('a gross figure replaces take-home pay until it is cleared, and the limit still caps it', () => {
  const budget = testBudget();
  budget.earn(50_000);
  const capWith = (amountCents) => {
    budget.run('roth.setGrossIncome', { taxYear: 2027, amountCents });
    return year(budget).capCents;
  };
  expect([62_000, 900_000, null].map(capWith)).toEqual([62_000, 750_000, 50_000]);
});

test('going over is allowed and measured', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.run('roth.add', entry(budget, 60_000));
  const over = year(budget);
  expect(over).toMatchObject({ overCents: 10_000, roomCents: 0, share: 1 });
  expect(overWith(over, 500)).toBe(10_500);
  expect(overWith(over, 50_000, over.contributions[0])).toBe(0);
});

test('a contribution can be for the year before until April 15', () => {
  const budget = testBudget({ today: '2027-04-16' });
  expect(budget.attempt('roth.add', entry(budget, 100, { taxYear: 2026 }))?.field).toBe('taxYear');
  const id = budget.run('roth.add', entry(budget, 100, { taxYear: 2026, date: '2027-04-15' }));
  expect(budget.attempt('roth.edit', { id, date: '2027-04-16' })?.field).toBe('taxYear');
  expect(year(budget, 2026).contributedCents).toBe(100);
});

test('a year with no limit borrows none', () => {
  const budget = testBudget({ today: '2031-03-01' });
  budget.earn(900_000);
  budget.run('roth.add', entry(budget, 800_000, { taxYear: 2031 }));
  expect(year(budget, 2031)).toMatchObject({ limitCents: null, capCents: null, overCents: 0 });
});
