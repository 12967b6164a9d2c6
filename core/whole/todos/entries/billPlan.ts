import type { Id } from '@/core/basics/ids';
import { daysBetween } from '@/core/basics/time/day';
import { billShortfall, needsSpreading, type Shortfall } from '@/core/features/bills/spreading';
import { startingCheckId } from '@/core/features/buckets/startingBalance';
import { activeJobs } from '@/core/features/jobs/standings';
import { settingOf } from '@/core/features/profile/profile';
import type { Source } from '../todo';

const DAYS_OFFERED = 14;

export const shortfall: Source<Shortfall> = (ledger, today) => {
  const short = billShortfall(ledger, today);
  return short
    ? [{ ...short, urgency: 'soon', title: 'Bills cost more than Spend gets', route: '/bills' }]
    : [];
};

/** Until a job has paid, only the user can say whether its pay will cover the bills in time. */
export const usualPay: Source<{ jobId: Id }> = (ledger) => {
  const jobs = activeJobs(ledger);
  const unknown = jobs.find(({ nextPayday, usualCents }) => nextPayday && usualCents === null);
  if (!unknown || ledger.all('bills').length === 0) return [];
  const title =
    jobs.length > 1 ? `About how much does ${unknown.name} pay?` : 'About how much is a paycheck?';
  return [{ jobId: unknown.job.id, urgency: 'soon', title, route: '/' }];
};

/** Shown once, when bills first grow large enough to be set aside a share at a time. */
export const spreading: Source = (ledger, today) => {
  const isNew =
    settingOf(ledger)?.spreadsBills === null &&
    ledger.all('bills').some(({ spread }) => spread === 'when_needed') &&
    needsSpreading(ledger, today);
  return isNew ? [{ urgency: 'whenever', title: 'Each payday now helps with bills', route: '/bills' }] : [];
};

/** For someone who gave a starting balance, which is only safe to spend once their bills are in. */
export const billsOffer: Source = (ledger, today) => {
  const start = ledger.get('balanceChecks', startingCheckId('spend'));
  const isOffered =
    start &&
    daysBetween(start.date, today) <= DAYS_OFFERED &&
    !settingOf(ledger)?.hasNoBills &&
    ledger.all('bills').length === 0;
  return isOffered ? [{ urgency: 'soon', title: 'Do you pay any bills?', route: '/bill-form' }] : [];
};
