import type { ReactElement } from 'react';
import { BucketBadge } from '@/components/buckets/bucketLook';
import { ListCard, ListRow } from '@/components/ui/List';
import { goalsOverview } from '@/core/features/goals/overview';
import { router } from '@/src/navigation/router';
import { useBudget, useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

/** A paycheck fills the Goals bucket, but no goal moves until the user picks one. */
export function UnassignedRow(): ReactElement | null {
  const money = useMoney();
  const { active, unassignedCents } = goalsOverview(useLedger());
  // An outline cannot tell which goals were bought.
  const hasHistory = useBudget((budget) => budget.hasHistory);
  if (!hasHistory || active.length === 0 || unassignedCents <= 0) return null;
  return (
    <ListCard>
      <ListRow
        icon={<BucketBadge bucket="goals" />}
        title={`${money(unassignedCents)} is ready for a goal`}
        caption={active.length === 1 ? `Add it to ${active[0]!.name}` : 'Choose which one gets it'}
        onPress={() =>
          active.length === 1 ? router.navigate('/goal', { id: active[0]!.id }) : router.navigate('/goals')
        }
      />
    </ListCard>
  );
}
