import { useState } from 'react';
import { typedCents } from '@/components/forms/typedCents';
import type { Id } from '@/core/basics/ids';
import { type Day, isInRange, LAST_DAY } from '@/core/basics/time/day';
import { checkHolding, standingChecks } from '@/core/features/balanceCheck/checks';
import type { BalanceCheck } from '@/core/features/balanceCheck/records';
import { shareAWord } from '@/core/features/bank/names';
import { NEW_JOB } from '@/core/features/jobs/jobs';
import { jobDueOn, jobNamed, missedPayday } from '@/core/features/jobs/likelyJob';
import type { Job } from '@/core/features/jobs/records';
import { USUAL_SCHEDULE } from '@/core/features/jobs/schedule';
import { type SchedulePreview, schedulePreview } from '@/core/features/jobs/schedulePreview';
import { jobStandingOf, type JobStanding } from '@/core/features/jobs/standings';
import { newId } from '@/src/platform/newId';
import { useLedger } from '@/src/store/budget';
import { useToday } from '@/src/store/today';
import type { LogValues } from './incomeValues';

/** What the form takes for granted until the user says otherwise. */
export interface PaycheckDraft {
  date: Day;
  source: string;
  /** What its job goes by. Empty for someone who has never named theirs. */
  usualSource: string;
  /** The job that it is from, unless it is from a new one. Undefined for Extra Money. */
  standing: JobStanding | undefined;
  /** A payday that came with no paycheck, which is the likelier date. */
  missed: Day | null;
  /** The source is one that no job has had, so the form asks whether it is another job. */
  isNewSource: boolean;
  newJob: Job | undefined;
  keepsSchedule: boolean;
  schedule: SchedulePreview | undefined;
  /** A balance stated on this very day, which may or may not include it. */
  sameDayCheck: BalanceCheck | undefined;
  /** The stated balance that already holds it. */
  holdingCheck: BalanceCheck | undefined;
  stillToMove: boolean;
}

/** Pay this many times the job's usual, or that much smaller, is not its usual paycheck. */
const FAR_FROM_USUAL = 2;

export function usePaycheckDraft(id: Id, values: LogValues): PaycheckDraft {
  const ledger = useLedger();
  const today = useToday();
  const [newJobId] = useState(newId);
  const isPaycheck = values.kind === 'paycheck';

  const named = isPaycheck && values.source ? jobNamed(ledger, values.source) : undefined;
  const picked = values.jobId ? jobStandingOf(ledger, values.jobId) : undefined;
  const standing = isPaycheck
    ? (picked ?? named ?? jobDueOn(ledger, today) ?? jobStandingOf(ledger, null))
    : undefined;
  const missed = standing ? missedPayday(standing, today) : null;
  const usualSource = standing ? standing.job.name || (standing.paychecks.at(-1)?.source ?? '') : '';
  const source = values.source ?? usualSource;

  const likelyDate = values.date ?? missed ?? today;
  const isOffSchedule =
    !!standing?.lastPaidOn &&
    isInRange(likelyDate) &&
    schedulePreview(standing, { id, date: likelyDate, keepsSchedule: false }).isOffSchedule;
  const typed = typedCents(values.amountCents);
  const timesUsual = typed > 0 && standing?.usualCents ? typed / standing.usualCents : 1;
  const isUnusual = timesUsual <= 1 / FAR_FROM_USUAL || timesUsual >= FAR_FROM_USUAL;
  const isOver = !!standing && standing.job.status !== 'active';

  // A first name for the one job, on its payday, needs no question.
  const isNewSource =
    !!standing &&
    source.trim() !== '' &&
    !jobNamed(ledger, source) &&
    (usualSource !== '' || isOffSchedule || isOver);
  const seemsAnother =
    isOver || (isOffSchedule && usualSource !== '') || (isUnusual && !shareAWord(source, usualSource));
  const isAnotherJob = isNewSource && (values.isAnotherJob ?? seemsAnother);
  // A night's tips or a small bonus says nothing about when the next paycheck comes.
  const keepsSchedule =
    values.keepsSchedule ?? (!isAnotherJob && isOffSchedule && isUnusual && timesUsual < 1);
  const newJob = isAnotherJob
    ? { ...NEW_JOB, ...USUAL_SCHEDULE, id: newJobId, name: source, payFrequency: values.payFrequency }
    : undefined;
  const date = values.date ?? (newJob ? null : missed) ?? today;

  const payer = newJob ? { job: newJob, paychecks: [] } : standing;
  const sameDayCheck = standingChecks(ledger).find(
    (check) => check.bucket === 'spend' && check.date === date,
  );
  const isInBalance = !!sameDayCheck && values.isInBalance;
  const holdingCheck = checkHolding(ledger, { date, createdAt: LAST_DAY, isInBalance });
  return {
    date,
    source,
    usualSource,
    standing,
    missed,
    isNewSource,
    newJob,
    keepsSchedule,
    schedule: payer && isInRange(date) ? schedulePreview(payer, { id, date, keepsSchedule }) : undefined,
    sameDayCheck,
    holdingCheck,
    stillToMove: values.stillToMove ?? holdingCheck?.standing !== 'start',
  };
}
