import type { Cents } from '@/core/basics/money/formatMoney';
import { type Day, yearOf } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { monthName } from '@/core/basics/time/monthNames';
import type { SpendingReport } from './report';
import type { Span } from './spans';
import type { Spending } from './spendingIn';

/** "Jan 8 – Jan 21" or "January 2027" */
export function spanTitle({ unit, from, to }: Span, today: Day): string {
  if (unit === 'month') return `${monthName(from)} ${yearOf(from)}`;
  return from === to ? shortDate(from, today) : `${shortDate(from, today)} – ${shortDate(to, today)}`;
}

export const spentTitle = ({ span, isOver }: Spending): string =>
  `Spent ${isOver ? 'that' : 'this'} ${span.unit}`;

/** Ends a sentence such as "$5 more than …". */
export const comparedWith = ({ span, isOver }: Spending): string =>
  isOver ? `the ${span.unit} before` : `by this point last ${span.unit}`;

export function changeWords(report: SpendingReport, money: (cents: Cents) => string): string | null {
  if (report.beforeCents === null) return null;
  const change = report.cents - report.beforeCents;
  const amount =
    change === 0 ? 'The same as' : `${money(Math.abs(change))} ${change > 0 ? 'more' : 'less'} than`;
  return `${amount} ${comparedWith(report)}`;
}

const ON_PACE_CENTS = 100;

export function paceWords({ pace, isOver }: Spending, money: (cents: Cents) => string): string | null {
  if (!pace) return null;
  const amount = money(Math.abs(pace.underCents));
  if (isOver) return pace.underCents < 0 ? `It ended ${amount} over` : `It ended with ${amount} left`;
  if (Math.abs(pace.underCents) < ON_PACE_CENTS) return 'Right on an even pace';
  return `${amount} ${pace.underCents > 0 ? 'under' : 'above'} an even pace`;
}
