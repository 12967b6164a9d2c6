import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { GoalForm } from '@/components/goals/GoalForm';

export default function GoalFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const goal = useOpenedRow('goals');
  return id && !goal ? <Gone title="Edit goal" /> : <GoalForm goal={goal} />;
}
