import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Change, changeKey, rowKey, type TableName } from '@/core/basics/ledger/tables';
import type { Replica } from './replica';
import type { Loss, LostEntry } from './schemas';

/** The rows that a user would know as something they entered. */
export const NOUNS: Partial<Record<TableName, string>> = {
  incomes: 'Income',
  transactions: 'Expense',
  transfers: 'Moved money',
  bills: 'Bill',
  goals: 'Goal',
  goalContributions: 'Added to a goal',
  rothContributions: 'Roth contribution',
  people: 'Person',
  tabItems: 'Tab item',
  repayments: 'Repayment',
  recurringSplits: 'Roommate bill',
};

export type { Loss, LostEntry };

export const NO_LOSS: Loss = { entries: [], isBeyondLog: false };

type Shown = Partial<
  Record<'merchant' | 'source' | 'name' | 'description' | 'date', string> & { amountCents: number }
>;

/** The server never removes a row, so one that it no longer has, even as deleted, was lost. */
export function lostEntries(before: Replica, everything: Change[]): LostEntry[] {
  const held = (Object.keys(NOUNS) as TableName[]).flatMap((table) => before.confirmed(table));
  const kept = new Set(held.length > 0 ? everything.map(changeKey) : []);
  return held
    .filter((change) => !kept.has(changeKey(change)))
    .map(({ table, row }) => {
      const { merchant, source, name, description, date, amountCents } = row as Shown;
      return {
        table,
        id: row.id,
        title: merchant || source || name || description || NOUNS[table]!,
        date,
        amountCents,
      };
    });
}

export function withLoss(known: Loss, found: Loss): Loss {
  const byKey = new Map(
    [...known.entries, ...found.entries].map((entry) => [rowKey(entry.table, entry.id), entry]),
  );
  return { entries: [...byKey.values()], isBeyondLog: known.isBeyondLog || found.isBeyondLog };
}

/** Another device, or the bank, may bring an entry back. Null when nothing is left to say. */
export function stillLost({ entries, isBeyondLog }: Loss, ledger: Ledger): Loss | null {
  const left = entries.filter(({ table, id }) => !ledger.peek(table, id));
  return left.length > 0 || isBeyondLog ? { entries: left, isBeyondLog } : null;
}
