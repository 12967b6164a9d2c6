import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { openChecklists } from '@/core/features/game/moves';
import { streakOf } from '@/core/features/game/streak';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { PAY_FREQUENCIES } from '@/core/features/jobs/schedule';
import { testBudget } from '@/core/testing/testBudget';
import { addDays } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';
import { entryOn } from './snapshot';
import { addBill, checkMoves, SHOW_ALL, snapshotOf } from './testing/situations';

const step = fc.record({
  wait: fc.integer({ min: 0, max: 9 }),
  action: fc.constantFrom('paycheck', 'checkedPaycheck', 'gift', 'spend', 'bill', 'movePayday'),
  cents: fc.integer({ min: 1, max: 90_000 }),
  number: fc.integer({ min: 1, max: 28 }),
});

const budgets = fc
  .tuple(fc.nat(400), fc.constantFrom(...PAY_FREQUENCIES), fc.array(step, { maxLength: 8 }), fc.nat(16))
  .map(([start, payFrequency, steps, quietDays]) => {
    const budget = testBudget({ today: addDays('2027-01-01', start), payFrequency });
    budget.spend(1);
    for (const { wait, action, cents, number } of steps) {
      budget.today = addDays(budget.today, wait);
      const date = addDays(budget.today, number);
      ({
        paycheck: () => budget.earn(cents),
        checkedPaycheck: () => checkMoves(budget, budget.earn(cents + 100)),
        gift: () => budget.earn(cents, { kind: 'gift' }),
        spend: () => budget.spend(Math.ceil(cents / 4)),
        bill: () => addBill(budget, 'Bill', Math.ceil(cents / 10), number),
        movePayday: () =>
          budget.run('period.correctPayday', { lastPaidOn: budget.safe().period.start, date }),
      })[action]();
    }
    budget.today = addDays(budget.today, quietDays);
    return budget;
  });

function paydayLines({ nextPayday, daysToPayday }) {
  if (nextPayday === null) return ['No payday yet'];
  if (daysToPayday <= 0) return [daysToPayday === 0 ? 'Payday today!' : 'Payday is late'];
  return [`Payday ${inDays(daysToPayday)}`, `Payday ${shortDate(nextPayday, nextPayday)}`];
}

function expectAgreement(face, budget) {
  const home = budget.safe();
  expect(face.figure).toBe(formatMoneyShort(Math.abs(home.cents)));
  expect(face.heading === 'Over by').toBe(home.cents < 0);
  expect(Math.abs(face.share - home.shareLeft)).toBeLessThan(0.01);
  expect(face.buckets.map(({ amount }) => amount)).toEqual(
    BUCKETS.map((bucket) => formatMoneyShort(budget.balances()[bucket])),
  );
  if (face.state === 'stale') return;

  expect(paydayLines(home)).toContain(face.footer.text);
  if (face.perDay) expect(face.perDay).toBe(`${formatMoneyShort(home.perDayCents)} a day`);
  if (face.streak) expect(parseInt(face.streak) || 0).toBe(streakOf(budget.ledger, budget.today).current);
  if (face.next.icon === 'moves') {
    const moves = openChecklists(budget.ledger, budget.today).flatMap((checklist) => checklist.moves);
    expect(parseInt(face.next.title)).toBe(moves.filter(({ moved }) => !moved).length);
  }
}

test('the snapshot agrees with Home on every day of its timeline, and then says how old it is', () => {
  fc.assert(
    fc.property(budgets, (budget) => {
      const madeOn = budget.today;
      const snapshot = snapshotOf(budget, SHOW_ALL);
      const starts = snapshot.timeline.map(({ from }) => from);
      expect(starts).toEqual([...new Set(starts)].sort());
      expect([starts[0], starts.length]).toEqual([madeOn, 6]);

      const stale = snapshot.timeline.at(-1);
      expect(stale.home.footer.text).toBe(`As of ${shortDate(madeOn, madeOn)}`);
      expectAgreement(stale.home, budget);

      for (; budget.today < stale.from; budget.today = addDays(budget.today, 1)) {
        const { home, lock } = entryOn(snapshot, budget.today);
        expect(home.state).not.toBe('stale');
        expect(lock).toEqual(home);
        expectAgreement(home, budget);
      }
    }),
    { numRuns: 200 },
  );
});
