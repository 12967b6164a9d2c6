import { formatSplit, type Split, splitOf } from '@/core/buckets/split';
import { type Budget, refuse } from '@/core/commands/command';
import { type Id, nameId } from '@/core/ids';
import { setSplit } from '@/core/profile/commands';
import { FAMILY_TABLES, type FamilyNews } from './records';

// What a parent can do to a teen's rows. The server runs these; no device can.

export interface Parent {
  id: Id;
  name: string;
}

const from = (budget: Budget, { id, name }: Parent) => ({
  fromId: id,
  fromName: name,
  sentAt: budget.at,
  read: false,
});

export function tellTeen(
  budget: Budget,
  parent: Parent,
  kind: FamilyNews['kind'],
  change: FamilyNews['change'] = null,
): void {
  // One of each kind for each parent, so that news never piles up on Home.
  budget.put('familyNews', {
    id: nameId('family news', parent.id, kind),
    ...from(budget, parent),
    kind,
    change,
  });
}

/** Answers whether the split changed. */
export function changeTeenSplit(budget: Budget, parent: Parent, after: Split): boolean {
  const before = splitOf(
    budget.get('splitSettings', budget.userId) ?? refuse(null, 'Your teen hasn’t set up a budget yet.'),
  );
  if (formatSplit(before) === formatSplit(after)) return false;
  setSplit(budget, after, parent.id);
  tellTeen(budget, parent, 'split', { before, after });
  return true;
}

/** Answers false for a message that was sent already. */
export function encourage(budget: Budget, parent: Parent, id: Id, message: string): boolean {
  return budget.insert('encouragements', {
    id: nameId('encouragement', parent.id, id),
    ...from(budget, parent),
    message,
  });
}

/** A tombstone keeps its fields, so a deleted parent's words and name are blanked first. */
export function forgetParent(budget: Budget, parentId: Id): void {
  for (const table of FAMILY_TABLES) {
    for (const { id } of budget.where(table, 'fromId', parentId)) {
      budget.update(table, id, { fromId: budget.userId, fromName: '' });
      if (table === 'encouragements') budget.update(table, id, { message: '' });
      budget.remove(table, id);
    }
  }
  if (budget.get('splitSettings', budget.userId)?.setBy === parentId) {
    budget.update('splitSettings', budget.userId, { setBy: budget.userId });
  }
}
