import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { type Checklist, sweepWith } from '@/core/features/game/moves';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space, TOUCH_TARGET } from '@/src/theme/scales';
import { useIsCramped } from '@/src/theme/useIsCramped';
import { checkMoves } from './checkMoves';
import { MoveRow } from './MoveRow';
import { MovesRing } from './MovesRing';
import { checklistCaption, checklistTitle, sweepWords } from './moveWords';

interface MovesCardProps {
  checklist: Checklist;
  onHome?: boolean;
  onCheck?: () => void;
  children?: ReactNode;
}

export function MovesCard({ checklist, onHome, onCheck, children }: MovesCardProps): ReactElement {
  const today = useToday();
  const money = useMoney();
  const isCramped = useIsCramped();
  const sweep = sweepWith(useLedger(), checklist);
  const left = checklist.moves.filter(({ moved }) => !moved);

  function checkAll(): void {
    onCheck?.();
    void checkMoves(left, true);
  }

  return (
    <Card tinted style={styles.card}>
      <Row gap="sm" wrap={isCramped} style={styles.head}>
        <MovesRing checklist={checklist} />
        <Column grow style={[styles.words, isCramped && styles.wide]}>
          <Text variant="row">{checklistTitle(checklist)}</Text>
          <Text variant="caption" tone="muted" numberOfLines={onHome && !isCramped ? 1 : undefined}>
            {checklistCaption(checklist, today)}
          </Text>
        </Column>
        {left.length > 1 && (
          <Button
            small
            kind="secondary"
            text="Done all"
            label={`Done all: ${checklistTitle(checklist)}`}
            onPress={checkAll}
          />
        )}
      </Row>
      <View style={styles.moves}>
        {checklist.moves.map((move) => (
          <MoveRow key={move.bucket} move={move} onHome={onHome} onPress={onCheck} />
        ))}
      </View>
      {sweep && (
        <Text variant="caption" center>
          {sweepWords(sweep, money)}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: space.sm },
  head: { minHeight: TOUCH_TARGET, paddingLeft: space.xs },
  words: { gap: 1 },
  wide: { minWidth: '70%' },
  moves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
