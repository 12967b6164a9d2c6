import { expect, type Page } from '@playwright/test';
import { button, openTab, submit } from './actions';

/** A list row, by its first words. */
export const row = (page: Page, start: string) => page.getByRole('button', { name: new RegExp(`^${start}`) });

export const field = (page: Page, label: string) => page.getByRole('textbox', { name: label, exact: true });

/** Ends on the new person's tab. */
export async function addPerson(page: Page, name: string, { app = 'Neither' } = {}) {
  await openTab(page, 'Tabs');
  await button(page, 'Add person').click();
  await field(page, 'Name').fill(name);
  await page.getByRole('radio', { name: app }).click();
  await submit(page);
}

export async function addItem(page: Page, amount: string, description: string) {
  await button(page, 'Add item').click();
  await page.getByTestId('amount').fill(amount);
  await field(page, 'What for').fill(description);
  await submit(page);
}

export async function logRepayment(page: Page, amount: string, destination = /^Just record it/) {
  await button(page, 'Log repayment').click();
  await page.getByTestId('amount').fill(amount);
  await page.getByRole('radio', { name: destination }).click();
  await submit(page);
}

/** In a split that has nobody to pick from yet. */
export async function splitWithNewPeople(page: Page, names: string[]) {
  for (const [index, name] of names.entries()) {
    if (index > 0) await button(page, 'Someone new').click();
    await field(page, 'Their name').fill(name);
    await button(page, 'Add').click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
}

export const expectNetOwed = (page: Page, state: string, amount: string) =>
  expect(page.getByTestId('net-owed')).toContainText(state + amount);
