import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { stageOf } from '@/core/goals/overview';
import type { Goal } from '@/core/goals/records';
import { useLedger } from '@/src/store/budget';

export function RetireGoal({ goal }: { goal: Goal }): ReactElement {
  const { id } = goal;

  async function archive(): Promise<void> {
    if (!(await act('goal.archive', { id, archived: true }))) return;
    goBack();
    showToast('Archived. Its money is unassigned again.', () => act('goal.archive', { id, archived: false }));
  }

  async function remove(): Promise<void> {
    goBack();
    if (await act('goal.delete', { id })) showToast('Goal deleted', () => act('goal.restore', { id }));
  }

  return (
    <Column gap="sm">
      {stageOf(useLedger(), goal) === 'active' && (
        <Button
          small
          kind="secondary"
          icon="archive-outline"
          label="Archive goal"
          onPress={() => void archive()}
        />
      )}
      <Button small kind="danger" icon="trash-outline" label="Delete goal" onPress={() => void remove()} />
    </Column>
  );
}
