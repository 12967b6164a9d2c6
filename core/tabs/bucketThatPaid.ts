import type { Bucket } from '@/core/buckets/buckets';
import type { Ledger } from '@/core/ledger/ledger';
import type { Cents } from '@/core/money/formatMoney';
import type { Person, TabItem } from './records';
import { isInBills } from './roommateBills';
import { isRepayment, tabHistory, tabOf } from './tabs';

function bucketOf(ledger: Ledger, { sourceTxnId, recurringBillId }: TabItem): Bucket | undefined {
  if (sourceTxnId) return ledger.get('transactions', sourceTxnId)?.bucket;
  const shared = recurringBillId && ledger.peek('recurringSplits', recurringBillId)?.row;
  return shared && isInBills(ledger, shared) ? 'spend' : undefined;
}

/** The bucket that paid for most of what a person still owes, unless most of it never left the budget. */
export function bucketThatPaid(ledger: Ledger, person: Person): Bucket | undefined {
  const owed = new Map<Bucket | undefined, Cents>();
  // Repayments clear the oldest items, so what is owed is the newest.
  let leftCents = tabOf(ledger, person).netCents;
  for (const entry of tabHistory(ledger, person.id)) {
    if (isRepayment(entry)) continue;
    const bucket = bucketOf(ledger, entry);
    owed.set(bucket, (owed.get(bucket) ?? 0) + Math.min(leftCents, entry.amountCents));
    leftCents -= entry.amountCents;
    if (leftCents <= 0) break;
  }
  return [...owed].sort(([, a], [, b]) => b - a)[0]?.[0];
}
