import type { Ledger } from '@/core/basics/ledger/ledger';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { sweeps } from '@/core/features/period/periods';
import { compareText } from '@/core/basics/text/compareText';
import { accountLines } from './accountLines';
import { bankLines } from './bankLines';
import { budgetLines, sweepLine } from './budgetLines';
import { gameLines } from './gameLines';
import type { Exports, Line, ToLine } from './line';
import { tabLines } from './tabLines';
import { writeCsv } from './writeCsv';

/** In the file's order. A synced table that is missing here does not compile. */
const EXPORTS: Exports<TableName> = {
  ...budgetLines,
  ...tabLines,
  ...bankLines,
  ...gameLines,
  ...accountLines,
};

const newestFirst = (a: Line, b: Line): number =>
  compareText(b.date ?? '', a.date ?? '') || compareText(a.name ?? '', b.name ?? '');

function linesOf<Table extends TableName>(ledger: Ledger, table: Table): Line[] {
  const toLine: ToLine<Tables[Table]> | { leftOut: string } = EXPORTS[table];
  if (typeof toLine !== 'function') return [];
  return ledger
    .all(table)
    .flatMap((row) => toLine(row, ledger) ?? [])
    .concat(table === 'transfers' ? sweeps(ledger).map(sweepLine) : [])
    .sort(newestFirst);
}

/** All of a user's data as one spreadsheet. */
export function exportCsv(ledger: Ledger, email: string | null): string {
  const lines = (Object.keys(EXPORTS) as TableName[]).flatMap((table) => linesOf(ledger, table));
  return writeCsv(email ? [...lines, { record: 'Email', name: email }] : lines);
}
