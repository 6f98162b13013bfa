import type { Page } from '@playwright/test';

import type { Scene } from '../support/scene';
import { addEntry, submitWorksheet } from '../support/worksheetSteps';
import type { WorksheetList } from '@/core/api/generated/endpoints';

/** The phone stays offline, so the demo college never receives the worksheet. */
async function submitOffline(page: Page) {
  await addEntry(page, 'Graded assignments', '1.5');
  await page.context().setOffline(true);
  await submitWorksheet(page);
  await page.getByText('Pending sync').filter({ visible: true }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'today', role: 'admin', path: '/worksheet' },
  {
    name: 'draft',
    role: 'faculty',
    path: '/worksheet',
    steps: (page) => page.getByRole('button', { name: /you marked/ }).click(),
  },
  {
    name: 'entry',
    role: 'admin',
    path: '/worksheet',
    steps: (page) => page.getByRole('button', { name: 'Add entry' }).click(),
  },
  { name: 'pending', role: 'faculty', path: '/worksheet', steps: submitOffline },
  { name: 'submitted', role: 'faculty', path: '/worksheet?date=2026-10-14' },
  { name: 'history', role: 'faculty', path: '/worksheets' },
  {
    name: 'detail',
    role: 'hr',
    path: async (api) => `/worksheets/${(await api.get<WorksheetList>('/worksheets')).items[0]?.id}`,
  },
  { name: 'team', role: 'hr', path: '/worksheets/team' },
  {
    name: 'team-yesterday',
    role: 'hr',
    path: '/worksheets/team',
    steps: (page) => page.getByRole('button', { name: 'Previous day' }).click(),
  },
  {
    name: 'team-no-results',
    role: 'hr',
    path: '/worksheets/team',
    steps: (page) => page.getByRole('radio', { name: 'Submitted', exact: true }).click(),
  },
  {
    name: 'closed',
    role: 'faculty',
    path: '/worksheet?date=2026-10-11',
    steps: (page) => page.getByText('This day is closed').waitFor(),
  },
  { name: 'report', role: 'management', path: '/worksheets/report' },
];
