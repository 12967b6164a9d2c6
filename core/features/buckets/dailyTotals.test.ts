import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, FIRST_DAY, LAST_DAY } from '@/core/basics/time/day';
import { noDailyTotals } from './dailyTotals';

const anyDay = fc.oneof(
  { weight: 9, arbitrary: fc.nat(20).map((count) => addDays('2027-01-01', count)) },
  { weight: 1, arbitrary: fc.constantFrom(FIRST_DAY, LAST_DAY) },
);

const anyStep = fc.record({
  day: anyDay,
  cents: fc.integer({ min: -500, max: 500 }),
  togglesPayday: fc.boolean(),
  isRead: fc.boolean(),
});

it('keeps the sum of each period equal to its entries, as entries and paydays come and go', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 60, size: 'max' }), (steps) => {
      const totals = noDailyTotals().spend;
      const entries = [];
      const sumOf = (isCounted) =>
        entries.reduce((sum, [day, cents]) => sum + (isCounted(day) ? cents : 0), 0);
      let starts = [];
      for (const { day, cents, togglesPayday, isRead } of steps) {
        if (!togglesPayday) {
          totals.add(day, cents);
          entries.push([day, cents]);
        } else if (starts.includes(day)) starts = starts.filter((start) => start !== day);
        else starts = [...starts, day].sort();
        if (!isRead) continue;

        expect(totals.perPeriod(starts).sums).toEqual(
          ['', ...starts].map((from, index) => sumOf((on) => on >= from && on < (starts[index] ?? '9999'))),
        );
        expect(totals.between('2027-01-05', day)).toBe(sumOf((on) => on >= '2027-01-05' && on <= day));
        expect(totals.total).toBe(sumOf(() => true));
      }
    }),
    { numRuns: 200 },
  );
});
