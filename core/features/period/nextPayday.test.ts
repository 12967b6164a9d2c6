import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween } from '@/core/basics/time/day';
import { paydayAfter, SEMIMONTHLY_DAYS } from './nextPayday';

it.each([
  ['weekly', '15_and_last', '2027-01-08', '2027-01-15'],
  ['biweekly', '15_and_last', '2026-12-25', '2027-01-08'],
  ['monthly', '15_and_last', '2027-01-31', '2027-02-28'],
  ['semimonthly', '15_and_last', '2027-01-15', '2027-01-31'],
  ['semimonthly', '15_and_last', '2027-02-15', '2027-02-28'],
  ['semimonthly', '15_and_last', '2027-01-29', '2027-02-15'],
  ['semimonthly', '15_and_last', '2027-01-28', '2027-02-15'],
  ['semimonthly', '15_and_last', '2027-01-27', '2027-01-31'],
  ['semimonthly', '1_and_15', '2027-01-01', '2027-01-15'],
  ['semimonthly', '1_and_15', '2026-12-15', '2027-01-01'],
  ['semimonthly', '1_and_15', '2027-01-29', '2027-02-15'],
])('%s (%s), paid %s, is next paid %s', (payFrequency, semimonthlyDays, paidOn, next) => {
  expect(paydayAfter(paidOn, { payFrequency, semimonthlyDays })).toBe(next);
});

it('puts a semimonthly payday 4 to 20 days ahead', () => {
  fc.assert(
    fc.property(fc.nat(4000), fc.constantFrom(...SEMIMONTHLY_DAYS), (offset, semimonthlyDays) => {
      const paidOn = addDays('2024-01-01', offset);
      const wait = daysBetween(paidOn, paydayAfter(paidOn, { payFrequency: 'semimonthly', semimonthlyDays }));
      expect(wait).toBeGreaterThanOrEqual(4);
      expect(wait).toBeLessThanOrEqual(20);
    }),
  );
});
