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
