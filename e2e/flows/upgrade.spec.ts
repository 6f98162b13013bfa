// Each file in e2e/testdata is what a released version stored on a phone, with its ids as {placeholders}.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { AttendanceSessionList, WorksheetList } from '@/core/api/generated/endpoints';

async function loadStoredState(college: College) {
  const idsByPlaceholder: Record<string, string> = {
    accountId: college.admin.id,
    sectionId: college.sectionId,
    aaravId: (await admitStudent(college, 'Aarav Shah')).id,
    diyaId: (await admitStudent(college, 'Diya Menon')).id,
  };
  const template = readFileSync(path.join(__dirname, '../testdata/phone-1.0.0.json'), 'utf8');
  const rows: object = JSON.parse(template.replace(/\{(\w+)\}/g, (_, name) => String(idsByPlaceholder[name])));
  return Object.fromEntries(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));
}

test('the queue that 1.0.0 stored is sent whole', async ({ college, openApp }) => {
  await openApp(college.admin, '/', await loadStoredState(college));

  await expect
    .poll(() => college.admin.api.get<AttendanceSessionList>(`/sections/${college.sectionId}/sessions/${TODAY}`))
    .toMatchObject({ items: [{ period: 1, presentCount: 1, absentCount: 1 }] });
  await expect
    .poll(() => college.admin.api.get<WorksheetList>('/worksheets'))
    .toMatchObject({ items: [{ date: TODAY, entries: [{ activity: 'Front desk', hours: 4 }] }] });
});

test('a roster draft that 1.0.0 stored opens', async ({ college, openApp }) => {
  const route = `/attendance/mark?sectionId=${college.sectionId}&date=${TODAY}&period=2`;
  const page = await openApp(college.admin, route, await loadStoredState(college));

  await expect(page.getByLabel('Aarav Shah, Absent')).toBeVisible();
});

test('a form draft that 1.0.0 stored opens', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/enquiries/new', await loadStoredState(college));

  await expect(page.getByRole('textbox').first()).toHaveValue('Rohan Gupta');
});
