import { button, expectSafeToSpend, logPaycheck, openFromMore, signIn, signUp } from './support/actions';
import { connectSampleBank } from './support/bank';
import { buyPlan, inTestStore, startTrial } from './support/plans';
import { expect, test } from './support/test';

const myPlan = (page) => page.getByTestId('my-plan');
const paywall = (page) => page.getByTestId('paywall');

test('check 7: a free user taps Link bank and the Paywall appears', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/bank');
  await page.getByTestId('link-bank').click();
  await expect(paywall(page)).toContainText('Test store: no charge');
  await expect(page.getByRole('radio', { name: /^Solo, \$3\.99 a month/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^Family, \$6\.99 a month/ })).toBeVisible();

  await button(page, 'Close').click();
  await page.getByTestId('link-bank').click();
  await startTrial(page);
  await expect(page).toHaveURL(/\/bank$/);
});

test('a yearly trial leads into linking, and My plan says what it did', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/paywall');
  await page.getByRole('radio', { name: 'Yearly, save 37%' }).click();
  await startTrial(page);
  await connectSampleBank(page);
  await expect(page.getByTestId('bank-checking')).toContainText('Updated just now');
  await page.goto('/plan');
  await expect(page.getByTestId('trial-worth')).toContainText(/purchases? logged.*subscriptions? found/);
  await expect(page.getByTestId('next-charge')).toContainText('$29.99');
  await expect(myPlan(page)).toContainText('Free, with or without a plan');
});

test('a cancelled, failed or waiting purchase gives no plan until a parent approves', async ({
  page,
  server,
}) => {
  await signUp(page, server, { role: 'teen' });
  await openFromMore(page, 'My plan');
  await button(page, 'See plans').click();
  await buyPlan(page, 'solo', 'Cancel');
  await buyPlan(page, 'solo', 'Fail the payment');
  await expect(paywall(page).getByRole('alert')).toContainText(
    'The payment didn’t go through. Your plan hasn’t changed.',
  );
  await buyPlan(page, 'solo', 'Ask a parent');
  await expect(paywall(page)).toContainText('Solo starts when a parent approves it.');

  await button(page, 'Close').click();
  await inTestStore(page, 'Decline the request');
  await expect(myPlan(page)).toContainText('Your parent said no for now');
  await button(page, 'See plans').click();
  await buyPlan(page, 'solo', 'Ask a parent');
  await expect(paywall(page)).toContainText('Solo starts when a parent approves it.');
  await button(page, 'Close').click();
  await inTestStore(page, 'Approve the request');
  await expect(myPlan(page)).toContainText('left in your free trial');
  await inTestStore(page, 'Fail a renewal');
  await expect(myPlan(page)).toContainText('Your plan keeps working until');
  await inTestStore(page, 'End the grace period');
  await expect(myPlan(page)).toContainText('Solo is paused');
  await inTestStore(page, 'Renew now', 'Refund');
  await expect(myPlan(page)).toContainText('Solo was refunded');
});

test('offline the Paywall says so, and a link cannot send a buyer out of the app', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await page.route('**/api/plans/shop', (route) => route.abort());
  await page.goto('/paywall?next=//elsewhere.invalid');
  await expect(paywall(page)).toContainText('Offline — try again');
  await expect(page.getByTestId('submit')).toBeHidden();
  await page.unroute('**/api/plans/shop');
  await button(page, 'Try again').click();
  await startTrial(page);
  await expect(page).toHaveURL(`${server.url}/bank`);
});

test('restoring on another account says whose plan it is', async ({ page, server }) => {
  await signUp(page, server);
  await startTrial(page);
  await page.goto('/settings');
  await button(page, /^Sign out/).click();
  await expect(page.getByTestId('email')).toBeVisible();
  await page.goto('/');
  await signUp(page, server);
  await openFromMore(page, 'My plan');
  await button(page, 'Restore purchases').click();
  await expect(myPlan(page).getByRole('alert')).toContainText('That plan belongs to another account');
  await expect(button(page, 'See plans')).toBeVisible();
});

test.describe('over three months', () => {
  test.use({ startTime: '2027-03-01T18:00:00Z', timezoneId: 'America/Chicago' });

  test('trial, conversion, upgrade, restore on a second device, cancel and lapse', async ({
    page,
    server,
    newDevice,
    travelTo,
  }) => {
    const email = await signUp(page, server);
    await logPaycheck(page, '500');
    await openFromMore(page, 'My plan');
    await button(page, 'See plans').click();
    await expect(page.getByTestId('trial-timeline')).toContainText(
      /Today.*Mon, Mar 29.*Wed, Mar 31.*\$3\.99/,
    );
    await startTrial(page);
    await page.goto('/plan');
    await expect(myPlan(page)).toContainText('30 days left in your free trial');

    await travelTo('2027-03-29T19:00:00Z');
    await page.goto('/');
    await expect(page.getByTestId('plan-notice')).toContainText('Your free trial ends in 2 days');

    await travelTo('2027-04-02T18:00:00Z');
    await page.goto('/plan');
    await expect(page.getByTestId('next-charge')).toContainText(/Next charge on Apr\s30.*\$3\.99/);

    await button(page, 'Change plan').click();
    await expect(button(page, 'Switch to Solo yearly')).toBeVisible();
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await expect(page.getByTestId('trial-timeline')).toBeHidden();
    await buyPlan(page, 'family');
    await expect(page.getByTestId('next-charge')).toContainText(/Next charge on May\s2.*\$6\.99/);

    const tablet = await newDevice({ timezoneId: 'America/Chicago' });
    await signIn(tablet, server, email);
    await openFromMore(tablet, 'My plan');
    await expect(myPlan(tablet)).toContainText(/Family.*Renews on May\s2/);
    await button(tablet, 'Restore purchases').click();
    await expect(tablet.getByText('Your plan is restored.')).toBeVisible();

    await button(page, /^Cancel plan,/).click();
    await button(page, /^Cancel subscription,/).click();
    await expect(page.getByTestId('test-store')).toContainText('It’s yours until May 2');
    await tablet.reload();
    await expect(myPlan(tablet)).toContainText('It’s yours until May 2');

    await tablet.context().setOffline(true);
    await travelTo('2027-05-03T18:00:00Z');
    await expect(myPlan(tablet)).toContainText('Family ended on May 2');
    await page.goto('/');
    await expect(page.getByTestId('plan-notice')).toContainText('Your plan has ended');
    await expectSafeToSpend(page, '$250.00');
    await openFromMore(page, 'My plan');
    await button(page, 'See plans').click();
    await expect(button(page, 'Get Solo for $3.99 a month')).toBeVisible();
  });
});
