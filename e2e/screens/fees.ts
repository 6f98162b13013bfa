import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import { TODAY } from '../support/environment';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { FeeCollectionList, StudentFees } from '@/core/api/generated/endpoints';

async function listTodayReceipts(api: HttpClient) {
  return (await api.get<FeeCollectionList>(`/fees?date=${TODAY}`)).items;
}

async function findReceiptPath(api: HttpClient) {
  return `/fees/receipts/${(await listTodayReceipts(api))[0]?.id}`;
}

/** A student who paid today and still has a balance, or else the latest one who paid today. */
async function findPayerId(api: HttpClient) {
  const receipts = await listTodayReceipts(api);
  for (const { studentId } of receipts) {
    const { accounts } = await api.get<StudentFees>(`/students/${studentId}/fees`);
    if (accounts.some((account) => account.balance > 0)) return studentId;
  }
  return receipts[0]?.studentId;
}

function createMenuSteps(actionName: string) {
  return async (page: Page) => {
    await selectMenuAction(page, actionName);
    await page.getByRole('textbox').first().waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'student', role: 'admin', path: async (api) => `/students/${await findPayerId(api)}?tab=fees` },
  { name: 'find-student', role: 'admin', path: '/fees/collect' },
  {
    name: 'collect',
    role: 'admin',
    path: async (api) => `/fees/collect?studentId=${await findPayerId(api)}`,
    steps: (page) => page.getByLabel('Amount').fill('12,000'),
  },
  { name: 'receipt', role: 'admin', path: findReceiptPath },
  { name: 'edit-receipt', role: 'admin', path: findReceiptPath, steps: createMenuSteps('Edit receipt') },
  { name: 'void-receipt', role: 'admin', path: findReceiptPath, steps: createMenuSteps('Void receipt') },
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
