import { type CommandContext, refuse } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { derive } from '@/core/basics/ledger/ledger';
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
export const jobsOf = derive((ledger): Job[] => {
  const setting = settingOf(ledger);
  if (!setting) return [];
  const others = ledger
    .all('jobs')
    .filter(({ id }) => id !== setting.id)
    .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
  return [ledger.get('jobs', setting.id) ?? firstJobOf(setting), ...others];
});

/** Each job's paychecks, oldest first. One that names no job is the first job's. */
export const paychecksByJob = derive((ledger): Map<Id, Income[]> => {
  const byJob = new Map(jobsOf(ledger).map(({ id }): [Id, Income[]] => [id, []]));
  const [ofFirstJob] = byJob.values();
  for (const paycheck of paychecksInOrder(ledger)) {
    ((paycheck.jobId && byJob.get(paycheck.jobId)) || ofFirstJob)?.push(paycheck);
  }
  return byJob;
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
