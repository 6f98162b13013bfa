import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { admitStudent } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function confirmWithPassword(page: Page, action: string, password: string, submitLabel: string) {
  await page.getByRole('button', { name: action }).click();
  await page.getByLabel('Your password').fill(password);
  await page.getByRole('button', { name: submitLabel, exact: true }).click();
}

test('a student’s history shows who changed what, from what, to what', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Shah');
  await college.admin.api.patch(`/students/${student.id}`, { guardianPhone: '9000000305' });

  const page = await openApp(college.management, `/audit?studentId=${student.id}`);

  const entry = page.getByRole('button', { name: 'Student updated' });
  await expect(entry).toContainText(/Guardian phone\s*9000000201 →\s*9000000305/);
  await expect(entry).toContainText('Leela Pillai');
});

test('the audit log filters by module', async ({ college, openApp }) => {
  await admitStudent(college, 'Diya Shah');
  const page = await openApp(college.admin, '/audit');

  await page.getByRole('button', { name: /^Module/ }).click();
  await page.getByRole('radio', { name: 'Sections' }).click();

  await expect(page.getByText('Student admitted')).toBeHidden();
  await expect(page.getByText('Section created')).toBeVisible();
});

test('Management shares the export as a ZIP', async ({ college, openApp }) => {
  const page = await openApp(college.management, '/privacy');
  const download = page.waitForEvent('download');

  await confirmWithPassword(page, 'Export all data', college.management.password, 'Export');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK[^]*students\.csv/);
});

test('a wrong password refuses the export', async ({ college, openApp }) => {
  const page = await openApp(college.management, '/privacy');

  await confirmWithPassword(page, 'Export all data', 'not the password', 'Export');

  await expect(page.getByRole('alert')).toHaveText('That isn’t your password');
});

test('Management erases a former student', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Shah');
  await college.admin.api.post(`/students/${student.id}/status-changes`, { status: 'withdrawn', date: TODAY });
  const page = await openApp(college.management, `/privacy/erase/${student.id}`);

  await page.getByRole('button', { name: 'Erase details' }).click();
  await page.getByRole('button', { name: 'Erase for good' }).click();

  await expect(page.getByText('Personal details erased')).toBeVisible();
  expect(await college.admin.api.get(`/students/${student.id}`)).toMatchObject({ name: 'Erased student', phone: '' });
});

test('a member closes their account', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, '/privacy');

  await confirmWithPassword(page, 'Close my account', college.faculty.password, 'Close account');

  await expect(page.getByText('Your account is closed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deleting the institution signs its members out', async ({ college, openApp }) => {
  const facultyPage = await openApp(college.faculty);
  const page = await openApp(college.management, '/privacy');

  await confirmWithPassword(page, 'Delete institution', college.management.password, 'Delete everything');

  await expect(page.getByText('Hillview College is deleted')).toBeVisible();
  await expect(facultyPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
