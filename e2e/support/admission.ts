import type { Page } from '@playwright/test';

import { pickDate } from './pickers';

/** Completes the admission form's first step. Without `contact`, the name and phone stay as prefilled. */
export async function completePersonalStep(page: Page, contact?: { name: string; phone: string }) {
  if (contact) {
    await page.getByRole('textbox', { name: 'Full name' }).fill(contact.name);
    await page.getByRole('textbox', { name: 'Phone', exact: true }).fill(contact.phone);
  }
  await pickDate(page, 'Date of birth', '2008-03-14');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('textbox', { name: 'Address' }).fill('12 Lake View Road, Pune');
  await page.getByRole('button', { name: 'Next: guardian' }).click();
}

export async function completeGuardianStep(page: Page) {
  await page.getByRole('textbox', { name: 'Guardian’s name' }).fill('Suresh Menon');
  await page.getByRole('textbox', { name: 'Guardian’s phone' }).fill('9000000201');
  await page.getByRole('button', { name: 'Next: course' }).click();
}
