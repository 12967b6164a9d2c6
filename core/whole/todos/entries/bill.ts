import { addDays } from '@/core/basics/time/day';
import { inDays } from '@/core/basics/time/dayLabels';
import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import type { Source } from '../todo';

/** The oldest bill that is overdue, or due today or tomorrow. `others` wait their turn. */
export const bill: Source<{ due: BillDue; others: BillDue[] }> = (ledger, today) => {
  const [due, ...others] = unpaidBillsThrough(ledger, addDays(today, 1));
  if (!due) return [];
  const { dueOn } = due;
  return [
    {
      urgency: dueOn < today ? 'urgent' : dueOn === today ? 'today' : 'soon',
      title: dueOn < today ? 'A bill is overdue' : `A bill is due ${inDays(dueOn === today ? 0 : 1)}`,
      route: '/bills',
      dueOn,
      due,
      others,
    },
  ];
};
