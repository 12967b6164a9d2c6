import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/List';
import type { Id } from '@/core/basics/ids';
import { countOf } from '@/core/basics/text/countOf';
import { roommateBillOf } from '@/core/features/tabs/sharedBill';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

/** On a Bill that roommates share. */
export function SharedBillNote({ billId }: { billId: Id }): ReactElement | null {
  const shared = roommateBillOf(useLedger(), billId);
  if (!shared || shared.endedOn) return null;
  return (
    <MenuRow
      icon="people-outline"
      title={`Shared with ${countOf(shared.shares.length, 'roommate')}`}
      caption="Changing or deleting this bill does the same to their shares"
      onPress={() => router.navigate('/roommate-bill', { id: shared.id })}
    />
  );
}
