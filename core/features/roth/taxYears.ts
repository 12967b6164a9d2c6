import { type Day, FIRST_DAY, LAST_DAY, yearOf } from '@/core/basics/time/day';

export const FIRST_TAX_YEAR = yearOf(FIRST_DAY) - 1;
export const LAST_TAX_YEAR = yearOf(LAST_DAY);

/** The last day on which a contribution can count for this tax year. */
export const deadlineFor = (taxYear: number): Day => `${taxYear + 1}-04-15`;

/** The tax years that a contribution made on this day can count for, newest first. */
export function openTaxYears(date: Day): number[] {
  const year = yearOf(date);
  return date <= deadlineFor(year - 1) ? [year, year - 1] : [year];
}
