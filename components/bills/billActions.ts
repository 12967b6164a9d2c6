import { act } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import type { Bill } from '@/core/features/bills/records';
import type { Day } from '@/core/basics/time/day';
import { router } from '@/src/navigation/router';
import { choose } from '@/components/ui/Confirm';
import { expenseForBill } from '@/core/features/spending/loggedAlready';
import { expenseTitle } from '@/core/features/spending/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useBudget } from '@/src/store/budget';
import { currentMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

export const openBill = ({ id }: Bill): void => router.navigate('/bill', { id });

/** Asks whether an expense that looks like the bill paid it, before writing another. */
async function pay(bill: Bill, dueOn: Day): Promise<boolean> {
  const due = { billId: bill.id, dueOn };
  const { ledger } = useBudget.getState();
  const today = useToday.getState();
  const logged = expenseForBill(ledger, bill, dueOn, today);
  if (!logged) return act('bill.pay', due);
  const isIt = await choose({
    title: `Did this pay ${bill.name}?`,
    body: `You already have “${expenseTitle(logged)}” for ${currentMoney()(logged.amountCents)} on ${shortDate(logged.date, today)}.`,
    yes: 'Yes, that was it',
    no: 'No, add a payment',
  });
  if (isIt === null) return false;
  return isIt
    ? act('bill.payWithExpense', { ...due, transactionId: logged.id })
    : act('bill.pay', { ...due, notExpenseId: logged.id });
}

/** Marks one due date paid, or skips it, and offers Undo. */
export async function settleBill(how: 'pay' | 'skip', bill: Bill, dueOn: Day): Promise<void> {
  const due = { billId: bill.id, dueOn };
  if (!(await (how === 'pay' ? pay(bill, dueOn) : act('bill.skip', due)))) return;
  showToast(`${bill.name} ${how === 'pay' ? 'marked paid' : 'skipped'}.`, () => act('bill.reopen', due));
}
