import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { celebrationAfter } from './celebrations';
import { recapBefore } from './recap';
import { checkMoves } from './testing/playing';

function played(budget, badges = []) {
  const celebration = celebrationAfter(budget.history.at(-1), budget.ledger, badges);
  if (celebration) budget.run('celebration.markPlayed', { key: celebration.key });
  return celebration;
}

test('the last check plays the streak with its badges and level, once', () => {
  const budget = testBudget();
  const id = budget.earn(50_000);
  checkMoves(budget, id, ['spend', 'save', 'invest']);
  expect(played(budget)).toBeNull();
  checkMoves(budget, id, ['goals']);
  const badges = ['first_paycheck', 'same_day'];
  expect(played(budget, badges)).toMatchObject({ kind: 'streak', count: 1, badges, level: { number: 2 } });
  checkMoves(budget, id, ['goals'], false);
  checkMoves(budget, id, ['goals']);
  expect(played(budget)).toBeNull();
});

test('badges without a streak are only a note', () => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(2_000, { kind: 'gift' }));
  expect(played(budget, ['extra_split'])).toMatchObject({ kind: 'note', level: null });
});

test('a goal plays each quarter that a deposit passes, once, and not what it began with', () => {
  const budget = testBudget();
  const goal = {
    name: 'Bike',
    targetCents: 10_000,
    startingCents: 3_000,
    startingSource: 'outside',
    targetDate: null,
    icon: 'star',
  };
  const goalId = budget.run('goal.add', { id: budget.newId(), ...goal });
  expect(played(budget)).toBeNull();
  const marks = [1_999, 1, -1, 1, 2_500, 2_500, 100].map((cents) => {
    const entry = { id: budget.newId(), goalId, amountCents: Math.abs(cents), date: budget.today };
    budget.run(cents > 0 ? 'goal.contribute' : 'goal.takeBack', entry);
    return played(budget)?.percent ?? null;
  });
  expect(marks).toEqual([null, 50, null, null, 75, 100, null]);
});

test('the recap tells how the period before a paycheck went', () => {
  const budget = testBudget();
  const recapOfNext = (today) => {
    budget.today = today;
    return recapBefore(
      budget.ledger,
      budget.ledger.get('incomes', budget.earn(50_000, { leftoverChoice: 'save' })),
    );
  };
  expect(recapOfNext('2027-01-08')).toBeNull();
  budget.spend(5_000);
  expect(recapOfNext('2027-01-22')).toEqual({ spentCents: 5_000, leftCents: 20_000, overCents: 0 });
  budget.spend(26_000);
  expect(recapOfNext('2027-02-05')).toEqual({ spentCents: 26_000, leftCents: 0, overCents: 1_000 });
});
