import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { receiveLink } from 'expo-linking';
import RootLayout from '@/app/_layout';
import { testBudget } from '@/core/testing/testBudget';
import { http } from '@/src/api/http';
import { navigationRef } from '@/src/navigation/router';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { secrets } from '@/src/platform/secrets';
import { useBudget } from '@/src/store/budget';
import { leave, useSession } from '@/src/store/session';
import { refreshToday } from '@/src/store/today';
import { removeAll } from '@/src/sync/storage';
import { dateOf } from '@/core/basics/time/day';
import { standInServer } from './standInServer';

export { act, fireEvent, screen, waitFor };

/**
 * The whole app on a fresh device, at noon on `budget.today`, against the stand-in server.
 * The account holds what was done to `budget`; pass `budget: null` to start signed out.
 * `prepare(server)` runs before the app opens, to add routes or server-made rows.
 */
export async function renderApp({ url = '/', budget = testBudget(), prepare = (server) => {} } = {}) {
  await leave();
  // A new clock drops the last test's timers, so a sheet that it left closing finishes first.
  if ('clock' in setTimeout) jest.advanceTimersByTime(100);
  await removeAll(deviceStorage, '');
  useSession.setState({ loaded: false });

  const now = dateOf(budget?.today ?? '2027-01-08');
  jest.useFakeTimers({ now });
  const server = standInServer();
  http.defaults.adapter = server.adapter;
  if (budget) {
    await secrets.write('session', JSON.stringify(server.signIn('maya@example.com')));
    budget.history.forEach(server.run);
  }
  prepare(server);

  receiveLink(asLink(url));
  refreshToday();
  render(<RootLayout />);
  await waitFor(() => expect(budget ? useBudget.getState().ready : useSession.getState().loaded).toBe(true));
  // The first screen's code loads after a frame.
  await act(async () => jest.advanceTimersByTime(20));
  return server;
}

const asLink = (url: string) => (url.startsWith('/') ? `teenbudget://${url}` : url);

/** A link that arrives while the app is open. */
export const openLink = (url: string) => act(async () => receiveLink(asLink(url)));

/** The route on show, such as `{ name: '/bucket/:name', params: { name: 'save' } }`. */
export const currentRoute = () => navigationRef.getCurrentRoute();

/** Presses a control by its label or test id, and lets the work that it starts finish. */
export async function press(labelOrTestId: string | RegExp, nativeEvent = {}) {
  const control = await waitFor(
    () => screen.queryByTestId(labelOrTestId) ?? screen.getByLabelText(labelOrTestId),
  );
  await act(async () => fireEvent.press(control, { nativeEvent, timeStamp: Date.now() }));
}

export async function type(labelOrTestId: string, text: string) {
  const field = await waitFor(
    () => screen.queryByTestId(labelOrTestId) ?? screen.getByLabelText(labelOrTestId),
  );
  fireEvent.changeText(field, text);
}

export const expectSafe = (text: string) =>
  waitFor(() => expect(screen.getByTestId('safe-to-spend')).toHaveTextContent(text));
