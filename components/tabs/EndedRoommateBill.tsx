import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack, Screen } from '@/components/ui/Screen';
import type { RecurringSplit } from '@/core/features/tabs/records';

export function EndedRoommateBill({ bill: { id, name } }: { bill: RecurringSplit }): ReactElement {
  async function remove(): Promise<void> {
    const body = 'It will leave your list for good. Its items stay on people’s tabs.';
    if (!(await confirm({ title: `Delete ${name}?`, body, yes: 'Delete', danger: true }))) return;
    if (await act('roommateBill.delete', { id })) goBack();
  }

  return (
    <Screen title="Roommate bill">
      <EmptyState icon="home-outline" title={`${name} has ended`} body="It adds nothing new to anyone’s tab.">
        <Button
          kind="danger"
          icon="trash-outline"
          label="Delete roommate bill"
          onPress={() => void remove()}
        />
      </EmptyState>
    </Screen>
  );
}
