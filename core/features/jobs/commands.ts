import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { amountField, dayField, idField, textField } from '@/core/basics/commands/fields';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { keepWhatIsLeft, needJob, NEW_JOB, putJob } from './jobs';
import { type Job, JOB_STATUSES } from './records';
import { PAY_FREQUENCIES, type PaySchedule, SEMIMONTHLY_DAYS } from './schedule';

const LONGEST_WAIT_DAYS = 366;
/** Older ones no longer decide anything, once later pay has come on schedule. */
const MOVES_KEPT = 100;

export const scheduleFields = {
  payFrequency: z.enum(PAY_FREQUENCIES),
  semimonthlyDays: z.enum(SEMIMONTHLY_DAYS).default('15_and_last'),
};

export const jobNameField = textField('Give the job a name.');

const details = z.object({
  name: jobNameField,
  usualCents: amountField.nullable().optional(),
  isAllowance: z.boolean().optional(),
  nextPayday: dayField.nullable().optional(),
});

function refuseUnlikely(field: string, payday: Day, { today }: CommandContext): void {
  if (payday < today) refuse(field, 'Pick today or a later day.');
  if (daysBetween(today, payday) > LONGEST_WAIT_DAYS) refuse(field, 'Pick a day within a year.');
}

const startingAgain = (anchorOn: Day | null, setAfter: Day | null): Partial<Job> => ({
  anchorOn,
  setAfter,
  movedPaydays: [],
  keptDespiteDays: null,
});

/** A calendar through the payday that the user gave. Pay that they log for today can still be that payday. */
export function anchoredAt(context: CommandContext, nextPayday: Day): Partial<Job> {
  refuseUnlikely('nextPayday', nextPayday, context);
  return startingAgain(nextPayday, addDays(context.today, -1));
}

/** A new schedule counts from the latest paycheck. */
function rescheduled(context: CommandContext, job: Job, schedule: Partial<PaySchedule>): Job {
  const { payFrequency = job.payFrequency, semimonthlyDays = job.semimonthlyDays } = schedule;
  if (payFrequency === job.payFrequency && semimonthlyDays === job.semimonthlyDays) return job;
  return { ...job, payFrequency, semimonthlyDays, ...startingAgain(null, context.today) };
}

export function addJob(
  context: CommandContext,
  job: Pick<Job, 'id' | 'name' | keyof PaySchedule> & Partial<Job>,
): void {
  if (job.id !== context.userId && context.insert('jobs', { ...NEW_JOB, ...job })) keepWhatIsLeft(context);
}

export const jobCommands = {
  'job.add': command(
    'Job',
    details.extend({ id: idField, ...scheduleFields }),
    ({ nextPayday, usualCents = null, isAllowance = false, ...job }, context) =>
      addJob(context, {
        ...job,
        usualCents,
        isAllowance,
        ...(nextPayday && anchoredAt(context, nextPayday)),
      }),
  ),

  'job.edit': command(
    'Edit job',
    details
      .extend({
        payFrequency: z.enum(PAY_FREQUENCIES),
        semimonthlyDays: z.enum(SEMIMONTHLY_DAYS),
        status: z.enum(JOB_STATUSES),
        keptDespiteDays: z.int().min(-7).max(7),
      })
      .partial()
      .extend({ id: idField }),
    ({ id, nextPayday, payFrequency, semimonthlyDays, ...fields }, context) => {
      const job = rescheduled(context, needJob(context, id), { payFrequency, semimonthlyDays });
      putJob(context, { ...job, ...(nextPayday && anchoredAt(context, nextPayday)) });
      context.update('jobs', id, fields);
    },
  ),

  'schedule.set': command('Pay schedule', z.object(scheduleFields), (schedule, context) =>
    putJob(context, rescheduled(context, needJob(context), schedule)),
  ),

  'period.correctPayday': command(
    'Next payday',
    z.object({
      lastPaidOn: dayField.nullable(),
      date: dayField,
      jobId: idField.optional(),
      fromNowOn: z.boolean().optional(),
    }),
    ({ lastPaidOn, date, jobId, fromNowOn }, context) => {
      refuseUnlikely('date', date, context);
      if (lastPaidOn && date <= lastPaidOn) refuse('date', 'Pick a day after your last paycheck.');
      const job = needJob(context, jobId);
      const earlier = job.movedPaydays.filter(({ after }) => after !== lastPaidOn).slice(1 - MOVES_KEPT);
      const change = !lastPaidOn
        ? anchoredAt(context, date)
        : fromNowOn
          ? startingAgain(date, lastPaidOn)
          : { movedPaydays: [...earlier, { after: lastPaidOn, date }] };
      putJob(context, { ...job, ...change });
    },
  ),
};
