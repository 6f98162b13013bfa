import type { Page } from '@playwright/test';

import { addSection, admitStudent, type College, fillFirstSectionPage } from '../support/college';
import { expect, test } from '../support/fixtures';

/** Gives the college's section Optics on Thursday in period 1. */
async function scheduleOptics(college: College) {
  await college.admin.api.put('/period-times', { items: [{ period: 1, startTime: '09:00', endTime: '09:50' }] });
  await college.admin.api.put(`/sections/${college.sectionId}/timetable`, {
    slots: [{ weekday: 4, period: 1, subject: 'Optics', facultyId: college.faculty.id }],
  });
}

/** Leaves the teacher as prefilled, which is the section's only faculty member. */
async function fillPeriod(page: Page, period: number, subject: string) {
  await page.getByRole('button', { name: `Add period ${period}` }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill(subject);
  await page.getByRole('button', { name: 'Save period', exact: true }).click();
}

test('an admin adds a department and a section with its faculty', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/departments');
  await page.getByRole('button', { name: 'Add department' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Commerce');
  await page.getByRole('button', { name: 'Save department' }).click();
  await page.getByRole('button', { name: /^Commerce/ }).click();

  await page.getByRole('button', { name: 'Add section' }).click();
  await page.getByRole('textbox', { name: 'Course', exact: true }).fill('B.Com');
  await page.getByRole('button', { name: 'Faculty:' }).click();
  await page.getByRole('checkbox', { name: 'Nikhil Das' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save section' }).click();

  await expect(page.getByRole('heading', { name: 'B.Com 1 A' })).toBeVisible();
  await page.getByRole('tab', { name: 'Faculty' }).click();
  await expect(page.getByRole('button', { name: 'Nikhil Das' })).toBeVisible();
});

test('deleting a section in use says why it stays', async ({ college, openApp }) => {
  await admitStudent(college, 'Diya Shah');
  const page = await openApp(college.admin, `/sections/${college.sectionId}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete section' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('it holds the records of 1 student')).toBeVisible();
});

test('a day that is filled in and copied appears in the teacher’s week', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/sections/${college.sectionId}`);
  await page.getByRole('button', { name: 'Set period times' }).click();
  await page.getByRole('button', { name: 'Save period times' }).click();

  await fillPeriod(page, 2, 'Optics');
  await page.getByRole('button', { name: 'Copy day' }).click();
  await page.getByRole('switch', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await expect(page.getByText('Copied to 1 day')).toBeVisible();

  const facultyPage = await openApp(college.faculty, '/timetable');
  await expect(facultyPage.getByRole('button', { name: /Optics.*Now/ })).toBeVisible();
  await expect(facultyPage.getByRole('tab', { name: 'Friday, 1 class' })).toBeVisible();
});

test('choosing a subject that the section has also chooses its teacher', async ({ college, openApp }) => {
  await college.admin.api.patch(`/sections/${college.sectionId}`, {
    facultyIds: [college.faculty.id, college.admin.id],
  });
  await scheduleOptics(college);
  const page = await openApp(college.admin, `/sections/${college.sectionId}`);
  await page.getByRole('tab', { name: 'Friday' }).click();
  await page.getByRole('button', { name: 'Add period 1' }).click();

  await page.getByRole('radio', { name: 'Optics' }).click();

  await expect(page.getByRole('button', { name: 'Teacher: Nikhil Das' })).toBeVisible();
});

test('a clash names the other class', async ({ college, openApp }) => {
  await scheduleOptics(college);
  const page = await openApp(college.admin, `/sections/${await addSection(college, { year: 2 })}`);

  await fillPeriod(page, 1, 'Mechanics');

  await expect(
    page.getByText('Nikhil Das already teaches Optics to B.Sc Physics 1 A on Thursday in period 1.'),
  ).toBeVisible();
});

test('a deleted holiday comes back with Undo', async ({ college, openApp }) => {
  await college.admin.api.post('/holidays', { name: 'Sports Day', fromDate: '2026-11-06', toDate: '2026-11-06' });
  const page = await openApp(college.admin, '/holidays');
  await page.getByRole('button', { name: 'Sports Day' }).click();
  await page.getByRole('button', { name: 'Delete holiday' }).click();
  await expect(page.getByText('No upcoming holidays')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Sports Day' })).toBeVisible();
});

test('the timetable of a section without faculty leads to choosing them', async ({ college, openApp }) => {
  const sectionId = await addSection(college, { name: 'B', facultyIds: [] });
  const page = await openApp(college.admin, `/sections/${sectionId}`);

  await page.getByRole('button', { name: 'Choose faculty' }).click();

  await expect(page.getByRole('heading', { name: 'Edit section' })).toBeVisible();
});

test('a section beyond the first page is found by search and keeps its label', async ({ college, openApp }) => {
  await fillFirstSectionPage(college);
  const page = await openApp(college.admin, '/reports/register');
  await page.getByRole('button', { name: 'Section: B.Com 1 001' }).click();
  await page.getByRole('searchbox').fill('a b.sc');
  await page.getByRole('radio', { name: 'B.Sc Physics 1 A' }).click();
  await expect(page).toHaveURL(new RegExp(college.sectionId));

  await page.reload();

  await expect(page.getByRole('button', { name: 'Section: B.Sc Physics 1 A' })).toBeVisible();
});
