import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { readMailedCode, readMailedLink } from './mail';

export async function submitSignIn(page: Page, email: string, password: string) {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Goes from Sign-in to the Dashboard of the new Hillview College, as Asha Rao. */
export async function setUpCollege(page: Page, email: string, password: string) {
  await page.getByRole('button', { name: 'Set it up' }).click();
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(await readMailedCode(email));
  await page.getByLabel('Your name').fill('Asha Rao');
  await page.getByLabel('Choose a password').fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Institution name').fill('Hillview College');
  await page.getByLabel('Departments').fill('Physics');
  await page.getByRole('button', { name: 'Finish setup' }).click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

/** Opens the newest mailed link in `page`, sets the password and returns to the app. */
export async function setPasswordFromMail(page: Page, email: string, password: string) {
  await page.goto(await readMailedLink(email));
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page.getByRole('heading', { name: 'Your password is set' })).toBeVisible();
  await page.goto('/');
}
