import { accountOf } from './accounts';
import type { Columns } from './columns';
import type { Way } from './labels';
import { fileLine, paysCard } from './fileLine';
import type { FileLine, Reading, Skipped } from './reading';
import { type Settled, type SortedRows, skippedForDirection } from './settled';
import { partialTopUps } from './topUps';

export type AccountReading = Pick<Reading, 'lines' | 'topUps' | 'skipped' | 'account'>;

/** The lines of one account. `ways` says which way each of its settled rows went. */
export function accountReading(
  { settled, skipped, topUps }: SortedRows,
  ways: Way[],
  columns: Columns,
): AccountReading {
  const rows: Settled[] = [];
  const lines: FileLine[] = [];
  const unclear: Skipped[] = [];
  ways.forEach((way, at) => {
    const row = settled[at]!;
    if (!way) return void unclear.push(skippedForDirection(row));
    rows.push(row);
    lines.push(fileLine(row, way, columns));
  });
  const account = accountOf(lines, rows, columns);
  if (account.type === 'card') {
    lines.forEach((line, at) => (line.isOwnTransfer ||= paysCard(line, rows[at]!)));
  }
  const partial = account.type === 'wallet' ? partialTopUps(topUps, lines) : [];
  const taken = new Set(partial.map(({ asSkipped }) => asSkipped));
  return {
    lines,
    topUps: partial.map((row) => ({ ...fileLine(row, 1, columns), isOwnTransfer: true })),
    skipped: skipped.filter((each) => !taken.has(each)).concat(unclear),
    account,
  };
}
