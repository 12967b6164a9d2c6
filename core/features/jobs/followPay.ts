import { createWalk, type Walk } from '@/core/basics/ledger/walk';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { dateAt, indexFrom } from '@/core/basics/time/repeat';
import type { Income } from '@/core/features/income/records';
import {
  calendarFrom,
  calendarThrough,
  expectedAt,
  indexNear,
  isNear,
  type PayCalendar,
} from './payCalendar';
import type { Job } from './records';

export type Pay = Pick<Income, 'date' | 'keepsSchedule'>;

/** Where a job's calendar stands after its paychecks. */
export interface Position {
  calendar: PayCalendar;
  /** The number of the first payday that has not been paid. */
  next: number;
  /** The day that the user gave for it. */
  givenOn: Day | null;
  /** The scheduled payday that the latest day's pay was for. Null for extra pay, such as a bonus. */
  paidFor: Day | null;
  /** The latest pay started the count again. */
  isRestarted: boolean;
}

export const nextPaydayAt = ({ calendar, next, givenOn }: Position): Day =>
  givenOn ?? expectedAt(calendar, next);

const positioned = (calendar: PayCalendar, next: number, paidFor: Day | null): Position => ({
  calendar,
  next,
  paidFor,
  givenOn: null,
  isRestarted: false,
});

function startedBy(job: Job, day: Day): Position | null {
  const calendar = calendarFrom(job, day);
  if (!calendar) return null;
  const index = indexNear(calendar, day);
  if (index === undefined) return positioned(calendar, indexFrom(calendar, day), day);
  return positioned(calendar, index + 1, dateAt(calendar, index));
}

function anchoredOn(job: Job, payday: Day, paidFor: Day | null): Position | null {
  const calendar = calendarThrough(job, payday);
  if (!calendar) return null;
  const next = indexNear(calendar, payday) ?? indexFrom(calendar, payday);
  return { ...positioned(calendar, next, paidFor), givenOn: payday };
}

function afterPay(job: Job, position: Position, { date, keepsSchedule }: Pay, isFirst: boolean): Position {
  const { calendar, next, givenOn } = position;
  const paying = (index: number): Position => positioned(calendar, index + 1, dateAt(calendar, index));
  const near = indexNear(calendar, date);
  if (givenOn && isNear(date, givenOn)) return paying(Math.max(next, near ?? indexFrom(calendar, date) - 1));
  if (near !== undefined && near >= next) return paying(near);

  const extra = { ...position, paidFor: isFirst ? date : null, isRestarted: false };
  if (near !== undefined) return extra;
  const movedTo = job.movedPaydays.find(({ after }) => after === date)?.date;
  const keepsCount =
    keepsSchedule ||
    calendar.every === 'half_month' ||
    movedTo === nextPaydayAt(position) ||
    // The user gave the next payday that same day.
    (job.anchorOn !== null && job.setAfter !== null && date <= addDays(job.setAfter, 1));
  if (!keepsCount) return { ...startedBy(job, date)!, isRestarted: true };
  const latestPassed = indexFrom(calendar, date) - 1;
  return latestPassed >= next ? paying(latestPassed) : extra;
}

function withMove(job: Job, position: Position | null, paidOn: Day | null): Position | null {
  const givenOn = job.movedPaydays.find(({ after }) => after === paidOn)?.date;
  return position && givenOn ? { ...position, givenOn } : position;
}

/** Before any pay that counts. `paidOn` is the last pay from before the schedule was set. */
function opening(job: Job, paidOn: Day | null): Position | null {
  const anchorOn = job.anchorOn ?? job.movedPaydays.find(({ after }) => after === null)?.date;
  return withMove(
    job,
    anchorOn ? anchoredOn(job, anchorOn, paidOn) : paidOn ? startedBy(job, paidOn) : null,
    paidOn,
  );
}

const walks = new WeakMap<Job, Walk<Pay, Position | null>>();

/** Follows a job's paychecks, oldest first, along its calendar. Null while it has no payday. */
export function followPay(job: Job, paychecks: readonly Pay[]): Position | null {
  if (!walks.has(job)) walks.set(job, createWalk());
  const positions = walks.get(job)!(paychecks, (made, pay, index) => {
    const paidOn = paychecks[index - 1]?.date ?? null;
    if (pay.date === paidOn || pay.date <= (job.setAfter ?? '')) return;
    const before = made.length > 0 ? made[0] : opening(job, paidOn);
    const after = before ? afterPay(job, before, pay, paidOn === null) : startedBy(job, pay.date);
    made[0] = withMove(job, after, pay.date);
  });
  return positions.length > 0 ? positions[0]! : opening(job, paychecks.at(-1)?.date ?? null);
}

/** How many days off the last two paychecks were, when both missed the expected day by the same amount. */
export function steadyMiss(job: Job, { calendar }: Position, paychecks: readonly Pay[]): number | null {
  const days = [...new Set(paychecks.slice(-4).map(({ date }) => date))].slice(-2);
  const misses = days.map((day) => {
    const index = day > (job.setAfter ?? '') ? indexNear(calendar, day) : undefined;
    if (index === undefined || day === dateAt(calendar, index)) return 0;
    return daysBetween(expectedAt(calendar, index), day);
  });
  const [miss, again] = misses;
  return miss && miss === again && miss !== job.keptDespiteDays ? miss : null;
}
