import { openURL } from 'expo-linking';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { NO_PLAN } from '@/core/features/plans/standing';
import { queryClient } from '@/src/api/queryClient';
import { syncNow } from '@/src/store/budget';
import { act, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(() => queryClient.clear());

const inDays = (count) => new Date(Date.now() + count * 86_400_000).toISOString();
const trial = (changes = {}) => ({
  store: 'test',
  plan: 'solo',
  startedAt: inDays(0),
  expiresAt: inDays(30),
  isTrial: true,
  isRefunded: false,
  renewsAs: 'solo',
  isRetrying: false,
  graceEndsAt: null,
  ...changes,
});
const setStatus = (server, status) =>
  server.change((budget) =>
    budget.put('planStatuses', { ...NO_PLAN, id: budget.userId, updatedAt: budget.at, ...status }),
  );

function openStore(server, trialDays = 30) {
  const offers = [
    { plan: 'solo', price: '€4,49', trialDays },
    { plan: 'family', price: '€8,99', trialDays },
  ];
  Object.assign(server.routes, {
    'GET /api/meta': () => ({ mode: 'local' }),
    'GET /api/test-store/account': () => ({ offers, actions: [] }),
    'POST /api/test-store/purchases': () => ({ signed: { id: 'one', receipt: { store: 'app_store' } } }),
    'POST /api/plans/receipts': () => (setStatus(server, { subscription: trial() }), { outcome: 'active' }),
  });
}

test('a trial is bought at the store’s price, and its reminder is set two days before the end', async () => {
  await renderApp({ url: '/paywall', prepare: openStore });
  expect(await screen.findByText('Then €4,49 a month until you cancel.')).toBeTruthy();
  expect(screen.getByTestId('trial-timeline')).toBeTruthy();
  await press('submit');
  await press('Approve');
  expect(await screen.findByText('30 days left in your free trial.')).toBeTruthy();
  await waitFor(async () => {
    const reminder = (await getAllScheduledNotificationsAsync()).find(
      ({ identifier }) => identifier === 'trial/ending',
    );
    expect((new Date(reminder.trigger.date) - Date.now()) / 86_400_000).toBeCloseTo(28, 1);
  });
});

test('someone who has had their trial sees no timeline, and a refused receipt is explained', async () => {
  const server = await renderApp({ url: '/paywall', prepare: (server) => openStore(server, null) });
  server.routes['POST /api/plans/receipts'] = () =>
    new Failure(409, { message: 'That plan belongs to another account.' });
  await press('Get Solo for €4,49 a month');
  await press('Approve');
  expect(await screen.findByText('That plan belongs to another account.')).toBeTruthy();
  expect(screen.queryByTestId('trial-timeline')).toBeNull();
});

test('a covered teen is asked before buying', async () => {
  const server = await renderApp({
    url: '/paywall',
    prepare(server) {
      openStore(server);
      setStatus(server, { covers: [{ id: 'mom', name: 'Mom', until: inDays(9) }] });
    },
  });
  expect(await screen.findByText('Covered by Mom. You pay nothing.')).toBeTruthy();
  await press('submit');
  await press('Not now');
  expect(screen.queryByLabelText('Approve')).toBeNull();
  expect(server.calls).not.toContain('POST /api/test-store/purchases');
});

test('a build with no store says so and sells nothing', async () => {
  await renderApp({ url: '/paywall' });
  expect(await screen.findByText('Plans can’t be bought in this version of the app')).toBeTruthy();
  expect(screen.queryByTestId('submit')).toBeNull();
});

test('cancelling opens the store’s own page, and offline the plan still ends on time', async () => {
  const subscription = () => trial({ store: 'app_store', isTrial: false, expiresAt: inDays(1) });
  const server = await renderApp({
    url: '/plan',
    prepare: (server) => setStatus(server, { subscription: subscription() }),
  });
  await press(/^Cancel plan/);
  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  server.online = false;
  jest.setSystemTime(new Date(inDays(1)));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText(/^Solo ended on Jan 9/)).toBeTruthy();
});

test('a banner that was put away does not hide the next one', async () => {
  const server = await renderApp({
    prepare: (server) => setStatus(server, { subscription: trial({ expiresAt: inDays(1) }) }),
  });
  expect(await screen.findByText('Your free trial ends tomorrow')).toBeTruthy();
  await press(/^Got it, hide this plan/);
  expect(screen.queryByTestId('plan-notice')).toBeNull();
  setStatus(server, {
    subscription: trial({ expiresAt: inDays(0), isRetrying: true, graceEndsAt: inDays(16) }),
  });
  await act(syncNow);
  expect(await screen.findByText('A plan payment didn’t go through')).toBeTruthy();
});
