import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';

export function RecapInvite({ title, payday }: TodoOf<'recap'>): ReactElement {
  return (
    <Notice
      icon="albums-outline"
      title={title}
      body="What you kept, what you saved, and where the rest went."
    >
      <Button small label="See my recap" onPress={() => router.navigate('/recap', { payday })} />
    </Notice>
  );
}
