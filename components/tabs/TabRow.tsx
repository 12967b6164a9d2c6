import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/List';
import { type Tab, TAB_STATE_NAMES } from '@/core/features/tabs/tabs';
import { router } from '@/src/navigation/router';
import { useMoney } from '@/src/store/profile';

export function TabRow({ tab: { person, state, openCents } }: { tab: Tab }): ReactElement {
  const money = useMoney();
  return (
    <ListRow
      icon={state === 'settled' ? 'checkmark-circle-outline' : 'person-outline'}
      title={person.name}
      caption={TAB_STATE_NAMES[state]}
      captionTone={state === 'settled' ? 'good' : 'muted'}
      value={openCents > 0 ? money(openCents) : undefined}
      valueTone={state === 'youOwe' ? 'danger' : 'text'}
      onPress={() => router.navigate('/person', { id: person.id })}
    />
  );
}
