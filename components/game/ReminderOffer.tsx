import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { act } from '@/components/forms/act';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { useGameChoices } from '@/src/game/settings';
import { askPermission, usePermission } from '@/src/reminders/permission';
import { useLedger } from '@/src/store/budget';
import { space } from '@/src/theme/scales';

/** Waits on Home from the first paycheck's celebration until it is answered. */
export function ReminderOffer(): ReactElement | null {
  const { paydayReminder, deadlineReminder } = useGameChoices();
  const permission = usePermission();
  const hasBeenPaid = paychecksInOrder(useLedger()).length > 0;
  if (permission !== 'unasked' || !hasBeenPaid || !(paydayReminder || deadlineReminder)) return null;

  const decline = (): Promise<boolean> =>
    act('game.setChoices', { paydayReminder: false, deadlineReminder: false });

  async function accept(): Promise<void> {
    if (await askPermission()) showToast('Reminders are on. You can change them in Settings.');
    // Android lets an app ask again after one refusal, which would be nagging.
    else if (usePermission.getState() === 'unasked') await decline();
  }

  return (
    <Card style={styles.offer}>
      <Column grow gap="xs" style={styles.words}>
        <Text variant="row">Payday reminders?</Text>
        <Text variant="caption" tone="muted">
          Just a nudge, never at night
        </Text>
      </Column>
      <Button small label="Turn on reminders" text="Turn on" onPress={() => void accept()} />
      <IconButton icon="close" tone="muted" label="No reminders" onPress={() => void decline()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.sm,
    paddingRight: 0,
  },
  words: { minWidth: 120, paddingRight: space.sm },
});
