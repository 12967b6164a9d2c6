import { render } from '@testing-library/react-native';
import { receiveLink } from 'expo-linking';
import RootLayout from '@/app/_layout';
import { testBudget } from '@/core/testing/testBudget';
import { navigationRef } from '@/src/navigation/router';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { secrets } from '@/src/platform/secrets';
import { syncNow } from '@/src/store/budget';
import { leave, signInWith, useSession } from '@/src/store/session';
import { act, expectSafe, press, renderApp, screen, waitFor } from '@/src/testing/renderApp';

const EMAIL = 'maya@example.com';

function paidAndSpent() {
  const budget = testBudget();
  budget.earn(50000);
  budget.spend(3000, { merchant: 'Record shop' });
  return budget;
}

it('shows a new device its progress, and no figure until it has every row', async () => {
  let sendLastPage;
  const held = new Promise((resolve) => (sendLastPage = resolve));
  const budget = paidAndSpent();
  await renderApp({
    budget: null,
    prepare({ routes, signIn, run }) {
      signIn(EMAIL);
      budget.history.forEach(run);
      const sync = routes['POST /sync'];
      routes['POST /sync'] = (request) => {
        if (request.cursor > 0) return held.then(() => sync(request));
        const whole = sync(request);
        return { ...whole, changes: whole.changes.slice(0, 2), cursor: 2, newest: 8, more: true };
      };
    },
  });
  await act(() => signInWith('/auth/verify', { email: EMAIL, code: '123456' }));
  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(screen.queryByTestId('safe-to-spend')).toBeNull();
  await act(async () => sendLastPage());
  await expectSafe('$220.00');
});

it('shows nothing while slow storage is read, and keeps the link and the app lock', async () => {
  await renderApp({ budget: paidAndSpent() });
  const session = await secrets.read('session');
  screen.unmount();
  await leave();
  await secrets.write('session', session);
  await deviceStorage.set('appLock', 'on');
  useSession.setState({ loaded: false });

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const { entries } = deviceStorage;
  const slow = jest
    .spyOn(deviceStorage, 'entries')
    .mockImplementation((prefix) =>
      prefix === 'appLock' ? entries(prefix) : held.then(() => entries(prefix)),
    );
  receiveLink('teenbudget://bucket/save');
  render(<RootLayout />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  expect(screen.queryByText(/./, { includeHiddenElements: true })).toBeNull();

  slow.mockRestore();
  await act(async () => answer());
  await screen.findByRole('heading', { name: 'Save' });
  expect(await deviceStorage.entries('appLock')).toHaveLength(1);
});

it('brings a hidden tab up to date when it is selected again', async () => {
  const budget = paidAndSpent();
  const server = await renderApp({ budget });
  await press('Activity');
  budget.spend(2000, { merchant: 'Cinema' });
  server.run(budget.history.at(-1));
  await act(syncNow);
  expect(await screen.findByLabelText('Split Cinema')).toBeOnTheScreen();
  await press('Home');
  await expectSafe('$200.00');
});
