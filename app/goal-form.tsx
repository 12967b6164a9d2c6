import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { GoalForm } from '@/components/goals/GoalForm';

export default function GoalFormScreen({ id }: { id?: string }): ReactElement {
  const goal = useOpenedRow('goals', id);
  return id && !goal ? <Gone title="Edit goal" /> : <GoalForm goal={goal} />;
}
