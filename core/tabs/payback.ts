import type { Bucket } from '@/core/buckets/buckets';
import { type Id, nameId } from '@/core/ids';
import type { Ledger } from '@/core/ledger/ledger';
import type { Cents } from '@/core/money/formatMoney';
import { destinationOf } from './repayments';
import { isRepayment, type Tab, tabHistory } from './tabs';

export interface Payback {
  /** The same on two devices that settle the same tab. */
  itemId: Id;
  /** What went into the budget, and so has to leave it. */
  expenses: { id: Id; bucket: Bucket; amountCents: Cents }[];
}

/** What settles an overpaid tab. The overpayment is the newest of the money repaid. */
export function paybackOf(ledger: Ledger, { person, itemsCents, repaidCents, openCents }: Tab): Payback {
  let itemId = nameId('payback', person.id, itemsCents, repaidCents);
  // One that was undone has used up its id.
  while (ledger.peek('tabItems', itemId)) itemId = nameId('payback', itemId);

  const taken = new Map<Bucket, Cents>();
  let leftCents = openCents;
  for (const { id, amountCents } of tabHistory(ledger, person.id).filter(isRepayment)) {
    if (leftCents <= 0) break;
    const wentTo = destinationOf(ledger, id);
    const bucket = wentTo === 'split' ? 'spend' : wentTo;
    if (bucket !== 'nowhere') taken.set(bucket, (taken.get(bucket) ?? 0) + Math.min(leftCents, amountCents));
    leftCents -= amountCents;
  }
  const expenses = [...taken].map(([bucket, amountCents]) => ({
    id: nameId(itemId, bucket),
    bucket,
    amountCents,
  }));
  return { itemId, expenses };
}
