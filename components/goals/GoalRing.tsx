import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { goalProgress } from '@/core/features/goals/progress';
import type { Goal } from '@/core/features/goals/records';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { useColors } from '@/src/theme/theme';
import { GOAL_LOOKS } from './goalLook';

export function GoalRing({ goal }: { goal: Goal }): ReactElement {
  const colors = useColors();
  const money = useMoney();
  const today = useToday();
  const { savedCents, percent } = goalProgress(useLedger(), goal);
  const { ink } = colors.buckets.goals;
  return (
    <Column center>
      <View
        accessible
        role="progressbar"
        aria-label="Progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <CircularProgress
          size={148}
          width={12}
          fill={percent}
          rotation={0}
          lineCap="round"
          tintColor={ink}
          backgroundColor={colors.border}
        >
          {() => (
            <>
              <Icon name={GOAL_LOOKS[goal.icon].icon} size={30} color={ink} />
              <Text variant="title">{percent}%</Text>
            </>
          )}
        </CircularProgress>
      </View>
      <Column center gap="xs">
        <Text variant="figure" testID="goal-saved">
          {money(savedCents)}
        </Text>
        <Text tone="muted" center>
          saved of {money(goal.targetCents, formatMoneyShort)}
          {goal.targetDate && !goal.completedAt && ` · due ${shortDate(goal.targetDate, today)}`}
        </Text>
      </Column>
    </Column>
  );
}
