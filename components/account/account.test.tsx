import { files } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { NO_PLAN } from '@/core/features/plans/standing';
import { testBudget } from '@/core/testing/testBudget';
import { SIGNED_OUT_SNAPSHOT } from '@/core/whole/widgets/snapshot';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { secrets } from '@/src/platform/secrets';
import { widgetHost } from '@/src/platform/widgets';
import { run, syncNow } from '@/src/store/budget';
import { useSession } from '@/src/store/session';
import { act, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';
import { changeWidgetSettings } from '@/src/widgets/settings';

jest.mock('@/src/platform/widgets', () => ({ widgetHost: { show: jest.fn(async () => {}) } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class Entry {
    constructor(folder, name) {
      this.uri = `${folder.uri}/${name}`;
    }
    get exists() {
      return files.size > 0;
    }
    create() {}
    write = (text) => files.set(this.uri, text);
    delete = () => files.clear();
  }
  return { files, File: Entry, Directory: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const storedKeys = async () => (await deviceStorage.entries('')).map(([key]) => key);

/** Offline, with a paycheck that was sent and a lunch that was not. */
async function openWithUnsent(url) {
  const budget = testBudget();
  budget.earn(50_000);
  const server = await renderApp({ budget, url });
  server.online = false;
  const lunch = {
    amountCents: 1_250,
    date: budget.today,
    merchant: '=Lunch',
    bucket: 'spend',
    category: 'food',
  };
  await act(() => run('expense.add', { id: budget.newId(), ...lunch }));
  await pass(1_000);
  return server;
}

async function deleteIt() {
  await press('Delete my account');
  await screen.findByText(/can’t be undone.*the store keeps billing you/);
  await press('Delete for good');
}

test('export shares a CSV file offline, with what is not sent yet', async () => {
  await openWithUnsent('/settings');
  await press(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual(['file:///cache/export/teen-budget-2027-01-08.csv', 'text/csv']);
  expect(files.get(uri)).toContain('"Income",2027-01-08,"Paycheck",500.00');
  expect(files.get(uri)).toContain(`"Expense",2027-01-08,"'=Lunch",-12.50`);

  shareAsync.mockRejectedValueOnce(new Error('No space left'));
  await press(/^Export my data/);
  await screen.findByText(/couldn’t be shared/);
});

test('deleting clears the device, its widgets and its reminders, and nothing comes back', async () => {
  const server = await openWithUnsent('/settings');
  await act(() => changeWidgetSettings({ offered: true }));
  await press(/^Export my data/);
  await pass(1_000);
  expect(await storedKeys()).toEqual(
    expect.arrayContaining([/\/rows\//, /\/outbox\//, /\/widgets$/].map(expect.stringMatching)),
  );
  expect(await Notifications.getAllScheduledNotificationsAsync()).not.toEqual([]);

  // A sync that left before the deletion is answered after it.
  const answerSync = server.routes['POST /sync'];
  const held = [];
  server.routes['POST /sync'] = (body) =>
    new Promise((resolve) => held.push(() => resolve(answerSync(body))));
  server.routes['DELETE /api/account'] = () => ({ ok: true });
  server.online = true;
  void syncNow();
  await waitFor(() => expect(held).toHaveLength(1));

  await press(/^Delete account/);
  await deleteIt();
  await screen.findByText('This account was deleted');
  held[0]();
  await pass(60_000);

  expect(screen.getByTestId('email')).toBeTruthy();
  expect(await storedKeys()).toEqual([]);
  expect(await secrets.read('session')).toBeNull();
  expect(files.size).toBe(0);
  expect(widgetHost.show).toHaveBeenLastCalledWith(SIGNED_OUT_SNAPSHOT);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toEqual([]);
});

test('backing out, being offline or a server fault deletes nothing', async () => {
  const server = await openWithUnsent('/delete-account');
  const before = await storedKeys();
  await press('Delete my account');
  await press('Keep my account');
  expect(server.calls).not.toContain('DELETE /api/account');

  await deleteIt();
  await screen.findByText('Offline — try again');
  expect(await storedKeys()).toEqual(before);

  server.online = true;
  server.routes['DELETE /api/account'] = () => new Failure(500, { message: 'Something went wrong.' });
  await deleteIt();
  await screen.findByText('Something went wrong.');
  expect(useSession.getState().session).not.toBeNull();
});

test('a plan that renews is named, with the way to cancel it', async () => {
  const at = '2027-01-01T00:00:00.000Z';
  const term = {
    plan: 'solo',
    startedAt: at,
    expiresAt: '2027-02-01T00:00:00.000Z',
    isTrial: false,
    isRefunded: false,
  };
  const subscription = { ...term, store: 'play', renewsAs: 'solo', isRetrying: false, graceEndsAt: null };
  await renderApp({
    url: '/delete-account',
    prepare: (server) =>
      server.change((budget) =>
        budget.put('planStatuses', { ...NO_PLAN, id: budget.userId, subscription, updatedAt: at }),
      ),
  });
  await screen.findByText('Your Solo plan will keep billing');
  expect(screen.getByLabelText('Cancel plan')).toBeTruthy();
});
