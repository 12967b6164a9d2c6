import type { ReactElement } from 'react';
import { EntryRow } from '@/components/activity/EntryRow';
import { type SpanParams, useSpan } from '@/components/spending/useSpan';
import { HeroCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { newestFirst } from '@/core/basics/ledger/order';
import { sumCents } from '@/core/basics/money/sum';
import { countOf } from '@/core/basics/text/countOf';
import { expenseEntry } from '@/core/features/activity/entries';
import { placeKeyOf } from '@/core/features/insights/merchantTotals';
import { spendingIn } from '@/core/features/insights/spendingIn';
import { spanTitle } from '@/core/features/insights/spendingWords';
import { CATEGORIES, CATEGORY_NAMES } from '@/core/features/spending/records';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

/** The expenses behind one category or place on Spending. */
export default function SpendingEntries({
  place,
  ...params
}: SpanParams & { category?: string; place?: string }): ReactElement {
  const today = useToday();
  const money = useMoney();
  const span = useSpan(params);
  const spending = spendingIn(useLedger(), span, today);
  const category = CATEGORIES.find((each) => each === params.category);
  const expenses = place
    ? spending.everyday.filter(({ merchant }) => placeKeyOf(merchant) === placeKeyOf(place))
    : spending.expenses.filter((expense) => !category || expense.category === category);

  return (
    <Screen title={place ?? (category ? CATEGORY_NAMES[category] : 'Expenses')}>
      <HeroCard
        overline={spanTitle(span, today)}
        figure={money(sumCents(expenses))}
        caption={countOf(expenses.length, 'expense')}
      />
      {expenses.length === 0 ? (
        <EmptyState icon="receipt-outline" title="Nothing here" body="Go back to look at other dates." />
      ) : (
        <LongList
          items={expenses.sort(newestFirst)}
          row={(expense) => <EntryRow key={expense.id} dated entry={expenseEntry(expense, null)!} />}
        />
      )}
    </Screen>
  );
}
