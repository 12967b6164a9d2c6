import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

export const newEmail = () => `${randomUUID()}@example.com`;

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const submit = (page: Page) => page.getByTestId('submit').filter({ visible: true }).click();

export async function signIn(page: Page, server, email = newEmail()) {
  if (page.url() === 'about:blank') await page.goto(server.url);
  await page.getByTestId('email').fill(email);
  await submit(page);
  await expect(page.getByTestId('code')).toBeVisible();
  await page.getByTestId('code').fill(await server.signInCode(email));
  await submit(page);
  return email;
}

const ROLE_TITLES = { solo: /^Just me/, teen: /^A teen/, parent: /^A parent/ };

export async function onboard(page: Page, { role = 'solo', name = '', personality = 'Balanced' } = {}) {
  await page.getByRole('radio', { name: ROLE_TITLES[role] }).click();
  await page.getByLabel('First name').fill(name);
  await submit(page);
  if (role === 'parent') return expect(page.getByTestId('parent-home')).toBeVisible();
  await page.getByRole('radio', { name: new RegExp(`^${personality}\\.`) }).click();
  await submit(page);
  await expect(page.getByText('How often are you paid?')).toBeVisible();
  await submit(page);
  await button(page, 'Start budgeting').click();
  await expect(button(page, 'Start budgeting')).toBeHidden();
}

/** A new account, through sign-in and onboarding. Answers its e-mail address. */
export async function signUp(page: Page, server, { email = newEmail(), ...answers } = {}) {
  await signIn(page, server, email);
  await onboard(page, answers);
  return email;
}

export async function openSample(page: Page) {
  await page.goto('/');
  await button(page, 'Look around with sample data').click();
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

/** From Home, up to the celebration. */
export async function savePaycheck(page: Page, amount: string, { date = '' } = {}) {
  await page.getByTestId('log-paycheck').click();
  await page.getByTestId('amount').fill(amount);
  if (date) await page.getByLabel('Date', { exact: true }).fill(date);
  await submit(page);
}

/** From Home, and back to it. */
export async function logPaycheck(page: Page, amount: string, options = {}) {
  await savePaycheck(page, amount, options);
  await page.getByTestId('celebration-done').click();
}

export async function addExpense(page: Page, amount: string, merchant: string) {
  await page.getByTestId('add-expense').click();
  await page.getByTestId('amount').fill(amount);
  await page.getByTestId('merchant').fill(merchant);
  await submit(page);
  await expect(page.getByTestId('safe-to-spend')).toBeVisible();
}

export const expectSafeToSpend = (page: Page, text: string) =>
  expect(page.getByTestId('safe-to-spend')).toHaveText(text);

export async function expectBuckets(page: Page, amounts: string[]) {
  for (const [index, bucket] of ['spend', 'save', 'invest', 'goals'].entries()) {
    await expect(page.getByTestId(`bucket-${bucket}`)).toHaveText(amounts[index]);
  }
}
