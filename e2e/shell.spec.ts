import type { Locator } from '@playwright/test';
import { button, expectSafeToSpend, openFromMore, openTab, signIn, signUp } from './support/actions';
import { expect, test } from './support/test';

/** Two taps of one finger, slow enough for the screen to change between them. */
async function doubleTap(control: Locator) {
  await control.hover();
  const { mouse } = control.page();
  for (const pause of [100, 0]) {
    await Promise.all([mouse.down(), mouse.up(), new Promise((resolve) => setTimeout(resolve, pause))]);
  }
}

test('a double tap on Continue or Save is one action, and presses nothing beneath', async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await doubleTap(button(page, 'Continue'));
  await expect(page.getByText(/^Step 2 of/)).toBeVisible();

  const submit = page.getByTestId('submit');
  const figure = page.getByTestId('safe-to-spend');
  await expect(async () => {
    if (await submit.isVisible()) await submit.click({ timeout: 2_000 });
    await expect(figure).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.getByTestId('add-expense').click();
  await page.getByTestId('amount').fill('5');
  await page.getByTestId('merchant').fill('Boba');
  await doubleTap(submit);
  await expectSafeToSpend(page, 'over by $5.00');
  await expect(page).toHaveURL('/');
});

test('the browser’s Back and Forward follow the screens, and Back asks before dropping an edit', async ({
  page,
  server,
}) => {
  await signUp(page, server);
  await openFromMore(page, 'Settings');
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Sign out')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/more');

  await openTab(page, 'Home');
  await expect(page).toHaveURL('/');
  await page.getByTestId('add-expense').click();
  await page.getByTestId('amount').fill('5');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL('/add-expense');
  await expect(page.getByTestId('amount')).toHaveValue('5');
  await page.goBack();
  await button(page, 'Leave').click();
  await expect(page).toHaveURL('/');

  await page.goto('/no-such-screen');
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('Dark on a light device is dark from the first frame, until sign-out', async ({ page, server }) => {
  await signUp(page, server);
  await openFromMore(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(19, 13, 25)');

  await page.addInitScript(() => {
    const seen = (window.backgrounds = new Set());
    const note = () => {
      const frame = document.querySelector('[role=main]')?.parentElement;
      for (const layer of document.body ? [document.documentElement, document.body, frame] : [])
        if (layer) seen.add(getComputedStyle(layer).backgroundColor);
    };
    new MutationObserver(note).observe(document, { childList: true, attributes: true, subtree: true });
  });
  await page.reload();
  await expect(button(page, 'Sign out')).toBeVisible();
  const seen = await page.evaluate(() => [...window.backgrounds]);
  expect(seen.filter((color) => color !== 'rgba(0, 0, 0, 0)')).toEqual(['rgb(19, 13, 25)']);

  await button(page, 'Sign out').click();
  await expect(page.getByTestId('email')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(250, 249, 251)');
  await expect(page).toHaveURL('/');
});
