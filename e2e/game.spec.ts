import { readFileSync } from 'node:fs';
import {
  button,
  expectSafeToSpend,
  logPaycheck,
  openSample,
  savePaycheck,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { audit } from './support/audit';
import { celebrationDone, checkMoves, expectStreak, runningAnimations } from './support/game';
import { expect, test } from './support/test';

test('check 4: checking all four moves raises the streak and earns the first paycheck', async ({
  page,
  server,
  newDevice,
}) => {
  const email = await signUp(page, server);
  await logPaycheck(page, '500');
  await expectSafeToSpend(page, '$250.00');
  await expectStreak(page, 0);
  await checkMoves(page);
  await expect(page.getByTestId('celebration').getByText('First paycheck')).toBeVisible();
  await celebrationDone(page).click();
  await expectStreak(page, 1);

  // A mis-tap can be undone, and doing it again replays nothing.
  await page.getByTestId('move-goals').click();
  await expectStreak(page, 0);
  await checkMoves(page, ['goals']);
  await expectStreak(page, 1);
  await expect(celebrationDone(page)).toBeHidden();

  await page.goto('/achievements');
  await expect(page.getByTestId('badge-first_paycheck')).toHaveAccessibleName(/^First paycheck, Earned/);

  const newPhone = await newDevice();
  await signIn(newPhone, server, email);
  await expectStreak(newPhone, 1);
  await expect(celebrationDone(newPhone).or(newPhone.getByTestId('badge-note'))).toBeHidden();
});

test('a tap skips the payday animation, and a restart does not repeat it', async ({ page, server }) => {
  await signUp(page, server);
  await savePaycheck(page, '40');
  await expect(page.getByText('4 moves to make')).toBeAttached();
  await page.getByTestId('celebration').click({ position: { x: 10, y: 10 } });
  expect(await runningAnimations(page)).toBe(0);
  await expect(page.getByTestId('celebration')).toContainText('$20.00');
  await page.reload();
  await expectSafeToSpend(page, '$20.00');
  await expect(celebrationDone(page)).toBeHidden();
});

test('Reduce Motion gets a still celebration', async ({ page, server }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signUp(page, server);
  await savePaycheck(page, '500');
  await expect(page.getByText('4 moves to make')).toBeVisible();
  expect(await runningAnimations(page)).toBe(0);
  await audit(page, 'a still celebration');
});

test('the sample account has its badges, and replays nothing', async ({ page }) => {
  await openSample(page);
  await expectStreak(page, 5);
  await button(page, 'Streak: 5 paydays').click();
  await expect(page.getByText('Open · 2 of 4 · 4 days left')).toBeVisible();
  await page.getByRole('button', { name: /^All achievements/ }).click();
  await expect(page.getByRole('button', { name: /^4-payday streak, Earned/ }).last()).toBeVisible();
  await expect(celebrationDone(page).or(page.getByTestId('badge-note'))).toBeHidden();
});

test('Home shows the buckets and one card without scrolling, and the card swipes', async ({ page }) => {
  await openSample(page);
  const tabBar = await page.getByRole('tablist').boundingBox();
  const dots = await button(page, /^Card 1 of/).boundingBox();
  expect(dots.y + 16).toBeLessThan(tabBar.y);
  await page.getByTestId('check-in-answer').click();
  await expect(page.getByText('Challenge met!')).toBeVisible();
  await celebrationDone(page).click();
  await expect(page.getByText('Checked in', { exact: true })).toBeInViewport();
  await expect(page.getByTestId('move-goals')).not.toBeInViewport();
  await button(page, 'See my progress').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('move-goals')).toBeInViewport({ ratio: 1 });
});

test('a recap is saved as a picture', async ({ page }) => {
  await openSample(page);
  await button(page, 'See my recap').click();
  await button(page, 'Share this recap').click();
  await expect(page.getByTestId('share-picture')).not.toContainText('$');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Share picture').click(),
  ]);
  expect(readFileSync(await download.path()).toString('latin1', 1, 4)).toBe('PNG');
});

test('on a small phone the celebration ends on its figure, and a badge’s note covers no field', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await signUp(page, server);
  await button(page, 'Extra Money').click();
  await page.getByTestId('amount').fill('20');
  await submit(page);
  await celebrationDone(page).click();
  await button(page, /^Done all/).click();
  await page.getByTestId('log-paycheck').click();
  const [note, field] = await Promise.all(
    ['badge-note', 'amount'].map((id) => page.getByTestId(id).boundingBox()),
  );
  expect(note.y + note.height).toBeLessThan(field.y);
  await page.getByTestId('amount').fill('500');
  await submit(page);
  await expect(page.getByTestId('celebration').getByText(/^\$2[56]0\.00$/)).toBeInViewport({ ratio: 1 });
});

test.describe('with a moving clock', () => {
  test.use({ startTime: '2027-01-08T15:00:00Z', timezoneId: 'UTC' });

  test('day 7 counts and day 8 resets', async ({ page, server, travelTo }) => {
    await signUp(page, server);
    await logPaycheck(page, '500');
    await travelTo('2027-01-15T23:00:00Z');
    await expect(page.getByText('Last day')).toBeVisible();
    await checkMoves(page);
    await celebrationDone(page).click();
    await logPaycheck(page, '500');
    await expectStreak(page, 1);
    await travelTo('2027-01-23T00:01:00Z');
    await expectStreak(page, 0);
    await button(page, 'Streak: 0 paydays').click();
    await expect(page.getByText('Fresh start')).toBeVisible();
  });
});
