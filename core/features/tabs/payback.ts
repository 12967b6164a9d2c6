import type { Bucket } from '@/core/features/buckets/buckets';
import { type Id, nameId } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { newestCentsBy } from './newestCentsBy';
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

  const taken = newestCentsBy(tabHistory(ledger, person.id).filter(isRepayment), openCents, ({ id }) => {
    const wentTo = destinationOf(ledger, id);
    return wentTo === 'split' ? 'spend' : wentTo;
  });
  const expenses = taken.flatMap(([bucket, amountCents]) =>
    bucket === 'nowhere' ? [] : { id: nameId(itemId, bucket), bucket, amountCents },
  );
  return { itemId, expenses };
}
