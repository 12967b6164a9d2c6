import {
  addExpense,
  button,
  expectSafeToSpend,
  logPaycheck,
  openSample,
  openTab,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { audit, auditDialog, LOOKS, nameOf } from './support/audit';
import { linkSampleBank } from './support/bank';
import { celebrationDone, checkMoves } from './support/game';
import { field } from './support/tabs';
import { expect, test } from './support/test';

async function auditRefusal(page, name) {
  await page.getByTestId('submit').last().click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await audit(page, `refused ${name}`);
}

async function auditCelebration(page, words) {
  await expect(page.getByTestId('celebration')).toContainText(words);
  await audit(page, `celebration: ${words}`);
  await celebrationDone(page).click();
}

/** Drops the timers that would take a badge or a toast away in the middle of an audit. */
const holdBanners = (page) =>
  page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (run, ms) => (ms >= 4_000 ? 0 : setTimeout(run, ms));
  });

for (const look of LOOKS) {
  test.describe(nameOf(look), () => {
    test.use({ ...look, contextOptions: { reducedMotion: 'reduce' } });
    test.describe.configure({ timeout: 600_000 });

    test('a screen that throws, and a first sync that fails', async ({ page, server, newDevice }) => {
      const email = await signUp(page, server);
      await page.route('**/api/family', (route) => route.fulfill({ json: {} }));
      await page.goto('/family');
      await expect(button(page, 'Back to Home')).toBeVisible();
      await audit(page, 'crash');

      const phone = await newDevice({ colorScheme: look.colorScheme, viewport: look.viewport });
      await phone.route('**/sync', (route) => route.abort());
      await signIn(phone, server, email);
      await expect(button(phone, 'Try again')).toBeVisible();
      await audit(phone, 'first sync');
    });

    test('what is asked after a balance check', async ({ page, server }) => {
      await signUp(page, server);
      await logPaycheck(page, '500');
      await page.goto('/balance-check');
      await page.getByTestId('amount').fill('420');
      await submit(page);
      await expectSafeToSpend(page, '$170.00');
      await page.getByTestId('move-invest').click();
      await expect(page.getByRole('dialog', { name: 'When did you move it?' })).toBeVisible();
      await audit(page, 'when a move was made');
      await button(page, 'Before that check').click();
      await expectSafeToSpend(page, '$245.00');
      await page.goto('/add-expense');
      await expect(page.getByRole('switch', { name: /balance check/ })).toBeVisible();
      await audit(page, 'an expense on the day of a check');
    });

    test('sheets, and forms that refuse', async ({ page }) => {
      await openSample(page);
      for (const [url, opener, title] of [
        ['/', /^Safe to Spend/, 'How it adds up'],
        ['/bucket/save', 'Move money', 'Move from Save'],
        ['/achievements', /^First paycheck/, 'First paycheck'],
        ['/activity', /^Split /, 'Split expense'],
      ] as const) {
        await page.goto(url);
        await auditDialog(page, opener, title);
      }
      await button(page, 'Close').click();
      await page.getByLabel('Search activity').fill('pizza night');
      await auditDialog(page, /already split$/, 'Already split');
      await button(page, 'Close').click();

      await openTab(page, 'Tabs');
      await button(page, 'Split expense').click();
      await page.getByTestId('amount').fill('30');
      await page.getByRole('checkbox', { name: 'Leo' }).click();
      await page.getByRole('radio', { name: 'Custom' }).click();
      await field(page, 'Leo’s share').fill('half');
      await auditRefusal(page, 'custom shares');
      await auditDialog(page, 'Close', 'Leave without saving?');
      await button(page, 'Leave').click();
      await button(page, /^Jordan,/).click();
      await auditDialog(page, 'Nudge', 'Nudge Jordan');

      for (const url of ['/log-income', '/goal-form']) {
        await page.goto(url);
        await auditRefusal(page, url);
      }
      await page.goto('/split');
      await page.getByRole('radio', { name: /^Custom/ }).click();
      await page.getByLabel('Spend percent').fill('45');
      await audit(page, 'a split short of 100');
    });

    test('celebrations and questions', async ({ page }) => {
      await openSample(page);
      await checkMoves(page, ['invest']);
      await page.getByTestId('move-goals').click();
      await auditCelebration(page, 'paydays in a row!');
      await auditCelebration(page, 'Almost yours!');
      await openTab(page, 'Goals');
      await button(page, /^Headphones,/).click();
      await button(page, 'Add money').click();
      await page.getByTestId('amount').fill('50');
      await submit(page);
      await auditCelebration(page, 'You did it!');

      await page.goto('/bills');
      await button(page, /^Phone plan,/).click();
      await auditDialog(page, /bill unpaid$/, 'Mark it unpaid?');
      await page.goto('/tabs');
      await button(page, /^Movie streaming,/).click();
      await auditDialog(page, 'End this bill', 'End Movie streaming?');
      await button(page, 'End it').click();
      await button(page, /^Movie streaming, Ended/).click();
      await auditDialog(page, 'Delete roommate bill', 'Delete Movie streaming?');
      await page.goto('/delete-account');
      await auditDialog(page, 'Delete my account', 'Delete your account?');
    });

    test('a new badge, a purchase, a linked bank and a refused change', async ({ page, server }) => {
      await signUp(page, server);
      await addExpense(page, '6.45', 'Bubble tea');
      await page.goto('/roth-contribution');
      await page.getByTestId('amount').fill('20');
      await audit(page, 'over the Roth limit');
      await holdBanners(page);
      await submit(page);
      await expect(page.getByTestId('badge-note')).toBeVisible();
      await audit(page, 'a new badge, and a toast');

      await page.goto('/paywall');
      await page.getByRole('radio', { name: /^Family/ }).click();
      await auditDialog(page, /^Try Family/, 'Family is for a parent’s account');
      await auditDialog(page, 'Buy it anyway', 'Test store: no charge');
      await button(page, 'Approve').click();
      await expect(page.getByTestId('paywall')).toBeHidden();
      await linkSampleBank(page);
      await audit(page, 'a linked bank');
      await auditDialog(page, /^Unlink Savings/, /^Unlink Savings/);
      await page.goto('/');
      await button(page, /^Bubble tea,/).click();
      await auditDialog(page, 'Separate them', 'Count them as two?');

      // A future date, which only the server sees and refuses.
      await page.route('**/sync', (route) =>
        route.continue({
          postData: route
            .request()
            .postData()
            ?.replace(/"date":"\d{4}/, '"date":"2099'),
        }),
      );
      await page.goto('/');
      await addExpense(page, '5', 'Gum');
      await page.goto('/unsent');
      await expect(page.getByRole('alert')).toBeVisible();
      await audit(page, 'a refused change');
      await auditDialog(page, 'Discard', 'Discard this change?');
      await page.goto('/settings');
      await auditDialog(page, 'Sign out', '1 change not sent yet');
    });
  });
}
