import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { remembered } from '@/core/basics/remembered';
import { addDays, type Day } from '@/core/basics/time/day';
import { datesBetween, TIMES_A_YEAR } from '@/core/basics/time/repeat';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import { paydaysFrom } from '@/core/features/jobs/comingPaydays';
import { PAY_INTERVALS } from '@/core/features/jobs/payCalendar';
import { activeJobs, isPayIrregular } from '@/core/features/jobs/standings';
import { recentSpendShare, usualSpendShare } from '@/core/features/jobs/usualShare';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { settingOf } from '@/core/features/profile/profile';
import { dueDatesBetween } from './dueDates';
import type { Bill } from './records';
import { repaidByBill } from './repaid';

/** The first day of each pay period from the current one on, with the Spend share that it usually brings. */
function sharesAhead(ledger: Ledger, from: Day): Map<Day, Cents> {
  if (isPayIrregular(ledger)) {
    const starts = datesBetween({ every: 'two_weeks', from }, from, addDays(from, 380));
    const shareCents = recentSpendShare(ledger, from);
    return new Map(starts.map((start) => [start, shareCents]));
  }
  const shares = new Map<Day, Cents>();
  const spendShareOf = remembered((payCents: Cents) => usualSpendShare(ledger, payCents));
  const add = (day: Day, payCents: Cents): unknown =>
    shares.set(day, (shares.get(day) ?? 0) + spendShareOf(payCents));
  for (const { lastPaidOn, position, usualCents } of activeJobs(ledger)) {
    if (lastPaidOn === from && position) add(from, usualCents ?? 0);
  }
  for (const { expectedOn, usualCents } of paydaysFrom(ledger, from))
    if (usualCents) add(expectedOn, usualCents);
  return shares;
}

/** Paid bills count as well, so that paying one never changes the answer. */
const isCrowdedFrom = derive((ledger, from: Day): boolean => {
  const bills = ledger.all('bills');
  if (bills.length === 0) return false;
  const shares = sharesAhead(ledger, from);
  const starts = [...shares.keys()];
  const periodCount = Math.min(starts.length - 1, periodIndex(starts, addDays(from, 365)));
  if (periodCount < 1) return false;
  const owed = new Array<Cents>(periodCount).fill(0);
  const isCrowdedBy = (bill: Bill): boolean =>
    dueDatesBetween(bill, starts[0]!, addDays(starts[periodCount]!, -1)).some((dueOn) => {
      const index = periodIndex(starts, dueOn) - 1;
      return 2 * (owed[index]! += bill.amountCents) > shares.get(starts[index]!)!;
    });
  // The largest bill mostly settles it.
  return [...bills].sort((a, b) => b.amountCents - a.amountCents).some(isCrowdedBy);
});

/** The day that the current period's calendar is counted from. */
export const periodDay = (ledger: Ledger, today: Day): Day =>
  isPayIrregular(ledger) ? today : (paychecksInOrder(ledger).at(-1)?.date ?? today);

/** In some pay period of the coming year, the bills take more than half of its usual Spend share. */
export const needsSpreading = derive((ledger, today: Day): boolean =>
  isCrowdedFrom(ledger, periodDay(ledger, today)),
);

/** Whether a bill is set aside a share at a time. */
export function isSpread(ledger: Ledger, { spread }: Pick<Bill, 'spread'>, today: Day): boolean {
  if (spread !== 'when_needed') return spread === 'always';
  return settingOf(ledger)?.spreadsBills !== false && needsSpreading(ledger, today);
}

/** What the repeating bills come to in an average month. */
export const monthlyBillCents = derive((ledger): Cents =>
  Math.round(
    sumCents(
      ledger
        .all('bills')
        .filter(({ recurring }) => recurring)
        .map(({ amountCents, every }) => ({ amountCents: amountCents * TIMES_A_YEAR[every] })),
    ) / 12,
  ),
);

/** The same, less what roommates pay back. */
export const ownMonthlyBillCents = (ledger: Ledger): Cents =>
  [...repaidByBill(ledger).values()].reduce((cents, repaid) => cents - repaid, monthlyBillCents(ledger));

export interface Shortfall {
  /** Both for an average month. */
  billsCents: Cents;
  shareCents: Cents;
}

/** What Spend gets in an average month from the jobs that have paydays. */
export function scheduledShareCents(ledger: Ledger): Cents {
  let yearlyCents = 0;
  for (const { job, usualCents } of activeJobs(ledger)) {
    const every = PAY_INTERVALS[job.payFrequency];
    if (every) yearlyCents += usualSpendShare(ledger, usualCents ?? 0) * TIMES_A_YEAR[every];
  }
  return Math.round(yearlyCents / 12);
}

/** Set when Spend's share of usual pay cannot cover the bills, however they are spread. */
export const billShortfall = derive((ledger, today: Day): Shortfall | null => {
  const billsCents = ownMonthlyBillCents(ledger);
  if (billsCents <= 0) return null;
  const varyingCents = activeJobs(ledger).reduce(
    (cents, { job }) => cents + (job.payFrequency === 'varies' ? recentSpendShare(ledger, today, job.id) : 0),
    0,
  );
  const shareCents = scheduledShareCents(ledger) + Math.round((varyingCents * TIMES_A_YEAR.two_weeks) / 12);
  return shareCents > 0 && billsCents > shareCents ? { billsCents, shareCents } : null;
});
