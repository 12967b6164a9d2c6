import {
  addExpense,
  button,
  expectSafeToSpend,
  logPaycheck,
  signIn,
  signUp,
  newEmail,
} from './support/actions';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T18:00:00Z' });

test('an expense logged under a wrong clock waits, and is re-dated for every device', async ({
  page,
  server,
  devices,
  newDevice,
}) => {
  const email = newEmail();
  await signUp(page, server, { email });
  await logPaycheck(page, '500');

  await devices.setTime('2027-01-15T18:00:00Z');
  await page.reload();
  await expect(page.getByText('This device’s date is wrong')).toBeVisible();
  await addExpense(page, '12.50', 'Boba');
  await expect(page.getByText('1 change is dated Jan 15, but was probably made on Jan 8.')).toBeVisible();

  await devices.setTime('2027-01-08T18:05:00Z');
  await page.reload();
  await expect(page.getByText('This device’s date was wrong')).toBeVisible();
  await button(page, 'Re-date and send').click();
  await expect(page.getByTestId('wrong-clock')).toBeHidden();

  const tablet = await newDevice();
  await signIn(tablet, server, email);
  await expectSafeToSpend(tablet, '$237.50');
});
