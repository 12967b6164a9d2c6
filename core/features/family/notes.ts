import { derive } from '@/core/basics/ledger/ledger';
import { compareText } from '@/core/basics/text/compareText';
import type { FamilyNews } from './records';

const newestFirst = <Note extends { sentAt: string }>(notes: readonly Note[]): Note[] =>
  [...notes].sort((a, b) => compareText(b.sentAt, a.sentAt));

export const encouragementsOf = derive((ledger) => newestFirst(ledger.all('encouragements')));

/** A parent who joined and then left, or the other way round, is named once, as things now stand. */
const isOutdated = (news: FamilyNews, all: readonly FamilyNews[]): boolean =>
  news.kind !== 'split' &&
  all.some(({ kind, fromId, sentAt }) => kind !== 'split' && fromId === news.fromId && sentAt > news.sentAt);

export const unreadNews = derive((ledger) =>
  newestFirst(ledger.all('familyNews').filter((news, _, all) => !news.read && !isOutdated(news, all))),
);
