import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import { API_URL, TODAY } from '../support/environment';
import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import type { AttendanceClassList, AttendanceCorrectionList } from '@/core/api/generated/endpoints';

function findClassPath(classIndex: number, date = TODAY) {
  return async (api: HttpClient) => {
    const listed = (await api.get<AttendanceClassList>(`/attendance/classes?date=${date}`)).items[classIndex];
    return `/attendance/mark?sectionId=${listed?.sectionId}&date=${date}&period=${listed?.period}`;
  };
}

const findMarkedPath = findClassPath(0);
const findUnmarkedPath = findClassPath(1);

async function findEditedPath(api: HttpClient) {
  const { items } = await api.get<AttendanceCorrectionList>('/attendance-corrections');
  const applied = items.find(({ status }) => status === 'applied');
  return `/attendance/mark?sectionId=${applied?.sectionId}&date=${applied?.date}&period=${applied?.period}`;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

/** Marks two students absent and one late. */
async function changeMarks(page: Page) {
  const rows = page.getByRole('button', { name: /, (Present|Absent|Late)$/ });
  for (const rowIndex of [1, 3, 3, 4]) await rows.nth(rowIndex).click();
}

/** Keeps the demo college unchanged: a new class stays pending and an edit is refused as outdated. */
async function submitChanges(page: Page) {
  await page.route(`${API_URL}/attendance-sessions`, (route) => route.abort('internetdisconnected'));
  await page.route(`${API_URL}/attendance-sessions/*`, (route) =>
    route.fulfill({ status: 409, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'version_outdated' } }),
  );
  await changeMarks(page);
  await pressButton(page, /Submit attendance|Save changes/);
}

async function queueAndRefuseSubmits(page: Page) {
  await pressButton(page, /^P1|Period 1/);
  await submitChanges(page);
  await page.getByText('Choose a mark for each').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, /^P2|Period 2/);
  await submitChanges(page);
  await pressButton(page, 'Done');
}

async function requestCorrection(page: Page) {
  await changeMarks(page);
  await pressButton(page, 'Request correction');
}

/** With large text, Search is in the menu instead of the header. */
async function searchForNobody(page: Page) {
  if (await page.getByRole('button', { name: 'Search' }).isVisible()) await pressButton(page, 'Search');
  else await selectMenuAction(page, 'Search');
  await page.getByRole('searchbox').fill('Zzyzx');
}

export const scenes: Scene[] = [
  { name: 'classes', role: 'faculty', path: '/attendance' },
  { name: 'classes-unsent', role: 'faculty', path: '/attendance', steps: queueAndRefuseSubmits },
  { name: 'choose-class', role: 'faculty', path: '/attendance/mark' },
  { name: 'roster', role: 'faculty', path: findUnmarkedPath, steps: changeMarks },
  { name: 'roster-menu', role: 'faculty', path: findUnmarkedPath, steps: (page) => pressButton(page, 'More actions') },
  { name: 'roster-no-results', role: 'faculty', path: findUnmarkedPath, steps: searchForNobody },
  { name: 'roster-marked', role: 'faculty', path: findMarkedPath },
  { name: 'result', role: 'faculty', path: findUnmarkedPath, steps: submitChanges },
  {
    name: 'location',
    role: 'faculty',
    path: findUnmarkedPath,
    steps: submitChanges,
    storage: { 'rostra.dev.location': 'undetermined' },
  },
  { name: 'compare', role: 'faculty', path: findMarkedPath, steps: submitChanges },
  { name: 'history', role: 'faculty', path: findEditedPath, steps: (page) => pressButton(page, 'History') },
  { name: 'correction-request', role: 'faculty', path: findClassPath(0, '2026-10-14'), steps: requestCorrection },
  { name: 'corrections', role: 'admin', path: '/attendance/corrections' },
  { name: 'corrections-decided', role: 'faculty', path: '/attendance/corrections?view=decided' },
  { name: 'board', role: 'management', path: '/attendance/board' },
  { name: 'board-section', role: 'admin', path: '/attendance/board', steps: (page) => pressButton(page, /B\.Com 1 A/) },
  {
    name: 'board-absentees',
    role: 'admin',
    path: '/attendance/board',
    steps: (page) => page.getByRole('radio', { name: 'Absentees' }).click(),
  },
];
