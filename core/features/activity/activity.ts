import type { Bucket } from '@/core/features/buckets/buckets';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import { newestFirst } from '@/core/basics/ledger/order';
import { formatDecimal } from '@/core/basics/money/formatMoney';
import { sweeps } from '@/core/features/period/periods';
import { foldText } from '@/core/basics/text/cleanText';
import type { Day } from '@/core/basics/time/day';
import { type Entry, expenseEntry, incomeEntry, sweepEntry, transferEntry } from './entries';

export interface ActivityFilter {
  search?: string;
  bucket?: Bucket | null;
  limit: number;
}

const DATED_TABLES = ['transactions', 'incomes', 'transfers'] as const;

const daysNewestFirst = derive((ledger): Day[] =>
  [...new Set(DATED_TABLES.flatMap((table) => [...ledger.valuesOf(table, 'date')]))].sort().reverse(),
);

/** Every word must be in the entry's text, or begin its amount. */
function matcherFor(search: string): (entry: Entry) => boolean {
  const words = foldText(search).split(' ').filter(Boolean);
  const terms = words.map((word) => {
    const amount = word.replace(/[$,+−-]/g, '');
    return { word, amount, isAmount: /^[\d.]*$/.test(amount) };
  });
  const folded = new Map<string, string>();
  const has = (text: string, word: string): boolean => {
    if (!folded.has(text)) folded.set(text, foldText(text));
    return folded.get(text)!.includes(word);
  };
  return ({ title, caption, cents }) =>
    terms.every(
      ({ word, amount, isAmount }) =>
        has(title, word) || has(caption, word) || (isAmount && formatDecimal(cents).startsWith(amount)),
    );
}

/** The newest entries that match. It stops at `limit`, so a long history costs nothing until it is scrolled. */
export function activity(
  ledger: Ledger,
  { search = '', bucket = null, limit }: ActivityFilter,
): { entries: Entry[]; more: boolean } {
  const matches = matcherFor(search);
  const sweepOn = new Map(sweeps(ledger).map((sweep) => [sweep.date, sweep]));
  const entries: Entry[] = [];
  for (const day of daysNewestFirst(ledger)) {
    const sweep = sweepOn.get(day);
    const ofDay = [
      ...ledger.where('transactions', 'date', day).map((row) => expenseEntry(row, bucket)),
      ...ledger.where('incomes', 'date', day).map((row) => incomeEntry(row, bucket)),
      ...ledger.where('transfers', 'date', day).map((row) => transferEntry(row, bucket)),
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
