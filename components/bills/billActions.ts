import { act } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import type { Bill } from '@/core/features/bills/records';
import type { Day } from '@/core/basics/time/day';
import { router } from '@/src/navigation/router';

export const openBill = ({ id }: Bill): void => router.navigate('/bill', { id });

/** Marks one due date paid, or skips it, and offers Undo. */
export async function settleBill(how: 'pay' | 'skip', bill: Bill, dueOn: Day): Promise<void> {
  const due = { billId: bill.id, dueOn };
  if (!(await act(`bill.${how}`, due))) return;
  showToast(`${bill.name} ${how === 'pay' ? 'marked paid' : 'skipped'}.`, () => act('bill.reopen', due));
}
