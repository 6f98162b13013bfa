import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { addSection, admitStudent, type College, createCollege } from '../support/college';
import { expect, test } from '../support/fixtures';
import { readMailedLink } from '../support/mail';
import { createUniqueEmail } from '../support/members';
import { pickCsvFile, pickDate, pickOption } from '../support/pickers';
import type { StudentRecordList } from '@/core/api/generated/endpoints';

const registerWithBadDate = [
  'Student Name;D.O.B;Programme;Year;Sec;Date of Joining',
  'Tara Rao;03/04/2008;BSC PHYSICS;I;a;25/06/2026',
  'Omar Ali;31/02/2008;BSC PHYSICS;I;a;25/06/2026',
].join('\r\n');

async function readSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

/** The records without the values that differ between two colleges. */
async function listRecords(college: College) {
  const { items } = await college.admin.api.get<StudentRecordList>('/students/export');
  return items.map((student) => ({
    ...student,
    id: '',
    institutionId: '',
    sectionId: '',
    departmentId: '',
    version: 0,
  }));
}

test('the preview names a bad row and the ready one is imported', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students');
  await page.getByRole('button', { name: 'Import students' }).click();

  await pickCsvFile(page, registerWithBadDate);
  await expect(page.getByText('Row 3 · Date of birth')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 student' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Tara Rao' })).toBeVisible();
});

test('shared rejected rows import once they are fixed', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students/import');
  await pickCsvFile(page, registerWithBadDate);
  const rejectedRows = String(await readSharedFile(page, 'Share these rows'));

  await page.reload();
  await pickCsvFile(page, rejectedRows.replaceAll('31/02', '28/02'));

  await expect(page.getByRole('button', { name: 'Import 1 student' })).toBeEnabled();
});

test('the preview asks for what the file leaves open', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students/import');
  await pickCsvFile(page, 'Pupil,DOB\nTara Rao,03/04/2008\n');

  await page.getByRole('radio', { name: 'Month first' }).click();
  await pickOption(page, 'Section for rows without one', 'B.Sc Physics 1 A');
  await pickDate(page, 'Admission date for rows without one', '2026-07-01');
  await page.getByRole('button', { name: 'Pupil' }).click();
  await page.getByRole('radio', { name: 'Full name' }).click();
  await page.getByRole('button', { name: 'Import 1 student' }).click();

  await expect(page.getByText('1 student imported')).toBeVisible();
  expect(await listRecords(college)).toMatchObject([
    { name: 'Tara Rao', dob: '2008-03-04', admissionDate: '2026-07-01' },
  ]);
});

test('an exported list imports unchanged into another college', async ({ college, openApp }) => {
  await admitStudent(college, '=1+1', { phone: '0123456789', address: 'Flat 2, "Palm Court"\nKochi' });
  const former = await admitStudent(college, 'Zoë Núñez', { phone: '+34 600 000 102' });
  await college.admin.api.post(`/students/${former.id}/status-changes`, { status: 'withdrawn', date: '2026-09-01' });
  const listPage = await openApp(college.admin, '/students');
  await pickOption(listPage, 'Status', 'Any status');
  const exported = await readSharedFile(listPage, 'Export students');

  const otherCollege = await createCollege();
  const importPage = await openApp(otherCollege.admin, '/students/import');
  await pickCsvFile(importPage, exported);
  await importPage.getByRole('button', { name: 'Import 2 students' }).click();

  await expect(importPage.getByText('2 students imported')).toBeVisible();
  expect(await listRecords(otherCollege)).toEqual(await listRecords(college));
});

test('staff in a spreadsheet are mailed invitations', async ({ college, openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(college.hr, '/staff/import');

  await pickCsvFile(page, `Name,Email\nMeera Joshi,${email}\n`);
  await page.getByRole('radio', { name: 'Faculty' }).click();
  await page.getByRole('button', { name: 'Invite 1 staff member' }).click();

  expect(await readMailedLink(email)).toContain('/set-password');
});

test('the preview is checked again when a missing section is added', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students/import');
  await pickCsvFile(page, 'Name,Course,Admission date\nTara Rao,B.Com,2026-07-01\n');
  await expect(page.getByText('No section has the course “B.Com”')).toBeVisible();

  await addSection(college, { course: 'B.Com' });

  await expect(page.getByRole('button', { name: 'Import 1 student' })).toBeEnabled();
});
