import DateTimePicker from '@react-native-community/datetimepicker';
import { dateOf } from '@/core/basics/time/day';
import { act, press, screen } from './renderApp';

/** Opens a date field by its chip, and picks a day in the system's calendar. */
export async function pickDate(chip: string, day: string) {
  await press(chip);
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, dateOf(day)));
}
