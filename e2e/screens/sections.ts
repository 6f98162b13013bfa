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
];
