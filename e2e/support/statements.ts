import type { FileChooser, Page } from '@playwright/test';

/** From the first step of Import. */
export async function pickFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('pick-file').click();
  await (await chooser).setFiles(file);
}

export const pickStatement = (page: Page, content: string | Buffer, name = 'activity.csv') =>
  pickFile(page, { name, mimeType: 'text/csv', buffer: Buffer.from(content) });
