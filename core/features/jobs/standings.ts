import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { Income } from '@/core/features/income/records';
import { followPay, nextPaydayAt, type Position } from './followPay';
import { jobsOf, paychecksByJob } from './jobs';
import type { Job } from './records';

export interface JobStanding {
  job: Job;
  /** Its own name, or else the source of its latest paycheck. */
  name: string;
  paychecks: readonly Income[];
  lastPaidOn: Day | null;
  usualCents: Cents | null;
  /** Null while it has no payday: it is paused or ended, it varies, or nothing anchors it yet. */
  position: Position | null;
  /** In the past when it is late. */
  nextPayday: Day | null;
}

const PAYCHECKS_SEARCHED = 20;

/** Pay between paydays, such as a bonus or a night's tips, says nothing of what a payday brings. */
function medianOfLastThree(paychecks: readonly Income[]): Cents | null {
  const regular = paychecks.slice(-PAYCHECKS_SEARCHED).filter(({ keepsSchedule }) => !keepsSchedule);
  const amounts = (regular.length > 0 ? regular : paychecks).slice(-3).map(({ amountCents }) => amountCents);
  const [low, middle = low, high] = amounts.sort((a, b) => a - b);
  if (low === undefined || middle === undefined) return null;
  return high === undefined ? Math.floor((low + middle) / 2) : middle;
}

export const jobStandings = derive((ledger): JobStanding[] =>
  jobsOf(ledger).map((job) => {
    const paychecks = paychecksByJob(ledger).get(job.id)!;
    const latest = paychecks.at(-1);
    const position = job.status === 'active' ? followPay(job, paychecks) : null;
    return {
      job,
      name: job.name || latest?.source || 'Main job',
      paychecks,
      lastPaidOn: latest?.date ?? null,
      usualCents: medianOfLastThree(paychecks) ?? job.usualCents,
      position,
      nextPayday: position && nextPaydayAt(position),
    };
  }),
);

export const activeJobs = derive((ledger): JobStanding[] =>
  jobStandings(ledger).filter(({ job }) => job.status === 'active'),
);

/** The job with this id, or the first job. */
export function jobStandingOf(ledger: Ledger, id: string | null | undefined): JobStanding | undefined {
  const all = jobStandings(ledger);
  return all.find(({ job }) => job.id === id) ?? all[0];
}

/** No job has a calendar, now or once it has paid. */
export const isPayIrregular = (ledger: Ledger): boolean =>
  activeJobs(ledger).every(({ job }) => job.payFrequency === 'varies');
