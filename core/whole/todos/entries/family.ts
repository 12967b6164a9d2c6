import { encouragementsOf, unreadNews } from '@/core/features/family/notes';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import type { Source } from '../todo';

export const familyNews: Source<{ news: FamilyNews }> = (ledger) =>
  unreadNews(ledger).map((news) => ({
    id: news.id,
    urgency: 'today',
    title: news.change ? 'Your split was changed' : 'News from your family',
    route: '/family',
    news,
  }));

/** The oldest unread one. */
export const familyNote: Source<{ note: Encouragement }> = (ledger) => {
  const note = encouragementsOf(ledger).findLast(({ read }) => !read);
  return note ? [{ urgency: 'today', title: 'You have a note', route: '/', note }] : [];
};
