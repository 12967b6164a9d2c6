import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { countOf } from '@/core/basics/text/countOf';
import { commandTitle } from '@/core/whole/commands/enteredInput';
import { router } from '@/src/navigation/router';
import { useBudget } from '@/src/store/budget';

export function RefusedNotice(): ReactElement | null {
  const refused = useBudget((state) => state.refused);
  const [first] = refused;
  if (!first) return null;
  return (
    <Notice
      urgent
      icon="alert-circle-outline"
      title={`${countOf(refused.length, 'change')} couldn’t be saved`}
      body={[commandTitle(first.command), first.refusal?.message].filter(Boolean).join(': ')}
    >
      <Button small label="Take a look" onPress={() => router.navigate('/unsent')} />
    </Notice>
  );
}
