import {
  button,
  expectSafeToSpend,
  logPaycheck,
  openFromMore,
  openTab,
  signUp,
  submit,
} from './support/actions';
import { field, row } from './support/tabs';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T18:00:00Z', timezoneId: 'America/Chicago' });

test('a bill is set aside, and paying it leaves Safe to Spend where it was', async ({
  page,
  server,
  travelTo,
}) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await openFromMore(page, 'Bills & Subscriptions');
  await button(page, 'Add a bill').click();
  await page.getByTestId('amount').fill('40');
  await field(page, 'Name').fill('Phone');
  await submit(page);
  await expect(page.getByRole('alert')).toContainText('Pick the day that it is next due.');
  await page.getByLabel('Next due', { exact: true }).fill('2027-01-12');
  await submit(page);
  await expect(row(page, 'Phone, Due Tue, Jan 12')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expectSafeToSpend(page, '$210.00');
  await expect(page.getByTestId('bill-notice')).toHaveCount(0);

  await travelTo('2027-01-13T18:00:00Z');
  await expect(page.getByTestId('bill-notice')).toContainText('Overdue since Jan 12');
  await button(page, 'Mark paid: Phone').click();
  await expect(page.getByTestId('bucket-spend')).toHaveText('$210.00');
  await expectSafeToSpend(page, '$210.00');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('bucket-spend')).toHaveText('$250.00');

  await button(page, 'See bills').click();
  await row(page, 'Phone, Overdue').click();
  await button(page, 'Skip').click();
  await expect(button(page, 'Mark the Jan 12 bill unpaid')).toBeVisible();
  await page.goto('/');
  await expectSafeToSpend(page, '$250.00');
});
