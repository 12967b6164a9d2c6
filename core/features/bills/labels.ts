import { type Day, daysBetween } from '@/core/basics/time/day';
import { inDays, shortDate, weekdayDate } from '@/core/basics/time/dayLabels';
import type { Interval } from '@/core/basics/time/repeat';
import { monthDayLabel } from '@/core/basics/time/monthDayLabel';
import { trueDueDay } from './dueDates';
import type { Bill, BillPayment } from './records';
import type { BillStanding } from './standings';

/** "Overdue since Jan 3", "Due today" or "Due Fri, Jan 8" */
export function dueLabel(dueOn: Day, today: Day): string {
  const days = daysBetween(today, dueOn);
  if (days < 0) return `Overdue since ${shortDate(dueOn, today)}`;
  return `Due ${days <= 1 ? inDays(days) : weekdayDate(dueOn, today)}`;
}

export function paymentLabel({ paidOn }: BillPayment, today: Day): string {
  return paidOn ? `Paid ${shortDate(paidOn, today)}` : 'Skipped';
}

export const INTERVAL_NAMES: Record<Interval, string> = {
  week: 'Every week',
  two_weeks: 'Every 2 weeks',
  month: 'Every month',
  quarter: 'Every 3 months',
  half_year: 'Every 6 months',
  year: 'Every year',
};

export function repeatLabel(bill: Bill): string {
  if (!bill.recurring) return 'One-time bill';
  return bill.every === 'month'
    ? `Monthly, on ${monthDayLabel(trueDueDay(bill))}`
    : INTERVAL_NAMES[bill.every];
}

export function standingLabel({ bill, nextDueOn, settledBy, dueCount }: BillStanding, today: Day): string {
  if (settledBy)
    return paymentLabel(settledBy, today) + (nextDueOn ? ` · Next ${shortDate(nextDueOn, today)}` : '');
  const more = dueCount > 1 ? `\n${dueCount} ${bill.every === 'month' ? 'months' : 'payments'} to pay` : '';
  return dueLabel(nextDueOn ?? bill.firstDueOn, today) + more;
}
