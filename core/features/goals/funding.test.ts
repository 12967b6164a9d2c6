import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { looseGoalMoney, reachedOn } from './forecast';
import { goalBudget } from './testing/goalBudget';

/** Goals as [target, days until due], then a paycheck of 500, of which Goals gets 75. */
function payday(...goals) {
  const budget = goalBudget();
  const ids = goals.map(([target, dueIn = null]) => budget.addGoal(target, { dueIn }));
  const incomeId = budget.earn(50_000);
  const check = (moved = true, id = incomeId) =>
    budget.run('move.check', { incomeId: id, bucket: 'goals', moved });
  return Object.assign(budget, { ids, incomeId, check, all: () => ids.map(budget.saved) });
}

test.each([
  ['one goal takes it all', [[50_000]], [7_500]],
  ['undated goals share evenly', [[50_000], [90_000]], [3_750, 3_750]],
  ['a dated goal gets its need first', [[20_000, 42], [50_000], [50_000]], [5_000, 1_250, 1_250]],
  [
    'needs that come to more are met in proportion',
    [
      [40_000, 42],
      [20_000, 42],
    ],
    [5_000, 2_500],
  ],
  [
    'what is over every need is shared evenly',
    [
      [4_000, 42],
      [8_000, 42],
    ],
    [3_250, 4_250],
  ],
  ['a full goal passes the rest on', [[1_000], [50_000]], [1_000, 6_500]],
  ['no goal goes past its target', [[1_000], [2_000, 7]], [1_000, 2_000]],
])('checking the Goals move: %s', (_, goals, saved) => {
  const budget = payday(...goals);
  budget.check();
  budget.check();
  expect(budget.all()).toEqual(saved);
  budget.check(false);
  expect(budget.all()).toEqual(saved.map(() => 0));
  expect(budget.ids.map(budget.stage)).toEqual(saved.map(() => 'active'));
});

test('goals follow their paycheck as it is lowered, corrected, raised, deleted and brought back', () => {
  const budget = payday([50_000], [50_000]);
  const after = (name, args) => (budget.run(name, { id: budget.incomeId, ...args }), budget.all());
  budget.check();
  expect(after('income.edit', { amountCents: 20_000 })).toEqual([1_500, 1_500]);
  expect(after('income.edit', { amountCents: 50_000 })).toEqual([3_750, 3_750]);
  expect(after('income.edit', { amountCents: 60_000 })).toEqual([3_750, 3_750]);
  budget.check();
  expect(after('income.delete')).toEqual([0, 0]);
  expect(after('income.restore')).toEqual([4_500, 4_500]);
});

test('money that was added by hand before the check does not go in twice', () => {
  const budget = payday([50_000]);
  budget.contribute(budget.ids[0], 5_000);
  budget.check();
  expect([budget.all(), budget.unassigned()]).toEqual([[7_500], 0]);
});

test('money that has left the Goals bucket fills no goal, even across several moves', () => {
  const budget = payday([50_000]);
  const moves = [budget.incomeId, budget.earn(50_000)].map((incomeId) => ({ incomeId, bucket: 'goals' }));
  budget.run('transfer.add', {
    id: budget.newId(),
    fromBucket: 'goals',
    toBucket: 'spend',
    amountCents: 4_000,
  });
  budget.run('moves.check', { moves, moved: true });
  expect([budget.all(), budget.unassigned()]).toEqual([[11_000], 0]);
});

test('a goal that was bought keeps its money through an uncheck, and is not funded for twice', () => {
  const budget = payday([2_000], [50_000]);
  budget.check();
  budget.buy(budget.ids[0], 2_000);
  budget.check(false);
  budget.check();
  expect([budget.all(), budget.unassigned()]).toEqual([[2_000, 5_500], 0]);
});

test('it can be turned off, and a move checked meanwhile never fills a goal later', () => {
  const budget = payday([50_000]);
  budget.run('goals.setFunding', { isOn: false, shares: null });
  budget.check();
  budget.run('goals.setFunding', { isOn: true, shares: null });
  for (const name of ['income.delete', 'income.restore']) budget.run(name, { id: budget.incomeId });
  expect(budget.all()).toEqual([0]);

  const id = budget.newId();
  const { readyCents: amountCents } = looseGoalMoney(budget.ledger, budget.today);
  budget.run('goals.shareOut', { id, amountCents });
  budget.run('goals.shareOut', { id, amountCents });
  expect(budget.all()).toEqual([7_500]);
});

test('the user’s own shares must total 100, and a later goal gets an average one', () => {
  const budget = payday([50_000], [50_000, 7], [50_000]);
  const shares = (...percents) => ({
    isOn: true,
    shares: percents.map((percent, index) => ({ goalId: budget.ids[index], percent })),
  });
  expect(budget.attempt('goals.setFunding', shares(80, 15)).message).toContain('must total 100');
  budget.run('goals.setFunding', shares(80, 20));
  budget.check();
  expect(budget.all()).toEqual([4_000, 1_000, 2_500]);
});

test('each goal is reached on the day that was forecast, if pay stays as it is', () => {
  const goal = fc.tuple(fc.integer({ min: 100, max: 30_000 }), fc.option(fc.integer({ min: 0, max: 150 })));
  fc.assert(
    fc.property(fc.array(goal, { minLength: 1, maxLength: 4 }), (goals) => {
      const budget = payday(...goals);
      const forecast = budget.ids.map((id) => reachedOn(budget.ledger, budget.goal(id), budget.today));
      budget.check();
      while (budget.ids.some((id) => budget.stage(id) === 'active')) {
        expect(budget.unassigned()).toBe(0);
        budget.today = addDays(budget.today, 14);
        budget.check(true, budget.earn(50_000));
      }
      expect(budget.ids.map((id) => budget.goal(id).completedOn)).toEqual(forecast);
    }),
    { numRuns: 25 },
  );
});

test('a leftover sent to Goals goes in with its payday’s Goals move, and comes out with it', () => {
  const budget = payday([100_000]);
  budget.check();
  budget.today = '2027-01-22';
  const incomeId = budget.earn(50_000, { leftoverChoice: 'goals' });
  const check = (moved) => budget.run('moves.check', { moves: [{ incomeId, bucket: 'goals' }], moved });
  expect(looseGoalMoney(budget.ledger, budget.today)).toEqual({ waitingCents: 32_500, readyCents: 0 });
  for (const [moved, saved] of [
    [true, 40_000],
    [true, 40_000],
    [false, 7_500],
    [true, 40_000],
  ]) {
    check(moved);
    expect(budget.all()).toEqual([saved]);
  }
  budget.run('income.delete', { id: incomeId });
  expect([budget.all(), budget.unassigned()]).toEqual([[7_500], 0]);
});

test('a goal that is on pace is never said to get there after its date', () => {
  const budget = goalBudget();
  const id = budget.addGoal(100_000, { dueIn: 20 });
  budget.earn(2_000);
  budget.contribute(id, 80_000);
  expect(budget.pace(id).status).toBe('on_pace');
  expect(reachedOn(budget.ledger, budget.goal(id), budget.today)).toBe(addDays(budget.today, 16));
});

test('a goal that is bought early finishes at what it holds', () => {
  const budget = payday([10_000]);
  const [id] = budget.ids;
  expect(() => budget.buy(id, 7_000)).toThrow(/holds nothing/);
  budget.check();
  budget.buy(id, 7_000);
  expect([budget.stage(id), budget.goal(id).targetCents, budget.unassigned()]).toEqual([
    'bought',
    7_500,
    500,
  ]);
});
