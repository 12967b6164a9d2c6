import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { periods } from '@/core/features/period/periods';
import { anyAction, play } from '@/core/testing/arbitraries';
import { testBudget } from '@/core/testing/testBudget';
import { badgeStandings } from './badges';
import { pointsOf } from './levels';
import { checklists, lateChecklists, sweepWith } from './moves';
import { streakOf } from './streak';
import { checkMoves } from './testing/playing';

const TABLES = ['incomes', 'allocations', 'transactions', 'transfers'];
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
])(
  'on %s, an unfinished Jan 8 checklist is late %i times, and one logged as history never',
  (today, count) => {
    const budget = testBudget();
    checkMoves(budget, budget.earn(50_000), ['spend'], true);
    budget.earn(50_000, { date: '2026-12-28' });
    expect(lateChecklists(budget.ledger, today)).toHaveLength(count);
  },
);

test('of two paychecks on one day, only the first lists the leftover', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.today = '2027-01-22';
  const ids = [budget.earn(50_000), budget.earn(10_000, { leftoverChoice: 'goals' })];
  const listed = ids.map((id) => sweepWith(budget.ledger, budget.ledger.get('incomes', id))?.amountCents);
  expect(listed).toEqual([25_000, undefined]);
});
