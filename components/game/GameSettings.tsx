import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { ListCard, ListRow } from '@/components/ui/List';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CELEBRATION_STYLES } from '@/core/features/game/records';
import type { GameChoices } from '@/core/features/game/settings';
import { useGameChoices } from '@/src/game/settings';
import { askPermission, usePermission } from '@/src/reminders/permission';

const STYLE_OPTIONS = optionsOf(CELEBRATION_STYLES, { full: 'Animated', still: 'Still', off: 'Off' });

const choose = (choices: Partial<GameChoices>): void => void act('game.setChoices', choices);

export function GameSettings(): ReactElement {
  const { celebrations, haptics, paydayReminder, deadlineReminder } = useGameChoices();
  const permission = usePermission();
  return (
    <>
      <Section title="Celebrations">
        <SegmentField
          label="Celebrations"
          hideLabel
          options={STYLE_OPTIONS}
          value={celebrations}
          onChange={(style) => choose({ celebrations: style })}
        />
        <ListCard>
          <SwitchRow
            icon="pulse-outline"
            label="Haptics"
            hint="A little buzz with each check"
            value={haptics}
            onChange={(isOn) => choose({ haptics: isOn })}
          />
        </ListCard>
      </Section>
      <Section title="Notifications">
        <ListCard>
          {permission === 'unasked' && (
            <ListRow
              icon="notifications-outline"
              title="Allow notifications"
              caption="This device can’t show reminders until you do"
              onPress={() => void askPermission()}
            />
          )}
          <SwitchRow
            icon="cash-outline"
            label="Payday reminder"
            hint="At 4 pm on the day you expect pay"
            value={paydayReminder}
            onChange={(isOn) => choose({ paydayReminder: isOn })}
          />
          <SwitchRow
            icon="flame-outline"
            label="Streak reminder"
            hint="Once, at 5 pm, if moves are about to run out of time"
            value={deadlineReminder}
            onChange={(isOn) => choose({ deadlineReminder: isOn })}
          />
        </ListCard>
        {permission === 'denied' && (
          <Footnote icon="notifications-off-outline">
            Notifications are off for this app in your device’s settings. Everything still shows on Home.
          </Footnote>
        )}
      </Section>
    </>
  );
}
