import { formatSplit, type Split, splitOf } from '@/core/features/buckets/split';
import { type CommandContext, refuse } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { setSplit } from '@/core/features/profile/commands';
import { FAMILY_TABLES, type FamilyNews } from './records';

// What a parent can do to a teen's rows. The server runs these; no device can.

export interface Parent {
  id: Id;
  name: string;
}

const from = (context: CommandContext, { id, name }: Parent) => ({
  fromId: id,
  fromName: name,
  sentAt: context.at,
  read: false,
});

export function tellTeen(
  context: CommandContext,
  parent: Parent,
  kind: FamilyNews['kind'],
  change: FamilyNews['change'] = null,
): void {
  // One of each kind for each parent, so that news never piles up on Home.
  context.put('familyNews', {
    id: nameId('family news', parent.id, kind),
    ...from(context, parent),
    kind,
    change,
  });
}

/** Answers whether the split changed. */
export function changeTeenSplit(context: CommandContext, parent: Parent, after: Split): boolean {
  const before = splitOf(
    context.get('splitSettings', context.userId) ?? refuse(null, 'Your teen hasn’t set up a budget yet.'),
  );
  if (formatSplit(before) === formatSplit(after)) return false;
  setSplit(context, after, parent.id);
  tellTeen(context, parent, 'split', { before, after });
  return true;
}

/** Answers false for a message that was sent already. */
export function encourage(context: CommandContext, parent: Parent, id: Id, message: string): boolean {
  return context.insert('encouragements', {
    id: nameId('encouragement', parent.id, id),
    ...from(context, parent),
    message,
  });
}

/** A tombstone keeps its fields, so a deleted parent's words and name are blanked first. */
export function forgetParent(context: CommandContext, parentId: Id): void {
  for (const table of FAMILY_TABLES) {
    for (const { id } of context.where(table, 'fromId', parentId)) {
      context.update(table, id, { fromId: context.userId, fromName: '' });
      if (table === 'encouragements') context.update(table, id, { message: '' });
      context.remove(table, id);
    }
  }
  if (context.get('splitSettings', context.userId)?.setBy === parentId) {
    context.update('splitSettings', context.userId, { setBy: context.userId });
  }
}
