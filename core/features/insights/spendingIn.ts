import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { centsBetween, spentWithin, unloggedIn } from '@/core/features/balanceCheck/unlogged';
import { paysABill } from '@/core/features/bills/payments';
import type { Transaction } from '@/core/features/spending/records';
import { type Pace, paceOf } from './pace';
import type { Span } from './spans';
import { daysFrom } from './spentBetween';

/** What left Spend in one span, up to today. */
export interface Spending {
  span: Span;
  isOver: boolean;
  expenses: Transaction[];
  cents: Cents;
  /** The expenses that paid no bill. */
  everyday: Transaction[];
  /** Their sum on each day so far. */
  everydayByDay: Cents[];
  pace: Pace | null;
}

export function spendingIn(ledger: Ledger, span: Span, today: Day): Spending {
  const isOver = span.to < today;
  const lastDay = isOver ? span.to : today;
  const expenses = spentWithin(ledger, span.from, lastDay);
  const everyday = expenses.filter(({ id }) => !paysABill(ledger, id));
  const unlogged = unloggedIn(ledger, span.from, lastDay);
  const everydayByDay = daysFrom(span.from, lastDay).map((day) =>
    unlogged.reduce((cents, each) => cents + centsBetween(each, day, day), 0),
  );
  for (const { id, date, amountCents } of everyday) {
    if (unlogged.some(({ expense }) => expense.id === id)) continue;
    everydayByDay[daysBetween(span.from, date)]! += amountCents;
  }
  const pace = paceOf(ledger, span, today, sumCents(everyday));
  return { span, isOver, expenses, cents: sumCents(expenses), everyday, everydayByDay, pace };
}
