export const PAY_FREQUENCIES = ['weekly', 'biweekly', 'semimonthly', 'monthly', 'varies'] as const;
export type PayFrequency = (typeof PAY_FREQUENCIES)[number];

export const SEMIMONTHLY_DAYS = ['15_and_last', '1_and_15'] as const;
export type SemimonthlyDays = (typeof SEMIMONTHLY_DAYS)[number];

export const PAY_FREQUENCY_NAMES: Record<PayFrequency, string> = {
  weekly: 'Every week',
  biweekly: 'Every two weeks',
  semimonthly: 'Twice a month',
  monthly: 'Once a month',
  varies: 'It varies',
};

export interface PaySchedule {
  payFrequency: PayFrequency;
  semimonthlyDays: SemimonthlyDays;
}

export const USUAL_SCHEDULE: PaySchedule = { payFrequency: 'biweekly', semimonthlyDays: '15_and_last' };

/** How far bills and the per-day amount look when pay has no schedule. */
export const DAYS_WITHOUT_PAYDAY = 14;
