import { expect, it } from 'vitest';
import { loggedTwice } from '@/core/features/income/doubts';
import { testBudget } from '@/core/testing/testBudget';
import { carryPreview } from './carryPreview';
import { saveShortfall } from './saveShortfall';

/** The second payday, with 200 left, or 30 overspent. */
function secondPayday(spentCents = 5_000) {
  const budget = testBudget();
  budget.earn(50_000);
  budget.spend(spentCents);
  budget.today = '2027-01-22';
  return Object.assign(budget, {
    figures: () => [budget.safe().cents, budget.balances().spend, budget.balances().save],
    move: (fromBucket, toBucket, amountCents) =>
      budget.run('transfer.add', { id: budget.newId(), fromBucket, toBucket, amountCents }),
    answer: (choice) => budget.run('period.answerCarry', { periodStart: '2027-01-22', ...choice }),
  });
}

it.each([
  [5_000, { kind: 'refund', returnedTo: 'spend' }, [29_000, 29_000, 40_000]],
  [5_000, { kind: 'gift' }, [27_000, 27_000, 40_800]],
  [28_000, { kind: 'refund', returnedTo: 'spend' }, [29_000, 29_000, 17_000]],
  [25_000, { kind: 'refund', returnedTo: 'spend' }, [29_000, 29_000, 20_000]],
  [5_000, { kind: 'paycheck' }, [27_000, 27_000, 40_800]],
])(
  'with %i spent and payday answered, an earlier %j lands where its preview said',
  (spent, income, figures) => {
    const budget = secondPayday(spent);
    budget.earn(50_000, { leftoverChoice: 'save', overspendChoice: 'save' });
    budget.earn(4_000, { date: '2027-01-15', ...income });
    expect(budget.figures()).toEqual(figures);
  },
);

it('puts a leftover away once when it was moved by hand before the answer', () => {
  const budget = secondPayday();
  budget.earn(50_000);
  budget.move('spend', 'save', 15_000);
  expect(budget.safe()).toMatchObject({ cents: 25_000, period: { carriedCents: 5_000 } });
  budget.answer({ leftoverChoice: 'save' });
  expect(budget.figures()).toEqual([25_000, 25_000, 40_000]);
  budget.move('spend', 'save', 1_000);
  budget.answer({ leftoverChoice: 'save' });
  expect(budget.figures()).toEqual([24_000, 24_000, 41_000]);
});

it('does the same for a move made on payday before the paycheck is logged, and for an overspend', () => {
  const left = secondPayday();
  left.move('spend', 'save', 20_000);
  expect(carryPreview(left.ledger, left.today).cents).toBe(0);
  left.earn(50_000, { leftoverChoice: 'save' });
  expect(left.figures()).toEqual([25_000, 25_000, 40_000]);

  const over = secondPayday(28_000);
  over.earn(50_000);
  over.move('save', 'spend', 3_000);
  over.answer({ overspendChoice: 'save' });
  expect(over.figures()).toEqual([25_000, 25_000, 17_000]);
});

it('says how far below zero Save would go by covering an overspend', () => {
  const budget = secondPayday(48_000);
  const carry = { payday: budget.today, cents: -23_000 };
  expect(saveShortfall(budget.ledger, { ...carry, unloggedSaveCents: 10_000 })).toBe(3_000);
  budget.earn(50_000, { overspendChoice: 'save' });
  expect(saveShortfall(budget.ledger, carry)).toBe(3_000);
});

it('leaves 11.85 today when 6 of 250 is spent with 14 days to go', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.spend(600);
  expect(budget.safe().leftTodayCents).toBe(1_185);
  budget.spend(2_000);
  expect(budget.safe().leftTodayCents).toBe(-815);
});

it('asks once about a paycheck that two devices logged, and keeps one whichever of them answers', () => {
  const budget = testBudget();
  const first = budget.earn(50_000, { source: 'Diner' });
  budget.today = '2027-01-09';
  const again = budget.earn(50_000);
  expect(loggedTwice(budget.ledger, budget.today)).toMatchObject({
    first: { id: first },
    again: { id: again },
  });
  budget.run('move.check', { incomeId: again, bucket: 'save', moved: true });
  budget.run('income.delete', { id: again, doubleOf: first });
  budget.run('income.delete', { id: first, doubleOf: again });
  expect(budget.safe().cents).toBe(25_000);
  expect(budget.ledger.all('allocations').filter(({ moved }) => moved)).toMatchObject([
    { incomeId: first, bucket: 'save' },
  ]);

  budget.earn(50_000, { isRepeat: true });
  expect(loggedTwice(budget.ledger, budget.today)).toBeUndefined();
});
