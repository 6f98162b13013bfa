import type { Page } from '@playwright/test';

/** Answers an import’s file picker with a CSV file. */
export async function pickCsvFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name: 'first-years.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Sets the date field whose label is `label` to a YYYY-MM-DD date. */
export async function pickDate(page: Page, label: string, date: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel('Pick a date').fill(date);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

/** Chooses an option of the select field or filter whose label is `label`. */
export async function pickOption(page: Page, label: string, optionName: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
