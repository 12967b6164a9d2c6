import { addExpense, button, expectSafeToSpend, openTab, signUp } from './support/actions';
import { connectSampleBank, linkSampleBank } from './support/bank';
import { startTrial } from './support/plans';
import { expect, test } from './support/test';

test.use({ timezoneId: 'America/Chicago' });

test.beforeEach(async ({ page, server }) => {
  await signUp(page, server);
  await startTrial(page, 'solo');
});

async function syncNow(page) {
  await Promise.all([page.waitForResponse('**/api/bank/sync'), button(page, 'Sync now').click()]);
  await expect(button(page, 'Sync now')).toHaveAttribute('aria-busy', 'false');
}

async function splitFoundPaycheck(page) {
  await page.goto('/');
  await button(page, 'Split it').click();
  await page.getByTestId('celebration-done').click();
}

test('check 8: a transaction that the bank sends twice exists once', async ({ page }) => {
  await linkSampleBank(page);
  await syncNow(page);
  await splitFoundPaycheck(page);
  // Half of 412.60, less 6.45 and 12.40.
  await expectSafeToSpend(page, '$187.45');

  await page.goto('/activity');
  await expect(button(page, /^Taco Loco,/)).toHaveCount(1);
  await expect(button(page, /^Boba Barn,/)).toHaveCount(1);
  await expect(page.getByText(/transfer/i)).toHaveCount(0);
});

test('check 9: three monthly 9.99 debits make one new subscription', async ({ page }) => {
  await linkSampleBank(page);
  await page.goto('/bills');
  const found = page.getByTestId('found-subscription');
  await expect(found).toHaveCount(1);
  await expect(found).toContainText(/Tunebox.*Monthly.*\$9\.99/);

  await button(page, 'Keep Tunebox').click();
  await expect(found).toHaveCount(0);
  await expect(button(page, /^Tunebox,/).first()).toBeVisible();
});

test('a purchase that was typed too counts once, until it is separated', async ({ page }) => {
  await page.goto('/');
  await addExpense(page, '6.45', 'Bubble tea');
  await linkSampleBank(page);
  await splitFoundPaycheck(page);
  await expectSafeToSpend(page, '$187.45');

  await button(page, /^Bubble tea,/).click();
  await button(page, 'Separate them').click();
  await button(page, 'Count as two').click();
  await button(page, 'Back').click();
  await expectSafeToSpend(page, '$181.00');
});

test('a whole-dollar entry that may be a charge is asked about, in one list with a transfer', async ({
  page,
}) => {
  await page.goto('/');
  await addExpense(page, '6', 'Snack');
  await linkSampleBank(page);
  await splitFoundPaycheck(page);
  await expectSafeToSpend(page, '$181.45');

  await button(page, 'Check them').click();
  await button(page, 'Count it once').click();
  await button(page, 'Move it from Spend to Save').click();
  await button(page, 'Done').click();
  await expectSafeToSpend(page, '$107.45');
});

test('offline, the screen says so and keeps the accounts, which can be unlinked later', async ({
  page,
  context,
}) => {
  await linkSampleBank(page);
  await button(page, 'Back').click();
  await openTab(page, 'More');
  await button(page, /^Bank,/).click();
  await expect(button(page, 'Sync now')).toBeVisible();
  await button(page, 'Back').click();
  await context.setOffline(true);
  await button(page, /^Bank,/).click();
  await expect(page.getByText('Offline — try again')).toBeVisible();
  await expect(page.getByTestId('bank-savings')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Unlink Savings ••7730').click();
  await button(page, 'Unlink').click();
  await expect(page.getByTestId('bank-savings')).toBeHidden();
  await expect(page.getByTestId('bank-checking')).toBeVisible();
});

test.describe('as time passes', () => {
  test.use({ startTime: '2027-01-08T15:00:00Z' });

  test('a refusing bank keeps the figures and shows their age, and reconnecting catches up', async ({
    page,
    travelTo,
  }) => {
    await linkSampleBank(page);
    await page.getByRole('radio', { name: 'Refuse' }).click();
    await expect(page.getByTestId('bank-checking')).toContainText('Sync failed');
    await travelTo('2027-01-09T16:00:00Z');
    await splitFoundPaycheck(page);
    await expect(page.getByTestId('stale-bank')).toContainText('Updated 1 day ago');
    await expectSafeToSpend(page, '$187.45');

    await page.goto('/bank');
    await page.getByRole('radio', { name: 'Ask to sign in' }).click();
    await expect(page.getByTestId('bank-checking')).toContainText('Needs sign-in');
    await page.goto('/');
    await connectSampleBank(page, () => button(page, 'Reconnect').click());
    await expect(page.getByTestId('reconnect-bank')).toBeHidden();
    // The pending 12.40 posted as 14.40, and there is a new 3.25.
    await expectSafeToSpend(page, '$182.20');

    // Opening the app is enough: a 2.50 fare, and a friend's payment to place.
    await travelTo('2027-01-10T16:00:00Z');
    await page.reload();
    await expectSafeToSpend(page, '$179.70');
    await button(page, 'Check them').click();
    await expect(page.getByTestId('found-deposit')).toContainText('$15.00 came in');
  });
});
