import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { addDays } from '@/core/basics/time/day';
import { CATEGORIES } from '@/core/features/spending/records';
import { testBudget } from '@/core/testing/testBudget';
import { observations } from './observations';
import { spendingReport } from './report';
import { SPAN_UNITS, spanAfter, spanBefore, spanOn, usualSpan } from './spans';
import { paceWords } from './spendingWords';

/** Paid on Jan 8 and 22. Today is the third day of the second period. */
function twoPeriods() {
  const budget = testBudget();
  budget.earn(56000);
  budget.spend(1000, { merchant: 'Boba Barn' });
  budget.today = '2027-01-10';
  budget.spend(1500, { merchant: 'Arcade', category: 'fun' });
  budget.today = '2027-01-11';
  budget.spend(9000, { merchant: 'Boba Barn' });
  budget.today = '2027-01-22';
  budget.earn(56000, { leftoverChoice: 'save' });
  budget.spend(600, { merchant: 'BOBA BARN' });
  budget.spend(700, { merchant: 'bobabarn' });
  budget.today = '2027-01-24';
  budget.spend(2700, { merchant: 'Boba Barn' });
  return budget;
}
const reportOf = ({ ledger, today }, span = usualSpan(ledger, today)) => spendingReport(ledger, span, today);

test('this period is held against an even pace, and against as many days of the last', () => {
  const report = reportOf(twoPeriods());
  expect(report).toMatchObject({
    span: { from: '2027-01-22', to: '2027-02-04' },
    cents: 4000,
    beforeCents: 2500,
    everydayByDay: [1300, 0, 2700],
    pace: { freeCents: 28000, evenCents: 6000, underCents: 2000 },
    categories: [
      { category: 'food', cents: 4000, beforeCents: 1000 },
      { category: 'fun', cents: 0, beforeCents: 1500 },
    ],
    merchants: [{ name: 'Boba Barn', count: 3, cents: 4000, beforeCents: 1000 }],
  });
  expect(paceWords(report, formatMoneyShort)).toBe('$20 under an even pace');
  expect(observations(report, formatMoneyShort)).toEqual([
    '$30 more went to Food than by this point last period.',
    'Boba Barn came up 3 times, for $40 in all.',
    'Your biggest purchase was $27, at Boba Barn.',
  ]);
});

test('an earlier period says how it ended, and the first has nothing to compare with', () => {
  const budget = twoPeriods();
  const report = reportOf(budget, spanOn(budget.ledger, 'period', '2027-01-15', budget.today));
  expect(report).toMatchObject({ span: { to: '2027-01-21' }, cents: 11500, beforeCents: null });
  expect(paceWords(report, formatMoneyShort)).toBe('It ended with $165 left');
});

test('paying a bill counts as spent, and leaves the pace alone', () => {
  const budget = twoPeriods();
  const id = budget.run('bill.add', {
    id: budget.newId(),
    name: 'Phone',
    amountCents: 4200,
    recurring: true,
    dueDay: 25,
  });
  const unpaid = reportOf(budget);
  budget.run('bill.pay', { billId: id, dueOn: '2027-01-25' });
  expect(reportOf(budget)).toMatchObject({ cents: 8200, pace: unpaid.pace });
  expect(unpaid.pace.freeCents).toBe(23800);
});

test('a balance check’s gap is spending, and no place or purchase', () => {
  const budget = twoPeriods();
  budget.run('balance.check', { id: budget.newId(), statedCents: 100 });
  const report = reportOf(budget);
  expect(report.cents).toBeGreaterThan(4000);
  expect([report.merchants.length, report.purchases.length]).toEqual([1, 3]);
});

test('a gap is spread over the days that it covers, so a check on payday is no splurge', () => {
  const budget = testBudget();
  budget.earn(50_000);
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'spend' });
  budget.run('balance.check', { id: budget.newId(), statedCents: 85_000 });
  const report = reportOf(budget);
  expect(report).toMatchObject({ cents: 1_000, everydayByDay: [1_000], beforeCents: 1_000 });
  expect(report.before).toMatchObject({ cents: 14_000, pace: { freeCents: 25_000 } });
  expect(report.pace).toMatchObject({ freeCents: 36_000, underCents: 1_571 });
});

test('someone who has gone long without pay sees the month', () => {
  const budget = twoPeriods();
  expect(usualSpan(budget.ledger, '2027-04-10')).toEqual({
    unit: 'month',
    from: '2027-04-01',
    to: '2027-04-30',
  });
});

test('stepping back through periods or months meets every expense once, and stepping forward returns', () => {
  const entry = fc.tuple(
    fc.nat(90),
    fc.integer({ min: 1, max: 9000 }),
    fc.constantFrom('pay', ...CATEGORIES),
  );
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 12 }), fc.constantFrom(...SPAN_UNITS), (entries, unit) => {
      const budget = testBudget();
      const { ledger, today } = budget;
      let spent = 0;
      for (const [daysAgo, cents, category] of entries) {
        const date = addDays(today, -daysAgo);
        if (category === 'pay') budget.earn(cents, { date });
        else budget.spend(cents, { date, category });
        if (category !== 'pay') spent += cents;
      }
      for (let span = spanOn(ledger, unit, today, today); span;) {
        spent -= reportOf(budget, span).categories.reduce((sum, { cents }) => sum + cents, 0);
        const before = spanBefore(ledger, span, today);
        if (before) expect(spanAfter(ledger, before, today)).toEqual(span);
        span = before;
      }
      expect(spent).toBe(0);
    }),
  );
});
