import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Day } from '@/core/basics/time/day';
import type { HeldForBill, Income } from '@/core/features/income/records';

/** Moving a paycheck earlier brings bills that were already paid into its period, and their money has to come too. */
export function heldAfterRedating(
  ledger: Ledger,
  { date, held }: Income,
  newDate: Day,
): HeldForBill[] | null {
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
