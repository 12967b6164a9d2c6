import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { GoalForm } from '@/components/goals/GoalForm';
import { useLedger } from '@/src/store/budget';

export default function GoalFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const goal = useLedger().get('goals', id ?? '');
  return id && !goal ? <Gone title="Edit goal" /> : <GoalForm goal={goal} />;
}
