import type { Income } from '@/core/features/income/records';
import { oldestFirst } from '@/core/basics/ledger/order';
import type { RowSource, Tables } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Transaction } from '@/core/features/spending/records';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { type BankRow, bankRowId } from './records';

export const JOIN_DAYS = 3;

/** Made by the user, and not yet joined with a bank row. */
export const isTyped = (entry: Income | Transaction): boolean => entry.bankTxnId === null;

/** What a joined entry said before it took the bank's amount, unless the user has changed it since. */
export const ownAmount = (entry: Income | Transaction, { amountCents, typedCents }: BankRow): Cents =>
  (entry.amountCents === amountCents && typedCents) || entry.amountCents;

/** The entries up to `days` either side of a day. */
export function datedWithin<Table extends 'transactions' | 'incomes'>(
  rows: RowSource,
  table: Table,
  day: Day,
  days: number,
): Tables[Table][] {
  return Array.from({ length: 2 * days + 1 }, (_, index) => addDays(day, index - days)).flatMap((each) =>
    rows.where(table, 'date', each),
  );
}

/** The bank rows behind those of the entries that have one. */
export function bankRowsOf(rows: RowSource, entries: (Income | Transaction)[]): BankRow[] {
  return entries.flatMap(({ bankTxnId }) => {
    const stored = bankTxnId && rows.peek('bankRows', bankRowId(bankTxnId));
    return stored && !stored.deleted ? stored.row : [];
  });
}

/** The user's own entry for the same money: the same amount, on the nearest day. */
export function typedTwin<Table extends 'transactions' | 'incomes'>(
  rows: RowSource,
  table: Table,
  { date, amountCents }: Pick<BankRow, 'date' | 'amountCents'>,
): Tables[Table] | undefined {
  const daysOff = (entry: Tables[Table]): number => Math.abs(daysBetween(entry.date, date));
  return datedWithin(rows, table, date, JOIN_DAYS)
    .filter((entry) => entry.amountCents === amountCents && isTyped(entry))
    .sort((a, b) => daysOff(a) - daysOff(b) || oldestFirst(a, b))[0];
}

/** Whether the user has already kept this expense apart from a charge like this one, such as yesterday's fare. */
export function wasToldApart(
  rows: RowSource,
  typed: Transaction,
  { merchantKey, amountCents }: BankRow,
): boolean {
  const near = datedWithin(rows, 'transactions', typed.date, JOIN_DAYS);
  const equal = near.filter((charge) => charge.amountCents === amountCents);
  return bankRowsOf(rows, equal).some(
    (row) => row.outcome === 'separated' && row.merchantKey === merchantKey,
  );
}
