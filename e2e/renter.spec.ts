import { addDays } from '@/core/basics/time/day';
import {
  addExpense,
  button,
  expectSafeToSpend,
  openFromMore,
  openTab,
  signIn,
  submit,
} from './support/actions';
import { field } from './support/tabs';
import { expect, test } from './support/test';

test.use({ startTime: '2027-01-08T18:00:00Z', timezoneId: 'America/Chicago', reducedMotion: 'reduce' });

const FRIDAYS = Array.from({ length: 8 }, (_, week) => addDays('2027-01-15', 7 * week));
// The 15th and the last day, each brought forward past a weekend or holiday.
const SHOP_PAYDAYS = ['2027-01-15', '2027-01-29', '2027-02-12', '2027-02-26'];
const BILLS = [
  { name: 'Rent', amount: '850', dueOn: ['2027-02-01', '2027-03-01'] },
  { name: 'Phone', amount: '45', dueOn: ['2027-01-20', '2027-02-20'] },
];

const dollarsIn = async (locator) =>
  Number((await locator.textContent()).match(/[\d,.]+/)[0].replace(',', ''));

async function finishCelebrations(page) {
  const done = page.getByTestId('celebration-done');
  await done.click();
  await expect(done).toBeHidden();
}

test('a renter with two jobs goes from sign-up through two months and is never short', async ({
  page,
  server,
  travelTo,
}) => {
  test.slow();
  const figure = page.getByTestId('safe-to-spend');
  await signIn(page, server);
  await submit(page);
  await button(page, 'Save split').click();
  await page.getByRole('radio', { name: /^Every week/ }).click();
  await submit(page);
  await button(page, 'Skip for now').click();

  await page.getByTestId('log-paycheck').click();
  await page.getByTestId('amount').fill('310');
  await field(page, 'From (optional)').fill('Diner');
  await submit(page);
  await finishCelebrations(page);

  await openFromMore(page, 'Settings');
  await page.getByRole('button', { name: /^Pay frequency/ }).click();
  await page.getByRole('button', { name: /^Add another job/ }).click();
  await field(page, 'Name').fill('Bike shop');
  await page.getByRole('radio', { name: 'Twice a month' }).click();
  await page.getByLabel('Next payday', { exact: true }).fill(SHOP_PAYDAYS[0]);
  await field(page, 'Usual take-home pay (optional)').fill('780');
  await submit(page);
  await button(page, 'Back').click();

  await openFromMore(page, 'Bills & Subscriptions');
  for (const { name, amount, dueOn } of BILLS) {
    await button(page, 'Add a bill').click();
    await page.getByTestId('amount').fill(amount);
    await field(page, 'Name').fill(name);
    await page.getByLabel('Next due', { exact: true }).fill(dueOn[0]);
    await submit(page);
  }
  // This 310 is 310 of the 2,800 that comes before rent, and of the 1,400 before the phone bill.
  await expect(page.getByText('$94.11 of $850 set aside')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expectSafeToSpend(page, '$50.93');

  const days = [...new Set([...FRIDAYS, ...BILLS.flatMap(({ dueOn }) => dueOn)])].sort();
  for (const day of days) {
    await travelTo(`${day}T18:00:00Z`);
    await page.goto('/');
    const paychecks = [
      FRIDAYS.includes(day) && ['Diner', '310'],
      SHOP_PAYDAYS.includes(day) && ['Bike shop', '780'],
    ];
    for (const [job, amount] of paychecks.filter(Boolean)) {
      const before = await dollarsIn(figure);
      await page.getByTestId('log-paycheck').click();
      await expect(page.getByRole('radio', { name: job })).toBeChecked();
      await page.getByTestId('amount').fill(amount);
      await expect(page.getByTestId('bill-shares')).toBeVisible();
      await submit(page);
      await finishCelebrations(page);
      expect(await dollarsIn(figure)).toBeGreaterThan(before);
    }

    for (const { name, amount } of BILLS.filter(({ dueOn }) => dueOn.includes(day))) {
      const [safe, held] = [await figure.textContent(), await dollarsIn(page.getByTestId('bucket-spend'))];
      expect(held).toBeGreaterThanOrEqual(Number(amount));
      await page.goto('/bills');
      await button(page, `Mark paid: ${name}`).click();
      await expect(page.getByText(`${name} marked paid.`)).toBeVisible();
      await page.goto('/');
      await expectSafeToSpend(page, safe);
    }

    await expect(figure).not.toContainText('over by');
    // All of it, which is more than the per-day amount allows, and still no bill goes short.
    const safe = await dollarsIn(figure);
    if (safe > 0) await addExpense(page, safe.toFixed(2), 'Everything else');
    await expectSafeToSpend(page, '$0.00');
  }

  await figure.click();
  await button(page, 'What’s coming').click();
  await expect(page.getByText(/^About \$[\d.]+ to spend$/).first()).toBeVisible();
});
