import type { Page } from '@playwright/test';

import type { Member } from './members';
import { generateCode } from './twoStep';

/** Answers the sheet that precedes a new key. */
export async function confirmPassword(page: Page, member: Member) {
  await page.getByLabel('Your password').fill(member.password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Confirms the key on the screen, and returns the recovery codes that follow. */
export async function confirmShownKey(page: Page, clockReader: Member): Promise<string[]> {
  const key = await page.getByText(/^([A-Z2-7]{4}\s){7}[A-Z2-7]{4}$/).innerText();
  await page.getByLabel('Code from your app').fill(await generateCode(key.replace(/\s/g, ''), clockReader));
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  return (await page.getByText(/([A-Z2-7]{6}-){3}/).innerText()).split('\n');
}
