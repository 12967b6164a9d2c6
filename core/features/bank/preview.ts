import type { RowSource } from '@/core/basics/ledger/tables';
import { billClaimOf, billsOf } from './billMatch';
import { planMatches } from './planMatches';
import { findRepeats } from './repeats';
import { newRow, type Statement } from './statement';
import { historyKeptFrom } from './takeIn';
import { isTransfer } from './transfers';

/** What a line would become. A `deposit` waits to be placed, and `asked` counts until the user answers. */
export type Fate = 'new' | 'deposit' | 'history' | 'repeat' | 'joined' | 'asked' | 'bill' | 'transfer';

/** What `takeInLines` would make of each line of a file, by the same rules. It writes nothing. */
export function previewLines(source: RowSource, statement: Statement): Fate[] {
  const rows = statement.lines.map((line) => newRow(statement, line, line.bankTxnId));
  const bills = billsOf(source, statement.billIds);
  const repeats = findRepeats(source, statement, rows);
  const keptFrom = historyKeptFrom(statement);
  const fates = new Map<string, Fate>();

  const unsaved = rows.flatMap((row) => {
    const stored = repeats.get(row.id);
    if (stored && stored.outcome !== 'history') fates.set(row.id, 'repeat');
    else if (row.date < statement.countsFrom) fates.set(row.id, 'history');
    else if (isTransfer(source, row, bills)) fates.set(row.id, 'transfer');
    else return [stored ? { ...stored, id: row.id, outcome: row.outcome } : row];
    const isKept = !stored && row.date >= keptFrom && row.date < statement.countsFrom;
    return isKept ? [{ ...row, outcome: 'history' as const }] : [];
  });

  // A stored line of history that the file makes count is among the unsaved ones.
  const counted = new Set([...repeats].flatMap(([id, stored]) => (fates.has(id) ? [] : stored.id)));
  const rest: RowSource = {
    peek: source.peek,
    where: (table, field, value) => source.where(table, field, value).filter(({ id }) => !counted.has(id)),
  };
  const { joins, asks } = planMatches(rest, { unsaved, bills });
  for (const { row } of asks) fates.set(row.id, 'asked');
  for (const { row } of joins) fates.set(row.id, 'joined');
  return rows.map(
    (row) =>
      fates.get(row.id) ??
      (row.direction === 'credit' ? 'deposit' : billClaimOf(source, row, bills) ? 'bill' : 'new'),
  );
}
