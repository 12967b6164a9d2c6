import { type Day, daysBetween } from '@/core/basics/time/day';
import { inDays, shortDate, weekdayDate } from '@/core/basics/time/dayLabels';
import type { BillPayment } from './records';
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

export function standingLabel(
  { bill, nextDueOn, settledBy, setAsideCount }: BillStanding,
  today: Day,
): string {
  const months = setAsideCount > 1 ? `\n${setAsideCount} months to pay` : '';
  if (!settledBy) return dueLabel(nextDueOn ?? bill.firstDueOn, today) + months;
  return paymentLabel(settledBy, today) + (nextDueOn ? ` · Next ${shortDate(nextDueOn, today)}` : '');
}
