import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { stageOf } from '@/core/features/goals/overview';
import type { Goal } from '@/core/features/goals/records';
import { useLedger } from '@/src/store/budget';

export function RetireGoal({ goal }: { goal: Goal }): ReactElement {
  const { id } = goal;

  async function archive(): Promise<void> {
    if (!(await act('goal.archive', { id, archived: true }))) return;
    goBack();
    showToast('Archived. Its money is unassigned again.', () => act('goal.archive', { id, archived: false }));
  }

  return (
    <Column gap="sm">
      {stageOf(useLedger(), goal) === 'active' && (
        <Button kind="secondary" icon="archive-outline" label="Archive goal" onPress={() => void archive()} />
      )}
      <DeleteButton kind="goal" id={id} what={goal.name} />
    </Column>
  );
}
