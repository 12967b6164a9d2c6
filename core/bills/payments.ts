import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { type Day, monthOf } from '@/core/time/day';

export const paymentId = (billId: Id, dueOn: Day): Id => nameId('bill payment', billId, monthOf(dueOn));

/** Records that a transaction paid one due date. */
export function recordPayment(budget: Budget, billId: Id, dueOn: Day, transactionId: Id): void {
  const id = paymentId(billId, dueOn);
  budget.put('billPayments', { id, billId, dueOn, status: 'paid', paidOn: null, transactionId });
  followTransaction(budget, transactionId);
}

/** Keeps a bill's paid state in step with the transaction that paid it. */
export function followTransaction(budget: Budget, transactionId: Id): void {
  const paidOn = budget.get('transactions', transactionId)?.date ?? null;
  for (const { id, billId } of budget.where('billPayments', 'transactionId', transactionId)) {
    budget.update('billPayments', id, { status: paidOn ? 'paid' : 'undone', paidOn });
    const paidDays = budget
      .where('billPayments', 'billId', billId)
      .flatMap((payment) => payment.paidOn ?? []);
    budget.update('bills', billId, { lastPaidOn: paidDays.sort().at(-1) ?? null });
  }
}
