import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { addDays } from '@/core/basics/time/day';
import { inDays, shortDate } from '@/core/basics/time/dayLabels';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { streakOf } from '@/core/features/game/streak';
import { checkMoves } from '@/core/features/game/testing/playing';
import { goalsOverview } from '@/core/features/goals/overview';
import { paceLabel, paceOf } from '@/core/features/goals/pace';
import { goalProgress } from '@/core/features/goals/progress';
import { PAY_FREQUENCIES } from '@/core/features/jobs/schedule';
import { testBudget } from '@/core/testing/testBudget';
import { todosOf } from '../todos/todos';
import { MAIN_FIGURES } from './figureFace';
import { entryOn } from './snapshot';
import { addBill, addGoal, SHOW_ALL, snapshotOf } from './testing/situations';

const step = fc.record({
  wait: fc.integer({ min: 0, max: 9 }),
  action: fc.constantFrom('paycheck', 'checkedPaycheck', 'gift', 'spend', 'bill', 'goal', 'movePayday'),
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
        bill: () => addBill(budget, 'Bill', Math.ceil(cents / 3), number),
        goal: () => addGoal(budget, `Goal ${number}`, { targetCents: cents + 20_000, targetDate: date }),
        movePayday: () =>
          budget.attempt('period.correctPayday', { lastPaidOn: budget.safe().period.start, date }),
      })[action]();
    }
    budget.today = addDays(budget.today, quietDays);
    return budget;
  });

function paydayLine({ daysToPayday, period }) {
  if (daysToPayday === null) return period.start ? 'No set payday' : 'No paycheck yet';
  if (daysToPayday <= 0) return daysToPayday === 0 ? 'Payday today!' : 'Payday is late';
  return `Payday ${inDays(daysToPayday)}`;
}

function expectFigure(face, budget, mainFigure) {
  const home = budget.safe();
  const isDaily = mainFigure === 'leftToday' && home.cents >= 0 && home.leftTodayCents !== null;
  const cents = isDaily ? home.leftTodayCents : home.cents;
  expect([face.figure, face.heading.startsWith('Over')]).toEqual([
    formatMoneyShort(Math.abs(cents)),
    cents < 0,
  ]);
  expect(Math.abs(face.share - home.shareLeft)).toBeLessThan(0.01);
  expect(face.setAside).toBe(home.billsCents ? `${formatMoneyShort(home.billsCents)} kept for bills` : null);
  expect(face.buckets.map(({ amount }) => amount)).toEqual(
    BUCKETS.map((bucket) => formatMoneyShort(budget.balances()[bucket])),
  );
  if (face.state === 'stale') return;

  expect(face.footer.text).toBe(paydayLine(home));
  if (!isDaily)
    expect(face.note).toBe(home.perDayCents ? `${formatMoneyShort(home.perDayCents)} a day` : null);
  const [first] = todosOf(budget.ledger, budget.today);
  if (first && !['payday', 'stale'].includes(first.kind) && ['urgent', 'today'].includes(first.urgency))
    expect(face.next).toMatchObject({ route: first.route, title: first.due?.bill.name ?? first.title });
}

function expectGoal(face, { ledger, today }) {
  const [goal] = goalsOverview(ledger).active;
  if (!goal) return expect(face.state).toBe('noGoal');
  expect([face.title, face.figure]).toEqual([goal.name, `${goalProgress(ledger, goal).percent}%`]);
  expect(paceLabel(paceOf(ledger, goal, today))).toContain(face.footer.text);
}

test('every widget agrees with Home on every day of its timeline, and then says how old it is', () => {
  fc.assert(
    fc.property(budgets, fc.constantFrom(...MAIN_FIGURES), (budget, mainFigure) => {
      const madeOn = budget.today;
      const { safe, goal, streak } = snapshotOf(budget, { ...SHOW_ALL, mainFigure }).timelines;
      const stale = safe.at(-1);
      expect(stale.from > (budget.safe().nextPayday ?? madeOn)).toBe(true);
      for (const timeline of [safe, streak])
        expect(timeline.at(-1).home.footer.text).toBe(`As of ${shortDate(madeOn, madeOn)}`);
      expectFigure(stale.home, budget, 'safe');

      for (; budget.today < stale.from; budget.today = addDays(budget.today, 1)) {
        const { home, lock } = entryOn(safe, budget.today);
        expect(home.state).not.toBe('stale');
        expect(lock).toEqual(home);
        expectFigure(home, budget, mainFigure);
        expectGoal(entryOn(goal, budget.today).home, budget);
        const { current } = streakOf(budget.ledger, budget.today);
        expect([entryOn(streak, budget.today).home.figure, parseInt(home.streak) || 0]).toEqual([
          `${current}`,
          current,
        ]);
      }
    }),
    { numRuns: 100 },
  );
});
