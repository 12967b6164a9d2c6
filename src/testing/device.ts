// What the phone's system does around the app, through the stand-ins for its libraries.
import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { dayOf } from '@/core/basics/time/day';
import { shortDate } from '@/core/basics/time/dayLabels';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export const changeAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, hear] of AppState.addEventListener.mock.calls) if (event === 'change') hear(state);
  });

/** Sets the notification permission, and what the user will answer if the prompt is shown. */
export function grant(permission, { answer = permission } = {}) {
  const status = async () => ({ granted: permission === 'granted', canAskAgain: permission !== 'denied' });
  Notifications.getPermissionsAsync.mockImplementation(status);
  Notifications.requestPermissionsAsync.mockImplementation(() => ((permission = answer), status()));
}

/** Each waiting reminder, as "Jan 22 16h /log-income". One that is shown at once reads "now /". */
export const scheduled = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ trigger: { date }, content }) => {
    const when = date ? `${shortDate(dayOf(date), dayOf(date))} ${date.getHours()}h` : 'now';
    return `${when} ${content.data.route}`;
  });
