import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { keptOldSplit } from '@/core/features/family/notes';
import type { Encouragement, FamilyNews, NewsKind } from '@/core/features/family/records';
import { router } from '@/src/navigation/router';
import type { PlainRoute } from '@/src/navigation/routes';
import { useLedger } from '@/src/store/budget';
import { Reactions } from './Reactions';
import { newsWords } from './words';

const LINES_ON_HOME = 4;

const FAMILY: Look = { icon: 'people-outline', label: 'See Family', route: '/family' };

interface Look {
  icon: IconName;
  label: string;
  route: PlainRoute;
}

const LOOKS: Partial<Record<NewsKind, Look>> = {
  split: { icon: 'pie-chart-outline', label: 'Change it', route: '/split' },
  covered: { icon: 'gift-outline', label: 'See Bank', route: '/bank' },
};

const markRead = (id: string) => (): void => void act('family.markRead', { id });

export function FamilyNewsNotice({ news }: { news: FamilyNews }): ReactElement {
  const words = newsWords(news, keptOldSplit(useLedger(), news));
  const { icon, label, route } = LOOKS[news.kind] ?? FAMILY;
  return (
    <Notice icon={icon} {...words}>
      <Button small text="Got it" label={`Got it: ${words.title}`} onPress={markRead(news.id)} />
      <Button small kind="secondary" label={label} onPress={() => router.navigate(route)} />
    </Notice>
  );
}

export function FamilyNoteNotice({ note }: { note: Encouragement }): ReactElement {
  const lines = note.message.split('\n');
  const isCut = lines.length > LINES_ON_HOME;
  const body = isCut ? `${lines.slice(0, LINES_ON_HOME).join('\n').trim()} …` : note.message;
  return (
    <Notice icon="heart-outline" title={`A note from ${note.fromName}`} body={body}>
      <Button
        small
        text="Got it"
        label={`Got it: a note from ${note.fromName}`}
        onPress={markRead(note.id)}
      />
      {isCut ? (
        <Button small kind="secondary" label="Read it all" onPress={() => router.navigate('/family')} />
      ) : (
        <Reactions noteId={note.id} />
      )}
    </Notice>
  );
}
