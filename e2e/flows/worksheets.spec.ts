import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addEntry, submitWorksheet } from '../support/worksheetSteps';
import type { WorksheetList } from '@/core/api/generated/endpoints';

function submitThroughApi(college: College, date: string) {
  return college.faculty.api.post('/worksheets', { date, entries: [{ activity: 'Lectures', hours: 6.5 }] });
}

function findVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true });
}

test('an offline worksheet shows Pending sync and reaches the server once', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, '/worksheet');
  await addEntry(page, 'Graded assignments', '1.5');
  await page.context().setOffline(true);
  await addEntry(page, 'Mentoring', '2');

  await submitWorksheet(page);
  await expect(findVisibleText(page, 'Pending sync')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByText('Submitted and locked')).toBeVisible();
  expect((await college.faculty.api.get<WorksheetList>('/worksheets')).items).toMatchObject([
    { date: TODAY, totalHours: 3.5 },
  ]);
});

test('a draft survives a restart', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/worksheet');
  await addEntry(page, 'Front desk', '4');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove Front desk' })).toBeVisible();
});

test('a refused worksheet shows its reason and its entries move to today', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, '/worksheet?date=2026-10-14');
  await addEntry(page, 'Graded assignments', '1.5');
  await page.context().setOffline(true);
  await submitWorksheet(page);
  await expect(findVisibleText(page, 'Pending sync')).toBeVisible();
  await submitThroughApi(college, '2026-10-14');
  await page.context().setOffline(false);

  await expect(page.getByRole('alert')).toContainText('already submitted');
  await page.getByRole('button', { name: 'Move to today' }).click();

  await expect(page.getByText('Thursday, 15 October', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Graded assignments' })).toBeVisible();
});

test('one tap adds the classes that were marked that day', async ({ college, openApp }) => {
  const entries = [{ studentId: (await admitStudent(college, 'Diya Shah')).id, status: 'present' }];
  for (const period of [1, 2]) {
    await college.faculty.api.post('/attendance-sessions', {
      id: crypto.randomUUID(),
      sectionId: college.sectionId,
      date: TODAY,
      period,
      entries,
    });
  }
  const page = await openApp(college.faculty, '/worksheet');

  await page.getByRole('button', { name: /Add 2 classes you marked/ }).click();

  await expect(page.getByRole('button', { name: /^Remove Class · B.Sc Physics 1 A/ })).toHaveCount(2);
});

test('HR reads a member’s worksheet from the team view', async ({ college, openApp }) => {
  await submitThroughApi(college, TODAY);
  const page = await openApp(college.hr, '/worksheets/team');

  await page.getByRole('button', { name: /Nikhil Das.*6.5 h/ }).click();

  await expect(page.getByText('Lectures')).toBeVisible();
});

test('the staff report exports as CSV', async ({ college, openApp }) => {
  await submitThroughApi(college, TODAY);
  const page = await openApp(college.management, '/worksheets/report');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export CSV' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Nikhil Das,Faculty,Physics,1,6.5,0,0,0');
});
