import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { FeeCollection, RolloverPlan, StudentFees } from '@/core/api/generated/endpoints';

/** Admits Diya Menon to a section whose fee is 60,000 and returns her id. */
async function admitPayer(college: College) {
  await college.admin.api.put(`/sections/${college.sectionId}/fee`, { amount: 60000 });
  return (await admitStudent(college, 'Diya Menon')).id;
}

function collectFee(college: College, studentId: string, amount: number) {
  return college.admin.api.post<FeeCollection>(`/students/${studentId}/fees`, { amount, date: TODAY, mode: 'cash' });
}

async function listAmounts(college: College, studentId: string) {
  const { items } = await college.admin.api.get<StudentFees>(`/students/${studentId}/fees`);
  return items.map((receipt) => receipt.amount);
}

async function readSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a payment typed with separators reduces the balance', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/students/${await admitPayer(college)}?tab=fees`);

  await page.getByRole('button', { name: 'Collect fee' }).click();
  await page.getByLabel('Amount').fill('12,500.50');
  await page.getByRole('button', { name: 'Collect ₹12,500.50' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('₹47,499.50')).toBeVisible();
});

test('the create sheet collects from a student found by search', async ({ college, openApp }) => {
  const studentId = await admitPayer(college);
  const page = await openApp(college.admin);

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Collect fee' }).click();
  await page.getByRole('searchbox').fill('menon');
  await page.getByRole('button', { name: /Diya Menon/ }).click();
  await page.getByRole('button', { name: 'Pay in full' }).click();
  await page.getByRole('button', { name: 'Collect ₹60,000' }).click();

  await expect(page.getByText('R-2026-0001')).toBeVisible();
  expect(await listAmounts(college, studentId)).toEqual([60000]);
});

test('tapping save twice on 500 makes one receipt', async ({ college, openApp, injectFault }) => {
  const studentId = await admitPayer(college);
  const page = await openApp(college.admin, `/fees/collect?studentId=${studentId}`);
  await injectFault(college.admin, { delayMs: 500, method: 'POST' });

  await page.getByLabel('Amount').fill('500');
  await page.getByRole('button', { name: 'Collect ₹500' }).dblclick();

  await expect(page.getByText('R-2026-0001')).toBeVisible();
  expect(await listAmounts(college, studentId)).toEqual([500]);
});

test('an ambiguous amount is refused', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/fees/collect?studentId=${await admitPayer(college)}`);

  await page.getByLabel('Amount').fill('12,50');
  await page.getByRole('button', { name: 'Collect fee' }).click();

  await expect(page.getByText('Enter an amount like 12,500.50')).toBeVisible();
});

test('a voided 500 leaves a day total of 1,500', async ({ college, openApp }) => {
  const studentId = await admitPayer(college);
  await collectFee(college, studentId, 500);
  await collectFee(college, studentId, 1500);
  const page = await openApp(college.admin, '/fees/day-book');

  await page.getByRole('button', { name: /R-2026-0001/ }).click();
  await selectMenuAction(page, 'Void receipt');
  await page.getByRole('radio', { name: 'Wrong student' }).click();
  await page.getByRole('button', { name: 'Void receipt' }).click();
  await page.getByText('Void: Wrong student').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Collected₹1,5001 receipt · 1 void, not counted')).toBeVisible();
});

test('an edited receipt is shared with its new amount', async ({ college, openApp }) => {
  const receipt = await collectFee(college, await admitPayer(college), 500);
  const page = await openApp(college.admin, `/fees/receipts/${receipt.id}`);

  await selectMenuAction(page, 'Edit receipt');
  await page.getByLabel('Amount').fill('5,000');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('₹500', { exact: true }).filter({ visible: true })).toHaveCount(0);

  expect(await readSharedFile(page, 'Share PDF')).toContain('₹5,000');
});

test('the day book exports every receipt in number order', async ({ college, openApp }) => {
  const studentId = await admitPayer(college);
  await collectFee(college, studentId, 500);
  await collectFee(college, studentId, 1500);
  const page = await openApp(college.admin, '/fees/day-book');

  const [, ...lines] = (await readSharedFile(page, 'Export CSV')).split('\r\n');

  expect(lines).toEqual([
    expect.stringMatching(/^R-2026-0001,.*,500,,$/),
    expect.stringMatching(/^R-2026-0002,.*,1500,,$/),
  ]);
});

test('a concession reduces the balance', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/students/${await admitPayer(college)}?tab=fees`);

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Amount off').fill('6,000');
  await page.getByRole('button', { name: 'Save concession' }).click();

  await expect(page.getByText('₹54,000', { exact: true })).toBeVisible();
});

test('a concession does not overwrite one that a colleague saved meanwhile', async ({ college, openApp }) => {
  const studentId = await admitPayer(college);
  const page = await openApp(college.admin, `/students/${studentId}?tab=fees`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Amount off').fill('6,000');
  await college.management.api.put(`/students/${studentId}/concession`, { amount: 9000 });

  await page.getByRole('button', { name: 'Save concession' }).click();

  await expect(page.getByText('Someone else changed this record')).toBeVisible();
});

test('a section fee that is set from the Fees tab becomes the balance', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  const page = await openApp(college.admin, `/students/${student.id}?tab=fees`);

  await page.getByRole('button', { name: 'Set fee' }).click();
  await page.getByRole('button', { name: /Not set/ }).click();
  await page.getByLabel('Fee for 2026-27').fill('48,000');
  await page.getByRole('button', { name: 'Save fee' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('of ₹48,000')).toBeVisible();
});

test('last year’s balance stays payable after a rollover', async ({ college, openApp }) => {
  const studentId = await admitPayer(college);
  const { fromAcademicYear, academicYear, startDate, endDate } =
    await college.management.api.get<RolloverPlan>('/rollover');
  const sections = [{ sectionId: college.sectionId, outcome: 'stay', fee: 63000 }];
  await college.management.api.post('/rollover', {
    fromAcademicYear,
    academicYear,
    startDate,
    endDate,
    sections,
    heldBackStudentIds: [],
  });
  const page = await openApp(college.admin, `/students/${studentId}?tab=fees`);

  await page.getByRole('button', { name: 'Collect for 2026-27' }).click();
  await page.getByRole('button', { name: 'Pay in full' }).click();
  await page.getByRole('button', { name: 'Collect ₹60,000' }).click();
  await page.getByRole('button', { name: 'Share PDF' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Balance for 2026-27')).toBeHidden();
  await expect(page.getByText('₹63,000', { exact: true })).toBeVisible();
});

test('faculty can open a receipt but not change it', async ({ college, openApp }) => {
  const receipt = await collectFee(college, await admitPayer(college), 500);
  const page = await openApp(college.faculty, `/fees/receipts/${receipt.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();

  await expect(page.getByRole('button', { name: 'Open student' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit receipt|Void receipt/ })).toHaveCount(0);
});
