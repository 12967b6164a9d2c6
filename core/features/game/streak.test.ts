import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testBudget } from '@/core/testing/testBudget';
import { openChecklists } from './moves';
import { flameStage, milestonePath, nextMilestone } from './streak';
import { checkMoves, playPayday, streak } from './testing/playing';

test.each([
  ['2027-01-08', '2027-01-15', 1],
  ['2027-01-08', '2027-01-16', 0],
  // The clocks change on March 14 and November 7 in the United States.
  ['2027-03-10', '2027-03-17', 1],
  ['2027-03-10', '2027-03-18', 0],
  ['2027-11-03', '2027-11-10', 1],
  ['2027-11-03', '2027-11-11', 0],
])('pay dated %s and checked on %s gives %i', (today, checkedOn, expected) => {
  const budget = testBudget({ today });
  const id = budget.earn(50_000);
  budget.today = checkedOn;
  checkMoves(budget, id);
  expect(streak(budget).current).toBe(expected);
});

test('an open paycheck holds the streak through day 7, and resets it on day 8', () => {
  const budget = testBudget();
  playPayday(budget);
  budget.earn(50_000);
  budget.today = '2027-01-29';
  expect(streak(budget).current).toBe(1);
  budget.today = '2027-01-30';
  expect(streak(budget)).toEqual({ current: 0, best: 1, lastPaydayCompleted: '2027-01-08' });
});

test('Extra Money, old paychecks and time without pay change nothing', () => {
  const budget = testBudget();
  playPayday(budget);
  checkMoves(budget, budget.earn(2_000, { kind: 'gift' }));
  budget.earn(2_000, { kind: 'side_gig' });
  budget.today = '2027-09-01';
  budget.earn(50_000, { date: '2027-08-24' });
  expect(streak(budget).current).toBe(1);
  expect(openChecklists(budget.ledger, budget.today)).toEqual([]);
});

test('unchecking an old move and checking it again gives back its first day', () => {
  const budget = testBudget();
  const ids = [0, 0, 0, 0].map(() => playPayday(budget));
  for (const moved of [false, true]) checkMoves(budget, ids[3], ['save'], moved);
  expect(streak(budget)).toMatchObject({ current: 4, best: 4 });
});

test('paychecks on one date are one payday, finished when all of their moves are', () => {
  const budget = testBudget();
  const [last, ...others] = [100, 200, 300, 400].map((cents) => budget.earn(cents));
  for (const id of others) checkMoves(budget, id);
  expect(streak(budget).current).toBe(0);
  checkMoves(budget, last);
  expect(streak(budget).current).toBe(1);
});

test('a bucket that got nothing needs no check, and unchecking takes the payday back', () => {
  const budget = testBudget({ split: { spend: 50, save: 50, invest: 0, goals: 0 } });
  const id = budget.earn(4_000);
  checkMoves(budget, id, ['spend', 'save']);
  expect(streak(budget).current).toBe(1);
  checkMoves(budget, id, ['save'], false);
  expect(streak(budget).current).toBe(0);
});

test('the streak is the run of paydays finished in time', () => {
  const delays = fc.array(fc.option(fc.integer({ min: 0, max: 13 })), { maxLength: 20 });
  fc.assert(
    fc.property(delays, (afters) => {
      const budget = testBudget();
      for (const after of afters) playPayday(budget, { after });
      const runs = afters
        .map((after) => (after !== null && after <= 7 ? 'x' : ' '))
        .join('')
        .split(' ');
      const best = Math.max(...runs.map((run) => run.length));
      expect(streak(budget)).toMatchObject({ current: runs.at(-1).length, best });
    }),
    { numRuns: 40 },
  );
});

test('the flame grows at each milestone, and the path leads to the next', () => {
  expect([0, 1, 3, 4, 11, 12, 26, 52, 99].map(flameStage)).toEqual([0, 1, 1, 2, 2, 3, 4, 5, 5]);
  expect([0, 4, 25, 52, 104].map(nextMilestone)).toEqual([4, 12, 26, 104, 156]);
  expect(milestonePath(6).map(({ share }) => share)).toEqual([1, 0.25, 0, 0]);
});
