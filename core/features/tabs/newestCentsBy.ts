import type { Cents } from '@/core/basics/money/formatMoney';

/** Adds up the first `cents` of entries that come newest first, by key. The newest always has its key listed. */
export function newestCentsBy<Entry extends { amountCents: Cents }, Key>(
  entries: Entry[],
  cents: Cents,
  keyOf: (entry: Entry) => Key,
): [Key, Cents][] {
  const sums = new Map<Key, Cents>();
  let leftCents = cents;
  for (const entry of entries) {
    const key = keyOf(entry);
    sums.set(key, (sums.get(key) ?? 0) + Math.min(leftCents, entry.amountCents));
    leftCents -= entry.amountCents;
    if (leftCents <= 0) break;
  }
  return [...sums];
}
