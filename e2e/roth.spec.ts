import { button, logPaycheck, openFromMore, signUp, submit } from './support/actions';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T17:00:00Z', timezoneId: 'America/Chicago' });

test('the Roth tracker warns above earned income but saves, on a first visit offline', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await page.context().setOffline(true);
  await page.addLocatorHandler(page.getByTestId('celebration-done'), (done) => done.click());
  await openFromMore(page, 'Roth IRA');
  await expect(page.getByTestId('roth-limit')).toContainText('$7,500');
  await expect(page.getByText(/no financial, investment or tax advice/)).toBeVisible();

  await button(page, 'Add contribution').click();
  await page.getByTestId('amount').fill('550');
  await expect(page.getByText('This goes $50.00 over your earned income for 2027')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(page.getByText('$50.00 over your earned income', { exact: true })).toBeVisible();

  await button(page, 'Enter pay before tax').click();
  await page.getByTestId('amount').fill('620');
  await submit(page);
  await expect(page.getByText(/\$70\.00 of room left/)).toBeVisible();
});

test('an edited limit shows once online, and is remembered offline', async ({ page, server }) => {
  // Stands in for an admin's edit, which the embedded database takes only while its server is stopped.
  await page.route('**/api/roth/limits', async (route) => {
    const { limits } = await (await route.fetch()).json();
    limits.find(({ taxYear }) => taxYear === 2027).rothLimitCents = 760_000;
    await route.fulfill({ json: { limits } });
  });
  await signUp(page, server);
  await openFromMore(page, 'Roth IRA');
  await expect(page.getByTestId('roth-limit')).toContainText('$7,600');

  await page.route('**/api/roth/limits', (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('roth-limit')).toContainText('$7,600');
});
