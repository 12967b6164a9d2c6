import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Each theme, and each end of the range of phone widths. */
export const LOOKS = [
  { colorScheme: 'light', viewport: { width: 320, height: 700 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 700 } },
] as const;

export const cutOff = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], input, button')]
      .filter((element) => !element.closest('[aria-hidden="true"], [role="img"]'))
      .filter((element) => {
        // A page that is swiped to lies outside the window until then.
        const edge = element.closest('[data-testid="page"]')?.getBoundingClientRect().right ?? innerWidth;
        return element.getBoundingClientRect().right > edge + 1;
      })
      .map((element) => element.textContent),
  );

export async function loaded(page: Page) {
  await expect(page.getByRole('heading').or(page.getByRole('dialog')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** No axe violation, and nothing wider than the window. */
export async function audit(page: Page, name: string) {
  await loaded(page);
  // Fades and slides are measured once they have come to rest.
  await expect(async () => {
    // The app has no frames, so axe need not open a second page to merge their results.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 200)}`)),
    ).toEqual([]);
  })
    .toPass({ timeout: 10_000 })
    .catch((error) => expect.soft(error.message).toBeUndefined());
  expect.soft(await cutOff(page), name).toEqual([]);
}

/** Presses the first button with this name, and audits the sheet or question that it opens. */
export async function auditDialog(page: Page, opener: string | RegExp, title: string | RegExp) {
  await page.getByRole('button', { name: opener, exact: true }).first().click();
  await expect(page.getByRole('dialog', { name: title }).getByRole('heading').first()).toBeInViewport();
  await audit(page, String(title));
}
