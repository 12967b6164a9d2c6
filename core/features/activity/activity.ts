import type { Bucket } from '@/core/features/buckets/buckets';
import { tallyColumns } from '@/core/basics/ledger/columns';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import { sweeps } from '@/core/features/period/periods';
import { type Day, dayInMonth, dayOfMonth, monthNumber } from '@/core/basics/time/day';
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

/** For each table, the months that have had a row. */
const MONTHS_IN = DATED_TABLES.map((table) =>
  tallyColumns(
    table,
    () => new Set<number>(),
    (months, column) =>
      column('date').forEach((day, at, days) => day === days[at - 1] || months.add(monthNumber(day))),
  ),
);

function* daysNewestFirst(ledger: Ledger): Generator<Day> {
  const months = [...new Set(MONTHS_IN.flatMap((monthsIn) => [...monthsIn(ledger)]))];
  for (const month of months.sort((a, b) => b - a)) {
    for (let date = dayOfMonth(dayInMonth(month, 31)); date > 0; date -= 1) yield dayInMonth(month, date);
  }
}

/** The newest entries that match. It stops at `limit`, so a long history costs nothing until it is scrolled. */
export function activity(
  ledger: Ledger,
  { search = '', today, bucket = null, limit }: ActivityFilter,
): { entries: Entry[]; more: boolean } {
  const matches = matcherFor(search, today);
  const swept = sweeps(ledger);
  let sweptLeft = swept.length;
  const entries: Entry[] = [];
  for (const day of daysNewestFirst(ledger)) {
    const sweep = swept[sweptLeft - 1]?.date === day ? swept[(sweptLeft -= 1)] : undefined;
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
