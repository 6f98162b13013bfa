import type { Page } from '@playwright/test';

import { submitSignIn } from '../support/accountSteps';
import { admitStudent } from '../support/college';
import { API_URL, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { type Member, signIn } from '../support/members';
import { addEntry, submitWorksheet } from '../support/worksheetSteps';
import type { WorksheetList } from '@/core/api/generated/endpoints';

async function listWorksheets(member: Member) {
  const { api } = await signIn(member.email);
  return (await api.get<WorksheetList>('/worksheets')).items;
}

/** Ends the session on the server and waits for the app to notice. */
async function expireSession(page: Page, member: Member) {
  await member.api.post('/auth/sign-out');
  await expect(page.getByText('Your session ended')).toBeVisible({ timeout: 30_000 });
}

async function signInAgain(page: Page, member: Member) {
  await submitSignIn(page, member.email, member.password);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeHidden();
}

async function queueWorksheet(page: Page) {
  await addEntry(page, 'Mentoring', '2');
  await submitWorksheet(page);
  await expect(page.getByText('Pending sync').filter({ visible: true })).toBeVisible();
}

test('a failed read succeeds on another try', async ({ college, injectFault, openApp }) => {
  await admitStudent(college, 'Diya Shah');
  const removeFault = await injectFault(college.admin, { status: 500, pathPrefix: '/students' });
  const page = await openApp(college.admin, '/students');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await removeFault();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Diya Shah')).toBeVisible();
});

test('a corrupt cache is refilled from the server', async ({ college, openApp }) => {
  await admitStudent(college, 'Diya Shah');
  const page = await openApp(college.admin, '/students');
  await expect(page.getByText('Diya Shah')).toBeVisible();

  const corruptedCount = await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('rostra/cache/'));
    for (const key of cacheKeys) localStorage.setItem(key, '{"version":1,"val');
    return cacheKeys.length;
  });
  await page.reload();

  expect(corruptedCount).toBeGreaterThan(0);
  await expect(page.getByText('Diya Shah')).toBeVisible();
});

test('a phone with a wrong clock submits under the server’s date', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, 'about:blank');
  await page.clock.setSystemTime('2019-03-02T23:50:00Z');
  await page.goto('/worksheet');

  await addEntry(page, 'Mentoring', '2');
  await submitWorksheet(page);

  await expect(page.getByText('Submitted and locked')).toBeVisible();
  expect(await listWorksheets(college.faculty)).toMatchObject([{ date: TODAY }]);
});

test('unsent work waits for its owner through a change of account', async ({ college, injectFault, openApp }) => {
  await injectFault(college.faculty, { status: 503, method: 'POST', pathPrefix: '/worksheets' });
  const page = await openApp(college.faculty, '/worksheet');
  await queueWorksheet(page);
  await expireSession(page, college.faculty);

  await signInAgain(page, college.hr);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect(await listWorksheets(college.hr)).toEqual([]);

  const ownerSubmit = page.waitForResponse(
    (response) => response.url() === `${API_URL}/worksheets` && response.status() === 201,
  );
  await signInAgain(page, college.faculty);
  await ownerSubmit;
  expect(await listWorksheets(college.faculty)).toMatchObject([{ totalHours: 2 }]);
});
