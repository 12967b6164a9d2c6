import type { Id } from '@/core/basics/ids';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import type { PaySchedule } from './schedule';

export const JOB_STATUSES = ['active', 'paused', 'ended'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

/** One payday that the user moved: the one that follows the paycheck dated `after`. */
export interface MovedPayday {
  after: Day | null;
  date: Day;
}

/** The first job has the user's id. It has no row until something about it is changed. */
export interface Job extends PaySchedule {
  id: Id;
  name: string;
  status: JobStatus;
  /** What the user said. It stands until the job has paid. */
  usualCents: Cents | null;
  /** An allowance is paid like a job, but is not earned income. */
  isAllowance: boolean;
  /** The next payday that the user gave. Without one, a paycheck anchors the calendar. */
  anchorOn: Day | null;
  /** Paychecks up to this day came before the schedule was set. */
  setAfter: Day | null;
  movedPaydays: MovedPayday[];
  /** How many days off pay was when the user chose to keep the schedule as it is. */
  keptDespiteDays: number | null;
}

export interface JobTables {
  jobs: Job;
}
