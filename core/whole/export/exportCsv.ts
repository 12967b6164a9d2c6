import type { Ledger } from '@/core/basics/ledger/ledger';
import type { TableName, Tables } from '@/core/basics/ledger/tables';
import { sweeps } from '@/core/features/period/periods';
import { compareText } from '@/core/basics/text/compareText';
import { accountLines } from './accountLines';
import { bankLines } from './bankLines';
import { budgetLines, sweepLines } from './budgetLines';
import { gameLines } from './gameLines';
import type { Exports, Line, ToLine } from './line';
import { paydayLines } from './paydayLines';
import { tabLines } from './tabLines';
import { HEADER, writeLines } from './writeCsv';

/** In the file's order. A synced table that is missing here does not compile. */
const EXPORTS: Exports<TableName> = {
  ...budgetLines,
  ...paydayLines,
  ...tabLines,
  ...bankLines,
  ...gameLines,
  ...accountLines,
};

export const TABLE_NAMES = Object.keys(EXPORTS) as TableName[];

/** About a frame's work on a phone. */
const LINES_PER_PART = 100;

const byName = (a: Line, b: Line): number => compareText(a.name ?? '', b.name ?? '');

/** Newest first. Lines are filed by day, since one sort of them all could not be cut into parts. */
function* partsOf<Table extends TableName>(ledger: Ledger, table: Table): Generator<string> {
  const toLine: ToLine<Tables[Table]> | { leftOut: string } = EXPORTS[table];
  if (typeof toLine !== 'function') return;

  const days = new Map<string, Line[]>();
  function file(line: Line | null): void {
    const day = line?.date ?? '';
    if (line && !days.get(day)?.push(line)) days.set(day, [line]);
  }
  for (const [index, row] of ledger.all(table).entries()) {
    [toLine(row, ledger)].flat().forEach(file);
    if (index % LINES_PER_PART === 0) yield '';
  }
  if (table === 'transfers') sweeps(ledger).flatMap(sweepLines).forEach(file);

  const lines: Line[] = [];
  for (const day of [...days.keys()].sort().reverse()) {
    lines.push(...days.get(day)!.sort(byName));
    while (lines.length >= LINES_PER_PART) yield writeLines(lines.splice(0, LINES_PER_PART));
  }
  yield writeLines(lines);
}

/** All of a user's data as one spreadsheet, in parts that are each quick to make. Join them for the file. */
export function* csvParts(ledger: Ledger, email: string | null = null): Generator<string> {
  yield HEADER;
  for (const table of TABLE_NAMES) yield* partsOf(ledger, table);
  if (email) yield writeLines([{ record: 'Email', name: email }]);
}
