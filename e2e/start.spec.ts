import {
  addExpense,
  button,
  expectSafeToSpend,
  logPaycheck,
  openTab,
  signIn,
  signUp,
} from './support/actions';
import { expect, test } from './support/test';

test('a new device shows Home and takes an expense while its history is held up', async ({
  page,
  server,
  newDevice,
}) => {
  const email = await signUp(page, server);
  await logPaycheck(page, '500');
  await addExpense(page, '30', 'Record shop');

  const second = await newDevice({ serviceWorkers: 'block' });
  let sendHistory;
  const held = new Promise((resolve) => (sendHistory = resolve));
  await second.route('**/sync', (route) => held.then(() => route.continue()));
  await signIn(second, server, email);
  await expectSafeToSpend(second, '$220.00');
  await addExpense(second, '5', 'Boba');
  await expectSafeToSpend(second, '$215.00');
  await openTab(second, 'Activity');
  await expect(second.getByText('Getting your history…')).toBeVisible();

  sendHistory();
  await expect(button(second, 'Split Record shop')).toBeVisible();
  await expectSafeToSpend(page, '$215.00');
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('Home opens from the stored rows without the second script', async ({ page, server }) => {
    await signUp(page, server);
    const synced = page.waitForResponse(
      (response) => response.request().postData()?.includes('expense.add') ?? false,
    );
    await addExpense(page, '12', 'Taco truck');
    await synced;
    await page.route('**/second-*.js', (route) => route.abort());
    await expect(async () => {
      await page.reload();
      await expect(page.getByTestId('safe-to-spend')).toHaveText('over by $12.00', { timeout: 5_000 });
    }).toPass({ timeout: 20_000 });
  });
});
