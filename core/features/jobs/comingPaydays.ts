import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { dateAt, indexFrom } from '@/core/basics/time/repeat';
import { followPay, nextPaydayAt, type Position } from './followPay';
import { expectedAt, isNear } from './payCalendar';
import { DAYS_WITHOUT_PAYDAY } from './schedule';
import { activeJobs, type JobStanding } from './standings';

export interface Payday {
  standing: JobStanding;
  /** The calendar's own date, before any shift for a weekend or holiday. */
  scheduledOn: Day;
  expectedOn: Day;
  usualCents: Cents;
}

/** A job's unpaid paydays, the late ones included, up to `lastDay`. */
export function paydaysOf(standing: JobStanding, lastDay: Day, position = standing.position): Payday[] {
  if (!position) return [];
  const paydays: Payday[] = [];
  const firstOn = nextPaydayAt(position);
  for (let index = position.next; ; index += 1) {
    const isFirst = index === position.next;
    const expectedOn = isFirst ? firstOn : expectedAt(position.calendar, index);
    if (expectedOn > lastDay) return paydays;
    // A payday that was put off takes the place of those that it passed.
    if (!isFirst && (expectedOn < firstOn || isNear(expectedOn, firstOn))) continue;
    const scheduledOn = dateAt(position.calendar, index);
    paydays.push({
      standing,
      expectedOn,
      scheduledOn: isNear(scheduledOn, expectedOn) ? scheduledOn : expectedOn,
      usualCents: standing.usualCents ?? 0,
    });
  }
}

export const soonestPayday = (a: Payday, b: Payday): number => compareText(a.expectedOn, b.expectedOn);

/** Long enough for a yearly bill that comes into view five weeks from now. */
const DAYS_AHEAD = 420;

/** Every job's unpaid paydays from `from` on, for more than a year, soonest first. */
export const paydaysFrom = derive((ledger, from: Day): Payday[] =>
  activeJobs(ledger)
    .flatMap((standing) => paydaysOf(standing, addDays(from, DAYS_AHEAD)))
    .filter(({ expectedOn }) => expectedOn >= from)
    .sort(soonestPayday),
);

/** The earliest payday still ahead, so that late pay hides no other. When every job is late, the latest to be missed. */
export function nextPaydayOf(ledger: Ledger, today: Day): Day | null {
  const days = activeJobs(ledger)
    .flatMap(({ nextPayday }) => nextPayday ?? [])
    .sort();
  return days.find((day) => day >= today) ?? days.at(-1) ?? null;
}

/** With no payday known, the first job's calendar as if it had paid today. */
function assumedPosition(standing: JobStanding | undefined, today: Day): Position | null {
  if (!standing) return null;
  return followPay({ ...standing.job, setAfter: null }, [{ date: today, keepsSchedule: false }]);
}

/** How far to look ahead when no payday is known: one pay cycle. */
export function oneCycleAfter(ledger: Ledger, today: Day): Day {
  const position = assumedPosition(activeJobs(ledger)[0], today);
  return position ? nextPaydayAt(position) : addDays(today, DAYS_WITHOUT_PAYDAY);
}

/** How many times pay should come from today to `lastDay`. Pay that is late is still to come. */
export function paydayCountThrough(ledger: Ledger, today: Day, lastDay: Day): number {
  const jobs = activeJobs(ledger);
  const scheduled = jobs.filter(({ position }) => position);
  if (scheduled.length === 0) {
    const position = assumedPosition(jobs[0], today);
    if (position) return paydaysOf(jobs[0]!, lastDay, position).length;
    const everyTwoWeeks = { every: 'two_weeks', from: today } as const;
    return Math.max(0, indexFrom(everyTwoWeeks, addDays(lastDay, 1)) - 1);
  }
  if (lastDay < today) return 0;
  const days = scheduled.flatMap((standing) => paydaysOf(standing, lastDay));
  return new Set(days.map(({ expectedOn }) => (expectedOn < today ? today : expectedOn))).size;
}
