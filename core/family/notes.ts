import { derive } from '@/core/ledger/ledger';
import { compareText } from '@/core/time/day';

const newestFirst = <Note extends { sentAt: string }>(notes: readonly Note[]): Note[] =>
  [...notes].sort((a, b) => compareText(b.sentAt, a.sentAt));

export const encouragementsOf = derive(['encouragements'], (ledger) =>
  newestFirst(ledger.all('encouragements')),
);

export const unreadNews = derive(['familyNews'], (ledger) =>
  newestFirst(ledger.all('familyNews').filter(({ read }) => !read)),
);
