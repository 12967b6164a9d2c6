import fc from 'fast-check';
import { expect, test } from 'vitest';
import { goalsOverview } from './overview';
import { purchaseId } from './purchase';
import { goalBudget } from './testing/goalBudget';

/** A 500 paycheck puts 75 in Goals. */
function paid() {
  const budget = goalBudget();
  budget.earn(50_000);
  return budget;
}

test('a contribution earmarks Goals money, and it can be taken back', () => {
  const budget = paid();
  const id = budget.addGoal(20_000);
  budget.contribute(id, 5_000);
  expect([budget.balances().goals, budget.unassigned()]).toEqual([7_500, 2_500]);
  budget.takeBack(id, 2_000);
  expect([budget.saved(id), budget.unassigned()]).toEqual([3_000, 4_500]);
  expect(budget.attempt('goal.takeBack', budget.entry(id, 3_001))?.field).toBe('amountCents');
});

test('an amount already saved takes from unassigned only when it is in the bucket', () => {
  const budget = paid();
  const id = budget.addGoal(100_000, { startingCents: 20_000, startingSource: 'outside' });
  expect([budget.balances().goals, budget.unassigned()]).toEqual([27_500, 7_500]);
  budget.run('goal.delete', { id });
  expect([budget.balances().goals, budget.unassigned()]).toEqual([7_500, 7_500]);
  budget.run('goal.restore', { id });
  expect(budget.balances().goals).toBe(27_500);
  budget.run('goal.edit', { id, startingCents: 5_000, startingSource: 'bucket' });
  expect([budget.balances().goals, budget.unassigned()]).toEqual([7_500, 2_500]);
});

test('reaching the target makes a trophy, and raising it reopens the goal', () => {
  const budget = paid();
  const id = budget.addGoal(6_000);
  budget.contribute(id, 6_000);
  expect(goalsOverview(budget.ledger)).toMatchObject({
    active: [],
    trophies: [{ id, completedOn: budget.today }],
  });
  budget.run('goal.edit', { id, targetCents: 7_000 });
  expect(budget.goal(id)).toMatchObject({ status: 'active', completedAt: null });
});

test('buying spends from Goals, keeps the trophy and follows its transaction', () => {
  const budget = paid();
  const id = budget.addGoal(6_000);
  budget.contribute(id, 6_000);
  const figures = () => [budget.stage(id), budget.balances().goals, budget.unassigned()];
  budget.buy(id, 5_500);
  budget.buy(id, 5_500);
  expect(figures()).toEqual(['bought', 2_000, 2_000]);
  expect(goalsOverview(budget.ledger).trophies).toHaveLength(1);
  expect(budget.safe().cents).toBe(25_000);
  expect(budget.attempt('goal.takeBack', budget.entry(id, 1))?.message).toMatch(/already bought/);

  budget.run('expense.delete', { id: purchaseId(id) });
  expect(figures()).toEqual(['completed', 7_500, 1_500]);
  budget.run('expense.restore', { id: purchaseId(id) });
  expect(figures()).toEqual(['bought', 2_000, 2_000]);
  budget.run('expense.delete', { id: purchaseId(id) });
  budget.buy(id, 6_500);
  expect(figures()).toEqual(['bought', 1_000, 1_000]);
});

test('deleting a bought goal keeps the outside money that paid for it', () => {
  const budget = goalBudget();
  const id = budget.addGoal(6_000, { startingCents: 6_000, startingSource: 'outside' });
  budget.buy(id, 6_000);
  budget.run('goal.delete', { id });
  expect(budget.balances().goals).toBe(0);
});

test('archiving frees the money until the goal is brought back', () => {
  const budget = paid();
  const id = budget.addGoal(20_000);
  budget.contribute(id, 5_000);
  budget.run('goal.archive', { id, archived: true });
  expect([budget.stage(id), budget.unassigned()]).toEqual(['archived', 7_500]);
  budget.run('goal.archive', { id, archived: false });
  expect([budget.stage(id), budget.unassigned()]).toEqual(['active', 2_500]);
});

test('a past target date is refused, but an overdue goal can still be renamed', () => {
  const budget = goalBudget();
  const id = budget.addGoal(5_000, { dueIn: 0 });
  budget.today = '2027-02-01';
  expect(budget.attempt('goal.edit', { id, targetDate: '2027-01-31' })?.field).toBe('targetDate');
  budget.run('goal.edit', { id, name: 'Bike' });
  expect(budget.goal(id).name).toBe('Bike');
});

test('whatever is done to its entries, a goal is never negative and is finished exactly when full', () => {
  const verbs = fc.constantFrom('contribute', 'takeBack', 'edit', 'delete', 'restore');
  const steps = fc.array(fc.tuple(verbs, fc.integer({ min: 1, max: 6_000 }), fc.nat()), { maxLength: 25 });
  fc.assert(
    fc.property(steps, (script) => {
      const budget = paid();
      const id = budget.addGoal(5_000);
      const entries = [budget.contribute(id, 100)];
      for (const [verb, amountCents, pick] of script) {
        const entry = budget.entry(id, amountCents);
        if (verb === 'contribute' || verb === 'takeBack') {
          if (!budget.attempt(`goal.${verb}`, entry)) entries.push(entry.id);
        } else {
          budget.attempt(`goalContribution.${verb}`, { id: entries[pick % entries.length], amountCents });
        }
        expect(budget.saved(id)).toBeGreaterThanOrEqual(0);
        expect(budget.stage(id)).toBe(budget.saved(id) >= 5_000 ? 'completed' : 'active');
        expect(budget.saved(id) + budget.unassigned()).toBe(7_500);
      }
    }),
  );
});
