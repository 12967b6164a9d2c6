import type { CommandContext } from '@/core/basics/commands/command';
import type { Bill } from './records';
import { firstDueOn } from './unpaid';

type NewBill = Pick<Bill, 'id' | 'name' | 'amountCents' | 'dueDay' | 'recurring'> &
  Partial<Pick<Bill, 'matchMerchant' | 'firstDueOn'>>;

/** It is first due on the next `dueDay`, unless told otherwise. Answers false when the id was used before. */
export function addBill(context: CommandContext, bill: NewBill): boolean {
  return context.insert('bills', {
    ...bill,
    firstDueOn: bill.firstDueOn ?? firstDueOn(bill.dueDay, context.today),
    lastPaidOn: null,
    matchMerchant: bill.matchMerchant || null,
  });
}
