import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { dateOf, dayOf } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';
import { useColors, useScheme } from '@/src/theme/theme';
import { Chip } from './Chips';
import type { DatePickerProps } from './DatePicker.types';

export function DatePicker({ value, onChange, today, min, max, chosen }: DatePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const scheme = useScheme();
  const colors = useColors();
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={chosen && value ? shortDate(value, today) : 'Pick a date'}
        chosen={chosen}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
      />
      {open && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={dateOf(value ?? today)}
          minimumDate={min ? dateOf(min) : undefined}
          maximumDate={max ? dateOf(max) : undefined}
          themeVariant={scheme}
          accentColor={colors.link}
          style={styles.calendar}
          onValueChange={(_event, date) => {
            // The iOS calendar also reports a turn of its month or year wheel, so its chip closes it.
            setOpen(Platform.OS === 'ios');
            onChange(dayOf(date));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { width: '100%' } });
