import type { CommandContext } from '@/core/basics/commands/command';
import { dueDayColumns, firstDueOn } from './dueDates';
import type { Bill } from './records';

type NewBill = Pick<Bill, 'id' | 'name' | 'amountCents' | 'dueDay' | 'recurring'> &
  Partial<Pick<Bill, 'matchMerchant' | 'firstDueOn' | 'lateDueDay' | 'every' | 'spread'>>;

/**
 * It is monthly and first due on the next `dueDay`, from 1 to 31, unless told otherwise.
 * Answers false when the id was used before.
 */
export function addBill(context: CommandContext, bill: NewBill): boolean {
  const monthDay = bill.lateDueDay ?? bill.dueDay;
  return context.insert('bills', {
    ...bill,
    ...dueDayColumns(monthDay),
    every: bill.every ?? 'month',
    spread: bill.spread ?? 'when_needed',
    firstDueOn: bill.firstDueOn ?? firstDueOn(monthDay, context.today),
    addedOn: context.today,
    lastPaidOn: null,
    matchMerchant: bill.matchMerchant || null,
  });
}
