import { runBackgroundTasks } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import '@/index';
import { importInto, putAccounts } from '@/core/features/bank/testing/linkedBudget';
import { checkMoves } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { SIGNED_OUT_SNAPSHOT } from '@/core/whole/widgets/snapshot';
import { http } from '@/src/api/http';
import { wantBackgroundRuns } from '@/src/platform/backgroundTask';
import { secrets } from '@/src/platform/secrets';
import { widgetHost } from '@/src/platform/widgets';
import { signOut } from '@/src/store/session';
import { pass, scheduled } from '@/src/testing/device';
import { act, renderApp, screen } from '@/src/testing/renderApp';
import { Failure, standInServer } from '@/src/testing/standInServer';

jest.mock('@/src/platform/widgets', () => ({ widgetHost: { show: jest.fn(async () => {}) } }));

const [SUCCESS, FAILED] = [1, 2];
const shown = () => widgetHost.show.mock.lastCall[0].timelines.safe[0];
const announcements = () =>
  Notifications.scheduleNotificationAsync.mock.calls.filter(([{ trigger }]) => !trigger.date);

const pay = (date) => ({ bankTxnId: date, amountCents: 50_000, date, descriptor: 'CORNER MARKET PAYROLL' });
const payday = (server) => server.change((rows) => importInto(rows, [pay('2027-01-22')]));

/** Paid on Jan 8 into a linked account, and then the app's screens are gone. */
async function leaveTheApp() {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  AppState.currentState = 'active';
  const server = await renderApp({
    budget,
    prepare: (standIn) =>
      standIn.change((rows) => (putAccounts(rows), importInto(rows, [pay('2027-01-08')]))),
  });
  await pass(1_000);
  screen.unmount();
  AppState.currentState = 'background';
  jest.clearAllMocks();
  return server;
}

async function wakeAt(date, hour) {
  jest.setSystemTime(new Date(2027, 0, date, hour));
  return runBackgroundTasks();
}

// First, while nothing in this file has opened a session.
test('started by the system with the app never shown, it signs in from storage and fills the widgets', async () => {
  const [budget, server] = [testBudget(), standInServer()];
  checkMoves(budget, budget.earn(50_000));
  jest.useFakeTimers({ advanceTimers: true });
  http.defaults.adapter = server.adapter;
  await secrets.write('session', JSON.stringify(server.signIn('maya@example.com')));
  budget.history.forEach(server.run);
  await wantBackgroundRuns(true);

  expect(await wakeAt(10, 9)).toEqual([SUCCESS]);
  expect(shown()).toMatchObject({ from: '2027-01-10', home: { figure: '$250' } });
  expect(await scheduled()).toEqual(['Jan 22 16h /log-income']);
});

test('with no screen, it brings in another device’s entry, and moves the widgets and reminders on', async () => {
  const server = await leaveTheApp();
  const other = testBudget({ today: '2027-01-10' });
  other.run('bill.add', {
    id: other.newId(),
    name: 'Phone',
    amountCents: 4_000,
    dueDay: 12,
    recurring: true,
  });
  server.run({ ...other.history.at(-1), id: other.newId().replace(/^./, 'f') });

  expect(await wakeAt(10, 9)).toEqual([SUCCESS]);
  expect(shown()).toMatchObject({ from: '2027-01-10', home: { figure: '$210' } });
  expect(await scheduled()).toEqual(['Jan 11 17h /bills', 'Jan 22 16h /log-income']);
});

test('offline, it still turns the day', async () => {
  (await leaveTheApp()).online = false;
  expect(await wakeAt(10, 9)).toEqual([FAILED]);
  expect(shown()).toMatchObject({ from: '2027-01-10', home: { figure: '$250' } });
});

test('a found paycheck is announced once and not at night, and the 4 pm reminder then leads to its split', async () => {
  const server = await leaveTheApp();
  jest.setSystemTime(new Date(2027, 0, 22, 3));
  payday(server);
  await wakeAt(22, 3);
  expect(announcements()).toEqual([]);
  await wakeAt(22, 9);
  await wakeAt(22, 10);
  expect(announcements()).toMatchObject([
    [{ content: { title: 'Your paycheck is in', data: { route: '/' } } }],
  ]);
  expect(await scheduled()).toContain('Jan 22 16h /');
  expect(await scheduled()).not.toContain('Jan 22 16h /log-income');
});

test('announced in the afternoon, it is that day’s one reminder', async () => {
  const server = await leaveTheApp();
  jest.setSystemTime(new Date(2027, 0, 22, 15));
  payday(server);
  await wakeAt(22, 15);
  expect(announcements()).toHaveLength(1);
  expect((await scheduled()).filter((each) => each.startsWith('Jan'))).toEqual([]);
});

test('a session that was ended elsewhere clears the widgets and reminders', async () => {
  const server = await leaveTheApp();
  server.routes['POST /sync'] = () => new Failure(401, { message: 'Sign in again.' });
  await wakeAt(10, 9);
  expect(widgetHost.show).toHaveBeenLastCalledWith(SIGNED_OUT_SNAPSHOT);
  expect(await scheduled()).toEqual([]);
});

test('signing out takes the task off the system’s list', async () => {
  await renderApp();
  await act(() => signOut());
  expect(await runBackgroundTasks()).toEqual([]);
});
