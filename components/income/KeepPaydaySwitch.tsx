import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/List';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Day } from '@/core/basics/time/day';
import { weekdayDate } from '@/core/basics/time/dayLabels';
import { useToday } from '@/src/store/today';

interface KeepPaydaySwitchProps {
  payday: Day;
  value: boolean;
  onChange: (keeps: boolean) => void;
}

export function KeepPaydaySwitch({ payday, ...choice }: KeepPaydaySwitchProps): ReactElement {
  return (
    <ListCard>
      <SwitchRow
        icon="calendar-outline"
        label={`Keep ${weekdayDate(payday, useToday())} as payday`}
        hint="If this was a bonus, or came on an odd day"
        {...choice}
      />
    </ListCard>
  );
}
