import { BUCKET_ICONS } from '@/components/buckets/bucketLook';
import { GOAL_LOOKS } from '@/components/goals/goalLook';
import { GOAL_ICONS } from '@/core/features/goals/records';
import { perBucket } from '@/core/features/buckets/buckets';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import { addGoal, paidBudget } from '@/core/whole/widgets/testing/situations';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { widgetHost } from '@/src/platform/widgets';
import { run, syncNow, useBudget } from '@/src/store/budget';
import { signOut } from '@/src/store/session';
import { changeAppState, pass } from '@/src/testing/device';
import { act, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';
import { ICONS } from '@/widgets/view/icons';

jest.mock('@/src/platform/widgets', () => ({ widgetHost: { show: jest.fn(async () => {}) } }));

const shown = () => widgetHost.show.mock.lastCall?.[0].timelines.safe[0];
const expectShown = (face) => waitFor(() => expect(shown()?.home).toMatchObject(face));

const ID = '3b241101-e2bb-4255-8caf-4136c566a962';
const lunch = {
  id: ID,
  amountCents: 1_000,
  date: '2027-01-08',
  merchant: 'Lunch',
  bucket: 'spend',
  category: 'food',
};

async function open(options = {}) {
  const server = await renderApp({ budget: paidBudget(), ...options });
  await expectShown({ figure: '$210', footer: { text: 'Payday in 14 days' } });
  widgetHost.show.mockClear();
  return server;
}

beforeEach(() => widgetHost.show.mockClear());

test('an entry and its undoing each reach the widgets, after the save and not during it', async () => {
  await open();
  await act(() => run('expense.add', lunch));
  expect(widgetHost.show).not.toHaveBeenCalled();
  await expectShown({ figure: '$200' });
  await act(() => run('expense.delete', { id: ID }));
  await expectShown({ figure: '$210' });
});

test('leaving the app straight after a save publishes at once', async () => {
  await open();
  await act(() => run('expense.add', lunch));
  await changeAppState('inactive');
  expect(shown().home.figure).toBe('$200');
});

test('a change from the server reaches them, and one that alters nothing is not written', async () => {
  const server = await open();
  await act(() => run('profile.edit', { displayName: 'Maya' }));
  await pass(20_000);
  expect(widgetHost.show).not.toHaveBeenCalled();

  server.run({ id: ID, name: 'expense.add', args: lunch, at: new Date().toISOString(), day: lunch.date });
  await act(() => syncNow());
  await expectShown({ figure: '$200' });
  expect(widgetHost.show).toHaveBeenCalledTimes(1);
});

test('midnight starts a new timeline', async () => {
  await open();
  jest.setSystemTime(new Date(2027, 0, 9));
  await pass(6_000);
  expect(shown()).toMatchObject({ from: '2027-01-09', home: { footer: { text: 'Payday in 13 days' } } });
});

test('signing out clears the figure without waiting', async () => {
  await open();
  await act(() => run('expense.add', lunch));
  await act(() => signOut());
  expect(shown().home.state).toBe('signedOut');
  await pass(2_000);
  expect(widgetHost.show).toHaveBeenCalledTimes(1);
});

test('a budget that has not loaded publishes nothing', async () => {
  const server = await open();
  server.online = false;
  await act(async () => useBudget.setState({ ready: false, ledger: ledgerOf([]) }));
  await pass(2_000);
  expect(widgetHost.show).not.toHaveBeenCalled();
});

test('a failed write is tried again at the next change', async () => {
  await open();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  widgetHost.show.mockRejectedValueOnce(new Error('The disk is full.'));
  await act(() => run('expense.add', lunch));
  await waitFor(() => expect(warn).toHaveBeenCalled());
  await act(() => run('profile.edit', { displayName: 'Maya' }));
  await waitFor(() => expect(widgetHost.show).toHaveBeenCalledTimes(2));
  warn.mockRestore();
});

test('the privacy switch hides amounts in the preview and on the widgets', async () => {
  await open({ url: '/widgets' });
  expect(await screen.findByLabelText(/^Medium widget. Safe to spend: \$210\./)).toBeTruthy();
  await press('Hide amounts on every widget');
  expect(screen.getByLabelText(/^Medium widget. Safe to spend: 84% left\./)).toBeTruthy();
  await expectShown({ figure: '84% left' });
});

test('Left today and the goal to show are chosen beside the previews', async () => {
  const budget = paidBudget();
  for (const name of ['First car', 'Concert']) addGoal(budget, name);
  await open({ url: '/widgets', budget });
  await press('Left today');
  expect(screen.getByLabelText(/^Medium widget. Left today: \$15\./)).toBeTruthy();
  await expectShown({ heading: 'Left today', figure: '$15' });
  await press('Goal');
  await press('Concert');
  expect(screen.getByLabelText(/^Medium widget. Concert: 40% saved/)).toBeTruthy();
  await waitFor(() => expect(widgetHost.show.mock.lastCall[0].timelines.goal[0].home.title).toBe('Concert'));
});

test('a switch that cannot be stored goes back, and says so', async () => {
  await open({ url: '/widgets' });
  const store = jest.spyOn(deviceStorage, 'set').mockRejectedValueOnce(new Error('The disk is full.'));
  await press('Hide amounts on every widget');
  expect(await screen.findByText('That didn’t save. Try again.')).toBeTruthy();
  expect(screen.getByLabelText('Hide amounts on every widget')).not.toBeChecked();
  store.mockRestore();
});

test('a bucket or a goal has the same icon on a widget as in the app', () => {
  expect(perBucket((bucket) => ICONS[bucket].ionicon)).toEqual(BUCKET_ICONS);
  for (const name of GOAL_ICONS) expect(ICONS[name].ionicon).toBe(GOAL_LOOKS[name].icon);
});
