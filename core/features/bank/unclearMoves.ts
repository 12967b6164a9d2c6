import type { CommandContext } from '@/core/basics/commands/command';
import type { RowSource } from '@/core/basics/ledger/tables';
import { paysABill } from '@/core/features/bills/payments';
import { moveMadeBy } from './madeMoves';
import { live } from './nearby';
import { payeeOf } from './payees';
import type { BankRow, MadeMove } from './records';

// A debit whose text says neither "transfer" nor "shop" counts as spending, and is asked about if its amount is telling.

/** The week that a streak allows, and a weekend for the bank. */
export const DAYS_AFTER_PAYDAY = 10;

/** Nothing but its amount says what it was: no entry, bill, category or earlier answer. */
export function isUnexplained(rows: RowSource, row: BankRow): boolean {
  if (row.purpose !== 'unclear' || row.outcome !== 'imported' || row.category !== 'other') return false;
  const expense = live(rows, 'transactions', row.entryId);
  return (
    expense?.bucket === 'spend' &&
    expense.category === 'other' &&
    live(rows, 'bankAccounts', row.accountId)?.type === 'checking' &&
    payeeOf(rows, row).treatAs === null &&
    !paysABill(rows, expense.id)
  );
}

/** The payday move that it would make, if it were a transfer. */
export const moveLike = (rows: RowSource, row: BankRow): MadeMove | undefined =>
  moveMadeBy(rows, { ...row, purpose: 'transfer' }, DAYS_AFTER_PAYDAY);

export function askIfMove(context: CommandContext, row: BankRow | undefined): void {
  if (row && !row.question && isUnexplained(context, row) && moveLike(context, row))
    context.update('bankRows', row.id, { question: 'transfer' });
}
