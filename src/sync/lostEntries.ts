import { type Change, changeKey, type TableName } from '@/core/basics/ledger/tables';
import { formatSplit } from '@/core/features/buckets/split';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import type { Replica } from './replica';
import type { LostEntry } from './schemas';

/** The rows that a user would know as something that they or a parent entered. */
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
  encouragements: 'Note',
  familyNews: 'Family',
};

type Shown = Partial<
  Record<'merchant' | 'source' | 'name' | 'description' | 'date', string> & { amountCents: number }
>;

/** Only a link and a split have to be made again. */
function newsTitle({ kind, fromName, change }: FamilyNews): string | undefined {
  if (kind === 'joined') return `Your link with ${fromName}`;
  return change ? `${fromName || 'A parent'} set your split to ${formatSplit(change.after)}` : undefined;
}

function titleOf({ table, row }: Change): string | undefined {
  if (table === 'familyNews') return newsTitle(row as FamilyNews);
  if (table === 'encouragements') {
    const { fromName, message } = row as Encouragement;
    return `${fromName} wrote “${message}”`;
  }
  const { merchant, source, name, description } = row as Shown;
  return merchant || source || name || description || NOUNS[table];
}

/** The server never removes a row, so one that it no longer has, even as deleted, was lost. */
export function lostEntries(before: Replica, everything: Change[]): LostEntry[] {
  const held = (Object.keys(NOUNS) as TableName[]).flatMap((table) => before.confirmed(table));
  const kept = new Set(held.length > 0 ? everything.map(changeKey) : []);
  return held.flatMap((change) => {
    const title = kept.has(changeKey(change)) ? undefined : titleOf(change);
    const { date, amountCents } = change.row as Shown;
    return title ? { table: change.table, id: change.row.id, title, date, amountCents } : [];
  });
}
