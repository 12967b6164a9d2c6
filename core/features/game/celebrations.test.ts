import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { achievementId } from './badges';
import { checkMoves, playPayday } from './testing/playing';
import { refereed } from './testing/refereed';

test('the last check plays the streak with its badges and level, once', () => {
  const budget = testBudget();
  const played = refereed(budget);
  const id = budget.earn(50_000);
  checkMoves(budget, id, ['spend', 'save', 'invest']);
  expect(played).toEqual([]);
  checkMoves(budget, id, ['goals']);
  const badges = ['first_paycheck', 'same_day', 'saved_100'];
  expect(played).toMatchObject([{ kind: 'streak', count: 1, badges, level: { number: 2 } }]);
  for (const moved of [false, true]) checkMoves(budget, id, ['goals'], moved);
  expect(played).toHaveLength(1);
});

test('a first paycheck that is deleted, logged and finished again plays level 2 once', () => {
  const budget = testBudget();
  const played = refereed(budget);
  for (const today of ['2027-01-08', '2027-01-08', '2027-01-09']) {
    budget.today = today;
    const id = budget.earn(50_000);
    checkMoves(budget, id);
    budget.run('income.delete', { id });
  }
  expect(played.map(({ level, badges }) => [level?.number, badges.length])).toEqual([
    [2, 3],
    [undefined, 0],
  ]);
});

test('what an account held before an upgrade does not play again', () => {
  const budget = testBudget();
  const id = playPayday(budget);
  budget.change((context) => {
    for (const code of ['first_paycheck', 'same_day', 'saved_100'])
      context.put('achievements', { id: achievementId(code), code, earnedOn: '2027-01-08', provenAt: null });
  });
  const played = refereed(budget);
  for (const moved of [false, true]) checkMoves(budget, id, ['goals'], moved);
  expect(played).toEqual([]);
});

test('a correction earns its badges quietly, and one that it lent still plays when really earned', () => {
  const budget = testBudget();
  const played = refereed(budget);
  const id = budget.earn(4_000);
  checkMoves(budget, id);
  for (const kind of ['gift', 'paycheck']) budget.run('income.edit', { id, kind });
  expect(played).toHaveLength(1);
  checkMoves(budget, budget.earn(2_000, { kind: 'gift' }));
  expect(played[1]).toMatchObject({ kind: 'note', badges: ['extra_split'], level: null });
});

test('a level reached by a check-in has a moment of its own', () => {
  const budget = testBudget();
  playPayday(budget, { after: 1 });
  const played = refereed(budget);
  for (let day = 10; day < 17; day += 1) {
    budget.today = `2027-02-${day}`;
    budget.run('checkIn.set', { answer: 'nothing' });
  }
  for (const answer of [null, 'nothing']) budget.run('checkIn.set', { answer });
  expect(played).toMatchObject([{ kind: 'level', badges: ['check_in_7'], level: { number: 2 } }]);
});

test('a goal plays each quarter that a deposit passes, once, and not what it began with', () => {
  const budget = testBudget();
  const played = refereed(budget);
  const goal = {
    name: 'Bike',
    targetCents: 10_000,
    startingCents: 3_000,
    startingSource: 'outside',
    targetDate: null,
    icon: 'star',
  };
  const goalId = budget.run('goal.add', { id: budget.newId(), ...goal });
  expect(played).toEqual([]);
  const marks = [1_999, 1, -1, 1, 2_500, 2_500, 100].map((cents) => {
    const entry = { id: budget.newId(), goalId, amountCents: Math.abs(cents), date: budget.today };
    budget.run(cents > 0 ? 'goal.contribute' : 'goal.takeBack', entry);
    return played.pop()?.percent ?? null;
  });
  expect(marks).toEqual([null, 50, null, null, 75, 100, null]);
});
