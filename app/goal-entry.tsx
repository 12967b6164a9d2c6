import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { ContributionForm } from '@/components/goals/ContributionForm';
import { useLedger } from '@/src/store/budget';

export default function GoalEntry(): ReactElement {
  const { goalId, id, move } = useLocalSearchParams<{ goalId: string; id?: string; move?: string }>();
  const goal = useLedger().get('goals', goalId);
  const entry = useOpenedRow('goalContributions');
  if (!goal || (id && !entry)) return <Gone title="Goal" />;
  return (
    <ContributionForm
      goal={goal}
      entry={entry}
      takingBack={entry ? entry.amountCents < 0 : move === 'take'}
    />
  );
}
