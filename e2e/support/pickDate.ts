import type { Page } from '@playwright/test';

/** Sets the DateField whose label is `label` to a YYYY-MM-DD date. */
export async function pickDate(page: Page, label: string, date: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel('Pick a date').fill(date);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}
