import type { ReactElement } from 'react';
import { addDays, type Day } from '@/core/time/day';
import { Chip } from './Chips';
import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

interface DateFieldProps extends Omit<FieldProps<Day>, 'value'> {
  value: Day | null;
  today: Day;
  /** `past` offers Today and Yesterday, and stops at today. `future` starts at today. */
  range?: 'past' | 'future' | 'any';
  /** Offers "No date". */
  onClear?: () => void;
}

export function DateField({
  value,
  onChange,
  today,
  range = 'past',
  onClear,
  ...frame
}: DateFieldProps): ReactElement {
  const shortcuts = Object.entries(range === 'past' ? { Today: today, Yesterday: addDays(today, -1) } : {});
  return (
    <Field {...frame}>
      <Row wrap gap="sm">
        {onClear && <Chip label="No date" chosen={!value} onPress={onClear} />}
        {shortcuts.map(([label, day]) => (
          <Chip key={label} label={label} chosen={value === day} onPress={() => onChange(day)} />
        ))}
        <DatePicker
          label={frame.label}
          value={value}
          onChange={onChange}
          today={today}
          min={range === 'future' ? today : undefined}
          max={range === 'past' ? today : undefined}
          chosen={!!value && !shortcuts.some(([, day]) => day === value)}
        />
      </Row>
    </Field>
  );
}
