import type { Ledger } from '@/core/basics/ledger/ledger';
import { foldText } from '@/core/basics/text/cleanText';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { paydaysOf } from './comingPaydays';
import { isNear } from './payCalendar';
import { schedulePreview } from './schedulePreview';
import { activeJobs, jobStandings, type JobStanding } from './standings';

const SOURCES_REMEMBERED = 20;

/** The job that goes by this name, or whose recent pay did. */
export function jobNamed(ledger: Ledger, source: string): JobStanding | undefined {
  const name = foldText(source);
  const isSame = (other: string): boolean => name !== '' && foldText(other) === name;
  const all = jobStandings(ledger);
  return (
    all.find(({ job }) => isSame(job.name)) ??
    all.find(({ paychecks }) => paychecks.slice(-SOURCES_REMEMBERED).some(({ source }) => isSame(source)))
  );
}

/** Whose pay this most likely is: the job due nearest the day, or else a late one, or else one with no payday. */
export function jobDueOn(ledger: Ledger, day: Day): JobStanding | undefined {
  const distance = ({ nextPayday, job }: JobStanding): number => {
    if (!nextPayday) return job.payFrequency === 'varies' ? 200 : 300;
    const days = daysBetween(day, nextPayday);
    if (isNear(day, nextPayday)) return days <= 0 ? -days : days + 3;
    return days < 0 ? 10 : 400 + days;
  };
  return [...activeJobs(ledger)].sort((a, b) => distance(a) - distance(b))[0];
}

/** A job's latest payday that has come with no paycheck. Pay is more likely to be logged late than paid late. */
export const missedPayday = (standing: JobStanding, today: Day): Day | null =>
  paydaysOf(standing, today).at(-1)?.expectedOn ?? null;

/** Pay from a source that no job has had, on a day that is not the due job's payday. */
export function mayBeAnotherJob(ledger: Ledger, source: string, date: Day): boolean {
  const due = jobNamed(ledger, source) ? undefined : jobDueOn(ledger, date);
  return !!due?.lastPaidOn && schedulePreview(due, { id: '', date, keepsSchedule: false }).isOffSchedule;
}
