import { within } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { Linking, StyleSheet } from 'react-native';
import { NO_PLAN } from '@/core/features/plans/standing';
import { testBudget } from '@/core/testing/testBudget';
import { queryClient } from '@/src/api/queryClient';
import { syncNow } from '@/src/store/budget';
import { act, currentRoute, openLink, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';
import { Failure } from '@/src/testing/standInServer';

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
    { plan: 'solo', period: 'month', price: '€4,49', micros: 4_490_000, trialDays },
    { plan: 'solo', period: 'year', price: '€39,99', micros: 39_990_000, trialDays },
    { plan: 'family', period: 'month', price: '€8,99', micros: 8_990_000, trialDays },
    { plan: 'family', period: 'year', price: '€59,99', micros: 59_990_000, trialDays },
  ];
  Object.assign(server.routes, {
    'GET /api/plans/shop': () => ({ hasBank: true, stores: ['test'] }),
    'GET /api/bank': () => ({ provider: 'sample' }),
    'GET /api/test-store/account': () => ({ offers, actions: [] }),
    'POST /api/test-store/purchases': () => ({ signed: { id: 'one', receipt: { store: 'app_store' } } }),
    'POST /api/plans/receipts': () => (setStatus(server, { subscription: trial() }), { outcome: 'active' }),
  });
}

const MOM = { linkId: '1', userId: 'mom', name: 'Mom', email: null, since: '', isAskedToPay: false };

test('a trial is bought at the store’s price, leads to linking, and sets its reminder', async () => {
  await renderApp({ url: '/paywall', prepare: openStore });
  expect(await screen.findByText('Then €4,49 a month until you cancel.')).toBeTruthy();
  expect(screen.getByTestId('trial-timeline')).toBeTruthy();
  await press('submit');
  await press('Approve');
  expect(await screen.findByTestId('link-bank')).toBeTruthy();
  await waitFor(async () => {
    const reminder = (await getAllScheduledNotificationsAsync()).find(({ identifier }) =>
      identifier.endsWith('trial/ending'),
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

test('the price that renews is the largest text, and a year shows its saving', async () => {
  await renderApp({ url: '/paywall', prepare: openStore });
  await press('Yearly, save 25%');
  expect(screen.getByText('Then €39,99 a year until you cancel.')).toBeTruthy();
  const sizeOf = (text) => StyleSheet.flatten(text.props.style).fontSize;
  const texts = within(screen.getByTestId('paywall')).getAllByText(/\w/);
  const largest = texts.filter((text) => sizeOf(text) === Math.max(...texts.map(sizeOf)));
  expect(largest.map(({ props }) => props.children)).toEqual(['€39,99', '€59,99']);
});

test('in the grace period, a change to Solo says that it starts now, and who loses cover', async () => {
  const failing = { isTrial: false, expiresAt: inDays(-1), isRetrying: true, graceEndsAt: inDays(15) };
  await renderApp({
    url: '/paywall',
    prepare(server) {
      openStore(server, null);
      setStatus(server, {
        subscription: trial({ ...failing, plan: 'family', renewsAs: 'family' }),
        teens: [{ id: 'maya', name: 'Maya', coveredElsewhereUntil: null }],
      });
    },
  });
  expect(await screen.findByLabelText('Update payment')).toBeTruthy();
  await press(/^Solo, €4,49/);
  expect(screen.getByText(/^Solo monthly starts now: €4,49 today.* It won’t cover Maya\.$/)).toBeTruthy();
});

test.each([
  ['no store', { hasBank: true, stores: [] }],
  ['no bank', { hasBank: false, stores: ['test'] }],
])('with %s nothing is sold or teased, and Bank leads to statement import', async (_, shop) => {
  await renderApp({
    url: '/paywall',
    prepare(server) {
      openStore(server);
      server.routes['GET /api/plans/shop'] = () => shop;
    },
  });
  expect(await screen.findByText('Plans can’t be bought in this version of the app')).toBeTruthy();
  expect(screen.queryByTestId('submit')).toBeNull();
  await openLink('/plan');
  expect(await screen.findByText('Free, with or without a plan')).toBeTruthy();
  expect(screen.queryByText(/See plans|linked bank/)).toBeNull();
  await openLink('/bank');
  expect(await screen.findByText(/^Bank linking isn’t available/)).toBeTruthy();
  expect(screen.queryByText(/Link bank|do the typing/)).toBeNull();
  await press(/^Import a statement/);
  expect(currentRoute().name).toBe('/import');
});

test('a teen asks a linked parent to pay', async () => {
  const parents = [{ ...MOM }];
  await renderApp({
    url: '/paywall',
    budget: testBudget({ role: 'teen' }),
    prepare(server) {
      openStore(server);
      server.routes['GET /api/family'] = () => ({ invites: [], teens: [], parents });
      server.routes['POST /api/family/links/1/ask-to-pay'] = () => void (parents[0].isAskedToPay = true);
    },
  });
  await press('Ask Mom to pay');
  expect(await screen.findByText('Asked. You’ll see their answer on Home.')).toBeTruthy();
});

test('cancelling opens the store’s own page, and offline a renewal is not called an end', async () => {
  const subscription = () => trial({ store: 'app_store', isTrial: false, expiresAt: inDays(1) });
  const server = await renderApp({
    url: '/plan',
    prepare: (server) => setStatus(server, { subscription: subscription() }),
  });
  await press(/^Cancel plan/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  server.online = false;
  jest.setSystemTime(new Date(inDays(1)));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(screen.getByText(/^Couldn’t check your plan\./)).toBeTruthy();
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
