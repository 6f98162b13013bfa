import type { Page } from '@playwright/test';

import { setPasswordFromMail, setUpCollege, submitSignIn } from '../support/accountSteps';
import { completeGuardianStep, completePersonalStep } from '../support/admission';
import { expect, test } from '../support/fixtures';
import { createUniqueEmail } from '../support/members';
import { pickOption } from '../support/pickers';

const PASSWORD = 'three unrelated words';

async function openCreateAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function createSection(page: Page) {
  await page.getByRole('button', { name: 'Create sections' }).click();
  await page.getByRole('button', { name: 'Add section' }).first().click();
  await pickOption(page, 'Department', 'Physics');
  await page.getByRole('textbox', { name: 'Course' }).fill('B.Sc Physics');
  await page.getByRole('button', { name: 'Save section' }).click();
  await expect(page.getByRole('heading', { name: 'B.Sc Physics 1 A' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
}

async function inviteFaculty(page: Page, email: string) {
  await openCreateAction(page, 'Invite staff');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Nikhil Das');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText(`Invitation sent to ${email}`)).toBeVisible();
}

async function admitStudent(page: Page) {
  await openCreateAction(page, 'Admission');
  await completePersonalStep(page, { name: 'Diya Menon', phone: '9000000555' });
  await completeGuardianStep(page);
  await pickOption(page, 'Course', 'B.Sc Physics');
  await page.getByRole('button', { name: 'Admit student' }).click();
  await expect(page.getByRole('heading', { name: 'Diya Menon' })).toBeVisible();
}

async function expectStudentInSearch(page: Page) {
  await page.getByRole('tab', { name: 'Students' }).click();
  await page.getByRole('searchbox').fill('menon');
  await expect(page.getByRole('button', { name: /Diya Menon.*2026-0001/ })).toBeVisible();
}

test('a new college goes from sign-up to its first student, through the screens alone', async ({ openApp }) => {
  test.slow();
  const facultyEmail = createUniqueEmail();
  const managementPage = await openApp(null);
  const facultyPage = await openApp(null);

  await setUpCollege(managementPage, createUniqueEmail(), PASSWORD);
  await createSection(managementPage);
  await inviteFaculty(managementPage, facultyEmail);
  await setPasswordFromMail(facultyPage, facultyEmail, PASSWORD);
  await submitSignIn(facultyPage, facultyEmail, PASSWORD);
  await admitStudent(managementPage);

  await expectStudentInSearch(facultyPage);
  // Loading the root again restarts the app.
  await managementPage.goto('/');
  await expectStudentInSearch(managementPage);
});
