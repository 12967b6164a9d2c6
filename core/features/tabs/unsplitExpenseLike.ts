import type { Ledger } from '@/core/basics/ledger/ledger';
import { datedNear } from '@/core/features/bank/nearby';
import { bestFirst, compareMoney, JOIN_DAYS, RANKS } from '@/core/features/bank/sameMoney';
import { entryMoney, isGap } from '@/core/features/bank/sides';
import type { Transaction } from '@/core/features/spending/records';
import { sharesOfCharge } from './items';

/** An expense that is already logged, and that a split begun from Tabs is likely to be about. */
export function unsplitExpenseLike(
  ledger: Ledger,
  { merchant, ...typed }: Pick<Transaction, 'amountCents' | 'date' | 'merchant'>,
): Transaction | undefined {
  return datedNear(ledger, 'transactions', typed.date, JOIN_DAYS)
    .filter((expense) => !isGap(ledger, expense) && sharesOfCharge(ledger, expense.id).length === 0)
    .flatMap((expense) => {
      const likeness = compareMoney(
        { ...typed, kind: 'expense', names: [merchant] },
        entryMoney(ledger, expense),
      );
      return likeness && likeness.rank <= RANKS.common ? { ...likeness, expense } : [];
    })
    .sort(bestFirst)[0]?.expense;
}
