import { z } from 'zod';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Change, changeKey, rowKey, type TableName } from '@/core/basics/ledger/tables';
import type { Replica } from './replica';

/** The rows that a user would know as something they entered. */
const NOUNS: Partial<Record<TableName, string>> = {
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

const lostEntrySchema = z.object({
  table: z.custom<TableName>((table) => String(table) in NOUNS),
  id: z.string(),
  title: z.string(),
  date: z.string().optional(),
  amountCents: z.number().optional(),
});
export type LostEntry = z.infer<typeof lostEntrySchema>;

/** What a restored backup lacked, and this device could not send again. */
export const lossSchema = z.object({
  entries: z.array(lostEntrySchema),
  /** The backup is older than the sent log, so edits and deletions may be gone too. */
  isBeyondLog: z.boolean(),
});
export type Loss = z.infer<typeof lossSchema>;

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
