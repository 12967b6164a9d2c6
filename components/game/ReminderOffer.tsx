import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { paychecksInOrder } from '@/core/features/income/incomes';
import { useGameChoices } from '@/src/game/settings';
import { askPermission, usePermission } from '@/src/reminders/permission';
import { useLedger } from '@/src/store/budget';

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
    <Notice icon="notifications-outline" title="Payday reminders?" body="Just a nudge, never at night.">
      <Button small label="Turn on reminders" text="Turn on" onPress={() => void accept()} />
      <Button small kind="quiet" label="No reminders" onPress={() => void decline()} />
    </Notice>
  );
}
