import { expect } from '@playwright/test';

import { fillFirstSectionPage } from '../support/college';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { SectionList } from '@/core/api/generated/endpoints';

async function findSection(api: HttpClient) {
  return `/sections/${(await api.get<SectionList>('/sections')).items[0]?.id}`;
}

export const scenes: Scene[] = [
  { name: 'departments', role: 'admin', path: '/departments' },
  { name: 'list', role: 'admin', path: '/sections' },
  { name: 'timetable', role: 'admin', path: findSection },
  {
    name: 'period',
    role: 'admin',
    path: findSection,
    steps: (page) => page.getByRole('button', { name: 'Period 2' }).click(),
  },
  {
    name: 'copy-day',
    role: 'admin',
    path: findSection,
    steps: (page) => page.getByRole('button', { name: 'Copy day' }).click(),
  },
  {
    name: 'faculty',
    role: 'admin',
    path: findSection,
    steps: (page) => page.getByRole('tab', { name: 'Faculty' }).click(),
  },
  { name: 'edit', role: 'admin', path: async (api) => `${await findSection(api)}/edit` },
  { name: 'new', role: 'admin', path: '/sections/new' },
  {
    name: 'faculty-picker',
    role: 'admin',
    path: '/sections/new',
    steps: (page) => page.getByRole('button', { name: /^Faculty/ }).click(),
  },
  {
    name: 'faculty-picker-no-results',
    role: 'admin',
    path: '/sections/new',
    async steps(page) {
      await page.getByRole('button', { name: /^Faculty/ }).click();
      await searchWithoutResults(page);
    },
  },
  { name: 'no-results', role: 'admin', path: '/sections', steps: searchWithoutResults },
  { name: 'paged-list', role: 'admin', path: '/sections', setUpCollege: fillFirstSectionPage },
  {
    name: 'paged-picker-failed',
    role: 'admin',
    path: '/marks/entry',
    setUpCollege: fillFirstSectionPage,
    async steps(page) {
      await page.route(
        (url) => url.pathname === '/sections' && url.searchParams.has('cursor'),
        (route) => route.abort(),
      );
      await page.getByRole('button', { name: 'Section:' }).click();
      const notice = page.getByText('Couldn’t load more sections.');
      await expect(async () => {
        await page.getByRole('radio', { name: 'B.Com' }).last().scrollIntoViewIfNeeded();
        await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded({ timeout: 200 });
        await expect(notice).toBeInViewport({ timeout: 200 });
      }).toPass({ intervals: [100] });
    },
  },
  {
    name: 'paged-picker-search',
    role: 'admin',
    path: '/marks/entry',
    setUpCollege: fillFirstSectionPage,
    async steps(page) {
      await page.getByRole('button', { name: 'Section:' }).click();
      await page.getByRole('searchbox').fill('b.sc');
      await page.getByRole('radio', { name: 'B.Sc Physics 1 A' }).waitFor();
    },
  },
];
