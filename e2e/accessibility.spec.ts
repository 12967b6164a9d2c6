import type { Locator, Page } from '@playwright/test';
import {
  button,
  expectSafeToSpend,
  logPaycheck,
  newEmail,
  openSample,
  savePaycheck,
  signIn,
  signUp,
  submit,
} from './support/actions';
import { audit, auditDialog, cutOff, LOOKS, nameOf } from './support/audit';
import { runningAnimations } from './support/game';
import { startTrial } from './support/plans';
import { callApi, screenUrls } from './support/screens';
import { expect, test } from './support/test';

for (const look of LOOKS) {
  test.describe(nameOf(look), () => {
    test.use(look);
    test.describe.configure({ timeout: 900_000 });

    test('every screen of a full account', async ({ page }) => {
      await openSample(page);
      for (const url of await screenUrls(page)) {
        await page.goto(url);
        await audit(page, url);
      }
    });

    test('sign-in, onboarding, empty screens and payday', async ({ page, server }) => {
      await page.goto('/');
      await audit(page, 'Welcome');
      await submit(page);
      await expect(page.getByRole('alert')).toBeVisible();
      await audit(page, 'Welcome, refusing');
      const email = newEmail();
      await page.getByTestId('email').fill(email);
      await submit(page);
      await page.getByTestId('code').fill(await server.signInCode(email));
      await audit(page, 'code');
      await submit(page);
      await expect(button(page, 'Continue')).toBeVisible();
      await audit(page, 'role');
      await submit(page);
      await audit(page, 'personality');
      await page.getByRole('radio', { name: /^Custom/ }).click();
      await audit(page, 'custom split');
      await submit(page);
      await audit(page, 'pay frequency');
      await submit(page);
      await expect(button(page, 'Start budgeting')).toBeVisible();
      await audit(page, 'starting point');
      await submit(page);
      await expectSafeToSpend(page, '$0.00');
      for (const url of ['/activity', '/goals', '/tabs', '/bills', '/projections', '/streak', '/']) {
        await page.goto(url);
        await audit(page, `empty ${url}`);
      }
      await savePaycheck(page, '1000000');
      await expect(page.getByText(/^now safe to spend$/i)).toBeVisible();
      await expect.poll(() => runningAnimations(page)).toBe(0);
      await audit(page, 'celebration');
      await page.getByTestId('celebration-done').click();
      await audit(page, 'Home with the largest paycheck');
    });

    test('a family’s screens, and a plan', async ({ page, server, newDevice }) => {
      const teen = await newDevice(look);
      await signUp(teen, server, { role: 'teen', name: 'Maya' });
      await logPaycheck(teen, '500');
      const { code } = await callApi(teen, '/api/family/invites');
      await signUp(page, server, { role: 'parent' });
      await page.getByLabel('Invite code').fill(code);
      await audit(page, 'a parent’s Home, with no teen');
      await button(page, 'Link').click();
      await expect(page.getByText(/^This week Maya/)).toBeVisible();
      await audit(page, 'a parent’s Home');
      await button(page, /^Maya, .* put into Save/).click();
      await audit(page, 'a teen');
      await auditDialog(page, 'Unlink Maya', 'Unlink Maya?');
      await button(page, 'Cancel').click();
      await teen.goto('/');
      await expect(teen.getByText(/joined your family/)).toBeVisible();
      await audit(teen, 'Home with family news');
      await button(teen, 'See Family').click();
      await auditDialog(teen, /^Unlink /, /^Unlink /);
      await button(teen, 'Cancel').click();
      await button(teen, /^See what .* sees/).click();
      await audit(teen, 'what a parent sees');
      await button(page, 'Change: Split').click();
      await audit(page, 'a teen’s split');
      await page.goto('/paywall?next=/plan');
      await startTrial(page, 'family');
      await audit(page, 'My plan, in a trial');
    });
  });
}

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let presses = 0; presses < 40; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

test('the core job by keyboard, finding each control by the role and name that a screen reader gets', async ({
  page,
  server,
}) => {
  const press = async (control: Locator, key = 'Enter') => {
    await tabTo(page, control);
    await page.keyboard.press(key);
  };
  await signIn(page, server);
  await press(button(page, 'Continue'));
  await press(page.getByRole('radio', { name: /^Saver/ }), 'Space');
  await press(button(page, 'Save split'));
  await press(button(page, 'Continue'));
  await press(button(page, 'Start budgeting'));
  await press(button(page, 'Log paycheck'));
  await expect(page.getByRole('textbox', { name: 'How much did you take home?' })).toBeFocused();
  await page.keyboard.type('500\n');
  await press(page.getByTestId('celebration-done'));
  await expect(button(page, /^Safe to Spend: \$150\.00/)).toBeVisible();
  const move = page.getByRole('checkbox', { name: /\$200/ });
  await press(move, 'Space');
  await expect(move).toBeChecked();
});

test.describe('at 320 px with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 }, largeText: true });

  test('the core job', async ({ page, server }) => {
    await signUp(page, server);
    const label = page.getByText('No paycheck yet');
    await expect(label).toHaveCSS('font-size', '28px');
    await page.getByTestId('log-paycheck').click();
    await page.getByTestId('amount').fill('1234.56');
    expect(await cutOff(page)).toEqual([]);
    await submit(page);
    await page.getByTestId('celebration-done').click();
    await expectSafeToSpend(page, '$617.28');
    await page.getByTestId('move-save').click();
    await expect(page.getByTestId('move-save')).toBeChecked();
    expect(await cutOff(page)).toEqual([]);
  });
});
