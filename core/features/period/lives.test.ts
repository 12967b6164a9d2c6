import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumCents } from '@/core/basics/money/sum';
import { addDays } from '@/core/basics/time/day';
import { INTERVALS, TIMES_A_YEAR } from '@/core/basics/time/repeat';
import { totalOf } from '@/core/features/buckets/buckets';
import { PAY_INTERVALS } from '@/core/features/jobs/payCalendar';
import { live, START } from './testing/live';

const phone = { amountCents: 4_500, dueOn: '2027-01-20' };
const rent = { amountCents: 85_000, dueOn: '2027-02-01' };
const job = (payFrequency, dollars, nextPayday?) => ({ payFrequency, usualCents: dollars * 100, nextPayday });
const badDays = (diary) => diary.filter(({ cents, billsShort }) => cents < 0 || billsShort > 0);

it.each([
  ['biweekly 400 and a phone', [job('biweekly', 400)], [phone]],
  ['weekly 150 and insurance', [job('weekly', 150)], [{ amountCents: 14_000, dueOn: '2027-02-05' }]],
  ['weekly 700 and rent', [job('weekly', 700)], [rent, phone]],
  ['biweekly 1,400 and rent', [job('biweekly', 1400)], [rent, phone]],
  ['two jobs and rent', [job('weekly', 310), job('semimonthly', 780, '2027-01-15')], [rent, phone]],
])('a year of %s has no day over, no bill short, and an even per-day amount', (_, jobs, bills) => {
  const { diary } = live({ jobs, bills, leftoverChoice: jobs.length > 1 ? undefined : 'save' });
  expect(badDays(diary)).toEqual([]);
  const perDay = diary.slice(31).map(({ perDayCents }) => perDayCents);
  expect(Math.max(...perDay) / Math.min(...perDay)).toBeLessThanOrEqual(2);
});

const anyJob = fc.record({
  payFrequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly'),
  usualCents: fc.integer({ min: 4_000, max: 300_000 }),
  nextPayday: fc.integer({ min: 1, max: 7 }).map((days) => addDays(START, days)),
});
const anyBill = fc.record({
  every: fc.constantFrom(...INTERVALS),
  weight: fc.integer({ min: 1, max: 10 }),
  late: fc.nat(30),
});

/** The bills take up to 95% of Spend's share, and each is first due once it has had a whole cycle to be saved for. */
const anyAffordableLife = fc
  .record({
    jobs: fc.array(anyJob, { minLength: 1, maxLength: 3 }),
    bills: fc.array(anyBill, { minLength: 1, maxLength: 5 }),
    percent: fc.integer({ min: 5, max: 95 }),
    leftoverChoice: fc.constantFrom(undefined, 'spend', 'save'),
  })
  .map(({ jobs, bills, percent, leftoverChoice }) => {
    const yearly = jobs.reduce(
      (sum, each) => sum + (each.usualCents / 2) * TIMES_A_YEAR[PAY_INTERVALS[each.payFrequency]],
      0,
    );
    const weights = bills.reduce((sum, { weight }) => sum + weight, 0);
    return {
      jobs,
      leftoverChoice: jobs.length > 1 ? undefined : leftoverChoice,
      days: 240,
      bills: bills.map(({ every, weight, late }) => ({
        every,
        amountCents: Math.ceil((yearly * percent * weight) / 100 / weights / TIMES_A_YEAR[every]),
        dueOn: addDays(START, Math.ceil(365 / TIMES_A_YEAR[every]) + late),
      })),
    };
  });

it('someone who follows the app is never short for a bill that their pay covers, and no cent appears or vanishes', () => {
  fc.assert(
    fc.property(anyAffordableLife, (life) => {
      const { budget, diary } = live(life);
      expect(badDays(diary)).toEqual([]);
      const { ledger } = budget;
      expect(totalOf(budget.balances())).toBe(
        sumCents(ledger.all('incomes')) - sumCents(ledger.all('transactions')),
      );
      const { cents, billsCents, period } = budget.safe();
      expect(cents + billsCents + (period.carriedTo ? 0 : period.carriedCents)).toBe(budget.balances().spend);
    }),
    { numRuns: Number(process.env.LIVES ?? 30), endOnFailure: true },
  );
});
