import { expect, type Page } from '@playwright/test';
import { button } from './actions';

/** Answers the sample bank's page, which `open` makes the app open. */
export async function connectSampleBank(page: Page, open = () => page.getByTestId('link-bank').click()) {
  const [bankPage] = await Promise.all([page.waitForEvent('popup'), open()]);
  await expect(bankPage.getByRole('heading', { name: 'Sample Bank' })).toBeVisible();
  await Promise.all([
    bankPage.waitForEvent('close'),
    button(bankPage, 'Connect').click({ noWaitAfter: true }),
  ]);
}

/** For a user with a plan. It ends on the Bank screen. */
export async function linkSampleBank(page: Page) {
  await page.goto('/bank');
  await connectSampleBank(page);
  await expect(page.getByTestId('bank-checking')).toContainText('Updated just now');
}
