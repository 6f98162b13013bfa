import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { EnquiryList } from '@/core/api/generated/endpoints';

function createPathLookup(status: string) {
  return async (api: HttpClient) =>
    `/enquiries/${(await api.get<EnquiryList>(`/enquiries?status=${status}`)).items[0]?.id}`;
}

async function openLostSheet(page: Page) {
  await selectMenuAction(page, 'Mark lost');
  await page.getByRole('radio', { name: 'Fees too high' }).click();
}

async function submitShortPhone(page: Page) {
  await page.getByLabel('Full name').fill('Rohan Gupta');
  await page.getByRole('textbox', { name: 'Phone' }).fill('98450');
  await page.getByRole('button', { name: 'Save enquiry' }).click();
}

export const scenes: Scene[] = [
  { name: 'list', role: 'admin', path: '/enquiries' },
  { name: 'detail', role: 'admin', path: createPathLookup('interested') },
  { name: 'converted', role: 'admin', path: createPathLookup('converted') },
  { name: 'lost', role: 'admin', path: createPathLookup('lost') },
  {
    name: 'follow-up',
    role: 'admin',
    path: createPathLookup('new'),
    steps: (page) => page.getByRole('button', { name: 'Add follow-up' }).click(),
  },
  { name: 'mark-lost', role: 'admin', path: createPathLookup('contacted'), steps: openLostSheet },
  { name: 'new', role: 'admin', path: '/enquiries/new', steps: submitShortPhone },
  { name: 'edit', role: 'admin', path: async (api) => `${await createPathLookup('new')(api)}/edit` },
  { name: 'no-results', role: 'admin', path: '/enquiries', steps: searchWithoutResults },
  {
    name: 'no-results-in-status',
    role: 'admin',
    path: '/enquiries?filter=lost',
    steps: searchWithoutResults,
  },
];
