import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { startingCheckId } from '@/core/features/buckets/startingBalance';
import { CATEGORIES, type Category, type Transaction } from '@/core/features/spending/records';

export interface CategoryTotal {
  category: Category;
  cents: Cents;
  count: number;
}

/** It brings earlier pay down to the starting balance, and was spent before the budget began. */
const BEFORE_THE_START = startingCheckId('spend');

/** Both days included. */
export const daysFrom = (from: Day, to: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

/** What left Spend, oldest day first. It reads only these days, so a long history costs nothing. */
export const spentBetween = (ledger: Ledger, from: Day, to: Day): Transaction[] =>
  daysFrom(from, to).flatMap((day) =>
    ledger
      .where('transactions', 'date', day)
      .filter(({ id, bucket }) => bucket === 'spend' && id !== BEFORE_THE_START),
  );

/** Biggest first, without the categories that have nothing. */
export function categoryTotals(expenses: readonly Transaction[]): CategoryTotal[] {
  const totals = new Map(CATEGORIES.map((category) => [category, { category, cents: 0, count: 0 }]));
  for (const { category, amountCents } of expenses) {
    const total = totals.get(category)!;
    total.cents += amountCents;
    total.count += 1;
  }
  return [...totals.values()].filter(({ count }) => count > 0).sort((a, b) => b.cents - a.cents);
}
