import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export async function addEntry(page: Page, activity: string, hours: string) {
  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('textbox', { name: 'Activity' }).fill(activity);
  await page.getByRole('textbox', { name: 'Hours' }).fill(hours);
  await page.getByRole('button', { name: 'Save entry' }).click();
  await expect(page.getByRole('button', { name: `Remove ${activity}` })).toBeVisible();
}

export async function submitWorksheet(page: Page) {
  await page.getByRole('button', { name: 'Submit worksheet' }).click();
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
}
