import type { Bucket } from '@/core/features/buckets/buckets';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import { sweeps } from '@/core/features/period/periods';
import type { Day } from '@/core/basics/time/day';
import { type Entry, expenseEntry, incomeEntry, sweepEntry, transferEntry } from './entries';
import { matcherFor } from './search';

export interface ActivityFilter {
  search?: string;
  /** Lets a search say "today" or "yesterday". */
  today?: Day;
  bucket?: Bucket | null;
  limit: number;
}

const DATED_TABLES = ['transactions', 'incomes', 'transfers'] as const;

const daysNewestFirst = derive((ledger): Day[] =>
  [...new Set(DATED_TABLES.flatMap((table) => [...ledger.valuesOf(table, 'date')]))].sort().reverse(),
);

/** The newest entries that match. It stops at `limit`, so a long history costs nothing until it is scrolled. */
export function activity(
  ledger: Ledger,
  { search = '', today, bucket = null, limit }: ActivityFilter,
): { entries: Entry[]; more: boolean } {
  const matches = matcherFor(search, today);
  const sweepOn = new Map(sweeps(ledger).map((sweep) => [sweep.date, sweep]));
  const entries: Entry[] = [];
  for (const day of daysNewestFirst(ledger)) {
    const sweep = sweepOn.get(day);
    const ofDay = [
      ...ledger.where('transactions', 'date', day).map((row) => expenseEntry(row, bucket)),
      ...ledger.where('incomes', 'date', day).map((row) => incomeEntry(row, bucket)),
      ...ledger.where('transfers', 'date', day).map((row) => transferEntry(ledger, row, bucket)),
      sweep ? sweepEntry(sweep, bucket) : null,
    ];
    for (const entry of ofDay
      .filter((entry): entry is Entry => !!entry && matches(entry))
      .sort(newestFirst)) {
      if (entries.length === limit) return { entries, more: true };
      entries.push(entry);
    }
  }
  return { entries, more: false };
}
