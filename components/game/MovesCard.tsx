import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Footnote, Tag } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { type Checklist, sweepWith } from '@/core/features/game/moves';
import { incomeTitle } from '@/core/features/income/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { radius, space } from '@/src/theme/scales';
import { themedStyles, useColors } from '@/src/theme/theme';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { MoveRow } from './MoveRow';
import { MovesRing } from './MovesRing';
import { checklistTitle, sweepWords, timeLeft } from './moveWords';

interface MovesCardProps {
  checklist: Checklist;
  /** Home's card carries the test ids, which must be unique. */
  onHome?: boolean;
  onCheck?: () => void;
  children?: ReactNode;
}

export function MovesCard({ checklist, onHome, onCheck, children }: MovesCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const today = useToday();
  const money = useMoney();
  const isCramped = useIsCramped();
  const { income, moves, status, deadline } = checklist;
  const sweep = sweepWith(useLedger(), income);
  return (
    <Card tinted style={styles.card}>
      <Row wrap={isCramped} style={styles.head}>
        <MovesRing checklist={checklist} />
        <Column grow style={styles.words}>
          <Text variant="row">{checklistTitle(checklist)}</Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {incomeTitle(income)} · {shortDate(income.date, today)}
          </Text>
        </Column>
        {status === 'open' && (
          <View style={[styles.tag, isCramped && styles.ownLine]}>
            <Tag tint={colors.card}>{timeLeft(deadline, today)}</Tag>
          </View>
        )}
      </Row>
      <View style={styles.rows}>
        {moves.map((move) => (
          <MoveRow
            key={move.id}
            move={move}
            onPress={onCheck}
            testID={onHome ? `move-${move.bucket}` : undefined}
          />
        ))}
        {sweep && (
          <View style={styles.sweep}>
            <Footnote icon="swap-horizontal-outline">{sweepWords(sweep, money)}</Footnote>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, padding: space.sm },
  head: { paddingHorizontal: space.sm, paddingTop: space.xs },
  words: { gap: 1 },
  tag: { flexShrink: 1 },
  sweep: { paddingHorizontal: space.md, paddingVertical: space.sm },
  ownLine: { width: '100%' },
  rows: { paddingVertical: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
}));
