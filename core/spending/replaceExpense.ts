import { recordPayment } from '@/core/bills/payments';
import type { Budget } from '@/core/commands/command';
import type { Id } from '@/core/ids';

/** Removes an expense. The bill that it paid and its split go to the expense that takes its place. */
export function replaceExpense(budget: Budget, id: Id, withId: Id): void {
  budget.remove('transactions', id);
  for (const { billId, dueOn } of budget.where('billPayments', 'transactionId', id)) {
    recordPayment(budget, billId, dueOn, withId);
  }
  for (const item of budget.where('tabItems', 'sourceTxnId', id)) {
    budget.update('tabItems', item.id, { sourceTxnId: withId });
  }
}
