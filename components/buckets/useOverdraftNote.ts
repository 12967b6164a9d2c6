import type { Cents } from '@/core/basics/money/formatMoney';
import { balances } from '@/core/features/buckets/balances';
import { type Bucket, BUCKET_NAMES } from '@/core/features/buckets/buckets';
import type { Transaction } from '@/core/features/spending/records';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

/** What a form says while its amount is more than the bucket holds. An expense being edited frees its own. */
export function useOverdraftNote(
  bucket: Bucket | null,
  cents: Cents,
  replacing?: Transaction,
): string | undefined {
  const held = balances(useLedger());
  const money = useMoney();
  if (!bucket || cents === 0) return undefined;
  const overCents = cents - held[bucket] - (replacing?.bucket === bucket ? replacing.amountCents : 0);
  return overCents > 0 ? `This takes ${BUCKET_NAMES[bucket]} to ${money(overCents)} below zero.` : undefined;
}
