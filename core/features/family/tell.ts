import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { FamilyNews, NewsKind } from './records';

export interface Sender {
  id: Id;
  name: string;
}

/** Stands for anyone whose account is deleted. */
export const FORMER_MEMBER: Sender = { id: nameId('former family member'), name: '' };

export const NO_SENDER = { fromId: FORMER_MEMBER.id, fromName: FORMER_MEMBER.name };

/** One person's later news on a topic outdates their earlier news on it. */
export const TOPICS: Record<NewsKind, 'link' | 'split' | 'plan'> = {
  joined: 'link',
  left: 'link',
  teenLeft: 'link',
  split: 'split',
  covered: 'plan',
  declinedToPay: 'plan',
};

/** Removes one person's news on these topics. A tombstone keeps its fields, so their name goes first. */
export function withdrawNews(
  context: CommandContext,
  fromId: Id,
  ...topics: (typeof TOPICS)[NewsKind][]
): void {
  for (const { id, kind } of context.where('familyNews', 'fromId', fromId)) {
    if (!topics.includes(TOPICS[kind])) continue;
    context.update('familyNews', id, NO_SENDER);
    context.remove('familyNews', id);
  }
}

/** Each piece of news has a new id, so that dismissing one, even offline, never dismisses a later one. */
export function tell(
  context: CommandContext,
  from: Sender,
  kind: NewsKind,
  { change = null, sentAt = context.at }: Partial<Pick<FamilyNews, 'change' | 'sentAt'>> = {},
): void {
  withdrawNews(context, from.id, TOPICS[kind]);
  const news = { fromId: from.id, fromName: from.name, sentAt, read: false, kind, change };
  let repeat = 0;
  while (
    !context.insert('familyNews', { id: nameId('family news', from.id, kind, context.at, repeat), ...news })
  )
    repeat += 1;
}
