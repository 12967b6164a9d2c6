import type { Income } from '@/core/features/income/records';
import type { Job } from '@/core/features/jobs/records';

const ALLOWANCE = /\b(allowance|pocket money)\b/i;

/** Marked as one, or called one. It is paid like a job, but is not earned. */
export const isAllowance = (paycheck: Income, job: Job | undefined): boolean =>
  Boolean(job?.isAllowance) || ALLOWANCE.test(paycheck.source || (job?.name ?? ''));
