import { expect, test } from 'vitest';
import { addDays } from '@/core/basics/time/day';
import { paceLabel } from './pace';
import { neededPerPayday } from './perPayday';
import { quickAmounts } from './quickAmounts';
import { goalBudget } from './testing/goalBudget';

test('check 5: 200 of 1,000 saved, due in 100 days, at a dollar a day is behind pace', () => {
  const budget = goalBudget();
  const id = budget.addGoal(100_000, { startingCents: 14_000, dueIn: 160 });
  for (let day = 0; day < 60; day += 1) {
    budget.today = addDays(budget.today, 1);
    budget.contribute(id, 100);
  }
  expect(budget.saved(id)).toBe(20_000);
  expect(budget.pace(id)).toMatchObject({ actualPerDayCents: 100, requiredPerDayCents: 800 });
  expect(paceLabel(budget.pace(id))).toBe('Behind pace');
});

test('exactly the required rate is on pace, and a cent less is not', () => {
  const budget = goalBudget();
  const id = budget.addGoal(16_000, { dueIn: 100 });
  budget.contribute(id, 6_000);
  expect(paceLabel(budget.pace(id))).toBe('On pace · early estimate');
  budget.takeBack(id, 1);
  expect(budget.pace(id).status).toBe('behind');
});

test('neither a starting amount nor money from 60 days ago is recent saving', () => {
  const budget = goalBudget();
  const id = budget.addGoal(100_000, { startingCents: 50_000, dueIn: 100 });
  budget.contribute(id, 12_000, 60);
  expect(budget.pace(id).actualPerDayCents).toBe(0);
  budget.contribute(id, 6_000, 59);
  expect(budget.pace(id).actualPerDayCents).toBe(100);
});

test('a goal with nothing in it has just started, until its first payday has passed', () => {
  const budget = goalBudget();
  budget.earn(50_000);
  const id = budget.addGoal(100_000, { dueIn: 100 });
  const labelOn = (day) => ((budget.today = day), paceLabel(budget.pace(id)));
  expect(['2027-01-08', '2027-01-22', '2027-01-23'].map(labelOn)).toEqual([
    'Just started',
    'Just started',
    'Behind pace · early estimate',
  ]);
});

test('no date, due today and overdue each have their own label', () => {
  const budget = goalBudget();
  const ids = [null, 1, 0].map((dueIn) => budget.addGoal(5_000, { dueIn }));
  budget.contribute(ids[0], 100);
  budget.today = addDays(budget.today, 1);
  expect(ids.map((id) => paceLabel(budget.pace(id)))).toEqual([
    'No target date',
    'Due today',
    'Past its date',
  ]);
});

test.each([
  [13, null],
  [14, { paydays: 1, cents: 80_000 }],
  [100, { paydays: 7, cents: 11_429 }],
])('800 due in %i days of fortnightly pay needs %j', (dueIn, needed) => {
  const budget = goalBudget();
  budget.earn(50_000);
  const id = budget.addGoal(80_000, { dueIn });
  expect(neededPerPayday(budget.ledger, budget.goal(id), budget.today)).toEqual(needed);
});

test('quick amounts stay within what is unassigned and what the goal needs', () => {
  const budget = goalBudget();
  const [near, far] = [budget.addGoal(4_000, { dueIn: 28 }), budget.addGoal(90_000)];
  const offered = (id) => quickAmounts(budget.ledger, budget.goal(id), budget.today, false);
  expect(offered(near)).toEqual([]);
  budget.earn(50_000);
  expect(offered(near).map(({ cents }) => cents)).toEqual([2_000, 4_000]);
  expect(offered(far)).toEqual([{ name: 'All unassigned', cents: 7_500 }]);
});
