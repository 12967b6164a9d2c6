import {
  addExpense,
  button,
  expectBuckets,
  expectSafeToSpend,
  logPaycheck,
  openFromMore,
  openTab,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { expect, test } from './support/test';

test('check 1: a Balanced 500 splits 250/100/75/75, and 250 is safe to spend', async ({ page, server }) => {
  await signUp(page, server);
  await expect(page.getByText('Log your first paycheck')).toBeVisible();
  await logPaycheck(page, '500');
  await expectBuckets(page, ['$250.00', '$100.00', '$75.00', '$75.00']);
  await expectSafeToSpend(page, '$250.00');
  await page.reload();
  await expectSafeToSpend(page, '$250.00');
});

test('check 2: custom percentages totalling 95 cannot be saved', async ({ page, server }) => {
  await signIn(page, server);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Custom/ }).click();
  await page.getByLabel('Spend percent').fill('45');
  await expect(page.getByText('must total 100')).toBeVisible();
  await expect(button(page, 'Save split')).toBeDisabled();
  await page.getByLabel('Save percent').fill('25');
  await submit(page);
  await button(page, 'Continue').click();
  await button(page, 'Start budgeting').click();
  await logPaycheck(page, '100');
  await expectBuckets(page, ['$45.00', '$25.00', '$15.00', '$15.00']);
});

test('check 3: 333.33 at Saver sums exactly, with the leftover in Save', async ({ page, server }) => {
  await signUp(page, server, { personality: 'Saver' });
  await logPaycheck(page, '333.33');
  await expectBuckets(page, ['$99.99', '$133.36', '$49.99', '$49.99']);
});

test('check 12: an expense added offline reaches a second device', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const email = await signUp(page, server);
  await context.setOffline(true);
  await logPaycheck(page, '500');
  await addExpense(page, '12.50', 'Taco truck');
  await expectSafeToSpend(page, '$237.50');
  await expect(button(page, /not sent yet/)).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, /not sent yet/)).toBeHidden();
  const second = await newDevice();
  await signIn(second, server, email);
  await expectSafeToSpend(second, '$237.50');
  await openTab(second, 'Activity');
  await expect(button(second, /^Taco truck, Other/)).toHaveCount(1);
});

test('opens again with no network, with what was unsent', async ({ page, context, server }) => {
  await signUp(page, server);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await logPaycheck(page, '500');
  await page.reload();
  await expectSafeToSpend(page, '$250.00');
  await openFromMore(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText(/changes? not sent yet/)).toBeVisible();
});

test('a double tap saves once', async ({ page, server }) => {
  await signUp(page, server);
  await page.getByTestId('add-expense').click();
  await page.getByTestId('amount').fill('5');
  await page.getByTestId('merchant').fill('Boba');
  await page.getByTestId('submit').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expectSafeToSpend(page, 'over by $5.00');
});

test('edits, deletes and undoes from Activity, and asks before dropping an edit', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await addExpense(page, '20', 'Thrift Barn');
  await openTab(page, 'Activity');
  await page.getByLabel('Search activity').fill('thrift');
  await expect(button(page, /^Paycheck,/)).toBeHidden();

  await button(page, /^Thrift Barn, Other/).click();
  await page.getByTestId('amount').fill('25');
  await page.getByRole('radio', { name: 'Shopping' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await submit(page);
  await button(page, /^Thrift Barn, Shopping.*25\.00/).click();
  await button(page, 'Delete expense').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Undo').click();
  await openTab(page, 'Home');
  await expectSafeToSpend(page, '$225.00');

  await page.getByTestId('add-expense').click();
  await page.getByTestId('merchant').fill('THRIFT barn');
  await expect(page.getByRole('radio', { name: 'Shopping' })).toBeChecked();
});

test('hides amounts, and keeps them hidden after a restart', async ({ page, server }) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await button(page, 'Hide amounts').click();
  await expectSafeToSpend(page, '$••••');
  await page.reload();
  await expectSafeToSpend(page, '$••••');
  await expect(page.getByText(/\$\d/)).toHaveCount(0);
});

test('a link leads to its screen through sign-in and onboarding', async ({ page, server }) => {
  await page.goto('/log-income');
  await signUp(page, server);
  await expect(page.getByRole('heading', { name: 'Log paycheck' })).toBeVisible();
  await button(page, 'Back').click();
  await expectSafeToSpend(page, '$0.00');
});

for (const [timezoneId, today, lastPayday] of [
  ['Pacific/Honolulu', '2027-01-07', '2026-12-24'],
  ['Pacific/Auckland', '2027-01-08', '2026-12-25'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId, startTime: '2027-01-08T05:00:00Z' });

    test('judges today on the user’s own calendar, and carries the leftover', async ({ page, server }) => {
      await signUp(page, server);
      await logPaycheck(page, '500', { date: lastPayday });
      await page.getByTestId('log-paycheck').click();
      await expect(page.getByLabel('Date', { exact: true })).toHaveValue(today);
      await button(page, '$500 · Paycheck').click();
      await page.getByRole('radio', { name: 'Save it' }).click();
      await page.getByLabel('Date', { exact: true }).fill('2027-01-09');
      await submit(page);
      await expect(page.getByText('That date is in the future')).toBeVisible();
      await button(page, 'Today').click();
      await submit(page);
      await page.getByTestId('celebration-done').click();
      await expectBuckets(page, ['$250.00', '$450.00', '$150.00', '$150.00']);
    });
  });
}

test('a screen that throws offers a way back, also when opened by its address', async ({ page, server }) => {
  await signUp(page, server);
  await page.route('**/api/family', (route) => route.fulfill({ json: {} }));
  await page.goto('/family');
  await button(page, 'Back to Home').click();
  await expectSafeToSpend(page, '$0.00');
});

test('a refusal scrolls into view in the room that a keyboard leaves', async ({ page, server }) => {
  await signUp(page, server);
  await page.setViewportSize({ width: 390, height: 440 });
  await page.getByTestId('log-paycheck').click();
  await page.getByLabel('Date', { exact: true }).fill('2099-01-01');
  await submit(page);
  await expect(page.getByText('Enter an amount.')).toBeInViewport();
  await page.getByTestId('amount').fill('500');
  await submit(page);
  await expect(page.getByText('That date is in the future')).toBeInViewport();

  await page.goto('/tabs');
  await button(page, 'Split expense').click();
  await submit(page);
  await expect(page.getByText('Enter an amount.')).toBeInViewport();
});
