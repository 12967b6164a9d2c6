import * as Haptics from 'expo-haptics';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { playPayday } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { press, renderApp, screen, type } from '@/src/testing/renderApp';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  NotificationFeedbackType: {},
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

function paidBudget() {
  const budget = testBudget();
  budget.earn(50_000);
  return budget;
}

async function checkAll() {
  for (const bucket of BUCKETS) await press(`move-${bucket}`);
}

beforeEach(() => jest.clearAllMocks());

test('a paycheck is celebrated, and its last move plays the streak with its badges', async () => {
  await renderApp();
  await press('log-paycheck');
  await type('amount', '500');
  await press('submit');
  await screen.findByText('4 moves to make');
  await press('celebration-done');
  await checkAll();
  await screen.findByText('First paycheck');
  expect(screen.getByText('Your streak is lit!')).toBeTruthy();
  await press('celebration-done');
  expect(screen.queryByTestId('celebration-done')).toBeNull();
  expect(screen.getByTestId('streak-count')).toHaveTextContent('1');
  expect(Haptics.impactAsync).toHaveBeenCalled();
});

test('with celebrations and haptics off, a badge is only a note', async () => {
  const budget = paidBudget();
  budget.run('game.setChoices', { celebrations: 'off', haptics: false });
  await renderApp({ budget });
  await checkAll();
  await screen.findByTestId('badge-note');
  expect(screen.queryByTestId('celebration-done')).toBeNull();
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
});

test('a reset shows the best streak and the way back', async () => {
  const budget = testBudget();
  for (const after of [0, 3, null]) playPayday(budget, { after });
  await renderApp({ budget, url: '/streak' });
  await screen.findByText('Fresh start');
  for (const words of ['2 paydays', 'Missed', 'Log a paycheck']) expect(screen.getByText(words)).toBeTruthy();
  await press(/^All achievements/);
  await press('4-payday streak, locked, 0 of 4');
  await screen.findByText('Finish your moves 4 paydays in a row.');
});

test('a leftover that was put away is named among the payday’s moves', async () => {
  const budget = paidBudget();
  budget.spend(5_000);
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'save' });
  await renderApp({ budget });
  expect(await screen.findByText('Also move the $200 left from before to savings.')).toBeOnTheScreen();
});

test('moves left unchecked stay on Home after their 7 days, and can still be made', async () => {
  const budget = paidBudget();
  budget.today = '2027-01-16';
  await renderApp({ budget });
  await screen.findByText('4 moves still to make');
  await press('See moves');
  await press('Move $100 to savings');
  await press('Back');
  expect(await screen.findByText('3 moves still to make')).toBeOnTheScreen();
});

test('Extra Money moves that were left for months can still be checked off', async () => {
  const budget = testBudget();
  budget.earn(3_000, { kind: 'side_gig' });
  budget.today = '2027-04-01';
  await renderApp({ url: '/moves', budget });
  await press('Show older unchecked moves');
  await press(/^Done all/);
  expect(await screen.findByText('All moves done')).toBeOnTheScreen();
});
