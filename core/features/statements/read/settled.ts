import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { accountTitleIn } from './accounts';
import { centsIn, isBlank } from './amounts';
import { cellAt, type Columns } from './columns';
import { labelReader, type Labels, PENDING } from './labels';
import type { Skipped, SkipReason, Table } from './reading';
import { unshifted, type Widths } from './shifted';

/** A row in which money moved, with the sign that the file gave it. */
export interface Settled {
  cells: string[];
  date: Day;
  cents: Cents;
  /** Set when the amount stood in a column for one direction. */
  side: 'out' | 'in' | null;
  labels: Labels;
  /** The label of its account. */
  account: string;
}

/** Money that a wallet drew from a card or a bank for a payment. */
export interface TopUp extends Settled {
  /** How it is listed if it is left out. */
  asSkipped: Skipped;
}

export interface SortedRows {
  settled: Settled[];
  skipped: Skipped[];
  topUps: TopUp[];
}

const SUMMARY =
  /^\s*(((beginning|opening|starting|previous|ending|closing|daily|available|current) (\w+ )?balance|balance (forward|brought|as of))\b|(sub|grand )?totals?( (debits|credits|withdrawals|deposits))?:?\s*$)/i;
const LONGEST_LABEL = 200;
const SECTION = /^(pending|posted|cleared|completed)( transactions| activity)?:?$/i;

const skip = (reason: SkipReason, cells: string[], account: string): Skipped => ({
  reason,
  account,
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

const labelIn = (cells: string[], { accountLabels }: Columns): string =>
  accountLabels.reduce((label, at) => (label ? `${label} ${cellAt(cells, at)}` : cellAt(cells, at)), '');

/** Sorts rows into those where money moved and those skipped. Titles, balances and notices are neither. */
export function settledRows(
  { rows, titles }: Table,
  widths: Widths,
  columns: Columns,
  dayIn: (cell: string) => Day | undefined,
): SortedRows {
  const settled: Settled[] = [];
  const skipped: Skipped[] = [];
  const topUps: TopUp[] = [];
  const labelsOf = labelReader(columns);
  const { posted } = columns;
  let isPendingSection = false;
  let account = titles.flatMap((row) => accountTitleIn(row) ?? []).join(' ');
  /** An account's name and its number can be on two rows. */
  let isUnderTitle = true;

  function readTitle(row: string[]): boolean {
    const title = accountTitleIn(row);
    if (!title) return false;
    account = isUnderTitle ? `${account} ${title}`.trim().slice(-LONGEST_LABEL) : title;
    isUnderTitle = true;
    isPendingSection = PENDING.test(row.join());
    return true;
  }

  rows.forEach((row) => {
    const mended = unshifted(row, widths, columns);
    const cells = mended ?? row;
    const ownDate = dayIn(cells[columns.date!] ?? '');
    const date = ownDate ?? dayIn(cellAt(cells, posted));
    if (!date && readTitle(row)) return;
    const amount = mended && amountOf(cells, columns);
    if (!date && !amount) {
      const title = row.join('').trim();
      if (SECTION.test(title)) isPendingSection = PENDING.test(title);
      return;
    }
    const description = cells[columns.description!] ?? '';
    if (SUMMARY.test(description) || (!(ownDate && columns.date === 0) && SUMMARY.test(row[0]!))) return;
    isUnderTitle = false;
    // Some files name the account on its first row only.
    if (mended && date) account = labelIn(cells, columns) || account;

    const labels = labelsOf(cells);
    const isPending =
      isPendingSection ||
      (!ownDate && PENDING.test(cellAt(cells, columns.date))) ||
      /^\s*pending\b/i.test(description) ||
      (posted !== undefined && !(ownDate && posted === columns.date) && !/\d/.test(cells[posted] ?? ''));
    const reason = labels.unsettled ?? (isPending ? 'pending' : undefined);
    const moved = date &&
      amount?.cents && { cells, date, cents: amount.cents, side: amount.side, labels, account };
    if (moved && !reason) settled.push(moved);
    else {
      const asSkipped = skip(reason ?? (!date ? 'date' : amount ? 'zero' : 'amount'), row, account);
      skipped.push(asSkipped);
      if (moved && labels.isTopUp) topUps.push({ ...moved, asSkipped });
    }
  });
  return { settled, skipped, topUps };
}

export const skippedForDirection = ({ cells, account }: Settled): Skipped =>
  skip('direction', cells, account);
