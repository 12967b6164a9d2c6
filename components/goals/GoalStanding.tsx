import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { goalProgress } from '@/core/features/goals/progress';
import { purchaseOf } from '@/core/features/goals/purchase';
import type { Goal } from '@/core/features/goals/records';
import { shortDate } from '@/core/basics/time/dayLabels';
import { router } from '@/src/navigation/router';
import { useLedger } from '@/src/store/budget';
import { useMoney } from '@/src/store/profile';
import { useToday } from '@/src/store/today';
import { PaceCard } from './PaceCard';

/** Where a goal stands, with what can be done next. */
export function GoalStanding({ goal }: { goal: Goal }): ReactElement {
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const { id } = goal;
  const purchase = purchaseOf(ledger, id);

  async function undoPurchase(): Promise<void> {
    const body =
      'The money goes back into this goal. An expense that you typed for it, or a bank charge, stays as spending.';
    if (!(await confirm({ title: 'Undo this purchase?', body, yes: 'Undo it' }))) return;
    if (await act('goal.undoPurchase', { id })) showToast('The money is back in this goal');
  }

  if (purchase) {
    return (
      <Notice
        icon="trophy-outline"
        title="Bought it!"
        body={`${money(purchase.amountCents)} on ${shortDate(purchase.date, today)}. The trophy is yours to keep.`}
      >
        <Button small kind="secondary" label="Undo purchase" onPress={() => void undoPurchase()} />
      </Notice>
    );
  }
  if (goal.status === 'archived') {
    return (
      <Notice
        icon="archive-outline"
        title="Archived"
        body="Its money counts as unassigned until you bring it back."
      >
        <Button
          small
          label="Bring it back"
          onPress={() => void act('goal.archive', { id, archived: false })}
        />
      </Notice>
    );
  }

  const isReached = goal.status === 'completed';
  const hasMoney = goalProgress(ledger, goal).savedCents > 0;
  const buy = (): void => router.navigate('/goal-purchase', { id });
  const open = (move: 'add' | 'take') => (): void => router.navigate('/goal-entry', { goalId: id, move });
  return (
    <Column>
      <Row wrap gap="sm">
        {isReached ? (
          <Button icon="bag-check-outline" label="Bought it" style={styles.action} onPress={buy} />
        ) : (
          <Button icon="add" label="Add money" style={styles.action} onPress={open('add')} />
        )}
        {hasMoney && (
          <Button kind="secondary" label="Take back" style={styles.action} onPress={open('take')} />
        )}
      </Row>
      {isReached ? (
        <Notice
          icon="trophy-outline"
          title="You did it!"
          body="It’s in your Trophy Case. The money stays set aside until you buy it."
        />
      ) : (
        <PaceCard goal={goal} />
      )}
      {!isReached && hasMoney && (
        <Button kind="quiet" icon="bag-check-outline" label="Bought it already" onPress={buy} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
