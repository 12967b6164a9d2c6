import { type Ledger, tally } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import { type Day, yearOf } from '@/core/basics/time/day';
import { jobStandings } from '@/core/features/jobs/standings';
import { grossIncomeId } from './commands';
import { isAllowance } from './earned';
import { type AnnualLimit, limitFor } from './limits';
import type { RothContribution } from './records';
import { openTaxYears } from './taxYears';

const earnedByYear = tally(
  'incomes',
  () => new Map<number, Cents>(),
  (years, { status, kind, date, amountCents }, sign) => {
    if (status !== 'split' || (kind !== 'paycheck' && kind !== 'side_gig')) return;
    years.set(yearOf(date), (years.get(yearOf(date)) ?? 0) + sign * amountCents);
  },
);

export interface Earnings {
  /** Paychecks and side gigs, as logged. An allowance is not earned. */
  takeHomeCents: Cents;
  grossCents: Cents | null;
  earnedCents: Cents;
}

export function earningsIn(ledger: Ledger, taxYear: number): Earnings {
  const allowances = jobStandings(ledger).flatMap(({ job, paychecks }) =>
    paychecks.filter((paycheck) => yearOf(paycheck.date) === taxYear && isAllowance(paycheck, job)),
  );
  const takeHomeCents = (earnedByYear(ledger).get(taxYear) ?? 0) - sumCents(allowances);
  const grossCents = ledger.get('grossIncomes', grossIncomeId(taxYear))?.amountCents ?? null;
  return { takeHomeCents, grossCents, earnedCents: grossCents ?? takeHomeCents };
}

export interface RothYear extends Earnings {
  taxYear: number;
  /** Newest first. */
  contributions: RothContribution[];
  contributedCents: Cents;
  limitCents: Cents | null;
  /** The lower of the limit and earned income. Null while the year has no limit. */
  capCents: Cents | null;
  roomCents: Cents;
  overCents: Cents;
  share: number;
}

/** A year with no limit has no cap, but going past earned income is too much whatever the limit is. */
const ceilingOf = (year: Pick<RothYear, 'capCents' | 'earnedCents'>): Cents =>
  year.capCents ?? year.earnedCents;

export function rothYear(ledger: Ledger, limits: readonly AnnualLimit[], taxYear: number): RothYear {
  const contributions = ledger.all('rothContributions').filter((entry) => entry.taxYear === taxYear);
  const contributedCents = sumCents(contributions);
  const earnings = earningsIn(ledger, taxYear);
  const { earnedCents } = earnings;
  const limitCents = limitFor(limits, taxYear);
  const capCents = limitCents === null ? null : Math.min(limitCents, earnedCents);
  const overCents = Math.max(0, contributedCents - ceilingOf({ capCents, earnedCents }));
  return {
    taxYear,
    contributions: contributions.sort(newestFirst),
    contributedCents,
    ...earnings,
    limitCents,
    capCents,
    roomCents: Math.max(0, (capCents ?? 0) - contributedCents),
    overCents,
    share: overCents > 0 ? 1 : shareOf(contributedCents, capCents ?? 0),
  };
}

/** How far over the year would be with this amount added, or put in place of the entry being edited. */
export function overWith(year: RothYear, amountCents: Cents, replacing?: RothContribution): Cents {
  const others = year.contributions.filter(({ id }) => id !== replacing?.id);
  return Math.max(0, sumCents(others) + amountCents - ceilingOf(year));
}

/** The years that are open or have contributions, newest first. */
export function yearsToShow(ledger: Ledger, today: Day): number[] {
  const used = ledger.all('rothContributions').map(({ taxYear }) => taxYear);
  return [...new Set([...openTaxYears(today), ...used])].sort((a, b) => b - a);
}
