import { expect } from '@playwright/test';
import { button, openSample, openTab } from './support/actions';
import { test } from './support/test';

const rows = (page) => page.getByRole('button', { name: /, [−+]?\$[\d,.]+$/ }).filter({ visible: true });

async function scrollDown(page, pixels) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, pixels);
  await expect(page.getByTestId('spending-card')).not.toBeInViewport();
}

test.beforeEach(async ({ page }) => {
  await openSample(page);
  await openTab(page, 'Activity');
  await expect(rows(page).first()).toBeInViewport();
});

test('a search that replaces another shows its matches from the top', async ({ page }) => {
  const search = page.getByLabel('Search activity');
  await search.fill('food');
  const newest = page.getByRole('button', { name: (await rows(page).first().getAttribute('aria-label'))! });
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1500);
  await expect(newest.first()).not.toBeInViewport();

  await search.fill('paycheck');
  await expect(rows(page).first()).toHaveAccessibleName(/Paycheck/);
  await expect(rows(page).first()).toBeInViewport();
});

test('an entry is deleted, the last of a search too, with no error', async ({ page }) => {
  await button(page, 'Add an expense').click();
  await page.getByTestId('amount').fill('89.99');
  await page.getByTestId('merchant').fill('Best Buy');
  await page.getByTestId('submit').click();
  await page.getByLabel('Search activity').fill('bestbuy 89,99 today');
  await page.getByRole('button', { name: /^Best Buy,/ }).click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('rows are read in the order that they are seen, after a search and a scroll', async ({ page }) => {
  const search = page.getByLabel('Search activity');
  await search.fill('food');
  await search.fill('');
  await scrollDown(page, 2000);
  await page.mouse.wheel(0, -700);
  await expect(async () => {
    const tops = await rows(page).evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
    expect(tops.length).toBeGreaterThan(5);
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }).toPass({ timeout: 3000 });
});
