import type { Cents } from '@/core/basics/money/formatMoney';
import { daysBetween } from '@/core/basics/time/day';
import type { Sighting } from './records';

const LEAST_PAYCHECK_CENTS = 5000;
const PAY_GAP_DAYS = { least: 6, most: 35 };

export const SUBSCRIPTION_PERCENT = 10;
const CHARGES_NEEDED = 3;
export const SLACK_DAYS = 3;
export const MONTHLY = 30;
const INTERVALS = [
  { days: 7, least: 7, most: 7 },
  { days: 14, least: 14, most: 14 },
  { days: MONTHLY, least: 28, most: 31 },
  { days: 365, least: 365, most: 365 },
];

export const isWithinPercent = (cents: Cents, of: Cents, percent: number): boolean =>
  Math.abs(cents - of) * 100 <= of * percent;

export function isPaycheck(credit: Sighting, fromSamePayer: readonly Sighting[]): boolean {
  return (
    credit.amountCents >= LEAST_PAYCHECK_CENTS &&
    fromSamePayer.some(({ date }) => {
      const gap = daysBetween(date, credit.date);
      return gap >= PAY_GAP_DAYS.least && gap <= PAY_GAP_DAYS.most;
    })
  );
}

export interface Series {
  intervalDays: number;
  first: Sighting;
  last: Sighting;
}

/** The series that the latest charges make, if the gaps between them all fit one interval. */
function steadySeries(charges: Sighting[]): Series | undefined {
  const latest = charges.slice(-CHARGES_NEEDED);
  if (latest.length < CHARGES_NEEDED) return undefined;
  const gaps = latest.slice(1).map(({ date }, index) => daysBetween(latest[index]!.date, date));
  const interval = INTERVALS.find(({ least, most }) =>
    gaps.every((gap) => gap >= least - SLACK_DAYS && gap <= most + SLACK_DAYS),
  );
  return interval && { intervalDays: interval.days, first: latest[0]!, last: latest.at(-1)! };
}

const overlap = (a: Series, b: Series): boolean => a.first.date < b.last.date && b.first.date < a.last.date;

/** The subscriptions among one merchant's debits, which come oldest first. */
export function findSeries(debits: readonly Sighting[]): Series[] {
  const amounts = [...new Set(debits.map(({ amountCents }) => amountCents).reverse())];
  const exact = amounts.flatMap(
    (cents) => steadySeries(debits.filter(({ amountCents }) => amountCents === cents)) ?? [],
  );

  // Two prices that run side by side are two subscriptions, however close. One after the other is a price change.
  const found = exact.filter((series) => exact.some((other) => other !== series && overlap(series, other)));
  let rest = debits.filter(({ amountCents }) => !found.some(({ last }) => last.amountCents === amountCents));

  for (const cents of amounts) {
    if (!rest.some(({ amountCents }) => amountCents === cents)) continue;
    const near = rest.filter(({ amountCents }) => isWithinPercent(amountCents, cents, SUBSCRIPTION_PERCENT));
    // A one-off purchase at about the same price does not hide a subscription.
    const series = steadySeries(near) ?? exact.find(({ last }) => last.amountCents === cents);
    if (!series) continue;
    found.push(series);
    rest = rest.filter((debit) => !near.includes(debit));
  }
  return found;
}
