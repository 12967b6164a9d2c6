import { render } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState } from 'react-native';
import RootLayout from '@/app/_layout';
import { tabBudget } from '@/core/features/tabs/testing/tabBudget';
import { deviceStorage } from '@/src/platform/deviceStorage';
import { signOut } from '@/src/store/session';
import { act, openLink, press, renderApp, screen, type } from '@/src/testing/renderApp';

beforeEach(() => {
  AppState.addEventListener.mockClear();
  authenticateAsync.mockClear();
});

const appGoes = (state) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([event, heard]) => event === 'change' && heard(state)),
  );

async function leaveFor(seconds) {
  await appGoes('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await appGoes('active');
}

const refuseOnce = () => authenticateAsync.mockResolvedValueOnce({ success: false });

async function openWithLock() {
  await renderApp({ url: '/settings', budget: tabBudget() });
  await press(/^App lock/);
  expect(screen.getByLabelText(/^App lock/)).toBeChecked();
}

test('the switcher shows a cover in place of the budget, with no lock set', async () => {
  await renderApp();
  await appGoes('inactive');
  expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
  await leaveFor(3600);
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
  expect(screen.getByTestId('safe-to-spend')).toBeOnTheScreen();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a minute away locks the app over an open sheet, and unlocking brings back what was typed', async () => {
  await openWithLock();
  await openLink('/tabs');
  await press('Split expense');
  await type('amount', '33');
  await leaveFor(59);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);

  refuseOnce();
  await leaveFor(60);
  expect(screen.getByText('Your budget is locked')).toBeOnTheScreen();
  expect(screen.queryByTestId('amount')).toBeNull();
  expect(screen.queryByLabelText('Split expense')).toBeNull();
  await leaveFor(1);
  await press('Unlock');
  expect(await screen.findByTestId('amount')).toHaveDisplayValue('33');
});

test('the app starts locked, and opens on a phone whose passcode was removed', async () => {
  await openWithLock();
  refuseOnce();
  screen.unmount();
  render(<RootLayout />);
  await screen.findByText('Your budget is locked');
  expect(screen.queryByTestId('safe-to-spend')).toBeNull();
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
  await press('Unlock');
  expect(await screen.findByTestId('safe-to-spend')).toBeOnTheScreen();
});

test('the lock is set only by the phone’s owner, and ends at sign-out', async () => {
  await renderApp({ url: '/settings' });
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
  await press(/^App lock/);
  expect(screen.getByText(/Set a passcode/)).toBeOnTheScreen();
  refuseOnce();
  await press(/^App lock/);
  expect(await deviceStorage.entries('appLock')).toEqual([]);
  await press(/^App lock/);
  expect(await deviceStorage.entries('appLock')).toHaveLength(1);
  await act(signOut);
  expect(await deviceStorage.entries('appLock')).toEqual([]);
});
