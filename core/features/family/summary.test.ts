import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameId } from '@/core/basics/ids';
import { playPayday } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { encourage } from './parentChanges';
import { summaryFor } from './summary';

const [DANA, LEE] = ['Dana', 'Lee'].map((name) => ({ id: nameId(name), name }));
const seenBy = (budget, { id }) => summaryFor(budget.ledger, id, budget.today);

test('nothing but a paycheck changes what a parent sees this month', () => {
  const extra = fc.tuple(fc.integer({ min: 1, max: 100_000 }), fc.constantFrom('gift', 'side_gig', 'refund'));
  fc.assert(
    fc.property(fc.array(extra, { maxLength: 4 }), (extras) => {
      const budget = testBudget();
      budget.earn(50000);
      const before = seenBy(budget, DANA);
      for (const [cents, kind] of extras) budget.earn(cents, { kind, date: '2026-12-20' });
      expect(seenBy(budget, DANA)).toEqual(before);
    }),
  );
});

test('a goal moves in steps, and each parent can cheer each quarter once', () => {
  const budget = testBudget();
  budget.earn(500000);
  const goalId = budget.run('goal.add', {
    id: budget.newId(),
    name: 'Car',
    targetCents: 100000,
    icon: 'car',
    startingCents: 0,
    startingSource: 'bucket',
    targetDate: null,
  });
  const save = (amountCents) =>
    budget.run('goal.contribute', { id: budget.newId(), goalId, amountCents, date: budget.today });
  const titles = (parent) => seenBy(budget, parent).milestones.map(({ title }) => title);
  save(26789);
  expect(seenBy(budget, DANA)).toMatchObject({
    goals: [{ percent: 25, savedCents: 25000 }],
    week: { paychecks: 1, savedCents: 100000, goalsFunded: ['Car'] },
  });

  const [{ id, cheer }] = seenBy(budget, DANA).milestones;
  budget.change((rows) => encourage(rows, DANA, id, cheer));
  expect([titles(DANA), titles(LEE)]).toEqual([[], ['A quarter of the way to “Car”']]);
  save(25000);
  expect(titles(DANA)).toEqual(['Halfway to “Car”']);
});

test('a streak can be cheered as it starts and at its milestones', () => {
  const budget = testBudget();
  const titles = ['01-08', '01-22', '02-05', '02-19'].map((date) => {
    budget.today = `2027-${date}`;
    playPayday(budget);
    return seenBy(budget, DANA).milestones.map(({ title }) => title);
  });
  expect(titles).toEqual([['Started a streak'], [], [], ['4 paydays in a row']]);
});
