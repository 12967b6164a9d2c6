import { act } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import { BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { paybackOf } from '@/core/features/tabs/payback';
import type { Tab } from '@/core/features/tabs/tabs';
import type { Day } from '@/core/basics/time/day';

/** Settles an overpaid tab, and offers Undo. */
export async function payBack(ledger: Ledger, tab: Tab, date: Day): Promise<void> {
  const { itemId: id, expenses } = paybackOf(ledger, tab);
  const { person, openCents: amountCents } = tab;
  const item = { id, personId: person.id, description: 'You paid them back', amountCents, date };
  if (!(await act('tabItem.add', item))) return;
  for (const expense of expenses)
    await act('expense.add', { ...expense, merchant: person.name, category: 'other', date });

  const buckets = expenses.map(({ bucket }) => BUCKET_NAMES[bucket]).join(' and ');
  showToast(buckets ? `All square. It came out of ${buckets}.` : 'All square.', () =>
    Promise.all([
      act('tabItem.delete', { id }),
      ...expenses.map((expense) => act('expense.delete', { id: expense.id })),
    ]),
  );
}
