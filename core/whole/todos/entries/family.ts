import { type Day, dayOf, daysBetween, type Instant } from '@/core/basics/time/day';
import { encouragementsOf, unreadNews } from '@/core/features/family/notes';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import type { Standing } from '@/core/features/plans/standing';
import type { Source, Urgency } from '../todo';
import { standingAt } from './plan';

const DAYS_FRESH = 7;

/** It stays until it is read, but after a week no longer comes before a payday's moves. */
const urgencyOf = (sentAt: Instant, today: Day): Urgency =>
  daysBetween(dayOf(new Date(sentAt)), today) > DAYS_FRESH ? 'whenever' : 'today';

function fitsPlan({ kind, fromId }: FamilyNews, { active, coveredBy }: Standing): boolean {
  if (kind === 'covered') return coveredBy.some(({ id }) => id === fromId);
  return kind !== 'declinedToPay' || !active;
}

export const familyNews: Source<{ news: FamilyNews }> = (ledger, today, { now }) =>
  unreadNews(ledger)
    .filter((news) => fitsPlan(news, standingAt(ledger, now)))
    .map((news) => ({
      id: news.id,
      urgency: urgencyOf(news.sentAt, today),
      title: news.change ? 'Your split was changed' : 'News from your family',
      route: '/family',
      news,
    }));

/** The oldest unread one. */
export const familyNote: Source<{ note: Encouragement }> = (ledger, today) => {
  const note = encouragementsOf(ledger).findLast(({ read }) => !read);
  return note ? [{ urgency: urgencyOf(note.sentAt, today), title: 'You have a note', route: '/', note }] : [];
};
