import { centsIn, isBlank } from './amounts';
import type { Columns } from './columns';

export interface Widths {
  /** The length of most rows, which some banks make one more than their headings. */
  usual: number;
  /** Up to the last heading. */
  named: number;
}

const MOST_EXTRA = 8;
const THOUSANDS = /^[-+($ ]*\d{1,3}(,\d{3})*,\d{3}(\.\d\d?)?\)?$/;

function withThousandsJoined(row: string[], width: number): string[] {
  const at = row.findIndex((cell, index) => THOUSANDS.test(`${cell},${row[index + 1]}`));
  if (at < 0 || row.length <= width) return row;
  return withThousandsJoined([...row.slice(0, at), `${row[at]},${row[at + 1]}`, ...row.slice(at + 2)], width);
}

const isStrayText = (cell?: string): boolean => !isBlank(cell) && centsIn(cell) === undefined;

/**
 * A separator left unquoted in a name or an amount pushes the later cells along, and a debit would land under
 * Credit. This puts them back, or answers undefined when it cannot tell how.
 */
export function unshifted(cells: string[], widths: Widths, columns: Columns): string[] | undefined {
  if (cells.length <= Math.min(widths.named, widths.usual)) return cells;
  const money = [columns.amount, columns.out, columns.in].filter((column) => column !== undefined);
  // A spreadsheet pads every row to the longest, which hides the extra cell.
  const isHidden =
    cells.length > widths.named && cells.length <= widths.usual && isStrayText(cells[Math.min(...money)]);
  const width = isHidden ? cells.length - 1 : widths.usual;
  if (cells.length <= width) return cells;
  if (cells.length > width + MOST_EXTRA) return undefined;
  const row = withThousandsJoined(cells, width);
  const extra = row.length - width;
  if (extra === 0) return row;
  const at = columns.description!;
  const pieces = row.slice(at, at + extra + 1);
  if (pieces.slice(1).every(isStrayText))
    return [...row.slice(0, at), pieces.join(','), ...row.slice(at + extra + 1)];
  // The separator was in a later cell, or the row just ends with spare ones.
  const isHarmless =
    row.slice(width).every((cell) => isBlank(cell)) || isStrayText(row[Math.max(...money) + 1]);
  return isHarmless ? row : undefined;
}

export function widthsOf(headings: string[], sample: string[][]): Widths {
  const lengths = sample.map((row) => row.length).sort((a, b) => a - b);
  const usual = lengths[Math.floor((lengths.length - 1) / 2)] ?? 0;
  if (!headings.some(Boolean)) return { usual, named: usual };
  const endsBlank = sample.every(
    (row) => row.length !== usual || row.slice(headings.length).every((cell) => !cell),
  );
  return {
    usual: endsBlank ? Math.max(usual, headings.length) : headings.length,
    named: headings.map(Boolean).lastIndexOf(true) + 1,
  };
}
