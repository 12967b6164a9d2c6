import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { GoalHistory } from '@/components/goals/GoalHistory';
import { GoalRing } from '@/components/goals/GoalRing';
import { GoalStanding } from '@/components/goals/GoalStanding';
import { RetireGoal } from '@/components/goals/RetireGoal';
import { IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';

export default function GoalScreen({ id }: { id: string }): ReactElement {
  const goal = useLedger().get('goals', id);
  if (!goal) return <Gone title="Goal" />;
  const edit = (): void => router.navigate('/goal-form', { id });
  return (
    <Screen title={goal.name} action={<IconButton icon="create-outline" label="Edit goal" onPress={edit} />}>
      <GoalRing goal={goal} />
      <GoalStanding goal={goal} />
      <GoalHistory goal={goal} />
      <RetireGoal goal={goal} />
    </Screen>
  );
}
