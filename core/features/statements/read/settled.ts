import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { centsIn, isBlank } from './amounts';
import type { Columns } from './columns';
import type { Skipped, SkipReason } from './reading';
import { unshifted, type Widths } from './shifted';

/** A row in which money moved, with the sign that the file gave it. */
export interface Settled {
  cells: string[];
  date: Day;
  cents: Cents;
  /** Set when the amount stood in a column for one direction. */
  side: 'out' | 'in' | null;
}

/** Money that a wallet drew from a card or a bank for a payment. */
export interface TopUp extends Settled {
  /** How it is listed if it is left out. */
  asSkipped: Skipped;
}

export const cellAt = (cells: string[], column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '').trim();

const SUMMARY =
  /^(((beginning|opening|starting|previous|ending|closing|daily|available|current) (\w+ )?balance|balance (forward|brought|as of))\b|(sub|grand )?totals?( (debits|credits|withdrawals|deposits))?:?$)/i;
const PENDING = /pending|processing|hold|authori[sz]|scheduled|in progress|unposted|uncleared|waiting/i;
const FAILED = /fail|declin|denied|cancel|void|revers|revert|reject|expired|removed/i;
const TOP_UP = /\b(card deposit|deposit to pp)\b/i;
const NOT_A_PAYMENT = new RegExp(`\\b(hold|authorization)\\b|^memo$|${TOP_UP.source}`, 'i');
const SECTION = /^(pending|posted|cleared|completed)( transactions| activity)?:?$/i;

const skip = (reason: SkipReason, cells: string[]): Skipped => ({
  reason,
  text: cells.filter(Boolean).join(' · ').slice(0, 200),
});

function amountOf(cells: string[], columns: Columns): Pick<Settled, 'cents' | 'side'> | undefined {
  if (columns.amount !== undefined) {
    const cents = centsIn(cells[columns.amount]);
    return cents === undefined ? undefined : { cents, side: null };
  }
  const both = [cellAt(cells, columns.out), cellAt(cells, columns.in)];
  const [out, into] = both.map((cell) => (isBlank(cell) ? 0 : centsIn(cell)));
  if (out === undefined || into === undefined || (out && into) || !both.some(Boolean)) return undefined;
  return out ? { cents: out, side: 'out' } : { cents: into, side: 'in' };
}

const isInDollars = (cells: string[], { currency }: Columns): boolean =>
  /^(usd?|\$|us dollars?)?$/i.test(cellAt(cells, currency));

/** One from a bank stays "Pending" for days after its payment has gone through. */
const isTopUp = (cells: string[], columns: Columns): boolean =>
  columns.kinds.some((column) => TOP_UP.test(cellAt(cells, column))) &&
  !FAILED.test(cellAt(cells, columns.status)) &&
  isInDollars(cells, columns);

function whyUnsettled(cells: string[], columns: Columns): SkipReason | undefined {
  const status = cellAt(cells, columns.status);
  if (columns.kinds.some((column) => NOT_A_PAYMENT.test(cellAt(cells, column)))) return 'funding';
  if (FAILED.test(status)) return 'failed';
  const isPending =
    PENDING.test(status) ||
    /^(true|yes|y|1)$/i.test(cellAt(cells, columns.pending)) ||
    /^pending\b/i.test(cellAt(cells, columns.description)) ||
    (columns.posted !== undefined && !/\d/.test(cellAt(cells, columns.posted)));
  if (isPending) return 'pending';
  return isInDollars(cells, columns) ? undefined : 'currency';
}

/** Sorts rows into those where money moved and those skipped. Titles, balances and notices are neither. */
export function settledRows(
  rows: string[][],
  widths: Widths,
  columns: Columns,
  dayOfCell: (cell: string) => Day | undefined,
): { settled: Settled[]; skipped: Skipped[]; topUps: TopUp[] } {
  const settled: Settled[] = [];
  const skipped: Skipped[] = [];
  const topUps: TopUp[] = [];
  let isPendingSection = false;
  for (const row of rows) {
    const cells = unshifted(row, widths, columns);
    const dateCell = cellAt(cells ?? row, columns.date);
    const date = dayOfCell(dateCell) ?? dayOfCell(cellAt(cells ?? row, columns.posted));
    const amount = cells && amountOf(cells, columns);
    if (!date && !amount) {
      const title = row.join('').trim();
      if (SECTION.test(title)) isPendingSection = PENDING.test(title);
    } else if (SUMMARY.test(cellAt(row, columns.description)) || SUMMARY.test(cellAt(row, 0))) continue;
    else if (isPendingSection || PENDING.test(dateCell)) skipped.push(skip('pending', row));
    else {
      const reason = whyUnsettled(cells ?? row, columns);
      const moved =
        date && amount?.cents ? { cells: cells!, date, cents: amount.cents, side: amount.side } : null;
      if (moved && !reason) settled.push(moved);
      else {
        const asSkipped = skip(reason ?? (!date ? 'date' : amount ? 'zero' : 'amount'), row);
        skipped.push(asSkipped);
        if (moved && isTopUp(moved.cells, columns)) topUps.push({ ...moved, asSkipped });
      }
    }
  }
  return { settled, skipped, topUps };
}

export const skippedForDirection = ({ cells }: Settled): Skipped => skip('direction', cells);
