import type { Page } from '@playwright/test';

import { TODAY } from '../support/environment';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import type { DepartmentList, StudentAttendancePage } from '@/core/api/generated/endpoints';

const oneDay = `from=${TODAY}&to=${TODAY}`;
const fullYear = `from=2025-10-16&to=${TODAY}`;
const beforeAnyRecord = 'from=2020-01-01&to=2020-01-31';

const pressButton = (name: string) => (page: Page) => page.getByRole('button', { name, exact: true }).click();

async function findAttendanceTab(api: HttpClient) {
  const students = await api.get<StudentAttendancePage>(`/reports/attendance/students?${fullYear}&limit=12`);
  return `/students/${students.items.at(-1)?.studentId}?tab=attendance`;
}

async function findUnmatchedFilter(api: HttpClient) {
  const { items } = await api.get<DepartmentList>('/departments');
  return `/reports/attendance?${beforeAnyRecord}&departmentId=${items[0]?.id}`;
}

export const scenes: Scene[] = [
  { name: 'overview', role: 'management', path: '/reports' },
  { name: 'overview-one-day', role: 'management', path: `/reports?${oneDay}` },
  { name: 'overview-by-month', role: 'management', path: `/reports?${fullYear}` },
  {
    name: 'overview-365-days',
    role: 'management',
    path: `/reports?${fullYear}`,
    steps: (page) => page.getByRole('tab', { name: 'Day' }).click(),
  },
  { name: 'filters', role: 'management', path: '/reports/attendance', steps: pressButton('Filters') },
  { name: 'export', role: 'management', path: '/reports', steps: pressButton('Export CSV') },
  { name: 'custom-period', role: 'management', path: '/reports', steps: pressButton('Custom') },
  { name: 'enquiries', role: 'admin', path: `/reports/enquiries?${fullYear}` },
  { name: 'admissions', role: 'admin', path: '/reports/admissions' },
  { name: 'attention', role: 'admin', path: '/reports/attention' },
  { name: 'balances', role: 'admin', path: '/reports/balances' },
  { name: 'receipt-rows', role: 'admin', path: '/reports/rows/receipts' },
  { name: 'receipt-rows-no-results', role: 'admin', path: `/reports/rows/receipts?${beforeAnyRecord}` },
  { name: 'enquiry-rows', role: 'admin', path: '/reports/rows/enquiries' },
  { name: 'admission-rows', role: 'admin', path: '/reports/rows/admissions' },
  { name: 'class-rows', role: 'faculty', path: '/reports/rows/classes' },
  { name: 'unmarked-rows', role: 'faculty', path: '/reports/rows/unmarked' },
  { name: 'attendance', role: 'faculty', path: '/reports/attendance' },
  { name: 'attendance-one-day', role: 'faculty', path: `/reports/attendance?${oneDay}&view=subject` },
  { name: 'attendance-365-days', role: 'faculty', path: `/reports/attendance?${fullYear}&view=section` },
  { name: 'attendance-no-results', role: 'faculty', path: findUnmatchedFilter },
  { name: 'unmarked', role: 'faculty', path: '/reports/unmarked' },
  { name: 'register', role: 'faculty', path: '/reports/register' },
  {
    name: 'register-scrolled',
    role: 'faculty',
    path: '/reports/register',
    steps: (page) => page.getByText('13', { exact: true }).scrollIntoViewIfNeeded(),
  },
  { name: 'student-attendance', role: 'faculty', path: findAttendanceTab },
  { name: 'register-no-results', role: 'faculty', path: '/reports/register?month=2020-01-01' },
  { name: 'enrolment-rows', role: 'admin', path: '/reports/rows/enrolment' },
];
