import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** For a link to something that was deleted, perhaps on another device. */
export function Gone({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="trash-outline"
        title="This isn’t here any more"
        body="It may have been deleted. Go back to see the rest."
      />
    </Screen>
  );
}
