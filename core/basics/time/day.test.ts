import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, addMonths, dateOf, dayOf, daysBetween } from './day';
import { friendlyDate } from './dayLabels';

it('names the day on the local calendar, a minute either side of midnight', () => {
  expect(dayOf(new Date(2027, 0, 8, 23, 59))).toBe('2027-01-08');
  expect(dayOf(new Date(2027, 0, 9, 0, 1))).toBe('2027-01-09');
});

it('counts days as the calendar does, across clock changes and leap days', () => {
  const utcDay = (count) => new Date(Date.UTC(2020, 0, 1 + count)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(9000), fc.integer({ min: -800, max: 800 }), (start, count) => {
      expect(addDays(utcDay(start), count)).toBe(utcDay(start + count));
      expect(daysBetween(utcDay(start), utcDay(start + count))).toBe(count);
      expect(dayOf(dateOf(utcDay(start)))).toBe(utcDay(start));
    }),
    { numRuns: 1000 },
  );
});

it('clamps to a shorter month', () => {
  expect([addMonths('2027-01-31', 1), addMonths('2028-01-31', 1)]).toEqual(['2027-02-28', '2028-02-29']);
});

it('labels near days in words, and other years with the year', () => {
  const labels = ['2027-01-08', '2027-01-07', '2027-01-04', '2026-12-31'].map((day) =>
    friendlyDate(day, '2027-01-08'),
  );
  expect(labels).toEqual(['Today', 'Yesterday', 'Mon, Jan 4', 'Thu, Dec 31, 2026']);
});
