import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { recapOf } from './recap';
import { checkMoves } from './testing/playing';

test('a recap tells what was kept and saved, where the rest went, and the streak', () => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  expect(recapOf(budget.ledger, '2027-01-08', budget.today)).toBeNull();
  checkMoves(budget, budget.earn(10_000, { kind: 'gift' }), ['invest']);
  budget.spend(2_000);
  budget.spend(6_000, { category: 'fun' });
  budget.spend(9_000, { category: 'bills' });
  budget.run('checkIn.set', { answer: 'everything' });
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'save' });
  budget.spend(700);

  expect(recapOf(budget.ledger, '2027-01-22', budget.today)).toMatchObject({
    start: '2027-01-08',
    end: '2027-01-21',
    spentCents: 17_000,
    keptCents: 13_000,
    saved: { saveCents: 10_000, investCents: 9_000, leftoverCents: 13_000 },
    categories: [
      { category: 'fun', share: 0.75 },
      { category: 'food', share: 0.25 },
    ],
    streak: 1,
    checkIns: 1,
  });
});

test('pay that follows other pay by a day closes no recap, and an overspend is told as one', () => {
  const budget = testBudget();
  for (const today of ['2027-01-08', '2027-01-09']) {
    budget.today = today;
    budget.earn(10_000, { leftoverChoice: 'spend' });
  }
  budget.spend(11_000);
  budget.today = '2027-01-22';
  budget.earn(10_000);
  expect(recapOf(budget.ledger, '2027-01-09', budget.today)).toBeNull();
  expect(recapOf(budget.ledger, '2027-01-22', budget.today)).toMatchObject({ days: 14, keptCents: -1_000 });
});

test('what a later balance check finds is shared among the weeks that it caught up', () => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  budget.today = '2027-02-11';
  for (const date of ['2027-01-22', '2027-02-05'])
    checkMoves(budget, budget.earn(50_000, { date, leftoverChoice: 'spend' }));
  // 350 in 35 days.
  budget.run('balance.check', { id: budget.newId(), statedCents: 40_000 });
  const recaps = () =>
    ['2027-01-22', '2027-02-05'].map((payday) => recapOf(budget.ledger, payday, budget.today));
  expect(recaps()).toMatchObject([
    { spentCents: 14_000, keptCents: 11_000, isRough: true },
    { spentCents: 14_000, keptCents: 22_000, isRough: true },
  ]);
  budget.spend(35_000, { date: '2027-01-25' });
  expect(recaps()).toMatchObject([
    { spentCents: 0, keptCents: 25_000, isRough: false },
    { spentCents: 35_000, keptCents: 15_000, isRough: false },
  ]);
  expect(budget.safe().cents).toBe(40_000);
});

test('a gap stays out of the days that a check-in vouched for, and is no category', () => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  budget.today = '2027-01-22';
  checkMoves(budget, budget.earn(50_000, { leftoverChoice: 'save' }));
  budget.run('checkIn.set', { answer: 'everything' });
  budget.today = '2027-01-30';
  budget.run('balance.check', { id: budget.newId(), statedCents: 17_000 });
  budget.today = '2027-02-05';
  budget.earn(50_000);
  expect(recapOf(budget.ledger, '2027-01-22', budget.today)).toMatchObject({ spentCents: 0, isRough: false });
  const recap = recapOf(budget.ledger, '2027-02-05', budget.today);
  expect(recap).toMatchObject({ spentCents: 8_000, keptCents: 17_000, isRough: false, categories: [] });
});
