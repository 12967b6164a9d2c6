import { recordPayment } from '@/core/features/bills/payments';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';

/** Removes an expense. The bill that it paid and its split go to the expense that takes its place. */
export function replaceExpense(context: CommandContext, id: Id, withId: Id): void {
  context.remove('transactions', id);
  for (const { billId, dueOn } of context.where('billPayments', 'transactionId', id)) {
    recordPayment(context, billId, dueOn, withId);
  }
  for (const item of context.where('tabItems', 'sourceTxnId', id)) {
    context.update('tabItems', item.id, { sourceTxnId: withId });
  }
}
