import type { Id } from '@/core/basics/ids';
import type { Income } from '@/core/features/income/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Transaction } from '@/core/features/spending/records';
import type { Candidate } from './candidates';
import { live } from './nearby';
import { type Arrivals, planMatches } from './planMatches';
import type { BankRow } from './records';
import { type Entry, isExpense } from './sides';

/** An entry that the user made, and the lines that could be the same money, likeliest first. */
export interface Double {
  typed: Entry;
  rows: BankRow[];
}

/** A sure pair that no command has joined, as after renaming a bill, is asked about too. */
export function unsettledPairs(source: RowSource, arrivals: Arrivals): Candidate[] {
  const { joins, asks } = planMatches(source, arrivals);
  return [...joins, ...asks].filter(({ entry }) => entry.bankTxnId === null);
}

/** The lines that count beside one of the user's entries, or wait to, and could be the same money. */
export function doubleOf(source: RowSource, entryId: Id): Double | undefined {
  const typed = live(source, 'transactions', entryId) ?? live(source, 'incomes', entryId);
  if (typed?.bankTxnId !== null) return undefined;
  const pairs = unsettledPairs(source, { entries: [typed] }).filter(({ entry }) => entry.id === entryId);
  return pairs.length > 0 ? { typed, rows: pairs.map(({ row }) => row) } : undefined;
}

/** The incomes that the user may have logged for a deposit, likeliest first. */
export const loggedFor = (source: RowSource, deposit: BankRow): Income[] =>
  unsettledPairs(source, { rows: [deposit] }).flatMap(({ entry, row }) =>
    row.id === deposit.id && !isExpense(entry) ? entry : [],
  );

/** The charge that an expense being typed would join. */
export const chargeJoining = (source: RowSource, expense: Transaction): BankRow | undefined =>
  planMatches(source, { entries: [expense] }).joins.find(({ entry }) => entry === expense)?.row;
