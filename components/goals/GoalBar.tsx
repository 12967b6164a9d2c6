import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Pair } from '@/components/ui/Pair';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { TeenSummary } from '@/core/features/family/api';
import { formatMoneyShort } from '@/core/basics/money/formatMoney';
import { type MoneyFormatter, useMoney } from '@/src/store/profile';
import { space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { GoalBadge } from './goalLook';

type GoalFigures = TeenSummary['goals'][number];

export const savedOfTarget = ({ savedCents, targetCents }: GoalFigures, money: MoneyFormatter): string =>
  `${money(savedCents, formatMoneyShort)} of ${money(targetCents, formatMoneyShort)}`;

function atLeastOfTarget(goal: GoalFigures, money: MoneyFormatter): string {
  if (goal.percent === 0) return `Saving toward ${money(goal.targetCents, formatMoneyShort)}`;
  return `${goal.percent < 100 ? 'At least ' : ''}${savedOfTarget(goal, money)}`;
}

/** A goal's row in a `ListCard`, for its owner or a parent. `children` go beside its amounts, and `note` below. */
export function GoalBar({
  goal,
  note,
  isRoundedDown,
  children,
}: {
  goal: GoalFigures;
  note?: string;
  /** A parent gets progress in steps. */
  isRoundedDown?: boolean;
  children?: ReactNode;
}): ReactElement {
  const money = useMoney();
  const isCramped = useIsCramped();
  const { ink } = useColors().buckets.goals;
  return (
    <Row style={styles.row}>
      {!isCramped && <GoalBadge icon={goal.icon} />}
      <Column grow gap="sm">
        <Pair>
          <Text variant="row" numberOfLines={2}>
            {goal.name}
          </Text>
          <Text variant="amount">{goal.percent}%</Text>
        </Pair>
        <ProgressBar share={goal.percent / 100} label={`${goal.name} progress`} color={ink} />
        <Column gap="xs">
          <Row wrap spread gap="xs">
            <Text variant="caption" tone="muted">
              {(isRoundedDown ? atLeastOfTarget : savedOfTarget)(goal, money)}
            </Text>
            {children}
          </Row>
          {!!note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', padding: space.card } });
