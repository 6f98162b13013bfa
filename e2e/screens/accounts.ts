import type { Page } from '@playwright/test';

import type { HttpClient } from '../support/http';
import { createUniqueEmail } from '../support/members';
import { pickOption } from '../support/pickers';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { AuditEntryList, StudentList } from '@/core/api/generated/endpoints';

const pressButton = (name: string | RegExp) => (page: Page) => page.getByRole('button', { name }).first().click();

async function failSignIn(page: Page) {
  await page.getByLabel('Email').fill(createUniqueEmail());
  await page.getByLabel('Password', { exact: true }).fill('a wrong password');
  await pressButton('Sign in')(page);
}

async function requestMail(page: Page) {
  await page.getByLabel('Your email').fill(createUniqueEmail());
  await pressButton(/^Send/)(page);
}

async function addDepartments(page: Page) {
  for (const name of ['Physics', 'Commerce']) {
    await page.getByLabel('Departments').fill(name);
    await pressButton('Add department')(page);
  }
}

async function lockApp(page: Page) {
  await page.getByRole('switch', { name: 'Biometric unlock' }).click();
  await page.getByRole('switch', { name: 'Biometric unlock', checked: true }).waitFor();
  await page.evaluate(() => localStorage.setItem('rostra.dev.biometrics', 'fail'));
  await page.reload();
}

async function searchTimeZonesWithoutResults(page: Page) {
  await pressButton(/^Time zone/)(page);
  await searchWithoutResults(page);
}

async function filterAuditLogWithoutResults(page: Page) {
  await pickOption(page, 'Module', 'Fees');
  await pressButton('Person:')(page);
  await page.getByRole('searchbox').fill('faculty');
  await page.getByRole('radio').first().click();
}

async function findHistoryPath(api: HttpClient) {
  const { items } = await api.get<AuditEntryList>('/audit-entries?topic=students');
  return `/audit?studentId=${items.find(({ action }) => action === 'student.updated')?.studentId}`;
}

async function findErasurePath(api: HttpClient) {
  const { items } = await api.get<StudentList>('/students?status=withdrawn');
  return `/privacy/erase/${items[0]?.id}`;
}

export const scenes: Scene[] = [
  { name: 'sign-in', role: 'signedOut', path: '/sign-in' },
  { name: 'sign-in-failed', role: 'signedOut', path: '/sign-in', steps: failSignIn },
  { name: 'sign-up', role: 'signedOut', path: '/sign-up' },
  { name: 'sign-up-code', role: 'signedOut', path: '/sign-up', steps: requestMail },
  { name: 'setup', role: 'newAccount', path: '/', steps: addDepartments },
  { name: 'forgot-password', role: 'signedOut', path: '/forgot-password' },
  { name: 'reset-link-sent', role: 'signedOut', path: '/forgot-password', steps: requestMail },
  { name: 'locked', role: 'faculty', path: '/profile', steps: lockApp },
  { name: 'profile', role: 'faculty', path: '/profile' },
  { name: 'change-password', role: 'faculty', path: '/profile/password' },
  { name: 'devices', role: 'hr', path: '/profile/devices' },
  { name: 'settings', role: 'management', path: '/settings' },
  { name: 'time-zones', role: 'management', path: '/settings', steps: pressButton(/^Time zone/) },
  { name: 'time-zones-no-results', role: 'management', path: '/settings', steps: searchTimeZonesWithoutResults },
  { name: 'privacy', role: 'management', path: '/privacy' },
  { name: 'delete-institution', role: 'management', path: '/privacy', steps: pressButton('Delete institution') },
  { name: 'erase-student', role: 'management', path: findErasurePath },
  { name: 'audit-log', role: 'management', path: '/audit' },
  { name: 'audit-dates', role: 'admin', path: '/audit', steps: pressButton('Filter by dates') },
  { name: 'audit-no-results', role: 'management', path: '/audit', steps: filterAuditLogWithoutResults },
  { name: 'student-history', role: 'admin', path: findHistoryPath },
  { name: 'audit-entry', role: 'admin', path: findHistoryPath, steps: pressButton('Student updated') },
];
