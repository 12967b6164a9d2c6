import type { Budget } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { type Day, monthOf } from '@/core/time/day';

export const paymentId = (billId: Id, dueOn: Day): Id => nameId('bill payment', billId, monthOf(dueOn));

/** Records that a transaction paid one due date. */
export function recordPayment(budget: Budget, billId: Id, dueOn: Day, transactionId: Id): void {
  budget.put('billPayments', { id: paymentId(billId, dueOn), billId, dueOn, status: 'paid', transactionId });
  followTransaction(budget, transactionId);
}

/** Keeps a bill's paid state in step with the transaction that paid it. */
export function followTransaction(budget: Budget, transactionId: Id): void {
  const transaction = budget.get('transactions', transactionId);
  for (const { billId } of budget.where('billPayments', 'transactionId', transactionId)) {
    if (transaction) budget.update('bills', billId, { lastPaidOn: transaction.date });
  }
}
