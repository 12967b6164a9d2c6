import { type CommandContext, refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { keeping, walkFor } from '@/core/basics/ledger/walk';
import { compareText } from '@/core/basics/text/compareText';
import type { Income } from '@/core/features/income/records';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { settingOf } from '@/core/features/profile/profile';
import type { SplitSetting } from '@/core/features/profile/records';
import type { Job } from './records';

export const NEW_JOB = {
  name: '',
  status: 'active',
  usualCents: null,
  isAllowance: false,
  anchorOn: null,
  setAfter: null,
  movedPaydays: [] as Job['movedPaydays'],
  keptDespiteDays: null,
} as const;

/** The schedule chosen at set-up, as a job. */
function firstJobOf({
  id,
  payFrequency,
  semimonthlyDays,
  correctedPayday,
  correctedAfter,
}: SplitSetting): Job {
  const movedPaydays = correctedPayday ? [{ after: correctedAfter, date: correctedPayday }] : [];
  return { ...NEW_JOB, id, payFrequency, semimonthlyDays, movedPaydays };
}

/** The first job, then the others by name. */
export function jobsOf(ledger: Ledger): Job[] {
  const setting = settingOf(ledger);
  if (!setting) return [];
  const stored = ledger.all('jobs');
  const { id, payFrequency, semimonthlyDays, correctedPayday, correctedAfter } = setting;
  // A payday's answer changes the setting too, and must not send each job back over its paychecks.
  const basis = [stored, id, payFrequency, semimonthlyDays, correctedPayday, correctedAfter];
  return ledger.cached(jobsOf, basis, () => [
    stored.find((job) => job.id === id) ?? firstJobOf(setting),
    ...stored
      .filter((job) => job.id !== id)
      .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id)),
  ]);
}

/** Each job's paychecks, oldest first. One that names no job is the first job's. */
export const paychecksByJob = derive((ledger): Map<Id, Income[]> => {
  const jobs = jobsOf(ledger);
  const jobOf = ({ jobId }: Income): Job | undefined => jobs.find(({ id }) => id === jobId) ?? jobs[0];
  const paychecksOf = (job: Job): Income[] =>
    walkFor<Income, Income>(ledger, job, [jobs])(
      paychecksInOrder(ledger),
      keeping((paycheck) => jobOf(paycheck) === job),
    );
  return new Map(jobs.map((job) => [job.id, paychecksOf(job)]));
});

export function needJob(context: CommandContext, id: Id = context.userId): Job {
  const stored = context.get('jobs', id);
  if (stored) return stored;
  return firstJobOf(context.get('splitSettings', id) ?? refuse(null, 'That job was removed.'));
}

/** Pay that comes at odd moments must not lower the figure, so keeping becomes the usual choice until it is changed. */
export function keepWhatIsLeft(context: CommandContext): void {
  context.update('splitSettings', context.userId, { leftoverDefault: 'spend', overspendDefault: 'spend' });
}

/** Writes a job. The first one's schedule is the user's pay frequency, so that is kept the same. */
export function putJob(context: CommandContext, job: Job): void {
  const beginsToVary = job.payFrequency === 'varies' && needJob(context, job.id).payFrequency !== 'varies';
  if (beginsToVary) keepWhatIsLeft(context);
  context.put('jobs', job);
  const { payFrequency, semimonthlyDays } = job;
  const noCorrection = { correctedPayday: null, correctedAfter: null };
  context.update('splitSettings', job.id, { payFrequency, semimonthlyDays, ...noCorrection });
}
