import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { CATEGORIES, type Category, type Transaction } from '@/core/features/spending/records';

export interface CategoryTotal {
  category: Category;
  cents: Cents;
  count: number;
}

/** Both days included. */
export const daysFrom = (from: Day, to: Day): Day[] =>
  Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => addDays(from, index));

/** What left Spend, oldest day first. It reads only these days, so a long history costs nothing. */
export const spentBetween = (ledger: Ledger, from: Day, to: Day): Transaction[] =>
  daysFrom(from, to).flatMap((day) =>
    ledger.where('transactions', 'date', day).filter(({ bucket }) => bucket === 'spend'),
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
