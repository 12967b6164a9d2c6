import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import { billClaimOf, billsOf } from './billMatch';
import { planMatches } from './planMatches';
import type { BankRow } from './records';
import { findRepeats } from './repeats';
import { newRow, type Statement } from './statement';
import type { Surroundings } from './surroundings';
import { historyKeptFrom } from './takeIn';
import { isTransfer } from './transfers';

/** What a line would become. A `deposit` waits to be placed, and `asked` counts until the user answers. */
export type Fate = 'new' | 'deposit' | 'history' | 'repeat' | 'joined' | 'asked' | 'bill' | 'transfer';

/** What `takeInLines` would make of each line of a file, by the same rules. It writes nothing. */
export function previewLines(source: RowSource, statement: Statement, around: Surroundings): Fate[] {
  // A line's id is its place in the file.
  const rows = statement.lines.map((line, index) => newRow(statement, line, String(index)));
  const bills = billsOf(source, statement.billIds);
  const repeats = findRepeats(source, statement, rows, [], around);
  const keptFrom = historyKeptFrom(statement);
  const unsaved: BankRow[] = [];
  /** Stored lines of history that the file makes count, which are then among the unsaved ones. */
  const counted = new Set<Id>();

  function fateAlone(row: BankRow): Fate {
    const stored = repeats.get(row.id);
    if (stored && stored.outcome !== 'history') return 'repeat';
    if (row.date < statement.countsFrom) {
      if (!stored && row.date >= keptFrom) unsaved.push({ ...row, outcome: 'history' });
      return 'history';
    }
    if (isTransfer(source, row, bills)) return 'transfer';
    unsaved.push(stored ? { ...stored, id: row.id, outcome: row.outcome } : row);
    if (stored) counted.add(stored.id);
    return row.direction === 'credit' ? 'deposit' : billClaimOf(source, row, bills) ? 'bill' : 'new';
  }
  const fates = rows.map(fateAlone);

  const rest: Surroundings = {
    ...around,
    rowsNear: remembered((day) => around.rowsNear(day).filter(({ id }) => !counted.has(id))),
  };
  const { joins, asks } = planMatches(source, { unsaved, bills }, counted.size > 0 ? rest : around);
  for (const [pairs, fate] of [
    [asks, 'asked'],
    [joins, 'joined'],
  ] as const)
    for (const { row } of pairs) if (Number(row.id) in fates) fates[Number(row.id)] = fate;
  return fates;
}
