import type { Page } from '@playwright/test';

import { disconnectApi } from '../screenshots/network';
import { addMember, admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { AttendanceSession, AttendanceSessionList } from '@/core/api/generated/endpoints';

const YESTERDAY = '2026-10-14';
const DAY_MS = 24 * 60 * 60 * 1000;

function formatMarkPath(college: College, date = TODAY) {
  return `/attendance/mark?sectionId=${college.sectionId}&date=${date}&period=1`;
}

/** Admits Student 01, Student 02 and so on. */
function admitStudents(college: College, count: number) {
  const names = Array.from({ length: count }, (_, index) => `Student ${String(index + 1).padStart(2, '0')}`);
  return Promise.all(names.map((name) => admitStudent(college, name)));
}

async function listSessions(college: College, date = TODAY) {
  return (await college.admin.api.get<AttendanceSessionList>(`/sections/${college.sectionId}/sessions/${date}`)).items;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Acceptance check 5: a submit with 3 of 30 absent reaches another device live', async ({ college, openApp }) => {
  await admitStudents(college, 30);
  const viewer = await openApp(college.management, formatMarkPath(college));
  await expect(viewer.getByText('Not marked yet')).toBeVisible();
  const marker = await openApp(college.faculty, formatMarkPath(college));

  for (const name of ['Student 01', 'Student 03', 'Student 05']) await pressButton(marker, `${name}, Present`);
  await pressButton(marker, 'Submit attendance');

  await expect(marker.getByText('Attendance saved')).toBeVisible();
  await expect(marker.getByText('Student 01, Student 03, Student 05')).toBeVisible();
  expect(await listSessions(college)).toMatchObject([{ presentCount: 27, absentCount: 3, locationStatus: 'recorded' }]);
  // The timeout is shorter than the polling interval, so only a stream can pass.
  await expect(viewer.getByLabel('27 Present')).toBeVisible({ timeout: 10_000 });
  await expect(viewer.getByLabel('Student 03, Absent')).toBeVisible();
});

test('Acceptance check 6: with location denied the class saves with "Location not recorded"', async ({
  college,
  openApp,
}) => {
  await admitStudents(college, 2);
  const page = await openApp(college.faculty, formatMarkPath(college), { 'rostra.dev.location': 'denied' });

  await pressButton(page, 'Submit attendance');

  await expect(page.getByText('Location not recorded', { exact: true })).toBeVisible();
  expect(await listSessions(college)).toMatchObject([{ lat: null, lng: null, locationStatus: 'not_recorded' }]);
});

test('Acceptance check 7: an offline submit is Pending sync and is saved once after reconnecting', async ({
  college,
  openApp,
}) => {
  await admitStudents(college, 2);
  const page = await openApp(college.faculty, formatMarkPath(college));
  await pressButton(page, 'Student 01, Present');
  await page.context().setOffline(true);

  await pressButton(page, 'Submit attendance');
  await expect(page.getByRole('heading', { name: 'Pending sync' })).toBeVisible();
  expect(await listSessions(college)).toEqual([]);
  await page.context().setOffline(false);

  await expect(page.getByText('Attendance saved')).toBeVisible();
  expect(await listSessions(college)).toMatchObject([{ absentCount: 1, version: 1 }]);
});

test('a class never opened is marked after a cold start with no network on the next day', async ({
  college,
  openApp,
}) => {
  await admitStudents(college, 2);
  await college.admin.api.put('/period-times', { items: [{ period: 1, startTime: '09:00', endTime: '09:50' }] });
  const slots = [{ weekday: 5, period: 1, subject: 'Optics', facultyId: college.faculty.id }];
  await college.admin.api.put(`/sections/${college.sectionId}/timetable`, { slots });
  const page = await openApp(college.faculty, '/attendance');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('getAttendancePrefetch')));

  await disconnectApi(page);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await page.getByRole('button', { name: /Optics/ }).click();
  await pressButton(page, 'Student 02, Present');
  await pressButton(page, 'Submit attendance');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /Optics.*1\sof\s2.*Pending sync/ })).toBeVisible();
});

test('a submit that a colleague preceded is compared and merged', async ({ college, openApp }) => {
  const students = await admitStudents(college, 2);
  const page = await openApp(college.faculty, formatMarkPath(college));
  await pressButton(page, 'Student 01, Present');
  const entries = students.map(({ id }, index) => ({ studentId: id, status: index === 0 ? 'present' : 'late' }));
  await college.admin.api.post('/attendance-sessions', {
    sectionId: college.sectionId,
    date: TODAY,
    period: 1,
    entries,
  });
  await expect(page.getByText('Leela Pillai saved this class meanwhile')).toBeVisible();

  await pressButton(page, 'Save changes');
  await page.getByRole('radio', { name: 'Yours: Absent' }).click();
  await pressButton(page, 'Save 1 change');

  await expect(page.getByText('Attendance saved')).toBeVisible();
  expect(await listSessions(college)).toMatchObject([{ entries: [{ status: 'absent' }, { status: 'late' }] }]);
});

test('an Admin applies a correction request, which the history then shows', async ({ college, openApp }) => {
  const entries = (await admitStudents(college, 1)).map(({ id }) => ({ studentId: id, status: 'absent' }));
  await college.faculty.api.post<AttendanceSession>('/attendance-sessions', {
    sectionId: college.sectionId,
    date: YESTERDAY,
    period: 1,
    entries,
  });
  const faculty = await openApp(college.faculty, formatMarkPath(college, YESTERDAY));
  await pressButton(faculty, 'Student 01, Absent');
  await pressButton(faculty, 'Request correction');
  await faculty.getByLabel('Reason').fill('Came in after the roll');
  await pressButton(faculty, 'Send request');

  await pressButton(await openApp(college.admin, '/attendance/corrections'), 'Apply');

  await expect(faculty.getByRole('button', { name: 'Student 01, Late' })).toBeVisible();
  await pressButton(faculty, 'History');
  await expect(faculty.getByLabel('Student 01, from Absent to Late')).toBeVisible();
});

test('faculty whom no section lists are told that the office adds them', async ({ college, openApp }) => {
  const page = await openApp(await addMember(college, 'Meera Iyer', 'faculty'));

  await expect(page.getByRole('heading', { name: 'You have no sections yet' })).toBeVisible();
});
