import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { FeeCollectionList, StudentFees, StudentList } from '@/core/api/generated/endpoints';

async function findReceiptPath(api: HttpClient) {
  return `/fees/receipts/${(await api.get<FeeCollectionList>(`/fees?date=${TODAY}`)).items[0]?.id}`;
}

/** A student who has paid part of the fee. */
async function findPayerId(api: HttpClient) {
  for (const { id } of (await api.get<StudentList>('/students')).items) {
    const { accounts } = await api.get<StudentFees>(`/students/${id}/fees`);
    if (accounts.some(({ paid, balance }) => paid > 0 && balance > 0)) return id;
  }
  throw new Error('no student on the first page of /students has both a payment and a balance');
}

async function findFeesTabPath(api: HttpClient) {
  return `/students/${await findPayerId(api)}?tab=fees`;
}

function createMenuSteps(actionName: string) {
  return async (page: Page) => {
    await selectMenuAction(page, actionName);
    await page.getByRole('textbox').first().waitFor();
  };
}

async function collectOneFee(college: College) {
  const student = await admitStudent(college, 'Aarav Shah');
  await college.admin.api.post(`/students/${student.id}/fees`, { amount: 12500, date: TODAY, mode: 'cash' });
}

async function voidFirstReceipt(page: Page) {
  await page.getByRole('button', { name: /R-2026-0001/ }).click();
  await selectMenuAction(page, 'Void receipt');
  await page.getByRole('radio', { name: 'Wrong student' }).click();
  await page.getByRole('button', { name: 'Void receipt' }).click();
  await page.getByText('Void: Wrong student').waitFor();
}

export const scenes: Scene[] = [
  { name: 'student', role: 'admin', path: findFeesTabPath },
  {
    name: 'concession',
    role: 'admin',
    path: findFeesTabPath,
    steps: (page) => page.getByRole('button', { name: /^(Add|Change)$/ }).click(),
  },
  { name: 'find-student', role: 'admin', path: '/fees/collect' },
  {
    name: 'collect',
    role: 'admin',
    path: async (api) => `/fees/collect?studentId=${await findPayerId(api)}`,
  },
  { name: 'receipt', role: 'admin', path: findReceiptPath },
  { name: 'edit-receipt', role: 'admin', path: findReceiptPath, steps: createMenuSteps('Edit receipt') },
  { name: 'void-receipt', role: 'admin', path: findReceiptPath, steps: createMenuSteps('Void receipt') },
  {
    name: 'voided-receipt',
    role: 'admin',
    path: '/fees/day-book',
    setUpCollege: collectOneFee,
    steps: voidFirstReceipt,
  },
  { name: 'day-book', role: 'admin', path: '/fees/day-book' },
  { name: 'structure', role: 'admin', path: '/fees/structure' },
  {
    name: 'section-fee',
    role: 'admin',
    path: '/fees/structure',
    steps: (page) => page.getByRole('button', { name: /B\.Com Year 1/ }).click(),
  },
  { name: 'no-results', role: 'admin', path: '/fees/collect', steps: searchWithoutResults },
];
