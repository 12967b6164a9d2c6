import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import type { IconName } from '@/components/ui/Icon';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/components/ui/Toast';
import type { ReminderChoice } from '@/core/whole/reminders/candidates';
import { useGameChoices } from '@/src/game/settings';
import { notifier } from '@/src/platform/notifier';
import { askPermission, usePermission } from '@/src/reminders/permission';

const SWITCHES: [choice: ReminderChoice, icon: IconName, label: string, hint: string][] = [
  ['paydayReminder', 'cash-outline', 'Payday reminder', 'At 4 pm on payday, or when your bank sees your pay'],
  ['deadlineReminder', 'flame-outline', 'Streak reminder', 'Once, at 5 pm, if moves are running out of time'],
  ['billReminder', 'receipt-outline', 'Bill reminder', 'At 5 pm the day before a bill is due'],
  ['checkInReminder', 'moon-outline', 'Evening check-in', 'At 8 pm, less often if you skip it'],
];

function leadToSettings(): void {
  if (notifier.openSettings) void notifier.openSettings();
  else showToast('Allow notifications in your browser’s settings for this site.');
}

/** A switch reads On only when this device will really show the reminder. */
export function ReminderSettings(): ReactElement {
  const choices = useGameChoices();
  const permission = usePermission();

  async function change(choice: ReminderChoice, isOn: boolean): Promise<void> {
    if (choices[choice] !== isOn) await act('game.setChoices', { [choice]: isOn });
    if (permission === 'denied') leadToSettings();
    else if (permission === 'unasked') await askPermission();
  }

  return (
    <Section title="Notifications">
      <ListCard>
        {permission === 'denied' && (
          <ListRow
            icon="notifications-off-outline"
            title="Notifications are off"
            caption="Allow them in this device’s settings"
            onPress={leadToSettings}
          />
        )}
        {SWITCHES.map(([choice, icon, label, hint]) => (
          <SwitchRow
            key={choice}
            icon={icon}
            label={label}
            hint={hint}
            value={choices[choice] && permission === 'granted'}
            onChange={(isOn) => void change(choice, isOn)}
          />
        ))}
      </ListCard>
      <Footnote>One a day at most, with no amounts. Everything also shows on Home.</Footnote>
    </Section>
  );
}
