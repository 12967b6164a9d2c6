import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';

export function LossNotice({ title }: TodoOf<'loss'>): ReactElement {
  return (
    <Notice
      urgent
      icon="alert-circle-outline"
      title={title}
      body="Sorry. Your figures may be off until they’re back in."
    >
      <Button small label="See what’s missing" onPress={() => router.navigate('/unsent')} />
    </Notice>
  );
}
