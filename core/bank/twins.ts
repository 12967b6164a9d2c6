import type { Income } from '@/core/income/records';
import { oldestFirst } from '@/core/ledger/order';
import type { RowSource, Tables } from '@/core/ledger/tables';
import type { Transaction } from '@/core/spending/records';
import { addDays, daysBetween } from '@/core/time/day';
import type { BankRow } from './records';

export const JOIN_DAYS = 3;

/** Made by the user, and not yet joined with a bank row. */
export const isTyped = (entry: Income | Transaction): boolean => entry.bankTxnId === null;

/** The user's own entry for the same money: the same amount, on the nearest day. */
export function typedTwin<Table extends 'transactions' | 'incomes'>(
  rows: RowSource,
  table: Table,
  { date, amountCents }: Pick<BankRow, 'date' | 'amountCents'>,
): Tables[Table] | undefined {
  const daysOff = (entry: Tables[Table]): number => Math.abs(daysBetween(entry.date, date));
  return Array.from({ length: 2 * JOIN_DAYS + 1 }, (_, index) => addDays(date, index - JOIN_DAYS))
    .flatMap((day) => rows.where(table, 'date', day))
    .filter((entry) => entry.amountCents === amountCents && isTyped(entry))
    .sort((a, b) => daysOff(a) - daysOff(b) || oldestFirst(a, b))[0];
}
