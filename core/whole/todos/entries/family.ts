import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Day, dayOf, daysBetween, type Instant } from '@/core/basics/time/day';
import { encouragementsOf, unreadNews } from '@/core/features/family/notes';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import { paychecksInOrder } from '@/core/features/income/incomes';
import type { Standing } from '@/core/features/plans/standing';
import type { Source, Urgency } from '../todo';
import { standingAt } from './plan';

const DAYS_FRESH = 7;

/** It stays until it is read, but stops coming first once it is a week old and pay has been logged past it. */
function urgencyOf(ledger: Ledger, sentAt: Instant, today: Day): Urgency {
  const isOld = daysBetween(dayOf(new Date(sentAt)), today) > DAYS_FRESH;
  return isOld && (paychecksInOrder(ledger).at(-1)?.createdAt ?? '') > sentAt ? 'whenever' : 'today';
}

function fitsPlan({ kind, fromId }: FamilyNews, { active, coveredBy }: Standing): boolean {
  if (kind === 'covered') return coveredBy.some(({ id }) => id === fromId);
  return kind !== 'declinedToPay' || !active;
}

export const familyNews: Source<{ news: FamilyNews }> = (ledger, today, { now }) =>
  unreadNews(ledger)
    .filter((news) => fitsPlan(news, standingAt(ledger, now)))
    .map((news) => ({
      id: news.id,
      urgency: urgencyOf(ledger, news.sentAt, today),
      title: news.change ? 'Your split was changed' : 'News from your family',
      route: '/family',
      news,
    }));

/** The oldest unread one. */
export const familyNote: Source<{ note: Encouragement }> = (ledger, today) => {
  const note = encouragementsOf(ledger).findLast(({ read }) => !read);
  return note
    ? [{ urgency: urgencyOf(ledger, note.sentAt, today), title: 'You have a note', route: '/', note }]
    : [];
};
