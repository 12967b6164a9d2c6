import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { centsIn, isBlank } from './amounts';
import { cellAt, type Columns } from './columns';
import { labelReader, type Labels, PENDING } from './labels';
import type { Skipped, SkipReason } from './reading';
import { unshifted, type Widths } from './shifted';

/** A row in which money moved, with the sign that the file gave it. */
export interface Settled {
  cells: string[];
  date: Day;
  cents: Cents;
  /** Set when the amount stood in a column for one direction. */
  side: 'out' | 'in' | null;
  labels: Labels;
}

/** Money that a wallet drew from a card or a bank for a payment. */
export interface TopUp extends Settled {
  /** How it is listed if it is left out. */
  asSkipped: Skipped;
}

const SUMMARY =
  /^\s*(((beginning|opening|starting|previous|ending|closing|daily|available|current) (\w+ )?balance|balance (forward|brought|as of))\b|(sub|grand )?totals?( (debits|credits|withdrawals|deposits))?:?\s*$)/i;
const SECTION = /^(pending|posted|cleared|completed)( transactions| activity)?:?$/i;

const skip = (reason: SkipReason, cells: string[]): Skipped => ({
  reason,
  text: cells.filter(Boolean).join(' · ').slice(0, 200),
});

const centsOrNone = (cell: string): Cents | undefined =>
  cell === '' ? 0 : (centsIn(cell) ?? (isBlank(cell) ? 0 : undefined));

function amountOf(cells: string[], columns: Columns): Pick<Settled, 'cents' | 'side'> | undefined {
  if (columns.amount !== undefined) {
    const cents = centsIn(cells[columns.amount]);
    return cents === undefined ? undefined : { cents, side: null };
  }
  const outCell = cellAt(cells, columns.out);
  const inCell = cellAt(cells, columns.in);
  const out = centsOrNone(outCell);
  const into = centsOrNone(inCell);
  if (out === undefined || into === undefined || (out && into) || !(outCell || inCell)) return undefined;
  return out ? { cents: out, side: 'out' } : { cents: into, side: 'in' };
}

/** Sorts rows into those where money moved and those skipped. Titles, balances and notices are neither. */
export function settledRows(
  rows: string[][],
  widths: Widths,
  columns: Columns,
  dayIn: (cell: string) => Day | undefined,
): { settled: Settled[]; skipped: Skipped[]; topUps: TopUp[] } {
  const settled: Settled[] = [];
  const skipped: Skipped[] = [];
  const topUps: TopUp[] = [];
  const labelsOf = labelReader(columns);
  const { posted } = columns;
  let isPendingSection = false;
  for (const row of rows) {
    const mended = unshifted(row, widths, columns);
    const cells = mended ?? row;
    const ownDate = dayIn(cells[columns.date!] ?? '');
    const date = ownDate ?? dayIn(cellAt(cells, posted));
    const amount = mended && amountOf(cells, columns);
    if (!date && !amount) {
      const title = row.join('').trim();
      if (SECTION.test(title)) isPendingSection = PENDING.test(title);
      continue;
    }
    const description = cells[columns.description!] ?? '';
    if (SUMMARY.test(description) || (!(ownDate && columns.date === 0) && SUMMARY.test(row[0]!))) continue;

    const labels = labelsOf(cells);
    const isPending =
      isPendingSection ||
      (!ownDate && PENDING.test(cellAt(cells, columns.date))) ||
      /^\s*pending\b/i.test(description) ||
      (posted !== undefined && !(ownDate && posted === columns.date) && !/\d/.test(cells[posted] ?? ''));
    const reason = labels.unsettled ?? (isPending ? 'pending' : undefined);
    const moved = date && amount?.cents && { cells, date, cents: amount.cents, side: amount.side, labels };
    if (moved && !reason) settled.push(moved);
    else {
      const asSkipped = skip(reason ?? (!date ? 'date' : amount ? 'zero' : 'amount'), row);
      skipped.push(asSkipped);
      if (moved && labels.isTopUp) topUps.push({ ...moved, asSkipped });
    }
  }
  return { settled, skipped, topUps };
}

export const skippedForDirection = ({ cells }: Settled): Skipped => skip('direction', cells);
