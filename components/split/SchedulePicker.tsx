import type { ReactElement } from 'react';
import { SegmentField } from '@/components/ui/Chips';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { OptionCard } from '@/components/ui/OptionCard';
import {
  PAY_FREQUENCIES,
  PAY_FREQUENCY_NAMES,
  type PayFrequency,
  type PaySchedule,
} from '@/core/features/jobs/schedule';

const LOOKS: Record<PayFrequency, { icon: IconName; caption: string }> = {
  weekly: { icon: 'today-outline', caption: 'Like every Friday' },
  biweekly: { icon: 'repeat-outline', caption: 'Like every other Friday' },
  semimonthly: { icon: 'calendar-outline', caption: 'On two set dates, like the 15th and the last day' },
  monthly: { icon: 'calendar-number-outline', caption: 'On the same date each month' },
  varies: { icon: 'shuffle-outline', caption: 'Tips, babysitting, or no job right now' },
};

export const SEMIMONTHLY_OPTIONS = [
  { value: '15_and_last', label: '15th and last day' },
  { value: '1_and_15', label: '1st and 15th' },
] as const;

export function SchedulePicker({
  value,
  onChange,
}: {
  value: PaySchedule;
  onChange: (change: Partial<PaySchedule>) => void;
}): ReactElement {
  return (
    <Column gap="card">
      <Column gap="sm" role="radiogroup" aria-label="Pay frequency">
        {PAY_FREQUENCIES.map((payFrequency) => (
          <OptionCard
            key={payFrequency}
            {...LOOKS[payFrequency]}
            title={PAY_FREQUENCY_NAMES[payFrequency]}
            chosen={payFrequency === value.payFrequency}
            onPress={() => onChange({ payFrequency })}
          />
        ))}
      </Column>
      {value.payFrequency === 'semimonthly' && (
        <SegmentField
          label="Which dates?"
          options={SEMIMONTHLY_OPTIONS}
          value={value.semimonthlyDays}
          onChange={(semimonthlyDays) => onChange({ semimonthlyDays })}
        />
      )}
    </Column>
  );
}
