import type { ReactElement } from 'react';
import { addDays, type Day } from '@/core/basics/time/day';
import { friendlyDate } from '@/core/basics/time/dayLabels';
import { Chip } from './Chips';
import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

interface DateFieldProps extends Omit<FieldProps<Day>, 'value'> {
  value: Day | null;
  today: Day;
  /** `past` offers Today and Yesterday, and stops at today. `future` starts at today. */
  range?: 'past' | 'future' | 'any';
  /** One more past day to offer. */
  likely?: Day | null;
  /** Offers "No date". */
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  today,
  range = 'past',
  likely,
  onClear,
  ...frame
}: DateFieldProps): ReactElement {
  const shortcuts = range === 'past' ? [...new Set([today, addDays(today, -1), likely ?? today])] : [];
  return (
    <Field {...frame}>
      <Row wrap gap="sm">
        {onClear && <Chip label="No date" chosen={!value} onPress={onClear} />}
        {shortcuts.map((day) => (
          <Chip
            key={day}
            label={friendlyDate(day, today)}
            chosen={value === day}
            onPress={() => onChange(day)}
          />
        ))}
        <DatePicker
          label={frame.label}
          value={value}
          onChange={onChange}
          today={today}
          min={range === 'future' ? today : undefined}
          max={range === 'past' ? today : undefined}
          chosen={!!value && !shortcuts.includes(value)}
        />
      </Row>
    </Field>
  );
}
