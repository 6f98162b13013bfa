import type { Page } from '@playwright/test';

import { completeGuardianStep, completePersonalStep } from '../support/admission';
import type { HttpClient } from '../support/http';
import { pickOption } from '../support/pickers';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { EnquiryList, StudentList } from '@/core/api/generated/endpoints';

function findStudentPath(status: string, suffix = '') {
  return async (api: HttpClient) =>
    `/students/${(await api.get<StudentList>(`/students?status=${status}`)).items[0]?.id}${suffix}`;
}

async function openMenu(page: Page) {
  await page.getByRole('button', { name: 'More actions' }).click();
}

/** The demo college has active students, so their list is answered with an empty page. */
async function hideActiveStudents(page: Page) {
  await page.route(
    (url) => url.pathname === '/students' && url.searchParams.get('status') === 'active',
    async (route) => route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await page.getByText('No active students').waitFor();
}

export const scenes: Scene[] = [
  { name: 'list', role: 'admin', path: '/students' },
  { name: 'no-results', role: 'faculty', path: '/students', steps: searchWithoutResults },
  { name: 'filter-no-results', role: 'admin', path: '/students', steps: (page) => pickOption(page, 'Year', 'Year 5') },
  { name: 'no-active-students', role: 'admin', path: '/students', steps: hideActiveStudents },
  {
    name: 'status-filter',
    role: 'admin',
    path: '/students',
    steps: (page) => page.getByRole('button', { name: 'Status:' }).click(),
  },
  { name: 'personal', role: 'admin', path: findStudentPath('active') },
  { name: 'former', role: 'management', path: findStudentPath('graduated'), steps: openMenu },
  {
    name: 'transfer',
    role: 'admin',
    path: findStudentPath('active'),
    async steps(page) {
      await openMenu(page);
      await page.getByRole('button', { name: 'Transfer to another section' }).click();
      await page.getByText('New section').waitFor();
    },
  },
  { name: 'edit', role: 'admin', path: findStudentPath('active', '/edit') },
  { name: 'admission', role: 'admin', path: '/students/new' },
  {
    name: 'leave-unsaved',
    role: 'admin',
    path: '/students/new',
    async steps(page) {
      await page.getByLabel('Full name').fill('Diya Menon');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByText('Leave without saving?').waitFor();
    },
  },
  {
    name: 'admission-errors',
    role: 'admin',
    path: async (api) =>
      `/students/new?enquiryId=${(await api.get<EnquiryList>('/enquiries?status=interested')).items[0]?.id}`,
    steps: (page) => page.getByRole('button', { name: 'Next: guardian' }).click(),
  },
  {
    name: 'admission-course',
    role: 'admin',
    path: '/students/new',
    async steps(page) {
      await completePersonalStep(page, { name: 'Diya Menon', phone: '9000000555' });
      await completeGuardianStep(page);
      await pickOption(page, 'Course', 'B.Sc Physics');
    },
  },
];
