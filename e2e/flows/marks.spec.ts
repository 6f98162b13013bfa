import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { admitStudent, type College } from '../support/college';
import { expect, test } from '../support/fixtures';
import type { MarkRecord, StudentMarks } from '@/core/api/generated/endpoints';

const opticsMidterm = { term: 'Semester 1', exam: 'Midterm', subject: 'Optics', maxMarks: 50 };

function addMark(college: College, studentId: string, marks: number) {
  return college.admin.api.post<MarkRecord>(`/students/${studentId}/marks`, { ...opticsMidterm, marks });
}

async function listMarks(college: College, studentId: string) {
  return (await college.admin.api.get<StudentMarks>(`/students/${studentId}/marks`)).items.map((mark) => mark.marks);
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fillExamLabels(page: Page) {
  await getField(page, 'Term').fill(opticsMidterm.term);
  await getField(page, 'Exam').fill(opticsMidterm.exam);
  await getField(page, 'Subject').fill(opticsMidterm.subject);
}

async function openSheet(page: Page) {
  await fillExamLabels(page);
  await page.getByRole('button', { name: 'Open class list' }).click();
}

test('Acceptance check 12: faculty see no edit control for marks, and a direct write is refused', async ({
  college,
  openApp,
}) => {
  const student = await admitStudent(college, 'Diya Shah');
  const mark = await addMark(college, student.id, 40);
  const page = await openApp(college.faculty, '/students');

  await page.getByRole('button', { name: 'Diya Shah' }).click();
  await page.getByRole('tab', { name: 'Academic' }).click();

  await expect(page.getByText('40 / 50', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /mark/i })).toHaveCount(0);
  expect((await college.faculty.api.send('PATCH', `/marks/${mark.id}`, { marks: 50 })).status).toBe(403);
});

test('an admin adds, edits and removes a mark', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Shah');
  const page = await openApp(college.admin, `/students/${student.id}?tab=academic`);

  await page.getByRole('button', { name: 'Add mark' }).click();
  await fillExamLabels(page);
  await getField(page, 'Marks').fill('101');
  await page.getByRole('button', { name: 'Save mark' }).click();
  await expect(page.getByText('Can’t be above the maximum')).toBeVisible();
  await getField(page, 'Marks').fill('72.5');
  await page.getByRole('button', { name: 'Save mark' }).click();
  await expect(page.getByText('Total 72.5 / 100')).toBeVisible();

  await page.getByRole('button', { name: 'Edit Optics mark' }).click();
  await getField(page, 'Marks').fill('80');
  await page.getByRole('button', { name: 'Save mark' }).click();
  await expect(page.getByText('Total 80 / 100')).toBeVisible();

  await page.getByRole('button', { name: 'Edit Optics mark' }).click();
  await page.getByRole('button', { name: 'Remove mark' }).click();
  await expect(page.getByText('No marks yet')).toBeVisible();
});

test('a section’s marks are typed down the list and survive a restart', async ({ college, openApp }) => {
  const students = await Promise.all(
    ['Aarav Shah', 'Bhavna Iyer', 'Chirag Patel'].map((name) => admitStudent(college, name)),
  );
  const page = await openApp(college.admin, `/marks/entry?sectionId=${college.sectionId}`);
  await openSheet(page);

  await getField(page, 'Aarav Shah').click();
  await page.keyboard.type('81.5\n');
  await expect(getField(page, 'Bhavna Iyer')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Chirag Patel')).toBeFocused();
  await page.keyboard.type('0');
  await expect(page.getByText('2 of 3 entered')).toBeVisible();
  await page.goto('/marks/entry');
  await page.getByRole('button', { name: 'Optics' }).click();
  await page.getByRole('button', { name: 'Save marks' }).click();

  await expect(page.getByText('Optics marks saved')).toBeVisible();
  await expect(page.getByText('Not saved yet')).toBeHidden();
  expect(await Promise.all(students.map((student) => listMarks(college, student.id)))).toEqual([[81.5], [], [0]]);
});

test('a mark that someone else saved is replaced only after it was shown', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Shah');
  const page = await openApp(college.management, `/marks/entry?sectionId=${college.sectionId}`);
  await openSheet(page);
  await getField(page, 'Diya Shah').fill('30');
  await addMark(college, student.id, 40);

  await page.getByRole('button', { name: 'Save marks' }).click();
  await expect(page.getByText('Save again to replace them')).toBeVisible();
  await expect(page.getByText('Someone else saved 40')).toBeVisible();
  await page.getByRole('button', { name: 'Save marks' }).click();

  await expect.poll(() => listMarks(college, student.id)).toEqual([30]);
});

test('results export as CSV by section and subject', async ({ college, openApp }) => {
  await addMark(college, (await admitStudent(college, 'Diya Shah')).id, 40);
  const page = await openApp(college.management, '/reports/results');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'B.Sc Physics 1 A,Optics,1,80,80,80,0,0,0,1,0',
  );
});
