import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/List';
import { LongList } from '@/components/ui/LongList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { paceLabel, paceOf } from '@/core/features/goals/pace';
import { goalProgress } from '@/core/features/goals/progress';
import { purchaseOf } from '@/core/features/goals/purchase';
import type { Goal } from '@/core/features/goals/records';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { GoalBar, savedOfTarget } from './GoalBar';
import { GoalBadge, PACE_LOOKS } from './goalLook';
import { outlookWords } from './outlookWords';

const open = ({ id }: Goal): void => router.navigate('/goal', { id });

export function GoalList({ goals }: { goals: Goal[] }): ReactElement {
  const ledger = useLedger();
  return (
    <LongList
      page={10}
      items={goals}
      row={(goal) =>
        goal.status === 'active' && !purchaseOf(ledger, goal.id) ? (
          <ActiveGoalRow key={goal.id} goal={goal} />
        ) : (
          <RestingGoalRow key={goal.id} goal={goal} />
        )
      }
    />
  );
}

function ActiveGoalRow({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const figures = { ...goal, ...goalProgress(ledger, goal) };
  const today = useToday();
  const pace = paceOf(ledger, goal, today);
  const outlook = outlookWords(ledger, goal, today, money);
  const { icon, tone } = PACE_LOOKS[pace.status];
  return (
    <Touchable
      label={[goal.name, savedOfTarget(figures, money), paceLabel(pace), outlook].filter(Boolean).join(', ')}
      onPress={() => open(goal)}
    >
      <GoalBar goal={figures} note={outlook}>
        <Row gap="xs" style={layout.shrink}>
          <Icon name={icon} size={14} tone={tone} />
          <Text variant="caption" tone={tone} style={layout.shrink}>
            {paceLabel(pace)}
          </Text>
        </Row>
      </GoalBar>
    </Touchable>
  );
}

function RestingGoalRow({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const purchase = purchaseOf(ledger, goal.id);
  const { savedCents, percent } = goalProgress(ledger, goal);
  const progress = goal.completedOn
    ? `Reached ${shortDate(goal.completedOn, today)}`
    : `Paused at ${percent}%`;
  return (
    <ListRow
      icon={<GoalBadge icon={goal.icon} />}
      title={goal.name}
      caption={purchase ? `Bought ${shortDate(purchase.date, today)}` : progress}
      value={money(purchase?.amountCents ?? savedCents, formatMoneyShort)}
      onPress={() => open(goal)}
    />
  );
}
