import { act } from '@/components/forms/act';
import { showToast } from '@/components/ui/Toast';
import { BUCKET_NAMES } from '@/core/buckets/buckets';
import type { Ledger } from '@/core/ledger/ledger';
import { destinationOf } from '@/core/tabs/repayments';
import { isRepayment, type Tab, tabHistory } from '@/core/tabs/tabs';
import type { Day } from '@/core/time/day';
import { newId } from '@/src/platform/newId';

/** Settles an overpaid tab. If the overpayment went into the budget, it comes out again as an expense. */
export async function payBack(ledger: Ledger, { person, openCents }: Tab, date: Day): Promise<void> {
  const id = newId();
  const entry = { id, date, amountCents: openCents };
  const wentTo = destinationOf(ledger, tabHistory(ledger, person.id).find(isRepayment)!.id);
  if (!(await act('tabItem.add', { ...entry, personId: person.id, description: 'You paid them back' })))
    return;
  if (wentTo === 'nowhere') return showToast('All square.', () => act('tabItem.delete', { id }));

  const bucket = wentTo === 'split' ? 'spend' : wentTo;
  await act('expense.add', { ...entry, bucket, merchant: person.name, category: 'other' });
  showToast(`All square. It came out of ${BUCKET_NAMES[bucket]}.`, () =>
    Promise.all([act('tabItem.delete', { id }), act('expense.delete', { id })]),
  );
}
