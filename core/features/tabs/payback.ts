import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Bucket } from '@/core/features/buckets/buckets';
import { newestCentsBy } from './newestCentsBy';
import { destinationOf } from './repayments';
import { isRepayment, type Tab, tabHistory } from './tabs';

/**
 * The bucket that paying someone back should come out of: Spend for a debt, or the one that got their overpayment.
 * Null when most of it never entered the budget.
 */
export function paybackBucket(ledger: Ledger, { person, openCents }: Tab): Bucket | null {
  const received = tabHistory(ledger, person.id).flatMap((entry) => {
    if (isRepayment(entry))
      return { amountCents: entry.amountCents, wentTo: destinationOf(ledger, entry.id) };
    return entry.amountCents < 0 ? { amountCents: -entry.amountCents, wentTo: 'spend' as const } : [];
  });
  const owed = newestCentsBy(received, openCents, ({ wentTo }) => (wentTo === 'split' ? 'spend' : wentTo));
  const most = owed.sort(([, a], [, b]) => b - a)[0]?.[0] ?? 'spend';
  return most === 'nowhere' ? null : most;
}
