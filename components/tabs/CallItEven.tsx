import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import type { Tab } from '@/core/features/tabs/tabs';
import { newId } from '@/src/platform/newId';
import { useSplit } from '@/src/store/profile';
import { useToday } from '@/src/store/today';

const LOOSE_CHANGE_CENTS = 99;

/** Friends round what they pay back, and the change would keep the tab open for good. No bucket changes. */
export function CallItEven({ tab: { person, netCents, openCents } }: { tab: Tab }): ReactElement | null {
  const date = useToday();
  const split = useSplit();
  if (openCents === 0 || openCents > LOOSE_CHANGE_CENTS) return null;

  function settle(): void {
    const entry = { id: newId(), personId: person.id, amountCents: openCents, date };
    if (netCents > 0) void act('repayment.log', { ...entry, destination: 'nowhere', split });
    else void act('tabItem.add', { ...entry, description: 'Called it even' });
  }
  return <Button kind="secondary" label="Call it even" onPress={settle} />;
}
