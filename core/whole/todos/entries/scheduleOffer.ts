import type { Id } from '@/core/basics/ids';
import { addDays, type Day } from '@/core/basics/time/day';
import { dateAt } from '@/core/basics/time/repeat';
import { steadyMiss } from '@/core/features/jobs/followPay';
import { activeJobs } from '@/core/features/jobs/standings';
import type { Source } from '../todo';

interface Details {
  jobId: Id;
  lastPaidOn: Day | null;
  missDays: number;
  /** The next payday, if the schedule moves. */
  movedOn: Day;
}

/** Pay has missed its day by the same amount twice running. */
export const scheduleOffer: Source<Details> = (ledger, today) =>
  activeJobs(ledger).flatMap(({ job, position, paychecks, lastPaidOn }) => {
    const missDays = position && !position.givenOn ? steadyMiss(job, position, paychecks) : null;
    if (!position || !missDays) return [];
    const movedOn = addDays(dateAt(position.calendar, position.next), missDays);
    if (movedOn < today) return [];
    const details = { id: job.id, jobId: job.id, lastPaidOn, missDays, movedOn };
    return { ...details, urgency: 'whenever', title: 'Has your payday moved?', route: '/next-payday' };
  });
