import { formatSplit, type Split, splitOf } from '@/core/features/buckets/split';
import { type CommandContext, refuse } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import { setSplit } from '@/core/features/profile/commands';
import { FORMER_MEMBER, NO_SENDER, type Sender, tell, withdrawNews } from './tell';

// What one member of a family can do to another's rows. The server runs these; no device can.

/** Answers whether the split changed. */
export function changeTeenSplit(context: CommandContext, parent: Sender, after: Split): boolean {
  const before = splitOf(
    context.get('splitSettings', context.userId) ?? refuse(null, 'Your teen hasn’t set up a budget yet.'),
  );
  if (formatSplit(before) === formatSplit(after)) return false;
  setSplit(context, after, parent.id);
  tell(context, parent, 'split', { change: { before, after } });
  return true;
}

/** The row of the note that a parent sent under `id`. */
export const noteId = (parentId: Id, id: Id): Id => nameId('encouragement', parentId, id);

/** Answers false for a message that was sent already. */
export function encourage(context: CommandContext, parent: Sender, id: Id, message: string): boolean {
  return context.insert('encouragements', {
    id: noteId(parent.id, id),
    fromId: parent.id,
    fromName: parent.name,
    sentAt: context.at,
    read: false,
    message,
    reaction: null,
  });
}

/** After an unlink, their notes stay readable but ask for no attention. A split that they set keeps its banner. */
export function stopHearingFrom(context: CommandContext, memberId: Id): void {
  withdrawNews(context, memberId, 'link', 'plan');
  for (const { id } of context.where('encouragements', 'fromId', memberId))
    context.update('encouragements', id, { read: true });
}

/** Takes away a deleted account's id, name and words, in tombstones too. */
export function forgetMember(context: CommandContext, memberId: Id): void {
  withdrawNews(context, memberId, 'link', 'plan');
  for (const { id } of context.where('familyNews', 'fromId', memberId))
    context.update('familyNews', id, NO_SENDER);
  for (const { id } of context.where('encouragements', 'fromId', memberId)) {
    context.update('encouragements', id, { ...NO_SENDER, message: '' });
    context.remove('encouragements', id);
  }
  if (context.get('splitSettings', context.userId)?.setBy === memberId)
    context.update('splitSettings', context.userId, { setBy: FORMER_MEMBER.id });
}
