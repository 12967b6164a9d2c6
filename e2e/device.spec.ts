import type { Page } from '@playwright/test';
import {
  addExpense,
  button,
  expectSafeToSpend,
  openFromMore,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { expect, test } from './support/test';

const expectAllSent = (page: Page) => expect(button(page, /not sent yet$/)).toBeHidden();

/** A new account open in two tabs, neither of which can sync. */
async function twoTabsCutOff(page: Page, server) {
  const email = await signUp(page, server);
  const other = await page.context().newPage();
  await other.goto('/');
  await expectSafeToSpend(other, '$0.00');
  await page.context().route('**/sync', (route) => route.abort());
  return { email, other };
}

/** Rewrites every stored page of rows, and answers how many it changed. */
const damageCache = (page: Page, from: string, to: string) =>
  page.evaluate(
    async ([from, to]) => {
      const done = (request): Promise<any> =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('teen-budget-planner'));
      const table = database.transaction('entries', 'readwrite').objectStore('entries');
      let changed = 0;
      for (const key of await done(table.getAllKeys())) {
        const text = await done(table.get(key));
        if (!key.includes('/rows/') || !text.includes(from)) continue;
        await done(table.put(text.replace(from, to), key));
        changed += 1;
      }
      return changed;
    },
    [from, to],
  );

test('two tabs see each other’s entries with no connection, and each is sent once', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const { email, other } = await twoTabsCutOff(page, server);

  await addExpense(page, '5', 'Boba');
  await expectSafeToSpend(other, 'over by $5.00');
  await addExpense(other, '7', 'Tacos');
  await expectSafeToSpend(page, 'over by $12.00');
  await other.reload();
  await expectSafeToSpend(other, 'over by $12.00');

  await context.unroute('**/sync');
  await addExpense(page, '1', 'Gum');
  const phone = await newDevice();
  await signIn(phone, server, email);
  for (const tab of [page, other, phone]) await expectSafeToSpend(tab, 'over by $13.00');
  for (const tab of [page, other]) await expectAllSent(tab);
});

test('every tab follows a sign-out and the next account, which gets nothing of the first', async ({
  page,
  context,
  server,
}) => {
  const { email, other } = await twoTabsCutOff(page, server);
  await addExpense(other, '5', 'Boba');
  await openFromMore(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(other.getByTestId('email')).toBeVisible();

  await context.unroute('**/sync');
  await page.goto('/');
  await signUp(page, server);
  await addExpense(other, '2', 'Gum');
  for (const tab of [page, other]) await expectSafeToSpend(tab, 'over by $2.00');

  await openFromMore(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(other.getByTestId('email')).toBeVisible();
  await signIn(other, server, email);
  await expectSafeToSpend(other, 'over by $5.00');
});

test('a damaged cache is pulled again, with what was unsent', async ({ page, server }) => {
  await signUp(page, server);
  await addExpense(page, '5', 'Boba');
  await expect.poll(() => damageCache(page, '[[500]]', '[[500]]')).toBe(1);
  await page.route('**/sync', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Café Wi-Fi</h1>' }),
  );
  await addExpense(page, '7', 'Tacos');
  await expect(button(page, /not sent yet$/)).toBeVisible();
  expect(await damageCache(page, '[[500]]', '[[900]]')).toBe(1);

  await page.reload();
  await expect(page.getByText('This device needs a connection once')).toBeVisible();
  await page.unroute('**/sync');
  await page.reload();
  await expectSafeToSpend(page, 'over by $12.00');
});

test('full storage keeps the form open and says so', async ({ page, server }) => {
  await signUp(page, server);
  await page.getByTestId('add-expense').click();
  await page.getByTestId('amount').fill('5');
  await page.getByTestId('merchant').fill('Boba');
  const realPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await submit(page);
  await expect(page.getByText(/^Not saved: this device.s storage is full/)).toBeVisible();

  await page.evaluate((put) => void (IDBObjectStore.prototype.put = put), realPut);
  await submit(page);
  await expectSafeToSpend(page, 'over by $5.00');
});

test('the app opens where the browser blocks storage', async ({ page, server, newDevice }) => {
  const email = await signUp(page, server);
  await addExpense(page, '5', 'Boba');
  const blocked = await newDevice();
  await blocked.addInitScript(() => {
    const get = () => {
      throw new DOMException('Blocked', 'SecurityError');
    };
    for (const name of ['localStorage', 'indexedDB']) Object.defineProperty(window, name, { get });
  });
  await signIn(blocked, server, email);
  await expectSafeToSpend(blocked, 'over by $5.00');
});
