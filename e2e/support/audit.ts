import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Each theme, each end of the range of phone widths, and the largest text on the narrowest. */
export const LOOKS = [
  { colorScheme: 'light', viewport: { width: 320, height: 700 } },
  { colorScheme: 'dark', viewport: { width: 390, height: 700 } },
  { colorScheme: 'light', viewport: { width: 320, height: 640 }, largeText: true },
] as const;

export const nameOf = (look) =>
  `${look.colorScheme}, ${look.viewport.width} px wide${look.largeText ? ', with text at 200%' : ''}`;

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

/** Words that break in the middle, text that spills out of its box, and numbers too wide for their field. */
export const squeezed = (page: Page) =>
  page.evaluate(() => {
    const found: string[] = [];
    const top = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
    for (const field of top.querySelectorAll('input[inputmode="numeric"], input[inputmode="decimal"]'))
      if (field.scrollWidth > field.clientWidth + 1) found.push(`${field.ariaLabel}: ${field.value}`);
    for (const text of top.querySelectorAll('[dir="auto"]')) {
      if (!text.checkVisibility() || text.closest('[aria-hidden="true"], [role="img"]')) continue;
      const [own, box] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
      if (own.width > box.width + 1) found.push(text.textContent);
      const parts = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
      while (parts.nextNode()) {
        const part = parts.currentNode;
        // An e-mail address may be longer than any line.
        if (part.data.includes('@')) continue;
        for (const { 0: word, index } of part.data.matchAll(/[\w$.,’]+/g)) {
          const range = new Range();
          range.setStart(part, index);
          range.setEnd(part, index + word.length);
          if (new Set([...range.getClientRects()].map((piece) => piece.top)).size > 1) found.push(word);
        }
      }
    }
    return found;
  });

export async function loaded(page: Page) {
  await expect(page.getByRole('heading').or(page.getByRole('dialog')).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function expectNoViolation(page: Page, name: string) {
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
}

/** No axe violation, nothing wider than the window, and nothing squeezed. */
export async function audit(page: Page, name: string) {
  await loaded(page);
  // Axe is slow, and measures nothing that larger text would make worse.
  if (!(await page.evaluate(() => document.documentElement.style.fontSize)))
    await expectNoViolation(page, name);
  await page.evaluate(() => document.fonts.ready);
  expect.soft([...(await cutOff(page)), ...(await squeezed(page))], name).toEqual([]);
}

/** Presses the first button with this name, and audits the sheet or question that it opens. */
export async function auditDialog(page: Page, opener: string | RegExp, title: string | RegExp) {
  await page.getByRole('button', { name: opener, exact: true }).first().click();
  await expect(page.getByRole('dialog', { name: title }).getByRole('heading').first()).toBeInViewport();
  await audit(page, String(title));
}
