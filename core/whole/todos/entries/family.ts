import { encouragementsOf, unreadNews } from '@/core/features/family/notes';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import type { Standing } from '@/core/features/plans/standing';
import type { Source } from '../todo';
import { standingAt } from './plan';

function fitsPlan({ kind, fromId }: FamilyNews, { active, coveredBy }: Standing): boolean {
  if (kind === 'covered') return coveredBy.some(({ id }) => id === fromId);
  return kind !== 'declinedToPay' || !active;
}

export const familyNews: Source<{ news: FamilyNews }> = (ledger, _today, { now }) =>
  unreadNews(ledger)
    .filter((news) => fitsPlan(news, standingAt(ledger, now)))
    .map((news) => ({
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
