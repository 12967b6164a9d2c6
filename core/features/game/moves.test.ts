import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { periods } from '@/core/features/period/periods';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { badgeStandings } from './badges';
import { pointsOf } from './levels';
import { checklistOf, checklists, lateChecklists, openChecklists, sharesToFlip, sweepWith } from './moves';
import { streakOf } from './streak';
import { checkMoves } from './testing/playing';

const TABLES = ['balanceChecks', 'incomes', 'allocations', 'transactions', 'transfers'];
const FIGURES = [periods, checklists, streakOf, pointsOf, badgeStandings];

const anyTurn = fc.record({
  // Recent, so that most paychecks can still be finished in time.
  action: anyAction.map((action) => ({ ...action, daysAgo: action.daysAgo % 10 })),
  buckets: fc.oneof(fc.constant(BUCKETS), fc.subarray([...BUCKETS])),
  moved: fc.constantFrom(true, true, true, false),
});

test('checklists and all that rests on them are the same kept running as worked out afresh', () => {
  fc.assert(
    fc.property(fc.array(anyTurn, { minLength: 5, maxLength: 30, size: 'max' }), (turns) => {
      const budget = testBudget();
      const figuresOf = (ledger) => FIGURES.map((figure) => figure(ledger, budget.today));
      function compare() {
        const rows = TABLES.flatMap((table) =>
          budget.ledger.all(table).map((row) => ({ table, row: { ...row }, deleted: false })),
        );
        expect(figuresOf(budget.ledger)).toEqual(figuresOf(ledgerOf(rows.reverse())));
      }
      for (const { action, buckets, moved } of turns) {
        play(budget, action);
        compare();
        const income = budget.ledger.all('incomes').at(-1 - (action.pick % 2));
        if (income) checkMoves(budget, income.id, buckets, moved);
        compare();
      }
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['2027-01-15', 0],
  ['2027-01-16', 1],
  ['2027-02-14', 1],
  ['2027-02-15', 0],
])('on %s, an unfinished Jan 8 checklist is late %i times', (today, count) => {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000), ['spend'], true);
  expect(lateChecklists(budget.ledger, today)).toHaveLength(count);
});

test('a first paycheck dated 10 days ago has its moves, and leaves the streak alone', () => {
  const budget = testBudget();
  budget.earn(50_000, { date: '2026-12-29' });
  expect(lateChecklists(budget.ledger, budget.today)).toMatchObject([
    { status: 'history', moves: { length: 4 } },
  ]);
});

test('a day’s paychecks share one checklist, which lists the leftover', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.today = '2027-01-22';
  budget.earn(50_000);
  budget.earn(10_000, { leftoverChoice: 'goals' });
  const [checklist, ...others] = openChecklists(budget.ledger, budget.today);
  expect(others).toEqual([]);
  expect(checklist.moves.map(({ leftCents }) => leftCents)).toEqual([30_000, 12_000, 9_000, 9_000]);
  expect(sweepWith(budget.ledger, checklist).amountCents).toBe(25_000);
});

test('a day’s small Extra Money shares one checklist, and undoing its last check leaves the earlier ones', () => {
  const budget = testBudget();
  const left = () => openChecklists(budget.ledger, budget.today).map(({ moves }) => moves[1].leftCents);
  checkMoves(budget, budget.earn(500, { kind: 'side_gig' }));
  budget.earn(1_000, { kind: 'side_gig' });
  budget.earn(5_000, { kind: 'gift' });
  budget.earn(20_000, { kind: 'gift' });
  expect(left()).toEqual([1_200, 4_000]);
  for (const [moved, cents] of [
    [true, 0],
    [false, 1_200],
  ]) {
    const save = openChecklists(budget.ledger, budget.today)[0].moves[1];
    budget.run('moves.check', { moves: sharesToFlip(save), moved });
    expect(left()).toEqual([cents, 4_000]);
  }
});

test('raising a finished paycheck leaves a move for the difference, and the streak as it was', () => {
  const budget = testBudget();
  const id = budget.earn(50_000);
  const left = () => checklistOf(budget.ledger, id, budget.today).moves.map(({ leftCents }) => leftCents);
  checkMoves(budget, id);
  budget.today = '2027-01-20';
  for (const amountCents of [512_000, 51_200]) budget.run('income.edit', { id, amountCents });
  expect(left()).toEqual([600, 240, 180, 180]);
  for (const moved of [true, false]) checkMoves(budget, id, ['save'], moved);
  expect(left()).toEqual([600, 240, 180, 180]);
  expect(streakOf(budget.ledger, budget.today).current).toBe(1);
  budget.run('income.edit', { id, amountCents: 50_000 });
  expect(left()).toEqual([0, 0, 0, 0]);
});
