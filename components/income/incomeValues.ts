import type { Id } from '@/core/basics/ids';
import type { Day } from '@/core/basics/time/day';
import type { Bucket } from '@/core/features/buckets/buckets';
import type { IncomeKind } from '@/core/features/income/records';
import type { PayFrequency } from '@/core/features/jobs/schedule';
import type { CarryAnswer } from '@/core/features/period/carryChoices';

/** A value is undefined until the user sets it, while the likely one stands in. */
export interface IncomeValues extends CarryAnswer {
  amountCents: string;
  kind: IncomeKind;
  source: string | undefined;
  date: Day | undefined;
  returnedTo: Bucket | null;
  jobId: Id | undefined;
  keepsSchedule: boolean | undefined;
}

export interface LogValues extends IncomeValues {
  isAnotherJob: boolean | undefined;
  /** The other job's. */
  payFrequency: PayFrequency;
  isInBalance: boolean;
  stillToMove: boolean | undefined;
}
