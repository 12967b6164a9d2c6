import { afterEach, expect, test, vi } from 'vitest';
import { dayOf } from '@/core/basics/time/day';
import { dayHere, momentHere } from './localTime';

const { DateTimeFormat } = Intl;

/** As on Hermes: `Intl` follows the device, and `Date` stays in the zone that the test runs in. */
const travelTo = (timeZone) =>
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale, { timeZone, ...options });
  });

afterEach(() => vi.restoreAllMocks());

test('at home, the day and hour are those of Date', () => {
  const evening = new Date(2027, 2, 14, 23, 59, 59, 999);
  expect(dayHere(evening)).toBe(dayOf(evening));
  expect(momentHere('2027-03-14', 16)).toEqual(new Date(2027, 2, 14, 16));
});

test.each([
  ['Asia/Tokyo', '2027-01-08', '2027-01-07T15:00:00.000Z'],
  ['Pacific/Honolulu', '2027-01-08', '2027-01-08T10:00:00.000Z'],
  ['Asia/Kolkata', '2027-01-08', '2027-01-07T18:30:00.000Z'],
  ['America/New_York', '2027-03-14', '2027-03-14T05:00:00.000Z'],
  ['Australia/Sydney', '2027-04-04', '2027-04-03T13:00:00.000Z'],
])('after flying to %s, %s starts at %s', (zone, day, start) => {
  travelTo(zone);
  expect(momentHere(day, 0).toISOString()).toBe(start);
  expect(dayHere(new Date(start))).toBe(day);
  expect(dayHere(new Date(Date.parse(start) - 1)) < day).toBe(true);
});
