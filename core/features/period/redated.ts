import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import { paychecksInOrder } from '@/core/features/income/incomes';
import type { HeldForBill, Income } from '@/core/features/income/records';
import { heldFor } from './carryPreview';

/**
 * Moving a paycheck earlier brings bills that were already paid into its period, and their money has to come too.
 * Moved later, past other pay, it finds what that pay set aside.
 */
export function heldAfterRedating(
  ledger: Ledger,
  { id, date, held }: Income,
  newDate: Day,
): HeldForBill[] | null {
  const isPassed = (other: Income): boolean => other.id !== id && other.date >= date && other.date < newDate;
  if (paychecksInOrder(ledger).some(isPassed)) return heldFor(ledger, { date: newDate });
  const paidBetween = ledger.all('billPayments').flatMap(({ billId, dueOn, paidOn, transactionId }) => {
    const expense =
      paidOn && paidOn >= newDate && paidOn < date && ledger.get('transactions', transactionId ?? '');
    return expense && expense.bucket === 'spend' ? { billId, dueOn, amountCents: expense.amountCents } : [];
  });
  if (paidBetween.length === 0) return null;
  const others = (held ?? []).filter((entry) =>
    paidBetween.every(({ billId, dueOn }) => billId !== entry.billId || dueOn !== entry.dueOn),
  );
  return [...others, ...paidBetween];
}
