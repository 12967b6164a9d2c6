import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { changeReminderMemory } from '@/src/reminders/memory';
import { askPermission } from '@/src/reminders/permission';

const close = (): Promise<boolean> => changeReminderMemory({ isOfferClosed: true });

async function accept(): Promise<void> {
  if (await askPermission()) showToast('Reminders are on. You can change them in Settings.');
  // Android lets an app ask again after one refusal, which would be nagging.
  else await close();
}

/** Waits on Home from the first paycheck until it is answered. The answer is this device's alone. */
export function ReminderOffer(): ReactElement {
  return (
    <Notice icon="notifications-outline" title="Payday reminders?" body="One a day at most, never at night.">
      <Button small label="Turn on reminders" text="Turn on" onPress={() => void accept()} />
      <Button small kind="quiet" label="No reminders" onPress={() => void close()} />
    </Notice>
  );
}
