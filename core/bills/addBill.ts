import type { Budget } from '@/core/commands/command';
import type { Bill } from './records';
import { firstDueOn } from './unpaid';

type NewBill = Pick<Bill, 'id' | 'name' | 'amountCents' | 'dueDay' | 'recurring'> &
  Partial<Pick<Bill, 'matchMerchant' | 'firstDueOn'>>;

/** It is first due on the next `dueDay`, unless told otherwise. Answers false when the id was used before. */
export function addBill(budget: Budget, bill: NewBill): boolean {
  return budget.insert('bills', {
    ...bill,
    firstDueOn: bill.firstDueOn ?? firstDueOn(bill.dueDay, budget.today),
    lastPaidOn: null,
    matchMerchant: bill.matchMerchant || null,
  });
}
