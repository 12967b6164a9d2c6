import type { ReactElement } from 'react';
import { Gone } from '@/components/forms/Gone';
import { useOpenedRow } from '@/components/forms/useOpenedRow';
import { ContributionForm } from '@/components/goals/ContributionForm';
import { useLedger } from '@/src/store/budget';

interface Params {
  goalId: string;
  id?: string;
  move?: string;
}

export default function GoalEntry({ goalId, id, move }: Params): ReactElement {
  const goal = useLedger().get('goals', goalId);
  const entry = useOpenedRow('goalContributions', id);
  if (!goal || (id && !entry)) return <Gone title="Goal" />;
  return (
    <ContributionForm
      goal={goal}
      entry={entry}
      takingBack={entry ? entry.amountCents < 0 : move === 'take'}
    />
  );
}
