import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatSplit } from '@/core/features/buckets/split';
import type { Encouragement, FamilyNews } from '@/core/features/family/records';
import { router } from '@/src/navigation/router';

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

const markRead = (id: string) => (): void => void act('family.markRead', { id });

export function FamilyNewsNotice({ news }: { news: FamilyNews }): ReactElement {
  return (
    <Notice icon={news.change ? 'pie-chart-outline' : 'people-outline'} {...wordsFor(news)}>
      <Button small text="Got it" label={`Got it: ${wordsFor(news).title}`} onPress={markRead(news.id)} />
      <Button
        small
        kind="secondary"
        label={news.change ? 'Change it' : 'See Family'}
        onPress={() => router.navigate(news.change ? '/split' : '/family')}
      />
    </Notice>
  );
}

export function FamilyNoteNotice({ note }: { note: Encouragement }): ReactElement {
  return (
    <Notice icon="heart-outline" title={`A note from ${note.fromName}`} body={note.message}>
      <Button
        small
        text="Got it"
        label={`Got it: a note from ${note.fromName}`}
        onPress={markRead(note.id)}
      />
    </Notice>
  );
}
