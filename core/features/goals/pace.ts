import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { nextPaydayOf, oneCycleAfter } from '@/core/features/jobs/comingPaydays';
import { contributionsTo, goalProgress } from './progress';
import type { Goal } from './records';

/** Paces and projections average over this many days, today included. */
export const RECENT_DAYS = 60;

export const firstRecentDay = (today: Day): Day => addDays(today, 1 - RECENT_DAYS);

const PACE_NAMES = {
  just_started: 'Just started',
  on_pace: 'On pace',
  behind: 'Behind pace',
  no_date: 'No target date',
  due_today: 'Due today',
  overdue: 'Past its date',
};
export type PaceStatus = keyof typeof PACE_NAMES;

export interface Pace {
  status: PaceStatus;
  /** The goal is younger than the days that its pace averages over. */
  isEarly: boolean;
  /** Rounded down. */
  actualPerDayCents: Cents;
  /** Rounded up. Null unless the target date is ahead. */
  requiredPerDayCents: Cents | null;
}

/** Nothing has gone in, and the first payday since it was made has not passed. */
function isJustStarted(ledger: Ledger, goal: Goal, today: Day): boolean {
  if (contributionsTo(ledger, goal).length > 0) return false;
  const paidOn = paychecksInOrder(ledger).find(({ date }) => date > goal.createdOn)?.date;
  const expectedOn = nextPaydayOf(ledger, goal.createdOn);
  const isAhead = expectedOn !== null && expectedOn >= goal.createdOn;
  return today <= (paidOn ?? (isAhead ? expectedOn : oneCycleAfter(ledger, goal.createdOn)));
}

/** For a goal that is not reached yet. */
export function paceOf(ledger: Ledger, goal: Goal, today: Day): Pace {
  const pace = measuredPace(ledger, goal, today);
  const isNew = (pace.status === 'behind' || pace.status === 'no_date') && isJustStarted(ledger, goal, today);
  return isNew ? { ...pace, status: 'just_started', isEarly: false } : pace;
}

function measuredPace(rows: Ledger, goal: Goal, today: Day): Pace {
  const { leftCents } = goalProgress(rows, goal);
  const from = firstRecentDay(today);
  const recentCents = sumCents(contributionsTo(rows, goal).filter(({ date }) => date >= from));
  const actualPerDayCents = Math.floor(Math.max(0, recentCents) / RECENT_DAYS);
  const daysLeft = goal.targetDate === null ? null : daysBetween(today, goal.targetDate);

  if (daysLeft === null || daysLeft <= 0) {
    const status = daysLeft === null ? 'no_date' : daysLeft === 0 ? 'due_today' : 'overdue';
    return { status, isEarly: false, actualPerDayCents, requiredPerDayCents: null };
  }
  return {
    // Cross-multiplied, so that rounding never decides it.
    status: recentCents * daysLeft >= leftCents * RECENT_DAYS ? 'on_pace' : 'behind',
    isEarly: daysBetween(goal.createdOn, today) < RECENT_DAYS,
    actualPerDayCents,
    requiredPerDayCents: Math.ceil(leftCents / daysLeft),
  };
}

export const paceLabel = ({ status, isEarly }: Pace): string =>
  isEarly ? `${PACE_NAMES[status]} · early estimate` : PACE_NAMES[status];
