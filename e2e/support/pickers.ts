import type { Page } from '@playwright/test';

/** Answers an import’s file picker with a CSV file. */
export async function pickCsvFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name: 'first-years.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Chooses an option of the select field or filter whose label is `label`. */
export async function pickOption(page: Page, label: string, optionName: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
