import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { isGap } from '@/core/features/bank/sides';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day } from '@/core/basics/time/day';
import { spentWithin } from '@/core/features/balanceCheck/unlogged';
import type { Transaction } from '@/core/features/spending/records';
import { type MerchantTotal, merchantTotals } from './merchantTotals';
import { type Span, spanBefore } from './spans';
import { type Spending, spendingIn } from './spendingIn';
import { type CategoryTotal, categoryTotals } from './spentBetween';

/** `beforeCents` is null when there is nothing earlier to compare with. */
export type Compared<Total> = Total & { beforeCents: Cents | null };

export interface SpendingReport extends Compared<Spending> {
  before: Spending | null;
  /** With those that had something only in the span before. */
  categories: Compared<CategoryTotal>[];
  merchants: Compared<MerchantTotal>[];
  /** The everyday expenses that are one purchase each, unlike a balance check's gap. */
  purchases: Transaction[];
}

/** A span that is under way is compared with as many days of the one before, so that day 3 never meets day 14. */
export function spendingReport(ledger: Ledger, span: Span, today: Day): SpendingReport {
  const spending = spendingIn(ledger, span, today);
  const earlierSpan = spanBefore(ledger, span, today);
  const before = earlierSpan && spendingIn(ledger, earlierSpan, today);
  const days = spending.everydayByDay.length;
  const earlier =
    before && !spending.isOver && days < before.everydayByDay.length
      ? spentWithin(ledger, before.span.from, addDays(before.span.from, days - 1))
      : (before?.expenses ?? []);

  const compared = <Total extends { cents: Cents }>(total: Total, then?: Total): Compared<Total> => ({
    ...total,
    beforeCents: before && (then?.cents ?? 0),
  });
  const [categories, earlierCategories] = [categoryTotals(spending.expenses), categoryTotals(earlier)];
  const dropped = earlierCategories
    .filter(({ category }) => !categories.some((total) => total.category === category))
    .map(({ category }) => ({ category, cents: 0, count: 0 }));
  const earlierMerchants = new Map(merchantTotals(earlier).map((total) => [total.key, total]));
  const purchases = spending.everyday.filter((expense) => !isGap(ledger, expense));

  return {
    ...spending,
    before,
    beforeCents: before && sumCents(earlier),
    categories: [...categories, ...dropped].map((total) =>
      compared(
        total,
        earlierCategories.find(({ category }) => category === total.category),
      ),
    ),
    merchants: merchantTotals(purchases).map((total) => compared(total, earlierMerchants.get(total.key))),
    purchases,
  };
}
