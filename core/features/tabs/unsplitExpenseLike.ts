import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Transaction } from '@/core/features/spending/records';
import { sharesOfCharge } from './items';

/** An expense that is already logged, and that a split begun from Tabs is likely to be about. */
export function unsplitExpenseLike(
  ledger: Ledger,
  typed: Pick<Transaction, 'amountCents' | 'date' | 'merchant'>,
): Transaction | undefined {
  return ledger
    .where('transactions', 'date', typed.date)
    .find(
      ({ id, amountCents }) => amountCents === typed.amountCents && sharesOfCharge(ledger, id).length === 0,
    );
}
