import type { Bucket } from '@/core/features/buckets/buckets';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { newestCentsBy } from './newestCentsBy';
import type { Person, TabItem } from './records';
import { isInBills, nextSharedWith } from './roommateBills';
import { isRepayment, tabHistory, tabOf } from './tabs';

function bucketOf(ledger: Ledger, { sourceTxnId, recurringBillId }: TabItem): Bucket | undefined {
  if (sourceTxnId) return ledger.get('transactions', sourceTxnId)?.bucket;
  const shared = recurringBillId && ledger.peek('recurringSplits', recurringBillId)?.row;
  return shared && isInBills(ledger, shared) ? 'spend' : undefined;
}

/** The bucket that paid for most of what a person still owes, unless most of it never left the budget. */
export function bucketThatPaid(ledger: Ledger, person: Person): Bucket | undefined {
  const { netCents } = tabOf(ledger, person);
  // A roommate who owes nothing yet is paying ahead, for a bill that Spend is about to pay whole.
  const shared = netCents <= 0 && nextSharedWith(ledger, person.id);
  if (shared) return isInBills(ledger, shared) ? 'spend' : undefined;
  const items = tabHistory(ledger, person.id).filter(
    (entry): entry is TabItem => !isRepayment(entry) && !entry.isPayback && entry.amountCents > 0,
  );
  // Repayments clear the oldest items, so what is owed is the newest.
  const owed = newestCentsBy(items, netCents, (item) => bucketOf(ledger, item));
  return owed.sort(([, a], [, b]) => b - a)[0]?.[0];
}
