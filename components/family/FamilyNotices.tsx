import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatSplit } from '@/core/features/buckets/split';
import { encouragementsOf, unreadNews } from '@/core/features/family/notes';
import type { FamilyNews } from '@/core/features/family/records';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

function wordsFor({ kind, fromName, change }: FamilyNews): { title: string; body: string } {
  if (change) {
    return {
      title: `${fromName} changed your split`,
      body: `From ${formatSplit(change.before)} to ${formatSplit(change.after)} (Spend, Save, Invest, Goals). It applies to pay logged after the change.`,
    };
  }
  return kind === 'joined'
    ? {
        title: `${fromName} joined your family`,
        body: 'They can see your totals, split, goals and streak, but never what you buy.',
      }
    : { title: `${fromName} is no longer linked`, body: 'Your budget and your split stay as they are.' };
}

export function FamilyNotices(): ReactElement {
  const ledger = useLedger();
  const note = encouragementsOf(ledger).findLast(({ read }) => !read);
  const markRead = (id: string) => () => void act('family.markRead', { id });
  return (
    <>
      {unreadNews(ledger).map((news) => (
        <Notice key={news.id} icon={news.change ? 'pie-chart-outline' : 'people-outline'} {...wordsFor(news)}>
          <Button small text="Got it" label={`Got it: ${wordsFor(news).title}`} onPress={markRead(news.id)} />
          <Button
            small
            kind="secondary"
            label={news.change ? 'Change it' : 'See Family'}
            onPress={() => router.navigate(news.change ? '/split' : '/family')}
          />
        </Notice>
      ))}
      {note && (
        <Notice icon="heart-outline" title={`A note from ${note.fromName}`} body={note.message}>
          <Button
            small
            text="Got it"
            label={`Got it: a note from ${note.fromName}`}
            onPress={markRead(note.id)}
          />
        </Notice>
      )}
    </>
  );
}
