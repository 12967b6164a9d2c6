import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { dateOf } from '@/core/basics/time/day';
import { act, fireEvent, press, screen } from './renderApp';

/** Opens a date field by its chip, and picks a day in the system's calendar. */
export async function pickDate(chip: string, day: string) {
  const date = dateOf(day);
  if (Platform.OS === 'ios') {
    await press(chip);
    return fireEvent(screen.getByTestId('date-picker'), 'change', {
      nativeEvent: { timestamp: date.getTime() },
    });
  }
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await press(chip);
  await act(async () => open.mock.lastCall[0].onValueChange({}, date));
  open.mockRestore();
}
