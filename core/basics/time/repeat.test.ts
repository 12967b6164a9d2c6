import fc from 'fast-check';
import { expect, it } from 'vitest';
import { businessDayBy } from './businessDays';
import { addDays } from './day';
import { dateAt, datesBetween, indexFrom, INTERVALS } from './repeat';

it.each([
  [{ every: 'month', from: '2027-01-31' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ every: 'month', from: '2027-02-28', monthDay: 30 }, ['2027-02-28', '2027-03-30', '2027-04-30']],
  [{ every: 'quarter', from: '2026-11-30' }, ['2026-11-30', '2027-02-28', '2027-05-30']],
  [{ every: 'year', from: '2028-02-29' }, ['2028-02-29', '2029-02-28', '2030-02-28']],
  [{ every: 'two_weeks', from: '2026-12-25' }, ['2026-12-25', '2027-01-08', '2027-01-22']],
  [{ every: 'half_month', from: '2027-02-03', monthDay: 15 }, ['2027-02-15', '2027-02-28', '2027-03-15']],
  [{ every: 'half_month', from: '2027-02-03', monthDay: 1 }, ['2027-02-01', '2027-02-15', '2027-03-01']],
  [{ every: 'half_month', from: '2027-02-03', monthDay: 5 }, ['2027-02-05', '2027-02-20', '2027-03-05']],
])('%j comes on %j', (repeat, dates) => {
  expect([0, 1, 2].map((index) => dateAt(repeat, index))).toEqual(dates);
  expect(datesBetween(repeat, dates[0], dates[2])).toEqual(dates);
});

it('finds the first date on or after any day, before its start too', () => {
  const anyDay = fc.nat(3000).map((days) => addDays('2024-01-01', days));
  fc.assert(
    fc.property(fc.constantFrom(...INTERVALS, 'half_month'), anyDay, anyDay, (every, from, day) => {
      const repeat = { every, from, monthDay: every === 'half_month' ? 15 : undefined };
      const index = indexFrom(repeat, day);
      expect(dateAt(repeat, index - 1) < day && day <= dateAt(repeat, index)).toBe(true);
    }),
  );
});

it('closes on the Federal Reserve’s days in 2027, and on no other weekday', () => {
  const weekdays = Array.from({ length: 52 }, (_, week) =>
    [0, 1, 2, 3, 4].map((day) => addDays('2027-01-04', week * 7 + day)),
  ).flat();
  // Juneteenth and Christmas are on Saturdays, which close nothing. July 4 is a Sunday.
  expect(weekdays.filter((day) => businessDayBy(day) !== day).map((day) => day.slice(5))).toEqual([
    '01-18',
    '02-15',
    '05-31',
    '07-05',
    '09-06',
    '10-11',
    '11-11',
    '11-25',
  ]);
  expect(['2027-01-01', '2027-02-15', '2027-05-15'].map(businessDayBy)).toEqual([
    '2026-12-31',
    '2027-02-12',
    '2027-05-14',
  ]);
});
