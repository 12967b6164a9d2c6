import { Appearance, BackHandler, Modal, Platform } from 'react-native';
import { confirm } from '@/components/ui/Confirm';
import { showToast } from '@/components/ui/Toast';
import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { testBudget } from '@/core/testing/testBudget';
import { signOut } from '@/src/store/session';
import {
  act,
  currentRoute,
  fireEvent,
  openLink,
  press,
  renderApp,
  screen,
  type,
} from '@/src/testing/renderApp';

async function signIn() {
  await type('email', 'maya@example.com');
  await press('submit');
  await type('code', '123456');
  await press('submit');
}

describe('links', () => {
  test('one that arrives on Welcome waits for the sign-in, and not for the next one', async () => {
    await renderApp({
      budget: null,
      prepare(server) {
        server.signIn('maya@example.com');
        testBudget().history.forEach(server.run);
      },
    });
    await openLink('/bucket/save');
    await signIn();
    await screen.findByRole('heading', { name: 'Save' });
    await act(signOut);
    await signIn();
    await screen.findByTestId('safe-to-spend');
  });

  test('one to the same screen with other params shows those, and one to a tab closes what covers it', async () => {
    const budget = testBudget();
    budget.spend(500, { merchant: 'Boba' });
    budget.spend(900, { merchant: 'Cinema' });
    const [first, second] = (await renderApp({ budget })).ledger().all('transactions');
    await openLink(`/expense/${first.id}`);
    await openLink(`/expense/${second.id}`);
    expect(screen.getByTestId('merchant')).toHaveDisplayValue(second.merchant);
    await openLink('/goals');
    expect(currentRoute().name).toBe('/goals');
    expect(screen.queryByTestId('merchant', { includeHiddenElements: true })).toBeNull();
  });

  test.each(['/no-such-screen', '/bucket/nothing'])('%s leads Home', async (url) => {
    await renderApp({ url });
    expect(await screen.findByTestId('safe-to-spend')).toBeOnTheScreen();
  });
});

test('a second tap does not press what took the first one’s place, until the finger has had time to choose', async () => {
  const here = { pageX: 200, pageY: 780 };
  await renderApp({ url: '/settings' });
  await press('Terms', here);
  await press('Done', here);
  expect(currentRoute().name).toBe('/terms');
  act(() => jest.advanceTimersByTime(400));
  await press('Done', here);
  expect(currentRoute().name).toBe('/settings');
  await press('Terms', { pageX: 200, pageY: 700 });
  expect(currentRoute().name).toBe('/terms');
});

test('a toast and a question go with the person who signs out', async () => {
  await renderApp();
  let answer;
  act(() => {
    showToast('Deleted Boba.', () => {});
    answer = confirm({ title: 'Delete Sam?', body: '', yes: 'Delete' });
  });
  await act(signOut);
  expect(screen.queryByText('Deleted Boba.', { includeHiddenElements: true })).toBeNull();
  expect(await answer).toBe(false);
});

test('the keyboard and the system’s dialogs follow the chosen theme', async () => {
  const follow = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({ url: '/settings' });
  await press('Dark');
  expect(follow).toHaveBeenLastCalledWith('dark');
  await press('Match device');
  expect(follow).toHaveBeenLastCalledWith('unspecified');
});

if (Platform.OS === 'ios') {
  test('a question opens only after the sheet under it has gone', async () => {
    const showing = () =>
      screen.UNSAFE_getAllByType(Modal).flatMap(({ props }) => (props.visible ? props['aria-label'] : []));
    await renderApp({ url: '/tabs', budget: tabBudget() });
    await press('Split expense');
    await type('amount', '33');
    await press('Close');
    expect(showing()).toEqual([]);
    act(() => jest.advanceTimersByTime(100));
    expect(showing()).toEqual(['Leave without saving?']);
  });

  test('the calendar stays open while its month is turned', async () => {
    await renderApp({ url: '/add-expense' });
    await press('Pick a date');
    const timestamp = new Date(2026, 11, 8, 12).getTime();
    fireEvent(screen.getByTestId('date-picker'), 'change', { nativeEvent: { timestamp } });
    await screen.findByLabelText(/^Dec 8/);
    expect(screen.getByTestId('date-picker')).toBeOnTheScreen();
  });
} else {
  test('Android’s Back steps back through Welcome and Onboarding', async () => {
    const handlers = new Set();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const back = () =>
      act(async () => expect([...handlers].reverse().some((handler) => handler())).toBe(true));
    await renderApp({ budget: null });
    await press('Terms');
    await back();
    await type('email', 'maya@example.com');
    await press('submit');
    await screen.findByTestId('code');
    await back();
    await signIn();
    await screen.findByText(/^Step 1/);
    await press('submit');
    await screen.findByText(/^Step 2/);
    await back();
    expect(screen.getByText(/^Step 1/)).toBeOnTheScreen();
  });
}
