import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { goalsOverview } from '@/core/features/goals/overview';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

/** A paycheck fills the Goals bucket, but no goal moves until the user picks one. */
export function UnassignedRow(): ReactElement {
  const money = useMoney();
  const { active, unassignedCents } = goalsOverview(useLedger());
  const only = active.length === 1 ? active[0] : undefined;
  const title = `${money(unassignedCents)} is ready for a goal`;
  const step = only ? `Add it to ${only.name}` : 'Choose which one gets it';
  return (
    <Notice icon="flag-outline" title={title}>
      <Button
        small
        text={step}
        label={`${title}, ${step}`}
        onPress={() => (only ? router.navigate('/goal', { id: only.id }) : router.navigate('/goals'))}
      />
    </Notice>
  );
}
