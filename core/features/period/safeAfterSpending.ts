import type { BillDue } from '@/core/features/bills/unpaid';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import type { Transaction } from '@/core/features/spending/records';
import { type Day, LAST_DAY } from '@/core/basics/time/day';
import { allHeld } from '@/core/features/bills/instalments';
import { checkHolding } from '@/core/features/balanceCheck/checks';
import { safeToSpend } from './safeToSpend';

/** What Safe to Spend would be after an expense, or null when it falls outside this period's Spend. */
export function safeAfterSpending(
  ledger: Ledger,
  today: Day,
  expense: Pick<Transaction, 'amountCents' | 'bucket' | 'date'> & { isInBalance?: boolean },
  pays?: BillDue,
): Cents | null {
  const figure = safeToSpend(ledger, today);
  const { cents, period, hasEntries } = figure;
  const counts = hasEntries && expense.bucket === 'spend' && expense.date >= (period.start ?? '');
  const isInBalance = checkHolding(ledger, { ...expense, createdAt: LAST_DAY }) !== undefined;
  const setAside = allHeld(figure).filter(
    ({ bill, dueOn }) => bill.id === pays?.bill.id && dueOn === pays.dueOn,
  );
  return counts ? cents - (isInBalance ? 0 : expense.amountCents) + sumCents(setAside) : null;
}
