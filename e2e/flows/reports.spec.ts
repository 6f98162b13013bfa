import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';

function collectFee(college: College, studentId: string, amount: number, mode = 'cash') {
  return college.admin.api.post(`/students/${studentId}/fees`, { amount, date: TODAY, mode });
}

function markClass(college: College, period: number, statusesByStudent: Record<string, string>) {
  const entries = Object.entries(statusesByStudent).map(([studentId, status]) => ({ studentId, status }));
  return college.faculty.api.post('/attendance-sessions', {
    sectionId: college.sectionId,
    date: TODAY,
    period,
    entries,
  });
}

/** Exports the source named `label`, or the screen's only one, and parses the shared file. */
async function exportCsv(page: Page, label?: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  if (label) await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
  const content = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<Record<string, string>>(content, { header: true }).data;
}

test('Acceptance check 11: today’s collections total 2,000 and the export has both rows', async ({
  college,
  openApp,
}) => {
  const student = await admitStudent(college, 'दिया मेनन');
  await collectFee(college, student.id, 500);
  await collectFee(college, student.id, 1500);
  const page = await openApp(college.management, '/reports');

  await page.getByRole('radio', { name: 'Today' }).click();

  await expect(page.getByText('15 Oct vs 14 Oct')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Collections ₹2,000' })).toBeVisible();
  const rows = await exportCsv(page, 'Receipts');
  expect(rows.map((row) => `${row.Student} ${row.Amount}`).sort()).toEqual(['दिया मेनन 1500', 'दिया मेनन 500']);
});

test('an open report updates when a colleague collects a fee', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  const page = await openApp(college.management, '/reports');
  await expect(page.getByRole('button', { name: 'Collections ₹0' })).toBeVisible();

  await collectFee(college, student.id, 750);

  await expect(page.getByRole('button', { name: 'Collections ₹750' })).toBeVisible();
});

test('a figure opens only the rows that add up to it', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await collectFee(college, student.id, 500, 'card');
  await collectFee(college, student.id, 1500, 'cash');
  const page = await openApp(college.admin, '/reports');

  await page.getByRole('button', { name: 'Card ₹500' }).click();

  await expect(page.getByRole('button', { name: /Diya Menon/ })).toHaveText([/₹500/]);
});

test('an export holds the rows of pages that were never loaded', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await Promise.all(Array.from({ length: 60 }, () => collectFee(college, student.id, 10)));
  const page = await openApp(college.admin, '/reports/rows/receipts');

  expect(await exportCsv(page)).toHaveLength(60);
});

test('choosing all departments clears the filter', async ({ college, openApp }) => {
  await collectFee(college, (await admitStudent(college, 'Diya Menon')).id, 500);
  const commerce = await college.admin.api.post<{ id: string }>('/departments', { name: 'Commerce' });
  const page = await openApp(college.admin, `/reports?departmentId=${commerce.id}`);
  await expect(page.getByRole('button', { name: 'Collections ₹0' })).toBeVisible();

  await page.getByRole('button', { name: 'Department: Commerce' }).click();
  await page.getByRole('dialog').getByText('All departments').click();

  await expect(page.getByRole('button', { name: 'Collections ₹500' })).toBeVisible();
});

test('touching a chart shows that day’s value', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await college.admin.api.post(`/students/${student.id}/fees`, { amount: 300, date: '2026-10-02', mode: 'cash' });
  await collectFee(college, student.id, 500);
  const page = await openApp(college.admin, '/reports');

  await page.getByRole('slider', { name: /Collections by day/ }).click({ position: { x: 10, y: 60 } });

  await expect(page.getByRole('button', { name: '2 Oct · ₹300' })).toBeVisible();
});

test('faculty see how many classes a student below the target needs', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await markClass(college, 1, { [student.id]: 'absent' });
  await markClass(college, 2, { [student.id]: 'late' });

  const page = await openApp(college.faculty, '/reports/attendance');

  await expect(page.getByRole('button', { name: /Diya Menon 50.0% .* needs 2 classes/ })).toBeVisible();
});

test('the subject for periods outside the timetable opens its classes', async ({ college, openApp }) => {
  await markClass(college, 1, { [(await admitStudent(college, 'Diya Menon')).id]: 'present' });
  const page = await openApp(college.faculty, '/reports/attendance?view=subject');

  await page.getByRole('button', { name: /Outside the timetable/ }).click();

  await expect(page.getByRole('heading', { name: 'Marked classes' })).toBeVisible();
  await expect(page.getByText('Outside the timetable').filter({ visible: true })).toBeVisible();
});

test('the register exports a column per day', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await markClass(college, 1, { [student.id]: 'absent' });
  await markClass(college, 2, { [student.id]: 'present' });
  const page = await openApp(college.faculty, '/reports/register');

  expect(await exportCsv(page)).toMatchObject([{ Student: 'Diya Menon', '2026-10-14': '', [TODAY]: '1 of 2' }]);
});
