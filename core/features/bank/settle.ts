import type { Bill } from '@/core/features/bills/records';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Transaction } from '@/core/features/spending/records';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import { addExpense, checkOffBill, joinDebit, withdrawDebit } from './debits';
import { joinDeposit, leaveWaiting, withdrawDeposit } from './deposits';
import { checkOffMovesOf } from './madeMoves';
import { live } from './nearby';
import { type Arrivals, planMatches } from './planMatches';
import type { BankRow } from './records';
import { isExpense, rowBehind } from './sides';
import { askIfMove } from './unclearMoves';

const rowNow = (context: CommandContext, id: Id): BankRow => context.need('bankRows', id, 'bank entry');

export function join(context: CommandContext, rowId: Id, entryId: Id): void {
  const row = rowNow(context, rowId);
  if (row.direction === 'debit') joinDebit(context, row, context.need('transactions', entryId, 'expense'));
  else joinDeposit(context, row, context.need('incomes', entryId, 'income'));
}

/** Takes a line out of the budget, and leaves it with no entry. */
export function release(context: CommandContext, row: BankRow): void {
  const isDebit = row.direction === 'debit';
  (isDebit ? withdrawDebit : withdrawDeposit)(context, row);
  const outcome = isDebit ? 'imported' : 'waiting';
  context.update('bankRows', row.id, { outcome, entryId: null, typedCents: null, typedOn: null });
}

export function keepApart(context: CommandContext, rowId: Id, from: Id): void {
  const { apartFrom } = rowNow(context, rowId);
  if (!apartFrom.includes(from)) context.update('bankRows', rowId, { apartFrom: [...apartFrom, from] });
}

function settle(context: CommandContext, arrivals: Arrivals): void {
  const { parts, joins, asks } = planMatches(context, arrivals);
  for (const row of parts) release(context, row);
  for (const { row, entry } of joins) join(context, row.id, entry.id);
  for (const { id } of [...(arrivals.rows ?? []), ...parts]) {
    const row = rowNow(context, id);
    if (!row.entryId && row.outcome === 'imported') addExpense(context, row);
    if (!row.entryId && row.outcome === 'waiting') leaveWaiting(context, row);
    checkOffBill(context, rowNow(context, id), arrivals.bills ?? []);
  }
  for (const { row } of asks) {
    context.update('bankRows', row.id, { question: rowNow(context, row.id).question ?? 'double' });
  }
}

/** Joins stored lines to what the user entered, gives the others entries of their own, and checks off bills. */
export function matchRows(context: CommandContext, ids: readonly Id[], bills: readonly Bill[] = []): void {
  settle(context, { rows: ids.map((id) => rowNow(context, id)), bills });
  for (const id of ids) askIfMove(context, context.get('bankRows', id));
}

/** Call it after writing an expense or income of the user's, so that money from a statement counts once. */
export function matchEntry(context: CommandContext, id: Id): void {
  const entry = context.get('transactions', id) ?? context.get('incomes', id);
  if (!entry) return;
  if (entry.bankTxnId === null) settle(context, { entries: [entry] });
  if (!isExpense(entry)) for (const row of checkOffMovesOf(context, entry)) askIfMove(context, row);
}

/** Gives a joined line an entry of its own, or another match, and the user's entry back as they made it. */
export function separate(context: CommandContext, row: BankRow, bills: readonly Bill[] = []): void {
  release(context, row);
  keepApart(context, row.id, row.entryId!);
  matchRows(context, [row.id], bills);
}

/** Lets one of the user's expenses take the place of another that is the same money, with its bank line. */
export function absorbExpense(context: CommandContext, other: Transaction, intoId: Id): void {
  const row = rowBehind(context, other);
  if (row?.outcome === 'joined') release(context, row);
  replaceExpense(context, other.id, intoId);
  if (row) join(context, row.id, intoId);
}

/** If an expense stands for a bank line, that line is not taken for `otherId`, an entry or a bill's payment. */
export function keepChargeApart(
  context: CommandContext,
  expenseId: Id | null | undefined,
  otherId: Id,
): void {
  const expense = live(context, 'transactions', expenseId ?? null);
  const row = expense && rowBehind(context, expense);
  if (row) keepApart(context, row.id, otherId);
}
