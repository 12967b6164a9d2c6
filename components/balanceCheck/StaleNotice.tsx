import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { TodoOf } from '@/core/whole/todos/todos';
import { router } from '@/src/navigation/router';

export function StaleNotice({ title }: TodoOf<'stale'>): ReactElement {
  return (
    <Notice
      icon="refresh-outline"
      title={title}
      body="Type what your bank shows, and it’s caught up. No receipts needed."
    >
      <Button small label="Check my balance" onPress={() => router.navigate('/balance-check')} />
    </Notice>
  );
}
