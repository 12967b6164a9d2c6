import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, daysBetween } from '@/core/basics/time/day';
import type { Sighting } from './records';

const LEAST_PAYCHECK_CENTS = 5000;
const PAY_GAP_DAYS = { least: 6, most: 35 };

export const SUBSCRIPTION_PERCENT = 10;
const CHARGES_NEEDED = 3;
export const SLACK_DAYS = 3;
/** How far back other visits to a shop count against three steady ones. */
const VISITS_DAYS = 60;
const INTERVALS = [
  { every: 'week', days: 7, least: 7, most: 7 },
  { every: 'two_weeks', days: 14, least: 14, most: 14 },
  { every: 'month', days: 30, least: 28, most: 31 },
  { every: 'year', days: 365, least: 365, most: 365 },
] as const;

export const intervalOf = (intervalDays: number): (typeof INTERVALS)[number]['every'] =>
  INTERVALS.find(({ days }) => days === intervalDays)?.every ?? 'month';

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
  /** Every charge back to where the interval last failed to fit. */
  run: Sighting[];
}

/** The series that the latest charges make, if the gaps between them all fit one interval. */
function steadySeries(charges: Sighting[]): Series | undefined {
  if (charges.length < CHARGES_NEEDED) return undefined;
  for (const { days, least, most } of INTERVALS) {
    let start = charges.length - 1;
    for (; start > 0; start -= 1) {
      const gap = daysBetween(charges[start - 1]!.date, charges[start]!.date);
      if (gap < least - SLACK_DAYS || gap > most + SLACK_DAYS) break;
    }
    const run = charges.slice(start);
    if (run.length >= CHARGES_NEEDED)
      return { intervalDays: days, first: run.at(-CHARGES_NEEDED)!, last: run.at(-1)!, run };
  }
  return undefined;
}

/** Among many visits to one shop, three are steady by chance. */
function standsOut({ run }: Series, visits: readonly Sighting[]): boolean {
  const since = addDays(run[0]!.date, -VISITS_DAYS);
  return visits.filter(({ date }) => date >= since).length < run.length;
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
  const visits = debits.filter((debit) => !found.some(({ run }) => run.includes(debit)));
  return found.filter((series) => standsOut(series, visits));
}
