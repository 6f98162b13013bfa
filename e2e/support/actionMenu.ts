import type { Page } from '@playwright/test';

/** Opens the header's action menu and taps the action called `name`. */
export async function selectMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
