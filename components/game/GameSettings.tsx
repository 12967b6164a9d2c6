import type { ReactElement } from 'react';
import { act } from '@/components/forms/act';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { optionsOf, SegmentField } from '@/components/ui/Chips';
import { ListCard } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { CELEBRATION_STYLES } from '@/core/features/game/records';
import type { GameChoices } from '@/core/features/game/settings';
import { useGameChoices } from '@/src/game/settings';

const STYLE_OPTIONS = optionsOf(CELEBRATION_STYLES, { full: 'Animated', still: 'Still', off: 'Off' });

const choose = (choices: Partial<GameChoices>): void => void act('game.setChoices', choices);

export function GameSettings(): ReactElement {
  const { celebrations, haptics } = useGameChoices();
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
      <ReminderSettings />
    </>
  );
}
