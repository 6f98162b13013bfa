// Prints the timings of docs/performance-app.md. The assertions check the result of each path, never its time.
import { readFile } from 'node:fs/promises';

import { disconnectApi } from '../screenshots/network';
import type { College } from '../support/college';
import { API_URL, TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { signInToDemoCollege } from '../support/members';

import { measureClicks, measureColdStarts, measureScrollFrames, printSamples } from './measure';

const MAX_IMPORT_ROW_COUNT = 20_000;
const ROW_HEIGHT = 62;

/** Imports Student 00001, Student 00002 and so on into the college's section. */
async function importStudents(college: College, studentCount: number) {
  for (let offset = 0; offset < studentCount; offset += MAX_IMPORT_ROW_COUNT) {
    const rows = Array.from({ length: Math.min(MAX_IMPORT_ROW_COUNT, studentCount - offset) }, (_, index) => {
      const serial = String(offset + index + 1).padStart(5, '0');
      return `Student ${serial},2008-03-14,90000${serial},12 Lake View Road,Mehul Shah,B.Sc Physics,1,A,2026-07-01`;
    });
    const body = new FormData();
    const header = 'Name,Date of Birth,Phone,Address,Guardian Name,Course,Year,Section,Admission Date';
    body.append('file', new Blob([[header, ...rows].join('\n')]), 'students.csv');
    const headers = { Authorization: `Bearer ${college.admin.api.token}` };
    const response = await fetch(`${API_URL}/students/import?dryRun=false`, { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({ validCount: rows.length });
  }
}

for (const studentCount of [30, 200]) {
  test(`a roster of ${studentCount}`, async ({ college, openApp }) => {
    await importStudents(college, studentCount);
    const page = await openApp(
      college.faculty,
      `/attendance/mark?sectionId=${college.sectionId}&date=${TODAY}&period=1`,
    );
    await expect(page.getByLabel(`${studentCount} Present`)).toBeVisible();

    printSamples(
      `Toggle in a roster of ${studentCount}`,
      await measureClicks(page, '[aria-label^="Student 00002,"]', 31),
    );

    await expect(page.getByLabel('Student 00002, Absent')).toBeVisible();
  });
}

test('a year’s chart', async ({ openApp }) => {
  const page = await openApp(await signInToDemoCollege('management'), `/reports?from=2025-10-16&to=${TODAY}`);
  const samplesMs = [];

  for (let index = 0; index < 15; index++) {
    await page.getByRole('tab', { name: 'Month' }).click();
    samplesMs.push(...(await measureClicks(page, '[role=tablist] > [aria-selected=false]:first-child', 1)));
  }

  printSamples('Draw 365 bars', samplesMs);
  await expect(page.getByRole('tab', { name: 'Day' })).toHaveAttribute('aria-selected', 'true');
});

test('a cold start with no network', async ({ openApp }) => {
  const member = await signInToDemoCollege('management');
  const page = await openApp(member, '/');
  await expect(page.getByText('Collected today')).toBeVisible();
  await disconnectApi(page);

  printSamples('Cold start, small cache', await measureColdStarts(page, 'Collected today', 9));
  await page.evaluate((accountId) => {
    const value = { json: JSON.stringify(Array(500).fill({ name: 'Aarav Shah' })), fetchedAt: 0, isPinned: false };
    for (let index = 0; index < 180; index++) {
      localStorage.setItem(`rostra/cache/${accountId}/padding-${index}`, JSON.stringify({ version: 1, value }));
    }
  }, member.id);
  printSamples('Cold start, full cache', await measureColdStarts(page, 'Collected today', 9));

  await expect(page.getByText('You are offline')).toBeVisible();
});

test('a list of 50,000 students', async ({ college, openApp }) => {
  await importStudents(college, 50_000);
  const page = await openApp(college.admin, '/students');
  await expect(page.getByText('Student 00001')).toBeVisible();

  const download = page.waitForEvent('download', { timeout: 120_000 });
  const startedAt = performance.now();
  await page.getByRole('button', { name: /^Export/ }).click();
  const path = await (await download).path();
  printSamples('Export 50,000 rows', [performance.now() - startedAt]);
  expect((await readFile(path, 'utf8')).trim().split('\n')).toHaveLength(50_001);

  printSamples('Scroll frame, first 300 rows', await measureScrollFrames(page, ROW_HEIGHT, 300 * ROW_HEIGHT));
  await measureScrollFrames(page, 100 * ROW_HEIGHT, 49_000 * ROW_HEIGHT);
  printSamples('Scroll frame, after 49,000 rows', await measureScrollFrames(page, ROW_HEIGHT, 300 * ROW_HEIGHT));
});
