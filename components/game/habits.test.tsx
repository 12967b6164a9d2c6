import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { ACCENT_PALETTES } from '@/core/basics/look/styles';
import { checkMoves, playPayday } from '@/core/features/game/testing/playing';
import { testBudget } from '@/core/testing/testBudget';
import { press, renderApp, screen, waitFor } from '@/src/testing/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/picture.png' }));

function paidBudget() {
  const budget = testBudget();
  checkMoves(budget, budget.earn(50_000));
  return budget;
}

test('a check-in is one tap, fills the strip, and can be undone', async () => {
  await renderApp({ budget: paidBudget() });
  await press('Spent nothing');
  expect(screen.getByLabelText('1 of 14 days checked in')).toBeOnTheScreen();
  await press('Undo the check-in');
  expect(screen.getByLabelText('0 of 14 days checked in')).toBeOnTheScreen();
});

test('Done all finishes a payday, whose new flame can be worn on the spot', async () => {
  const budget = testBudget();
  budget.earn(50_000);
  await renderApp({ budget });
  await press(/^Done all/);
  await press('Use it: Blue flame');
  expect(screen.getByText('Blue flame is on')).toBeOnTheScreen();
  await press('celebration-done');
  expect(screen.getByTestId('move-goals')).toBeChecked();
});

test('a challenge is picked from three', async () => {
  await renderApp({ budget: paidBudget() });
  await press('See challenges');
  await press(/^Reach payday with \$25 left/);
  await press('submit');
  await press('Back');
  expect(await screen.findByText('$250 left so far · 13 days left')).toBeOnTheScreen();
});

test('a challenge that was met plays at the next check-in', async () => {
  const budget = paidBudget();
  budget.run('challenge.pick', { kind: 'no_spend', target: 2, category: null, endsOn: '2027-01-21' });
  budget.today = '2027-01-10';
  budget.spend(650);
  await renderApp({ budget });
  await press('That’s everything');
  expect(await screen.findByText('Challenge met!')).toBeOnTheScreen();
});

test('a recap is shared as a picture, with amounts only when they are added', async () => {
  const budget = paidBudget();
  budget.spend(20_000);
  budget.today = '2027-01-22';
  budget.earn(50_000, { leftoverChoice: 'save' });
  await renderApp({ budget });
  await press('See my recap');
  await screen.findByText('You kept');
  await press('Share this recap');
  const picture = await screen.findByTestId('share-picture');
  expect(picture).toHaveTextContent(/kept20%/);
  expect(picture).not.toHaveTextContent(/\$/);
  await press('Add amounts');
  expect(picture).toHaveTextContent(/kept\$50/);
  await press('Share picture');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith('file:///tmp/picture.png', expect.anything()));
});

test('a badge for a dollar total is shared without its amount', async () => {
  await renderApp({ budget: paidBudget(), url: '/share?badge=saved_100' });
  expect(await screen.findByTestId('share-picture')).not.toHaveTextContent(/100/);
  expect(screen.queryByText('$100', { includeHiddenElements: true })).toBeNull();
});

test('an accent that a level has unlocked recolours the app, and a locked one does not', async () => {
  const budget = testBudget();
  for (let payday = 0; payday < 4; payday += 1) playPayday(budget);
  await renderApp({ budget, url: '/looks' });
  await press('Ocean accent');
  await press('Berry accent unlocks at level 9');
  const { borderColor } = StyleSheet.flatten(screen.getByLabelText('Ocean accent').props.style);
  expect(borderColor).toBe(ACCENT_PALETTES.ocean.light.accent);
});
