import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { act } from '@/components/forms/act';
import { useKeepCard } from '@/components/home/keepCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Actions, Tag } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sumCents } from '@/core/basics/money/sum';
import { countOf } from '@/core/basics/text/countOf';
import { isGap } from '@/core/features/bank/sides';
import { checkInStrip } from '@/core/features/game/checkIns';
import { levelOf, POINTS } from '@/core/features/game/levels';
import type { CheckIn } from '@/core/features/game/records';
import { feel } from '@/src/game/settings';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { space } from '@/src/theme/scales';
import { useColors } from '@/src/theme/theme';
import { Pop } from '../Pop';
import { DayStrip } from './DayStrip';

/** One tap says that today's spending is all logged. It earns the same whatever was spent. */
export function CheckInCard(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const money = useMoney();
  const colors = useColors();
  const { isKept, keep } = useKeepCard();
  const days = checkInStrip(ledger, today);
  const isDone = days.some(({ day, state }) => day === today && state === 'checked');
  const spent = ledger
    .where('transactions', 'date', today)
    .filter((expense) => !ledger.get('rothContributions', expense.id) && !isGap(ledger, expense));

  function answer(given: CheckIn['answer'] | null): void {
    keep();
    feel(given ? 'success' : 'tick');
    void act('checkIn.set', { answer: given });
  }

  function doneWords(): string {
    const { number, pointsToNext } = levelOf(ledger, today);
    return `Your figure is fresh. ${countOf(pointsToNext, 'point')} to level ${number + 1}.`;
  }

  const soFar =
    spent.length > 0
      ? `Today: ${money(sumCents(spent))} in ${countOf(spent.length, 'purchase')}. Anything else?`
      : 'Nothing logged today. Spend anything?';
  return (
    <Card tinted testID="check-in" style={styles.card}>
      <Column gap="xs">
        <Row gap="sm">
          <Text variant="row" style={layout.grow}>
            {isDone ? 'Checked in' : 'Daily check-in'}
          </Text>
          {isDone && (
            <Pop on atStart={isKept}>
              <Tag tint={colors.card}>{`+${countOf(POINTS.checkIn, 'point')}`}</Tag>
            </Pop>
          )}
        </Row>
        <Text tone="muted">{isDone ? doneWords() : soFar}</Text>
      </Column>
      <DayStrip days={days} today={today} />
      {!isDone && (
        <Actions>
          <Button
            small
            testID="check-in-answer"
            label={spent.length > 0 ? 'That’s everything' : 'Spent nothing'}
            onPress={() => answer(spent.length > 0 ? 'everything' : 'nothing')}
          />
          <Button
            small
            kind="secondary"
            label={spent.length > 0 ? 'Add another' : 'Add a purchase'}
            onPress={() => router.navigate('/add-expense')}
          />
        </Actions>
      )}
      {isDone && isKept && (
        <Row wrap spread gap="sm">
          <Button small kind="secondary" label="See my progress" onPress={() => router.navigate('/streak')} />
          <Button small kind="quiet" text="Undo" label="Undo the check-in" onPress={() => answer(null)} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingVertical: space.md } });
