import { addDays, addMonths, type Day, lastDayOfMonth, withDayOfMonth } from '@/core/basics/time/day';

export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly'] as const;
export type PayFrequency = (typeof PAY_FREQUENCIES)[number];

export const SEMIMONTHLY_DAYS = ['15_and_last', '1_and_15'] as const;
export type SemimonthlyDays = (typeof SEMIMONTHLY_DAYS)[number];

export const PAY_FREQUENCY_NAMES: Record<PayFrequency, string> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Once a month',
};

export interface PaySchedule {
  payFrequency: PayFrequency;
  semimonthlyDays: SemimonthlyDays;
}

export const USUAL_SCHEDULE: PaySchedule = { payFrequency: 'biweekly', semimonthlyDays: '15_and_last' };

/** Employers pay ahead of a weekend or holiday, and that still is the scheduled payday. */
const DAYS_PAID_EARLY = 3;

export function paydayAfter(paidOn: Day, { payFrequency, semimonthlyDays }: PaySchedule): Day {
  switch (payFrequency) {
    case 'weekly':
      return addDays(paidOn, 7);
    case 'biweekly':
      return addDays(paidOn, 14);
    case 'monthly':
      return addMonths(paidOn, 1);
    case 'semimonthly': {
      const earliest = addDays(paidOn, DAYS_PAID_EARLY + 1);
      const paydaysIn = (month: Day): Day[] =>
        semimonthlyDays === '1_and_15'
          ? [withDayOfMonth(month, 1), withDayOfMonth(month, 15)]
          : [withDayOfMonth(month, 15), lastDayOfMonth(month)];
      return [earliest, addMonths(earliest, 1)].flatMap(paydaysIn).find((payday) => payday >= earliest)!;
    }
  }
}
