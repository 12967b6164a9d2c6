import { expect } from '@playwright/test';
import {
  addExpense,
  button,
  expectSafeToSpend,
  logPaycheck,
  openFromMore,
  openTab,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { audit } from './support/audit';
import { pickStatement } from './support/statements';
import { test } from './support/test';

test.use({ startTime: '2027-01-15T18:00:00Z' });

test('a statement is imported offline, reaches another device, and is undone there', async ({
  page,
  server,
  newDevice,
}) => {
  const email = await signUp(page, server);
  await logPaycheck(page, '500', { date: '2027-01-10' });
  await addExpense(page, '18', 'Taco Loco');
  await openFromMore(page, 'Import a statement');
  await expect(page.getByTestId('pick-file')).toBeVisible();

  await page.context().setOffline(true);
  const fares = Array.from({ length: 160 }, (_, index) => `01/1${1 + (index % 3)}/2027,METRO FARE,-0.25`);
  await pickStatement(
    page,
    ['Date,Description,Amount', '01/15/2027,SQ *TACO LOCO,-21.60', ...fares].join('\n'),
  );
  await expect(button(page, /^New expenses, .*, 160$/)).toBeVisible();
  await submit(page);
  await page.getByTestId('import-done').click();
  await openTab(page, 'Home');
  await expectSafeToSpend(page, '$188.40');
  await page.context().setOffline(false);

  const other = await newDevice();
  await signIn(other, server, email);
  await expectSafeToSpend(other, '$188.40');
  await openFromMore(other, 'Import a statement');
  await button(other, 'Undo your last import').click();
  await button(other, 'Undo import').click();
  await expect(other.getByText('Import undone')).toBeVisible();
  await other.goto('/');
  await expectSafeToSpend(other, '$232.00');
});

test('each step of an import passes the accessibility audit at 320 px', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signUp(page, server);
  await openFromMore(page, 'Import a statement');
  const rows = ['01/15/2027,MOON PIZZA,10.00,', '01/14/2027,GRANDMA,,20.00', 'soon,KIOSK,1.00,'];
  await pickStatement(page, ['A,B,C,D', ...rows].join('\n'));
  await page.getByRole('radio', { name: 'Out and in apart' }).click();
  await page.getByRole('radiogroup', { name: 'Money out' }).getByRole('radio', { name: /^C/ }).click();
  await page.getByRole('radiogroup', { name: 'Money in' }).getByRole('radio', { name: /^D/ }).click();
  await audit(page, 'columns');
  await submit(page);
  await button(page, /^Skipped, .*, 1$/).click();
  await audit(page, 'preview');
  await submit(page);
  await expect(page.getByTestId('import-done')).toBeVisible();
  await audit(page, 'done');
});
