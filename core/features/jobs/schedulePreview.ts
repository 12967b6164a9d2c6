import type { Id } from '@/core/basics/ids';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';
import { followPay, nextPaydayAt, type Pay } from './followPay';
import type { JobStanding } from './standings';

export interface SchedulePreview {
  /** The job's next payday once this paycheck is saved. Null when a later paycheck decides it, or it has none. */
  next: Day | null;
  /** Set when the pay is far enough off schedule to start the count again: the payday if it did not. */
  keepable: Day | null;
  /** It is for none of the job's scheduled paydays. */
  isOffSchedule: boolean;
}

/** What a new or edited paycheck does to its job's calendar. */
export function schedulePreview(
  { job, paychecks }: Pick<JobStanding, 'job' | 'paychecks'>,
  pay: Pay & { id: Id },
): SchedulePreview {
  const others = paychecks.filter(({ id }) => id !== pay.id);
  const after = (keepsSchedule: boolean) =>
    job.status === 'active' && compareText(pay.date, others.at(-1)?.date ?? '') >= 0
      ? followPay(job, [...others, { date: pay.date, keepsSchedule }])
      : null;
  const counted = after(false);
  const kept = counted?.isRestarted && pay.date !== others.at(-1)?.date ? after(true) : null;
  const chosen = (pay.keepsSchedule && kept) || counted;
  return {
    next: chosen && nextPaydayAt(chosen),
    keepable: kept && nextPaydayAt(kept),
    isOffSchedule:
      !!counted && (counted.isRestarted || counted.paidFor === null || pay.date === others.at(-1)?.date),
  };
}
