import { expect, type Page } from '@playwright/test';
import { button, openFromMore } from './actions';

/** On the Paywall: picks a plan, presses its button and answers the test store's sheet. */
export async function buyPlan(page: Page, plan = 'solo', answer = 'Approve') {
  await page.getByRole('radio', { name: new RegExp(`^${plan}`, 'i') }).click();
  await page.getByTestId('paywall').getByTestId('submit').click();
  await expect(button(page, answer).or(button(page, 'Buy it anyway'))).toBeVisible();
  if (await button(page, 'Buy it anyway').isVisible()) await button(page, 'Buy it anyway').click();
  await button(page, answer).click();
}

/** From the Paywall, it ends wherever that leads. From a tab screen, it ends on Bank, or for a parent on My plan. */
export async function startTrial(page: Page, plan = 'solo') {
  await expect(
    page
      .getByTestId('paywall')
      .or(page.getByRole('tab', { name: 'More' }))
      .first(),
  ).toBeVisible();
  if (!(await page.getByTestId('paywall').isVisible())) {
    await openFromMore(page, 'My plan');
    await button(page, 'See plans').click();
  }
  await buyPlan(page, plan);
  await expect(page.getByTestId('paywall')).toBeHidden();
}

/** From My plan, and back to it: presses rows of the test store's panel, such as "Expire now". */
export async function inTestStore(page: Page, ...titles: string[]) {
  await button(page, /^Test store,/).click();
  for (const title of titles) {
    const synced = page.waitForResponse('**/api/test-store/actions');
    await button(page, new RegExp(`^${title},`)).click();
    expect((await synced).ok()).toBe(true);
  }
  await button(page, 'Back').click();
}
