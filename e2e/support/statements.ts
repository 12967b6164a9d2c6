import type { Page } from '@playwright/test';

/** From the first step of Import. */
export async function pickStatement(page: Page, content: string | Buffer, name = 'activity.csv') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('pick-file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
