import { addExpense, button, expectBuckets, openTab, signIn, signUp, submit } from './support/actions';
import {
  addItem,
  addPerson,
  expectNetOwed,
  field,
  logRepayment,
  row,
  splitWithNewPeople,
} from './support/tabs';
import { expect, test } from './support/test';

test('check 6: a free user adds a person, three items and a repayment, and meets no paywall', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await addPerson(page, 'Sam');
  await expectNetOwed(page, 'Nothing on the tab yet', '$0.00');
  await addItem(page, '12', 'Pizza');
  await addItem(page, '8.50', 'Movie');
  await addItem(page, '$4.50', 'Boba');
  await expectNetOwed(page, 'Owes you', '$25.00');
  await logRepayment(page, '10');
  await expectNetOwed(page, 'Owes you', '$15.00');
  await expect(page.getByTestId('paywall')).toHaveCount(0);

  await page.reload();
  await expectNetOwed(page, 'Owes you', '$15.00');
});

test('a repayment goes through the buckets, and deleting it takes the money back out', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await addPerson(page, 'Sam');
  await addItem(page, '15', 'Pizza');
  await logRepayment(page, '20', /^Split as Extra Money/);
  await page.getByTestId('celebration-done').click();
  await expectNetOwed(page, 'You owe', '$5.00');
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expectBuckets(page, ['$10.00', '$4.00', '$3.00', '$3.00']);

  await openTab(page, 'Tabs');
  await row(page, 'Sam, You owe').click();
  await row(page, 'Paid you back').click();
  await button(page, 'Delete repayment').click();
  await expectNetOwed(page, 'Owes you', '$15.00');
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expectBuckets(page, ['$0.00', '$0.00', '$0.00', '$0.00']);
});

test('a charge is split from its row, once', async ({ page, server }) => {
  await signUp(page, server);
  await addExpense(page, '10', 'Taco truck');
  await openTab(page, 'Activity');
  await button(page, 'Split Taco truck').click();
  await splitWithNewPeople(page, ['Sam', 'Ana']);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expect(field(page, 'Your share')).toHaveValue('3.34');
  await field(page, 'Sam’s share').fill('5');
  await submit(page);
  await expect(page.getByRole('alert')).toContainText('$1.67 more than the total.');
  await field(page, 'Your share').fill('1.67');
  await submit(page);

  await button(page, 'Split Taco truck, already split').click();
  await expect(button(page, 'Remove the split')).toBeVisible();
  await button(page, 'Close').click();
  await openTab(page, 'Tabs');
  await expect(button(page, 'Sam, Owes you, $5.00')).toBeVisible();
  await expect(button(page, 'Ana, Owes you, $3.33')).toBeVisible();
});

test('a nudge asks once for the user’s handle, and links to it', async ({ page, context, server }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signUp(page, server);
  await addPerson(page, 'Sam', { app: 'Venmo' });
  await addItem(page, '12.50', 'Pizza night');
  await button(page, 'Nudge').click();
  await field(page, 'Your Venmo username').fill('may');
  await submit(page);
  await expect(page.getByRole('alert')).toContainText('5 to 30');
  await field(page, 'Your Venmo username').fill(' @Maya-R');
  await submit(page);
  await expect(page.getByText(/^Copied\./)).toBeVisible();
  const link = 'https://venmo.com/maya-r?txn=pay&amount=12.50&note=Pizza%20night';
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(link);

  await button(page, 'Nudge').click();
  await expect(page.getByText(link)).toBeVisible();
  await expect(field(page, 'Your Venmo username')).toHaveCount(0);
});

test.describe(() => {
  test.use({ startTime: '2027-01-08T18:00:00Z', timezoneId: 'America/Chicago' });

  test('two devices that were offline for months make each roommate item once', async ({
    page,
    server,
    newDevice,
    travelTo,
  }) => {
    const email = await signUp(page, server);
    await openTab(page, 'Tabs');
    await button(page, 'Roommate bill').click();
    await page.getByTestId('amount').fill('60');
    await field(page, 'Name').fill('Internet');
    await field(page, 'Day of the month').fill('31');
    await splitWithNewPeople(page, ['Sam']);
    await submit(page);
    const other = await newDevice();
    await signIn(other, server, email);
    await openTab(other, 'Tabs');
    await expect(row(other, 'Internet, Monthly, on the last day')).toBeVisible();

    const devices = [page, other];
    for (const device of devices) await device.context().setOffline(true);
    await travelTo('2027-03-02T18:00:00Z');
    for (const device of devices) await expect(button(device, 'Sam, Owes you, $60.00')).toBeVisible();
    for (const [index, device] of devices.entries()) {
      await row(device, 'Sam').click();
      await addItem(device, '1', `Snack ${index}`);
      await device.context().setOffline(false);
    }
    for (const device of devices) await expectNetOwed(device, 'Owes you', '$62.00');
  });
});
