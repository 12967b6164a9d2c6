import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';

interface BuysGoalSwitchProps {
  goal: Goal;
  value: boolean;
  onChange: (buys: boolean) => void;
}

export function BuysGoalSwitch({ goal, ...choice }: BuysGoalSwitchProps): ReactElement {
  const money = useMoney();
  const { savedCents } = goalProgress(useLedger(), goal);
  return (
    <ListCard>
      <SwitchRow
        icon="flag-outline"
        label={`It’s my “${goal.name}” goal`}
        hint={`You saved ${money(savedCents)} for it. It comes out of Goals, and finishes the goal.`}
        {...choice}
      />
    </ListCard>
  );
}
