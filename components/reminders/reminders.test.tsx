import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { testBudget } from '@/core/testing/testBudget';
import { leave } from '@/src/store/session';
import { changeAppState, grant, pass, scheduled } from '@/src/testing/device';
import { act, currentRoute, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';

function paidBudget() {
  const budget = testBudget();
  budget.earn(50_000);
  return budget;
}

const BOTH = ['Jan 14 17h /moves', 'Jan 22 16h /log-income'];
const expectScheduled = (list) => waitFor(async () => expect(await scheduled()).toEqual(list));
const tapOn = (route) => ({ notification: { request: { content: { data: { route } } } } });

beforeEach(() => {
  jest.clearAllMocks();
  grant('granted');
});

test('reminders follow the moves, and are cancelled at sign-out', async () => {
  await renderApp({ budget: paidBudget() });
  await expectScheduled(BOTH);
  for (const bucket of BUCKETS) await press(`move-${bucket}`);
  await expectScheduled(['Jan 22 16h /log-income']);
  await act(() => leave());
  await expectScheduled([]);
});

test('a reminder opens its screen from a cold start, with Home behind it, and while the app is open', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/moves'));
  await renderApp({ budget: paidBudget() });
  await waitFor(() => expect(currentRoute()?.name).toBe('/moves'));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  await press('Back');
  expect(currentRoute().name).toBe('/');

  const [hear] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => hear(tapOn('/bills')));
  expect(currentRoute().name).toBe('/bills');
});

test('the prompt waits for a tap and for Android’s channel, and at 6 pm on day 6 gives one on day 7', async () => {
  grant('unasked', { answer: 'granted' });
  await renderApp({ budget: Object.assign(paidBudget(), { today: '2027-01-14' }) });
  jest.setSystemTime(new Date(2027, 0, 14, 18));
  await pass(1_000);
  const { requestPermissionsAsync: prompt, setNotificationChannelAsync: openChannel } = Notifications;
  expect(prompt).not.toHaveBeenCalled();
  await press('Turn on reminders');
  expect(openChannel.mock.invocationCallOrder[0]).toBeLessThan(prompt.mock.invocationCallOrder[0]);
  await expectScheduled(['Jan 15 17h /moves', 'Jan 22 16h /log-income']);
});

test('a reminder that was shown on day 6 is not shown again on day 7', async () => {
  await renderApp({ budget: paidBudget() });
  await expectScheduled(BOTH);
  jest.setSystemTime(new Date(2027, 0, 15, 9));
  await changeAppState('active');
  await expectScheduled(['Jan 22 16h /log-income']);
});

test.each(['No reminders', 'Turn on reminders'])(
  '“%s”, refused, ends the offer here and changes no other device',
  async (button) => {
    grant('unasked', { answer: 'unasked' });
    const server = await renderApp({ budget: paidBudget() });
    await press(button);
    await waitFor(() => expect(screen.queryByText('Payday reminders?')).toBeNull());
    await pass(20_000);
    expect(server.ledger().all('gameSettings')).toEqual([]);
    expect(await scheduled()).toEqual([]);
  },
);

test('denied, the switches read off and lead to the device’s settings, and allowed there, they come back', async () => {
  grant('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ budget: paidBudget(), url: '/settings' });
  await screen.findByText('Notifications are off');
  expect(screen.getByLabelText('Payday reminder')).not.toBeChecked();
  await press('Payday reminder');
  expect(openSettings).toHaveBeenCalledTimes(1);

  grant('granted');
  await changeAppState('active');
  await expectScheduled(BOTH);
  expect(screen.getByLabelText('Payday reminder')).toBeChecked();
  expect(screen.getByLabelText('Evening check-in')).not.toBeChecked();
  await press('Evening check-in');
  await waitFor(async () => expect((await scheduled())[0]).toBe('Jan 8 20h /'));
});
