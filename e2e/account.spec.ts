import { readFile } from 'node:fs/promises';
import { startIdentityProvider } from '../server/storeSignIn/testing/identityProvider';
import {
  addExpense,
  button,
  expectSafeToSpend,
  logPaycheck,
  onboard,
  openFromMore,
  signIn,
  signUp,
} from './support/actions';
import { expect, test } from './support/test';

const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('teen-budget-planner'));
    return done(database.transaction('entries').objectStore('entries').getAllKeys());
  });

async function deleteAccount(page) {
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('the store keeps billing you');
  await button(page, 'Delete for good').click();
}

test('export downloads a spreadsheet offline, with what is not sent yet', async ({
  page,
  server,
  context,
}) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await context.setOffline(true);
  await addExpense(page, '12.50', '=Café');
  await openFromMore(page, 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export my data/).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^teen-budget-\d{4}-\d\d-\d\d\.csv$/);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Record",Date,.*\r\n"Income",[\d-]+,"Paycheck",500\.00,/);
  expect(csv).toContain(`"'=Café",-12.50,"Spend"`);
});

test('a deleted account stays deleted, whatever an old device still holds', async ({
  page,
  server,
  newDevice,
}) => {
  const email = await signUp(page, server);
  await logPaycheck(page, '500');
  const tablet = await newDevice();
  await signIn(tablet, server, email);
  await expectSafeToSpend(tablet, '$250.00');
  await tablet.route('**/sync', (route) => route.abort());
  await addExpense(tablet, '20', 'Cinema');

  await openFromMore(page, 'Settings');
  await button(page, /^Delete account/).click();
  await page.context().setOffline(true);
  await deleteAccount(page);
  await expect(page.getByText('Offline — try again')).toBeVisible();
  await page.context().setOffline(false);
  await deleteAccount(page);
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);

  await signUp(page, server, { email });
  await logPaycheck(page, '100');
  await tablet.unroute('**/sync');
  await tablet.reload();
  await expect(tablet.getByText('This account was deleted')).toBeVisible();
  await expect.poll(() => storedKeys(tablet)).toEqual([]);
  await signIn(tablet, server, email);
  await expectSafeToSpend(tablet, '$50.00');
});

const withGoogle = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async serverEnv({}, provide) {
    const standIn = await startIdentityProvider();
    standIn.pageClaims = { email: 'kai@gmail.com', email_verified: true };
    await provide(standIn.env);
    standIn.close();
  },
});

withGoogle('a stand-in for Google signs a browser in through its pop-up', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await onboard(page);
  await openFromMore(page, 'Settings');
  await expect(page.getByText('kai@gmail.com')).toBeVisible();
  expect(page.context().pages()).toHaveLength(1);
});
