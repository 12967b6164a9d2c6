import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  addExpense,
  button,
  logPaycheck,
  onboard,
  openFromMore,
  openSample,
  signIn,
  savePaycheck,
  signUp,
} from './support/actions';
import { expect, test } from './support/test';

const preview = (page: Page, name: string) => page.getByRole('img', { name: new RegExp(`^${name} widget`) });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

/** Text that is cut short, and anything that reaches outside the box that holds it. */
const clipped = (page: Page) =>
  page.getByRole('img', { name: / widget\. / }).evaluateAll((widgets) =>
    widgets.flatMap((widget) =>
      [...widget.querySelectorAll('div')]
        .filter((part) => {
          const [own, outer] = [part, part.parentElement!].map((element) => element.getBoundingClientRect());
          const spill = Math.max(
            outer.left - own.left,
            own.right - outer.right,
            outer.top - own.top,
            own.bottom - outer.bottom,
          );
          const isIcon = /[\ue000-\uf8ff]/.test(part.textContent!) && part.children.length === 0;
          const isCut = part.scrollWidth > part.clientWidth + 1 || part.scrollHeight > part.clientHeight + 4;
          return !isIcon && (spill > 1 || isCut);
        })
        .map((part) => `${widget.ariaLabel}: ${part.textContent}`),
    ),
  );

async function expectEverythingFits(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  for (const phone of ['Android', 'iPhone']) {
    await choose(page, phone);
    for (const day of ['Payday', 'Pay is late', 'Later', 'Today']) {
      await choose(page, day);
      expect(await clipped(page)).toEqual([]);
    }
  }
}

test('Home offers widgets once, after the first paycheck', async ({ page, server }) => {
  await signUp(page, server);
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
  await expect(button(page, 'See widgets')).toBeHidden();
  await logPaycheck(page, '500');
  await button(page, 'No thanks to widgets').click();
  await expect(button(page, 'See widgets')).toBeHidden();
  await openFromMore(page, 'Widgets');
  await expect(preview(page, 'Small')).toContainText('$250');
  await page.goto('/');
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
  await expect(button(page, 'See widgets')).toBeHidden();
});

test('the previews show the real figure, and the privacy switches last', async ({ page, server }) => {
  await signUp(page, server);
  await logPaycheck(page, '500');
  await addExpense(page, '67.50', 'Shoes');
  await button(page, 'See widgets').click();

  for (const name of ['Small', 'Medium', 'Large']) await expect(preview(page, name)).toContainText('$182.50');
  await expect(preview(page, 'Rectangular')).toContainText('73% left');
  for (const name of ['Inline', 'Circular', 'Rectangular'])
    await expect(preview(page, name)).not.toContainText('$');
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await toggle(page, 'Amounts on Lock Screen').click();
  for (const name of ['Inline', 'Circular', 'Rectangular'])
    await expect(preview(page, name)).toContainText('$182.50');

  await toggle(page, 'Hide amounts on every widget').click();
  await expectEverythingFits(page);
  await page.reload();
  await expect(toggle(page, 'Hide amounts on every widget')).toBeChecked();
  await expect(page.getByRole('img', { name: / widget\. / })).toHaveCount(6);
  await expect(page.getByRole('img', { name: / widget\. / }).filter({ hasText: '$' })).toHaveCount(0);
});

test('the smallest phone has room for $1,000,000 and for over by $12,345.67', async ({ page, server }) => {
  await signUp(page, server);
  await page.goto('/widgets');
  await expect(preview(page, 'Small')).toContainText('Log your first paycheck');
  expect(await clipped(page)).toEqual([]);
  await toggle(page, 'Amounts on Lock Screen').click();
  await button(page, 'Back').click();

  await logPaycheck(page, '1,000,000');
  await savePaycheck(page, '1,000,000');
  await button(page, 'Yes, I got it twice').click();
  await page.getByTestId('celebration-done').click();
  await page.goto('/widgets');
  await expect(preview(page, 'Small')).toContainText('$1,000,000');
  await expectEverythingFits(page);

  await button(page, 'Back').click();
  await addExpense(page, '1,000,000', 'Island');
  await addExpense(page, '12,345.67', 'Boat');
  await page.goto('/widgets');
  await expect(preview(page, 'Small')).toContainText(/OVER BY\$12,345\.67/);
  await expectEverythingFits(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await expectEverythingFits(page);
});

test('a widget’s links open their screens, through sign-in and from a cold start', async ({
  page,
  server,
}) => {
  await page.goto('/log-income');
  await signIn(page, server);
  await onboard(page);
  await expect(page.getByRole('heading', { level: 1, name: /^Log / })).toBeVisible();

  const titles = {
    '/add-expense': 'Add expense',
    '/moves': /moves/i,
    '/bills': /^Bills/,
    '/bucket/save': 'Save',
  };
  for (const [route, name] of Object.entries(titles)) {
    await page.goto(route);
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
  await button(page, 'Back').click();
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
});

test('the Goal and Streak widgets and Left today show the sample’s own figures, and fit', async ({
  page,
}) => {
  await openSample(page);
  const streak = (await page.getByTestId('streak-count').textContent())!;
  await page.goto('/widgets');
  await choose(page, 'Left today');
  await expect(preview(page, 'Small')).toContainText(/TODAY/);
  await expectEverythingFits(page);
  await choose(page, 'Goal');
  await expect(preview(page, 'Small')).toContainText(/\d+%\$[\d,.]+ of \$/);
  await expect(preview(page, 'Rectangular')).not.toContainText('$');
  await expectEverythingFits(page);
  await choose(page, 'Streak');
  await expect(preview(page, 'Small')).toContainText(`${streak}paydays in a row`);
  await expectEverythingFits(page);
});
